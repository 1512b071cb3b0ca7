import IconMessageBolt from '@tabler/icons-react-native/IconMessageBolt';
import IconPaperclip from '@tabler/icons-react-native/IconPaperclip';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui';
import type { Attaching } from './useAttaching';
import { useStrings } from '@/i18n';
import { composerStrings } from '@/i18n/strings/composer';
import { draftOf, useDraft } from '@/stores/conversation/drafts';
import { TOUCH_TARGET, useTheme } from '@/theme';
import { SavedRepliesSheet } from './SavedRepliesSheet';

interface ComposerToolsProps {
  conversationId: string;
  attaching: Attaching;
}

/** Three buttons beside an empty field. Typing folds them into one, to leave the text its room. */
export function ComposerTools({ conversationId, attaching }: ComposerToolsProps): ReactElement {
  const strings = useStrings(composerStrings);
  const { colors } = useTheme();
  const [isChoosingReply, setIsChoosingReply] = useState(false);
  const [unfoldedAt, setUnfoldedAt] = useState('');
  const isFolded = useDraft(conversationId, ({ text }) => text !== '' && text !== unfoldedAt);

  const tools = isFolded
    ? [
        {
          glyph: IconPlus,
          label: strings.showTools,
          onPress: () => setUnfoldedAt(draftOf(conversationId).text),
        },
      ]
    : [
        { glyph: IconPhoto, label: strings.addPhoto, onPress: () => attaching.add('photos') },
        { glyph: IconPaperclip, label: strings.addPdf, onPress: () => attaching.add('documents') },
        { glyph: IconMessageBolt, label: strings.savedReplies, onPress: () => setIsChoosingReply(true) },
      ];

  return (
    <>
      {attaching.isBusy ? (
        <ActivityIndicator color={colors.accentText} style={styles.spinner} />
      ) : (
        tools.map((tool) => <IconButton key={tool.label} color="secondary" {...tool} />)
      )}
      <SavedRepliesSheet
        visible={isChoosingReply}
        conversationId={conversationId}
        onClose={() => setIsChoosingReply(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET } });
