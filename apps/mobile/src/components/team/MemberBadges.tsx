import type { Member } from '@sales-chat/core';
import IconBellOff from '@tabler/icons-react-native/IconBellOff';
import IconMoon from '@tabler/icons-react-native/IconMoon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui';
import { useStrings } from '@/i18n';
import { teamStrings } from '@/i18n/strings/team';
import { space } from '@/theme';

/** What a head weighs before giving someone a client. */
export function MemberBadges({ member }: { member: Member }): ReactElement | null {
  const words = useStrings(teamStrings);
  const { status, waitingCount, away, notificationsOn } = member;
  if (status !== 'active') return null;
  return (
    <View style={styles.badges}>
      <Badge tone={waitingCount > 0 ? 'danger' : 'neutral'} label={words.waiting(waitingCount)} />
      {away && <Badge tone="accent" icon={IconMoon} label={words.away} />}
      {!notificationsOn && <Badge tone="neutral" icon={IconBellOff} label={words.alertsOff} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
