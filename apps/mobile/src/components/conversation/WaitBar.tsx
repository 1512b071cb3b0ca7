import type { ConversationRow } from '@sales-chat/core';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconArrowRight from '@tabler/icons-react-native/IconArrowRight';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { WaitBadge } from '@/components/shared/WaitBadge';
import { Badge, Button, ErrorText } from '@/components/ui';
import { HOLD_MS } from '@/components/ui/useTapGuard';
import { useStrings } from '@/i18n';
import { answerStrings } from '@/i18n/strings/answers';
import { conversationStrings } from '@/i18n/strings/conversation';
import { inboxStrings } from '@/i18n/strings/inbox';
import { switchToConversation } from '@/routes';
import { stillDue, useFollowUp } from '@/stores/conversation/followUps';
import { useHistory } from '@/stores/conversation/histories';
import { useNextWait } from '@/stores/conversation/nextWait';
import { useActionsOf } from '@/stores/conversation/queue';
import { overlookedMessages } from '@/stores/conversation/seen';
import { isEndOfWaitPending } from '@/stores/conversation/timeline';
import { radius, ROW, space, themedStyles } from '@/theme';
import { DueFollowUpLine, FollowUpLine } from './FollowUpLine';
import { FollowUpSheet } from './FollowUpSheet';
import { NoReplyButton, type Dismiss } from './NoReplyButton';

/**
 * The wait with "No reply needed", or after an answer "Remind me"; the follow-ups; and Next.
 * What ends something keeps to the left, and Next to the right with Send, so that their second tap ends nothing.
 */
export function WaitBar({ row, onDismiss }: { row: ConversationRow; onDismiss: Dismiss }): ReactElement {
  const strings = useStrings(answerStrings);
  const { stillWaiting } = useStrings(conversationStrings);
  const inbox = useStrings(inboxStrings);
  const styles = useStyles();
  const history = useHistory(row.id);
  const actions = useActionsOf(row.id);
  const followUp = useFollowUp(row);
  const due = stillDue(row, actions).at(-1);
  const nextId = useNextWait(row);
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
  const followUpLine = followUp && (
    <FollowUpLine row={row} followUp={followUp} onChange={() => setIsChoosingTime(true)} />
  );

  return (
    <View testID="wait-bar" style={styles.bar}>
      {overlooked && needsAnswer && (
        <View style={styles.reason}>
          <ErrorText message={stillWaiting[overlooked.by](overlooked.seqs.length)} />
        </View>
      )}
      {isRed && followUpLine}
      {due && <DueFollowUpLine key={due.seq} row={row} due={due} canPostpone={!followUp} />}
      <View style={styles.line}>
        <View style={[styles.wait, needsAnswer && styles.badgeAbove]}>
          {needsAnswer && (
            <View style={nextId ? styles.besideNext : styles.clearOfNext}>
              <NoReplyButton row={row} onDismiss={onDismiss} style={styles.button} />
            </View>
          )}
          {isRed ? badge : followUpLine}
          {!needsAnswer && !followUp && (
            <Button
              variant="inline"
              label={strings.remindMe}
              onPress={() => setIsChoosingTime(true)}
              style={styles.remind}
            />
          )}
        </View>
        {nextId && <NextButton nextId={nextId} />}
      </View>
      <FollowUpSheet
        visible={isChoosingTime}
        row={row}
        current={followUp}
        onClose={() => setIsChoosingTime(false)}
      />
    </View>
  );
}

function NextButton({ nextId }: { nextId: string }): ReactElement {
  const strings = useStrings(answerStrings);
  const styles = useStyles();
  // A double tap must not skip a client. Unlike a guarded control, it can follow an answer at once.
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), HOLD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button
      disabled={isNew}
      variant="secondary"
      size="small"
      icon={IconArrowRight}
      label={strings.next}
      onPress={() => switchToConversation(nextId)}
      style={[styles.button, styles.next]}
    />
  );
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
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  wait: { ...ROW, flex: 1, flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.xs },
  badgeAbove: { flexWrap: 'wrap-reverse' },
  besideNext: { maxWidth: '100%' },
  clearOfNext: { maxWidth: '60%' },
  remind: { marginLeft: 'auto' },
  button: { borderRadius: radius.full, paddingHorizontal: 14 },
  next: {
    maxWidth: '40%',
    opacity: 1,
    flexDirection: 'row-reverse',
    marginLeft: space.xs,
    paddingHorizontal: space.md,
  },
}));
