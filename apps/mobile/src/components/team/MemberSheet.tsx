import type { Member, MemberChange, Role } from '@sales-chat/core';
import IconMailForward from '@tabler/icons-react-native/IconMailForward';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconUserCheck from '@tabler/icons-react-native/IconUserCheck';
import IconUserOff from '@tabler/icons-react-native/IconUserOff';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { NameSheet } from '@/components/settings/NameSheet';
import { ConfirmAction } from '@/components/shared/Dialog';
import { Row, RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { SavedSwitchRow } from '@/components/shared/SwitchRow';
import { InfoBox, RequestError, Text } from '@/components/ui';
import { useStrings, type Question } from '@/i18n';
import { teamStrings } from '@/i18n/strings/team';
import { showToast } from '@/stores/shared/toast';
import { changeMember, resendInvitation } from '@/stores/company/team';
import { useMemberWords } from './MemberRow';
import { RoleChoice } from './RoleChoice';

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { userId, email, status, invitationProblem: problem } = member;
  const words = useStrings(teamStrings);
  const { isSelf, name, roleAndStatus } = useMemberWords(member);
  const update = (change: MemberChange): Promise<void> => changeMember(userId, change);
  const { isPending, error, mutate } = useMutation({ mutationFn: update });
  const [question, setQuestion] = useState<(Question & { change: MemberChange }) | null>(null);
  const [isRenaming, setRenaming] = useState(false);
  const resend = useMutation({
    mutationFn: () => resendInvitation(userId),
    onSuccess: () => {
      onClose();
      showToast({ title: words.invited(email), tone: 'success' });
    },
  });

  function chooseRole(role: Role): void {
    if (isSelf) setQuestion({ ...words.stepDown, change: { role } });
    else mutate({ role });
  }

  if (question) {
    const { change, ...wording } = question;
    return <ConfirmAction {...wording} action={() => update(change)} onClose={onClose} />;
  }

  if (isRenaming) {
    return (
      <NameSheet
        visible
        title={words.rename}
        help={words.renameHelp}
        displayName={member.displayName}
        save={({ displayName }) => update({ displayName })}
        onClose={onClose}
      />
    );
  }

  const removal =
    status === 'invited'
      ? words.withdraw(email)
      : isSelf
        ? words.leave
        : words.deactivate(member.displayName);
  return (
    <Sheet title={name} onClose={onClose}>
      <Text variant="help" color="secondary">
        {`${email}\n${roleAndStatus}`}
      </Text>
      {(problem === 'mail_delayed' || problem === 'mail_refused') && (
        <InfoBox message={words.mailHelp[problem]} />
      )}
      {status === 'active' && (
        <RowGroup>
          <SavedSwitchRow
            label={words.takesNewClients}
            sublabel={words.takesNewClientsHelp}
            value={member.takesNewClients}
            save={(takesNewClients) => update({ takesNewClients })}
          />
          <SavedSwitchRow
            label={words.away}
            sublabel={words.awayHelp}
            value={member.away}
            save={(away) => update({ away })}
          />
        </RowGroup>
      )}
      <RoleChoice value={member.role} disabled={isPending} onChange={chooseRole} />
      <RequestError error={error ?? resend.error} />
      <RowGroup>
        <Row icon={IconPencil} label={words.rename} onPress={() => setRenaming(true)} />
        {(status === 'invited' || problem) && (
          <Row
            icon={IconMailForward}
            label={words.resend}
            disabled={resend.isPending}
            onPress={() => resend.mutate()}
          />
        )}
        {status === 'deactivated' && !problem && (
          <Row
            icon={IconUserCheck}
            label={words.reactivate}
            disabled={isPending}
            onPress={() => mutate({ status: 'active' }, { onSuccess: onClose })}
          />
        )}
        {status !== 'deactivated' && (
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
