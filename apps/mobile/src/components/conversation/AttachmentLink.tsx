import { contentLabel, knownKind, type Attachment, type ContentKind } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { getStrings, useLanguage, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { isOpenable, openLink } from '@/services/device/links';
import { showToast } from '@/stores/shared/toast';
import { space, TOUCH_TARGET, type ColorRole } from '@/theme';
import { KIND_GLYPHS } from './kindGlyphs';
import { useLongPress } from './LongPress';

export function followLink(url: string): void {
  openLink(url).catch(() => showToast({ tone: 'error', title: getStrings(conversationStrings).cannotOpen }));
}

interface AttachmentLinkProps {
  attachment: Attachment;
  kind: ContentKind;
  ink: ColorRole;
  /** Under the name, in place of the kind. */
  note?: string;
}

export function AttachmentLink({ attachment, kind, ink, note }: AttachmentLinkProps): ReactElement {
  const strings = useStrings(conversationStrings);
  const { url, name, download } = attachment;
  const label = contentLabel(kind, useLanguage());
  const opens = !download && isOpenable(url);
  const whyNotOpenable =
    download === 'pending' ? strings.downloading : download ? strings.downloadFailed : strings.cannotOpen;
  const color = opens && ink === 'body' ? 'accentText' : ink;
  const kindAndFormat = attachment.mime === 'application/pdf' ? 'PDF' : label;
  const detail = opens ? (note ?? (name && kindAndFormat)) : whyNotOpenable;
  const onLongPress = useLongPress();
  return (
    <Touchable
      role="link"
      disabled={!opens}
      onPress={() => followLink(url)}
      onLongPress={onLongPress}
      style={styles.link}
    >
      <Icon glyph={KIND_GLYPHS[knownKind(kind)]} size={22} color={color} />
      <View style={styles.words}>
        <Text variant="previewStrong" color={color} numberOfLines={2} style={opens && styles.underlined}>
          {name || label}
        </Text>
        {detail ? (
          <Text variant="caption" color={ink}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    marginVertical: -space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  words: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});
