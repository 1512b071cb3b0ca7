import type { ConversationRow, Member } from '@sales-chat/core';
import IconUserShare from '@tabler/icons-react-native/IconUserShare';
import { useState, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { ContactAvatar } from '@/components/shared/ChannelMark';
import { ManagerPicker } from '@/components/team/ManagerPicker';
import { Button, IconButton, PushedHeader } from '@/components/ui';
import { commonStrings, describeProblem, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { inboxStrings } from '@/i18n/strings/inbox';
import { assignConversation } from '@/stores/inbox/inbox';
import { useIsHead } from '@/stores/session/session';
import { showToast } from '@/stores/shared/toast';

/** On a narrower screen, or with larger text, icons stand in for the channel's name and "Reassign". */
const WIDTH_FOR_LABELS = 360;

export function ConversationHeader({
  row,
  onBack,
}: {
  row: ConversationRow | undefined;
  onBack: () => void;
}): ReactElement {
  const strings = useStrings(conversationStrings);
  const inbox = useStrings(inboxStrings);
  const common = useStrings(commonStrings);
  const isHead = useIsHead();
  const { width, fontScale } = useWindowDimensions();
  const isRoomy = width / fontScale >= WIDTH_FOR_LABELS;
  if (!row) return <PushedHeader title={strings.title} onBack={onBack} />;

  const { name, phone, username } = row.contact;
  const handle = phone ?? (username && `@${username}`);
  const channel = common.channelTypes[row.channelType];
  const details = handle && handle !== name ? (isRoomy ? `${channel} · ${handle}` : handle) : channel;
  const holder = row.assigneeName === null ? common.unassigned : inbox.assignedTo(row.assigneeName);
  return (
    <PushedHeader
      title={name}
      subtitle={isHead ? `${details}\n${holder}` : details}
      leading={<ContactAvatar row={row} size={40} />}
      actions={isHead && <Reassign row={row} hasLabel={isRoomy} />}
      onBack={onBack}
    />
  );
}

function Reassign({ row, hasLabel }: { row: ConversationRow; hasLabel: boolean }): ReactElement {
  const strings = useStrings(conversationStrings);
  const common = useStrings(commonStrings);
  const [isPicking, setIsPicking] = useState(false);

  function startPicking(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function assign(member: Member | null): void {
    assignConversation(row.id, member?.userId ?? null).catch((error: unknown) =>
      showToast({ tone: 'error', title: describeProblem(error) }),
    );
  }

  return (
    <>
      {hasLabel ? (
        <Button variant="text" size="small" label={strings.reassign} onPress={startPicking} />
      ) : (
        <IconButton
          glyph={IconUserShare}
          color="accentText"
          label={strings.reassign}
          onPress={startPicking}
        />
      )}
      {isPicking && (
        <ManagerPicker
          title={strings.reassignTo}
          nobodyLabel={common.unassigned}
          selectedId={row.assignedTo}
          onPick={assign}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
