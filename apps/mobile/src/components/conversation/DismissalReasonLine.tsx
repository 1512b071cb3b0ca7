import { DISMISSAL_REASONS, type Dismissal, type DismissalReason } from '@sales-chat/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { Button, Text } from '@/components/ui';
import { useStrings } from '@/i18n';
import { answerStrings } from '@/i18n/strings/answers';
import { giveReason } from '@/stores/conversation/answers';
import { useQueue } from '@/stores/conversation/queue';
import { useSession } from '@/stores/session/session';
import { space } from '@/theme';

/** Why no reply was needed. Everyone reads it, and the dismissal's author can give or change it. */
export function DismissalReasonLine({ dismissal }: { dismissal: Dismissal }): ReactElement | null {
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
    if (chosen !== reason) void giveReason(conversationId, id, chosen);
  }

  if (!isMine || undoneAt) {
    return words ? (
      <Text variant="caption" align="center" style={styles.words}>
        {words}
      </Text>
    ) : null;
  }
  return (
    <>
      <Button
        variant="text"
        size="small"
        label={words ?? strings.addReason}
        onPress={() => setIsChoosing(true)}
      />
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

const styles = StyleSheet.create({
  words: { paddingHorizontal: space.md, paddingTop: 2, paddingBottom: space.sm },
});
