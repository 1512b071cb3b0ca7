import { DISMISSAL_REASONS, type Dismissal, type DismissalReason } from '@sales-chat/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row, RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { Button, Text } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { answerStrings } from '@/i18n/strings/answers';
import { conversationStrings } from '@/i18n/strings/conversation';
import { inboxStrings } from '@/i18n/strings/inbox';
import { formatClock } from '@/i18n/time';
import type { QueuedDismissal } from '@/stores/conversation/actions';
import { queueOnce, retryAction, undoDismissal } from '@/stores/conversation/answers';
import { removeAction, useQueue } from '@/stores/conversation/queue';
import { useSession } from '@/stores/session/session';
import { useDayAndClock } from '@/stores/shared/clock';
import { radius, space, themedStyles, type ColorRole } from '@/theme';
import { CancelQueued } from './RetryButton';

interface DismissalMarkProps {
  dismissal: Dismissal;
  isLatestAnswer: boolean;
  isUndoing: boolean;
}

export function DismissalMark({ dismissal, isLatestAnswer, isUndoing }: DismissalMarkProps): ReactElement {
  const strings = useStrings(conversationStrings);
  const { undoneBy } = useStrings(answerStrings);
  const { id, conversationId, byName, at, undoneAt, undoneByName } = dismissal;
  const undoneWhen = useDayAndClock(undoneAt);
  // Release 0.1 did not record who undid one.
  const undone = undoneByName ? undoneBy(undoneByName, undoneWhen) : strings.undone;
  const note = undoneAt ? undone : isUndoing ? strings.undoPending : undefined;
  return (
    <Mark title={strings.markedBy(byName)} color={undoneAt ? 'secondary' : 'body'} time={at} note={note}>
      <DismissalReasonLine dismissal={dismissal} />
      {isUndoing && <CancelQueued of={id} />}
      {isLatestAnswer && !note && (
        <Button
          guarded
          variant="inline"
          label={strings.undo}
          onPress={() => void undoDismissal(conversationId, id)}
        />
      )}
    </Mark>
  );
}

export function QueuedDismissalMark({ action }: { action: QueuedDismissal }): ReactElement {
  const strings = useStrings(conversationStrings);
  const inbox = useStrings(inboxStrings);
  const { clientId, queuedAt, failure, attempted } = action;
  return (
    <Mark
      title={failure ? inbox.dismissalNotSaved : inbox.dismissalPending}
      color={failure ? 'dangerText' : 'body'}
      time={queuedAt}
    >
      {failure && <Button variant="inline" label={strings.retry} onPress={() => void retryAction(action)} />}
      {/* Once a request has left, only the server can take it back. */}
      {(failure || !attempted) && (
        <Button
          guarded
          variant="inline"
          label={failure ? strings.discard : strings.undo}
          onPress={() => void removeAction(clientId)}
        />
      )}
    </Mark>
  );
}

interface MarkProps {
  title: string;
  color: ColorRole;
  time: string | number;
  note?: string;
  children: ReactNode;
}

function Mark({ title, color, time, note, children }: MarkProps): ReactElement {
  const styles = useStyles();
  const when = formatClock(time, useLanguage());
  return (
    <View testID="dismissal" style={styles.mark}>
      <View aria-live="polite" style={styles.words}>
        <Text variant="pill" color={color} align="center">
          {title}
        </Text>
        <Text variant="caption" align="center">
          {note ? `${when} · ${note}` : when}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** Why no reply was needed. Everyone reads it, and the dismissal's author can give or change it. */
function DismissalReasonLine({ dismissal }: { dismissal: Dismissal }): ReactElement | null {
  const styles = useStyles();
  const strings = useStrings(answerStrings);
  const [isChoosing, setIsChoosing] = useState(false);
  const { id, conversationId, by, undoneAt } = dismissal;
  const isMine = useSession(({ me }) => me?.user.userId === by);
  const reason = useQueue(({ actions }) => {
    const queued = actions.findLast((action) => action.kind === 'reason' && action.dismissalId === id);
    return queued?.kind === 'reason' ? queued.reason : dismissal.reason;
  });
  // A newer server may have reasons that this app has no words for.
  const words = reason && strings.reasonIs(strings.reasons[reason] ?? reason);

  function choose(chosen: DismissalReason | null): void {
    setIsChoosing(false);
    if (chosen !== reason)
      void queueOnce(conversationId, { kind: 'reason', dismissalId: id, reason: chosen });
  }

  if (!isMine || undoneAt) {
    return words ? (
      <Text variant="caption" color="body" align="center" style={styles.reason}>
        {words}
      </Text>
    ) : null;
  }
  return (
    <>
      <Button variant="inline" label={words ?? strings.addReason} onPress={() => setIsChoosing(true)} />
      <Sheet visible={isChoosing} title={strings.reasonTitle} onClose={() => setIsChoosing(false)}>
        <RowGroup>
          {[...DISMISSAL_REASONS, ...(reason ? [null] : [])].map((option) => (
            <Row
              key={option ?? 'none'}
              label={option ? strings.reasons[option] : strings.noReason}
              selected={option === reason}
              onPress={() => choose(option)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  mark: {
    alignSelf: 'center',
    maxWidth: '100%',
    alignItems: 'center',
    marginBottom: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  actions: {
    minHeight: space.sm,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  words: { paddingHorizontal: space.md, paddingTop: space.sm },
  reason: { paddingHorizontal: space.md, paddingTop: 2, paddingBottom: space.sm },
}));
