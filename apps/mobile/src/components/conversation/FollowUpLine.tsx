import type { ConversationRow, DueFollowUp } from '@sales-chat/core';
import IconBell from '@tabler/icons-react-native/IconBell';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Text, Touchable } from '@/components/ui';
import { useStrings } from '@/i18n';
import { answerStrings } from '@/i18n/strings/answers';
import { conversationStrings } from '@/i18n/strings/conversation';
import { inboxStrings } from '@/i18n/strings/inbox';
import { retryAction } from '@/stores/conversation/answers';
import {
  endDueFollowUp,
  endFollowUp,
  setFollowUp,
  type ShownFollowUp,
} from '@/stores/conversation/followUps';
import { useDayAndClock } from '@/stores/shared/clock';
import { showToast } from '@/stores/shared/toast';
import { ROW, space, TOUCH_TARGET } from '@/theme';
import { FollowUpSheet } from './FollowUpSheet';

interface FollowUpLineProps {
  row: ConversationRow;
  followUp: ShownFollowUp;
  onChange: () => void;
}

export function FollowUpLine({ row, followUp, onChange }: FollowUpLineProps): ReactElement {
  const strings = useStrings(answerStrings);
  const { retry, statuses, undo } = useStrings(conversationStrings);
  const { followUpSet, followUpNotSaved } = useStrings(inboxStrings);
  const { dueAt, note, isPending, failedAction } = followUp;
  const when = useDayAndClock(dueAt);
  const color = failedAction ? 'dangerText' : 'secondary';
  const detail = failedAction
    ? followUpNotSaved
    : [isPending && statuses.pending, note].filter(Boolean).join(' · ');

  /** Offers Undo, as its mark in the history has none. */
  function end(): void {
    void endFollowUp(row);
    const setAgain = (): void => void setFollowUp(row.id, Date.parse(dueAt), note ?? '');
    showToast({ title: strings.followUpEnded, action: { label: undo, onPress: setAgain } });
  }

  return (
    <View style={styles.line}>
      {/* The key guards it afresh when a colleague's follow-up takes this one's place. */}
      <Button key={dueAt + note} guarded variant="inline" label={strings.done} onPress={end} />
      <Touchable
        aria-label={[followUpSet(when), detail].filter(Boolean).join('. ')}
        onPress={onChange}
        style={styles.followUp}
      >
        <Icon glyph={IconBell} size={18} color={color} />
        <View style={styles.words}>
          <Text variant="pill" color="title">
            {when}
          </Text>
          {detail ? (
            <Text variant="caption" color={color} numberOfLines={failedAction ? 2 : 1}>
              {detail}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {failedAction && (
        <Button variant="inline" label={retry} onPress={() => void retryAction(failedAction)} />
      )}
    </View>
  );
}

interface DueFollowUpLineProps {
  row: ConversationRow;
  due: DueFollowUp;
  /** False while another is set, which Later would replace. */
  canPostpone: boolean;
}

export function DueFollowUpLine({ row, due, canPostpone }: DueFollowUpLineProps): ReactElement {
  const { done, later } = useStrings(answerStrings);
  const { followUp } = useStrings(inboxStrings);
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  const end = (): void => void endDueFollowUp(row, due);
  return (
    <View style={styles.line}>
      <Button guarded variant="inline" label={done} onPress={end} />
      <View style={styles.followUp}>
        <Icon glyph={IconBell} size={18} />
        <Text variant="pill" color="title" numberOfLines={2} style={styles.words}>
          {due.note ?? followUp}
        </Text>
      </View>
      {canPostpone && <Button variant="inline" label={later} onPress={() => setIsChoosingTime(true)} />}
      <FollowUpSheet
        visible={isChoosingTime}
        row={row}
        current={due}
        onSet={end}
        onClose={() => setIsChoosingTime(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...ROW, width: '100%', flexWrap: 'wrap' },
  followUp: { ...ROW, flexGrow: 1, flexBasis: 100, minHeight: TOUCH_TARGET, gap: space.sm },
  words: { flex: 1 },
});
