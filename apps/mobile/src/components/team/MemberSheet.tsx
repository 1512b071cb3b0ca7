import type { Member, MemberChange, Role } from '@sales-chat/core';
import IconUserCheck from '@tabler/icons-react-native/IconUserCheck';
import IconUserOff from '@tabler/icons-react-native/IconUserOff';
import { useState, type ReactElement } from 'react';
import { ConfirmAction, Row, RowGroup, Sheet } from '@/components/shared';
import { ErrorText, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useStrings } from '@/i18n';
import { teamStrings, type Question } from '@/i18n/strings/team';
import { api } from '@/services/api';
import { team } from '@/stores/team';
import { RoleChoice } from './RoleChoice';
import { useMemberWords } from './useMemberWords';

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const words = useStrings(teamStrings);
  const { isSelf, name, standing } = useMemberWords(member);
  const { busy, error, run } = useAction();
  const [question, setQuestion] = useState<(Question & { change: MemberChange }) | null>(null);

  async function apply(change: MemberChange): Promise<void> {
    team.upsert(await api.updateMember(member.userId, change));
  }

  function chooseRole(role: Role): void {
    if (isSelf) setQuestion({ ...words.stepDown, change: { role } });
    else run(() => apply({ role }));
  }

  if (question) {
    const { change, ...wording } = question;
    return <ConfirmAction {...wording} action={() => apply(change)} onClose={onClose} />;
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
        {`${member.email}\n${standing}`}
      </Text>
      <RoleChoice value={member.role} disabled={busy} onChange={chooseRole} />
      <ErrorText message={error} />
      <RowGroup>
        {member.status === 'deactivated' ? (
          <Row
            icon={IconUserCheck}
            label={words.reactivate}
            disabled={busy}
            onPress={() => run(() => apply({ status: 'active' }).then(onClose))}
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
