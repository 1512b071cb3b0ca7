import { useFocusEffect } from '@react-navigation/native';
import type { Member } from '@sales-chat/core';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { Avatar, Icon, LoadingOrError } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { keepWaitingCountsCurrent, teamList, useTeam, withAlikeNames } from '@/stores/company/team';
import { vibrate } from '@/utils/vibrate';
import { MemberBadges } from './MemberRow';

const AVATAR_SIZE = 32;

interface ManagerPickerProps {
  title: string;
  /** The option that picks no member. */
  nobodyLabel: string;
  selectedId: string | null;
  onPick: (member: Member | null) => void;
  onClose: () => void;
}

export function ManagerPicker(props: ManagerPickerProps): ReactElement {
  const { title, nobodyLabel, selectedId, onPick, onClose } = props;
  const common = useStrings(commonStrings);
  const { data: items, error } = useTeam();
  useFocusEffect(keepWaitingCountsCurrent);
  const members = items?.filter(({ status }) => status === 'active');
  const alike = withAlikeNames(members ?? []);

  function pick(member: Member | null): void {
    vibrate('choice');
    onClose();
    onPick(member);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {members ? (
        <RowGroup>
          <Row
            guarded
            label={nobodyLabel}
            leading={
              <View style={styles.nobody}>
                <Icon glyph={IconUsers} />
              </View>
            }
            selected={selectedId === null}
            onPress={() => pick(null)}
          />
          {members.map((member) => (
            <Row
              guarded
              key={member.userId}
              label={member.displayName}
              sublabel={common.roles[member.role] + (alike.has(member.userId) ? `\n${member.email}` : '')}
              leading={<Avatar name={member.displayName} size={AVATAR_SIZE} />}
              selected={member.userId === selectedId}
              onPress={() => pick(member)}
            >
              <MemberBadges member={member} />
            </Row>
          ))}
        </RowGroup>
      ) : (
        <LoadingOrError error={error} onRetry={teamList.refresh} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ nobody: { width: AVATAR_SIZE, alignItems: 'center' } });
