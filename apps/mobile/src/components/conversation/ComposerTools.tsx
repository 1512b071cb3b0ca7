import { MAX_PHOTOS_PER_REPLY } from '@sales-chat/core';
import IconMessageBolt from '@tabler/icons-react-native/IconMessageBolt';
import IconPaperclip from '@tabler/icons-react-native/IconPaperclip';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui';
import { describeProblem, getStrings, useStrings } from '@/i18n';
import { composerStrings } from '@/i18n/strings/composer';
import { pickDocuments, pickPhotos } from '@/services/photos/pickFiles';
import { filesOf } from '@/stores/conversation/actions';
import { changeDraft, draftOf, useDraft } from '@/stores/conversation/drafts';
import { TOUCH_TARGET, useTheme } from '@/theme';
import { logUnexpected } from '@/utils/errors';
import { SavedRepliesSheet } from './SavedReplies';

const PICKERS = { photos: pickPhotos, documents: pickDocuments };

interface Attaching {
  add: (kind: keyof typeof PICKERS) => Promise<void>;
  /** While chosen files are being prepared. */
  isBusy: boolean;
  /** Why a file was left out. */
  problem: string | undefined;
  clearProblem: () => void;
}

/** Picks photos and PDFs into a conversation's draft. */
export function useAttaching(conversationId: string): Attaching {
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  const add: Attaching['add'] = async (kind) => {
    const room = MAX_PHOTOS_PER_REPLY - filesOf(draftOf(conversationId)).length;
    if (room < 1) return setProblem(describeProblem('too_many_photos'));
    setProblem(undefined);
    try {
      const { files, refusal } = await PICKERS[kind](room, () => setIsBusy(true));
      changeDraft(conversationId, { [kind]: [...draftOf(conversationId)[kind], ...files] });
      setProblem(refusal && describeProblem(refusal));
    } catch (error) {
      logUnexpected(error);
      setProblem(getStrings(composerStrings).fileNotSaved);
    }
    setIsBusy(false);
  };

  return { add, isBusy, problem, clearProblem: () => setProblem(undefined) };
}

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
        tools.map((tool) => <IconButton key={tool.label} {...tool} />)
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
