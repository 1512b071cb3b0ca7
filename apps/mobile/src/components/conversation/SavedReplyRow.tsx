import type { SavedReply } from '@sales-chat/core';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text, Touchable } from '@/components/ui';
import { useStrings } from '@/i18n';
import { composerStrings } from '@/i18n/strings/composer';
import { space } from '@/theme';

interface SavedReplyRowProps {
  reply: SavedReply;
  /** Of its text. */
  lines: number;
  onPress: () => void;
  onEdit?: () => void;
}

export function SavedReplyRow({ reply, lines, onPress, onEdit }: SavedReplyRowProps): ReactElement {
  const strings = useStrings(composerStrings);
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.words}>
        <Text variant="previewStrong" color="title" numberOfLines={1}>
          {reply.title}
        </Text>
        <Text variant="footnote" color="secondary" numberOfLines={lines}>
          {reply.text.replace(/\s+/g, ' ')}
        </Text>
      </Touchable>
      {onEdit && (
        <IconButton
          glyph={IconPencil}
          size={20}
          label={strings.edit(reply.title)}
          color="secondary"
          onPress={onEdit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
