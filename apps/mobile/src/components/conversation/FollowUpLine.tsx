import type { ConversationRow } from '@sales-chat/core';
import IconBell from '@tabler/icons-react-native/IconBell';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Text, Touchable } from '@/components/ui';
import { useStrings } from '@/i18n';
import { answerStrings } from '@/i18n/strings/answers';
import { conversationStrings } from '@/i18n/strings/conversation';
import { inboxStrings } from '@/i18n/strings/inbox';
import { retryAction } from '@/stores/conversation/answers';
import { endFollowUp, setFollowUp, type ShownFollowUp } from '@/stores/conversation/followUps';
import { useDayAndClock } from '@/stores/shared/clock';
import { showToast } from '@/stores/shared/toast';
import { ROW, space, TOUCH_TARGET } from '@/theme';

interface FollowUpLineProps {
  row: ConversationRow;
  followUp: ShownFollowUp;
  onChange: () => void;
  /** Drawn after Done. */
  children: ReactNode;
}

export function FollowUpLine({ row, followUp, onChange, children }: FollowUpLineProps): ReactElement {
  const strings = useStrings(answerStrings);
  const { retry, statuses, undo } = useStrings(conversationStrings);
  const { followUpSet, followUpNotSaved } = useStrings(inboxStrings);
  const { dueAt, note, isPending, failedAction } = followUp;
  const when = useDayAndClock(dueAt);
  const detail = failedAction
    ? followUpNotSaved
    : [isPending && statuses.pending, note].filter(Boolean).join(' · ');

  /** Offers Undo, as Done is beside Next and is easily tapped by mistake. */
  function end(): void {
    void endFollowUp(row);
    const setAgain = (): void => void setFollowUp(row.id, Date.parse(dueAt), note ?? '');
    showToast({ title: strings.followUpEnded, action: { label: undo, onPress: setAgain } });
  }

  return (
    <View style={styles.line}>
      <Touchable
        aria-label={[followUpSet(when), detail].filter(Boolean).join('. ')}
        onPress={onChange}
        style={styles.followUp}
      >
        <Icon glyph={IconBell} size={18} color={failedAction ? 'dangerText' : 'secondary'} />
        <View style={styles.words}>
          <Text variant="pill" color="title">
            {when}
          </Text>
          {detail ? (
            <Text
              variant="caption"
              color={failedAction ? 'dangerText' : 'secondary'}
              numberOfLines={failedAction ? 2 : 1}
            >
              {detail}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <View style={styles.actions}>
        {failedAction && (
          <Button variant="inline" label={retry} onPress={() => void retryAction(failedAction)} />
        )}
        <Button guarded variant="inline" label={strings.done} onPress={end} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...ROW, flexWrap: 'wrap', justifyContent: 'flex-end' },
  followUp: {
    ...ROW,
    flexGrow: 1,
    flexBasis: 110,
    minHeight: TOUCH_TARGET,
    gap: space.sm,
    paddingLeft: space.xs,
  },
  words: { flex: 1 },
  actions: { flexDirection: 'row' },
});
