import { describeContent } from '@sales-chat/core';
import { useEffect, type ReactElement } from 'react';
import { Dialog } from '@/components/shared/Dialog';
import { useLanguage, useStrings } from '@/i18n';
import { answerStrings } from '@/i18n/strings/answers';
import { cancelReply, sendAnyway } from '@/stores/conversation/answers';
import { closeCrossing, useCrossing } from '@/stores/conversation/crossing';

/** Asks whether a reply should follow a colleague's. Left unanswered, the reply stays listed as unsent. */
export function CrossingQuestion({ conversationId }: { conversationId: string }): ReactElement | null {
  const strings = useStrings(answerStrings);
  const language = useLanguage();
  const { crossing } = useCrossing();
  useEffect(() => closeCrossing, [conversationId]);
  if (crossing?.action.conversationId !== conversationId) return null;

  const { action, reply } = crossing;
  return (
    <Dialog
      title={strings.justReplied(reply.sentByName)}
      message={describeContent(reply.kind, reply.text, language)}
      confirmLabel={strings.sendAnyway}
      onConfirm={() => {
        closeCrossing();
        void sendAnyway(crossing);
      }}
      onCancel={() => {
        closeCrossing();
        void cancelReply(action.clientId, reply.seq);
      }}
    />
  );
}
