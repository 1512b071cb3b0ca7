import type { Member } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/shared';
import { Avatar, Text } from '@/components/ui';
import { useMemberWords } from './useMemberWords';

export function MemberRow({ member, onPress }: { member: Member; onPress: () => void }): ReactElement {
  const { name, standing } = useMemberWords(member);
  const avatar = (
    <View style={member.status !== 'active' && styles.away}>
      <Avatar name={member.displayName} size={40} />
    </View>
  );
  return (
    <Row label={name} sublabel={standing} leading={avatar} onPress={onPress}>
      <Text variant="footnote" color="secondary" numberOfLines={1}>
        {member.email}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ away: { opacity: 0.45 } });
