import type { ConversationRow, Member } from '@sales-chat/core';
import IconDotsVertical from '@tabler/icons-react-native/IconDotsVertical';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import IconUserShare from '@tabler/icons-react-native/IconUserShare';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmAction } from '@/components/shared/Dialog';
import { Row, RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { ManagerPicker } from '@/components/team/ManagerPicker';
import { IconButton } from '@/components/ui';
import { commonStrings, describeProblem, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { eraseConversation } from '@/stores/conversation/feature';
import { assignConversation } from '@/stores/inbox/inbox';
import { showToast } from '@/stores/shared/toast';

type Step = 'picker' | 'menu' | 'erase';

/** Reassign, and a menu for what a head seldom needs. */
export function HeadActions({ row }: { row: ConversationRow }): ReactElement {
  const strings = useStrings(conversationStrings);
  const common = useStrings(commonStrings);
  const [step, setStep] = useState<Step>();
  const isWaiting = row.state === 'unanswered';
  const close = (): void => setStep(undefined);

  function open(next: Step): void {
    Keyboard.dismiss();
    setStep(next);
  }

  function assign(member: Member | null): void {
    assignConversation(row.id, member?.userId ?? null).catch((error: unknown) =>
      showToast({ tone: 'error', title: describeProblem(error) }),
    );
  }

  return (
    <>
      <IconButton
        glyph={IconUserShare}
        color="accentText"
        label={strings.reassign}
        onPress={() => open('picker')}
      />
      <IconButton glyph={IconDotsVertical} label={strings.more} onPress={() => open('menu')} />
      {step === 'picker' && (
        <ManagerPicker
          title={strings.reassignTo}
          nobodyLabel={common.unassigned}
          selectedId={row.assignedTo}
          onPick={assign}
          onClose={close}
        />
      )}
      {step === 'menu' && (
        <Sheet title={row.contact.name} onClose={close}>
          <RowGroup footer={isWaiting ? describeProblem('still_waiting') : strings.eraseWhen}>
            <Row
              danger
              disabled={isWaiting}
              icon={IconTrash}
              label={strings.eraseClient}
              onPress={() => open('erase')}
            />
          </RowGroup>
        </Sheet>
      )}
      {step === 'erase' && (
        <ConfirmAction
          {...strings.erase(row.contact.name)}
          action={() => eraseConversation(row.id)}
          onClose={close}
        />
      )}
    </>
  );
}
