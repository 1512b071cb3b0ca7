import type { ConversationRow } from '@sales-chat/core';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WaitBadge } from '@/components/shared/WaitBadge';
import { Badge, Button, ErrorText } from '@/components/ui';
import { useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { inboxStrings } from '@/i18n/strings/inbox';
import type { Overlooked } from '@/stores/history/seen';
import { radius, space, themedStyles } from '@/theme';

interface WaitStripProps {
  row: ConversationRow;
  overlooked: Overlooked | null;
  canDismiss: boolean;
  onDismiss: () => void;
}

/** Also shown on an answered row that says "Not delivered", as "No reply needed" clears that too. */
export function WaitStrip({ row, overlooked, canDismiss, onDismiss }: WaitStripProps): ReactElement | null {
  const strings = useStrings(conversationStrings);
  const inbox = useStrings(inboxStrings);
  const styles = useStyles();
  if (!row.unansweredSince && !row.notDelivered) return null;
  return (
    <View style={styles.strip}>
      {overlooked && (
        <View style={styles.reason}>
          <ErrorText message={strings.stillWaiting[overlooked.by](overlooked.seqs.length)} />
        </View>
      )}
      {/* The button is on the left, a screen's width from Send. */}
      <View style={styles.line}>
        <Button
          variant="outline"
          size="small"
          label={inbox.noReplyNeeded}
          disabled={!canDismiss}
          onPress={onDismiss}
          style={styles.button}
        />
        {row.unansweredSince ? (
          <WaitBadge since={row.unansweredSince} />
        ) : (
          <Badge icon={IconAlertCircle} label={inbox.notDelivered} />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  reason: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.dangerTint,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  button: { borderRadius: radius.full, paddingHorizontal: 14 },
}));
