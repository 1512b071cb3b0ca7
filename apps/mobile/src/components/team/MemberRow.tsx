import type { Member } from '@sales-chat/core';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/shared/Row';
import { Avatar, IconLabel, Text } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { teamStrings } from '@/i18n/strings/team';
import { useSession } from '@/stores/session/session';
import { MemberBadges } from './MemberBadges';

export function useMemberWords(member: Member): { isSelf: boolean; name: string; roleAndStatus: string } {
  const words = useStrings(teamStrings);
  const { roles } = useStrings(commonStrings);
  const isSelf = useSession(({ me }) => me?.user.userId === member.userId);
  return {
    isSelf,
    name: isSelf ? words.you(member.displayName) : member.displayName,
    roleAndStatus: `${roles[member.role]} · ${(member.invitationProblem && words.invitationProblems[member.invitationProblem]) ?? words.statuses[member.status]}`,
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
      <Text variant="footnote" color="secondary" numberOfLines={1}>
        {member.email}
      </Text>
      <MemberBadges member={member} />
      {member.invitationProblem === 'mail_refused' && (
        <IconLabel glyph={IconAlertCircle} color="dangerText" text={words.checkAddress} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ inactive: { opacity: 0.45 } });
