import type { Member } from '@sales-chat/core';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconBellOff from '@tabler/icons-react-native/IconBellOff';
import IconMoon from '@tabler/icons-react-native/IconMoon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/shared/Row';
import { Avatar, Badge, IconLabel, Text } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { teamStrings } from '@/i18n/strings/team';
import { useSession } from '@/stores/session/session';
import { space } from '@/theme';

export function useMemberWords(member: Member): { isSelf: boolean; name: string; roleAndStatus: string } {
  const words = useStrings(teamStrings);
  const { roles } = useStrings(commonStrings);
  const isSelf = useSession(({ me }) => me?.user.userId === member.userId);
  const problem = member.invitationProblem && words.invitationProblems[member.invitationProblem];
  return {
    isSelf,
    name: isSelf ? words.you(member.displayName) : member.displayName,
    roleAndStatus: `${roles[member.role]} · ${problem ?? words.statuses[member.status]}`,
  };
}

export function MemberRow({ member, onPress }: { member: Member; onPress: () => void }): ReactElement {
  const words = useStrings(teamStrings);
  const { name, roleAndStatus } = useMemberWords(member);
  const avatar = (
    <View style={member.status !== 'active' && styles.inactive}>
      <Avatar name={member.displayName} size={40} />
    </View>
  );
  return (
    <Row label={name} sublabel={roleAndStatus} leading={avatar} onPress={onPress}>
      <Text variant="footnote" numberOfLines={1}>
        {member.email}
      </Text>
      <MemberBadges member={member} />
      {member.invitationProblem === 'mail_refused' && (
        <IconLabel glyph={IconAlertCircle} color="dangerText" text={words.checkAddress} />
      )}
    </Row>
  );
}

/** How busy and how reachable someone is, which a head checks before giving them a client. */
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
  inactive: { opacity: 0.45 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
