import IconCopy from '@tabler/icons-react-native/IconCopy';
import { setStringAsync } from 'expo-clipboard';
import { useEffect, type ReactElement } from 'react';
import { Row, RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { commonStrings, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { closeOverlay, useOverlay } from '@/stores/shared/overlays';
import { showToast } from '@/stores/shared/toast';
import { PhotoViewer } from './PhotoViewer';

/** The photo or the menu that was opened from the conversation, until it is closed or the conversation is. */
export function MessageOverlay(): ReactElement | null {
  const strings = useStrings(conversationStrings);
  const common = useStrings(commonStrings);
  const { overlay } = useOverlay();
  useEffect(() => closeOverlay, []);
  if (!overlay) return null;
  if (overlay.kind === 'photo') return <PhotoViewer photo={overlay.photo} onClose={closeOverlay} />;

  async function copy(text: string): Promise<void> {
    closeOverlay();
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast(
      isCopied ? { tone: 'success', title: strings.copied } : { tone: 'error', title: common.unexpected },
    );
  }

  return (
    <Sheet title={overlay.text} onClose={closeOverlay}>
      <RowGroup>
        <Row
          icon={IconCopy}
          label={strings.copy[overlay.what]}
          trailing={<></>}
          onPress={() => void copy(overlay.text)}
        />
      </RowGroup>
    </Sheet>
  );
}
