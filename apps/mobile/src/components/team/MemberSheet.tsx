import type { Member, MemberChange, Role } from '@sales-chat/core';
import IconUserCheck from '@tabler/icons-react-native/IconUserCheck';
import IconUserOff from '@tabler/icons-react-native/IconUserOff';
import { useState, type ReactElement } from 'react';
import { ConfirmAction } from '@/components/shared/Dialog';
import { Row, RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { RequestError, Text } from '@/components/ui';
import { useStrings } from '@/i18n';
import { teamStrings, type Question } from '@/i18n/strings/team';
import { changeMember, useChangeMember } from '@/stores/team/team';
import { useMemberWords } from './MemberRow';
import { RoleChoice } from './RoleChoice';

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const words = useStrings(teamStrings);
  const { isSelf, name, roleAndStatus } = useMemberWords(member);
  const { isPending, error, mutate } = useChangeMember(member.userId);
  const [question, setQuestion] = useState<(Question & { change: MemberChange }) | null>(null);

  function chooseRole(role: Role): void {
    if (isSelf) setQuestion({ ...words.stepDown, change: { role } });
    else mutate({ role });
  }

  if (question) {
    const { change, ...wording } = question;
    return (
      <ConfirmAction {...wording} action={() => changeMember(member.userId, change)} onClose={onClose} />
    );
  }

  const removal =
    member.status === 'invited'
      ? words.withdraw(member.email)
      : isSelf
        ? words.leave
        : words.deactivate(member.displayName);
  return (
    <Sheet title={name} onClose={onClose}>
      <Text variant="help" color="secondary">
        {`${member.email}\n${roleAndStatus}`}
      </Text>
      <RoleChoice value={member.role} disabled={isPending} onChange={chooseRole} />
      <RequestError error={error} />
      <RowGroup>
        {member.status === 'deactivated' ? (
          <Row
            icon={IconUserCheck}
            label={words.reactivate}
            disabled={isPending}
            onPress={() => mutate({ status: 'active' }, { onSuccess: onClose })}
          />
        ) : (
          <Row
            danger
            icon={IconUserOff}
            label={removal.confirmLabel}
            onPress={() => setQuestion({ ...removal, change: { status: 'deactivated' } })}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
