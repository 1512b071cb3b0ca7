import { useFocusEffect } from '@react-navigation/native';
import type { Member } from '@sales-chat/core';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { useState, type ReactElement } from 'react';
import { RowGroup } from '@/components/shared/Row';
import { TabPage } from '@/components/shared/TabPage';
import { InviteSheet } from '@/components/team/InviteSheet';
import { MemberRow } from '@/components/team/MemberRow';
import { MemberSheet } from '@/components/team/MemberSheet';
import { Button, EmptyView } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { teamStrings } from '@/i18n/strings/team';
import { keepWaitingCountsCurrent, teamList, useTeam } from '@/stores/company/team';

const STATUS_ORDER: Member['status'][] = ['active', 'invited', 'deactivated'];

function byStatusThenName(a: Member, b: Member): number {
  return (
    STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status) ||
    a.displayName.localeCompare(b.displayName)
  );
}

export function TeamScreen(): ReactElement {
  const words = useStrings(teamStrings);
  const { tabs } = useStrings(commonStrings);
  const { data: items, error } = useTeam();
  useFocusEffect(keepWaitingCountsCurrent);
  const [isInviting, setInviting] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const open = items?.find(({ userId }) => userId === openId);

  const invite = (
    <Button variant="inline" icon={IconPlus} label={words.invite} onPress={() => setInviting(true)} />
  );
  return (
    <>
      <TabPage title={tabs.Team} actions={invite} data={items} error={error} reload={teamList.refresh}>
        {(members) => (
          <>
            <RowGroup>
              {[...members].sort(byStatusThenName).map((member) => (
                <MemberRow key={member.userId} member={member} onPress={() => setOpenId(member.userId)} />
              ))}
            </RowGroup>
            {members.length === 1 && (
              <EmptyView icon={IconUsers} title={words.aloneTitle} help={words.aloneHelp} />
            )}
          </>
        )}
      </TabPage>
      <InviteSheet visible={isInviting} onClose={() => setInviting(false)} />
      {open && <MemberSheet key={open.userId} member={open} onClose={() => setOpenId(null)} />}
    </>
  );
}
