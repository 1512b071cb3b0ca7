import { WAITING_KEYS_END, type ConversationRow } from '@sales-chat/core';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconArrowRight from '@tabler/icons-react-native/IconArrowRight';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { WaitBadge } from '@/components/shared/WaitBadge';
import { Badge, Button, ErrorText } from '@/components/ui';
import { useStrings } from '@/i18n';
import { answerStrings } from '@/i18n/strings/answers';
import { conversationStrings } from '@/i18n/strings/conversation';
import { inboxStrings } from '@/i18n/strings/inbox';
import { switchToConversation } from '@/routes';
import type { QueuedAction } from '@/stores/conversation/actions';
import { useFollowUp } from '@/stores/conversation/followUps';
import { useHistory } from '@/stores/conversation/histories';
import { isBeingAnswered, useActionsOf, useQueue } from '@/stores/conversation/queue';
import { overlookedMessages } from '@/stores/conversation/seen';
import { isEndOfWaitPending } from '@/stores/conversation/timeline';
import { knownRow, useInbox } from '@/stores/inbox/inbox';
import { loadNextPage } from '@/stores/inbox/loading';
import { listName } from '@/stores/inbox/merge';
import { radius, ROW, space, themedStyles } from '@/theme';
import { FollowUpLine } from './FollowUpLine';
import { FollowUpSheet } from './FollowUpSheet';

/** Before an answer: the wait, and "No reply needed". After one: "Remind me" and Next. */
export function WaitBar({ row, onDismiss }: { row: ConversationRow; onDismiss: () => void }): ReactElement {
  const strings = useStrings(answerStrings);
  const { stillWaiting } = useStrings(conversationStrings);
  const inbox = useStrings(inboxStrings);
  const styles = useStyles();
  const history = useHistory(row.id);
  const actions = useActionsOf(row.id);
  const followUp = useFollowUp(row);
  const hasNext = useHasNextWait(row.id);
  const overlooked = useMemo(() => overlookedMessages(history, row), [history, row]);
  const [isChoosingTime, setIsChoosingTime] = useState(false);

  // "No reply needed" also clears "Not delivered" from an answered row.
  const isRed = row.unansweredSince !== null || row.notDelivered;
  const needsAnswer = isRed && !isEndOfWaitPending(row, history, actions);

  const badge = row.unansweredSince ? (
    <WaitBadge since={row.unansweredSince} waitingFor={row.waitingFor} />
  ) : (
    row.notDelivered && <Badge icon={IconAlertCircle} label={inbox.notDelivered} />
  );
  const next = hasNext && (
    <Button
      variant="secondary"
      size="small"
      icon={IconArrowRight}
      label={strings.next}
      onPress={() => openNextWait(row.id)}
      style={[styles.button, styles.iconLast]}
    />
  );

  return (
    <View testID="wait-bar" style={styles.bar}>
      {overlooked && needsAnswer && (
        <View style={styles.reason}>
          <ErrorText message={stillWaiting[overlooked.by](overlooked.seqs.length)} />
        </View>
      )}
      {followUp && (
        <FollowUpLine row={row} followUp={followUp} onChange={() => setIsChoosingTime(true)}>
          {!isRed && next}
        </FollowUpLine>
      )}
      {needsAnswer ? (
        // The button is on the left, far from Send and from where Next was, so that it is not tapped by mistake.
        <View style={[styles.line, styles.badgeAbove]}>
          <Button
            variant="outline"
            size="small"
            label={inbox.noReplyNeeded}
            disabled={history.fromSeq === null}
            onPress={onDismiss}
            style={styles.button}
          />
          {badge}
        </View>
      ) : (
        (isRed || !followUp) && (
          <View style={styles.line}>
            {badge}
            <View style={styles.afterAnswer}>
              {!followUp && (
                <Button variant="inline" label={strings.remindMe} onPress={() => setIsChoosingTime(true)} />
              )}
              {next}
            </View>
          </View>
        )
      )}
      <FollowUpSheet
        visible={isChoosingTime}
        row={row}
        currentNote={followUp?.note ?? ''}
        onClose={() => setIsChoosingTime(false)}
      />
    </View>
  );
}

/** A client whose answer is on its way from this phone is passed over, or offline Next would go in circles. */
function nextWait(currentId: string, ids: string[], actions: readonly QueuedAction[]): string | undefined {
  const first = ids.find((id) => id !== currentId && !isBeingAnswered(id, actions));
  return first && knownRow(first)?.state === 'unanswered' ? first : undefined;
}

function useHasNextWait(conversationId: string): boolean {
  const actions = useQueue((state) => state.actions);
  const hasNext = useInbox(({ ids }) => nextWait(conversationId, ids, actions) !== undefined);
  const edge = useInbox(({ data, filters }) => data.ranges[listName(filters)]?.edge);
  // Someone who goes from Next to Next never scrolls the Inbox, which is what loads its pages.
  useEffect(() => {
    if (!hasNext && edge && edge.key < WAITING_KEYS_END) void loadNextPage();
  }, [hasNext, edge]);
  return hasNext;
}

/** Opens the longest other wait in the Inbox, under its filters. */
function openNextWait(conversationId: string): void {
  const next = nextWait(conversationId, useInbox.getState().ids, useQueue.getState().actions);
  if (next) switchToConversation(next);
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  reason: {
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.dangerTint,
  },
  line: { ...ROW, flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.xs },
  badgeAbove: { flexWrap: 'wrap-reverse' },
  afterAnswer: { marginLeft: 'auto', flexDirection: 'row' },
  button: { borderRadius: radius.full, paddingHorizontal: 14 },
  iconLast: { flexDirection: 'row-reverse' },
}));
