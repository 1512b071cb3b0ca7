import type { ConversationRow } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { DueFollowUp, FollowUpMarkLine } from './FollowUpEntries';
import { MessageBubble } from './MessageBubble';
import { QueuedReplyBubble } from './QueuedReplyBubble';
import type { Overlooked } from '@/stores/conversation/seen';
import type { QueuedAction } from '@/stores/conversation/actions';
import type { TimelineItem } from '@/stores/conversation/timeline';
import { DismissalMark, QueuedDismissalMark } from './DismissalMark';

interface TimelineEntryProps {
  item: TimelineItem;
  row: ConversationRow;
  actions: QueuedAction[];
  overlooked: Overlooked | null;
}

export function TimelineEntry({ item, row, actions, overlooked }: TimelineEntryProps): ReactElement {
  switch (item.type) {
    case 'message': {
      const { message } = item;
      const isOverlooked = overlooked?.seqs.includes(message.seq) ?? false;
      if (message.direction === 'note') return <DueFollowUp message={message} isOverlooked={isOverlooked} />;
      return (
        <MessageBubble
          message={message}
          contactName={row.contact.name}
          endsRun={item.endsRun}
          isOverlooked={isOverlooked}
          isRetrying={actions.some((action) => action.kind === 'retry' && action.messageId === message.id)}
        />
      );
    }
    case 'dismissal': {
      const { dismissal } = item;
      return (
        <DismissalMark
          dismissal={dismissal}
          isLatestAnswer={dismissal.id === row.dismissalId}
          isUndoing={actions.some((action) => action.kind === 'undo' && action.dismissalId === dismissal.id)}
        />
      );
    }
    case 'followUpMark':
      return <FollowUpMarkLine mark={item.mark} />;
    case 'queuedReply':
      return <QueuedReplyBubble reply={item.action} />;
    case 'queuedDismissal':
      return <QueuedDismissalMark action={item.action} />;
  }
}
