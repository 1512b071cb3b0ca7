import { contentLabel, knownKind, type Attachment, type ContentKind } from '@sales-chat/core';
import IconAddressBook from '@tabler/icons-react-native/IconAddressBook';
import IconAlarm from '@tabler/icons-react-native/IconAlarm';
import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import IconAt from '@tabler/icons-react-native/IconAt';
import IconBan from '@tabler/icons-react-native/IconBan';
import IconFile from '@tabler/icons-react-native/IconFile';
import IconHandClick from '@tabler/icons-react-native/IconHandClick';
import IconHelpCircle from '@tabler/icons-react-native/IconHelpCircle';
import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import IconMessage from '@tabler/icons-react-native/IconMessage';
import IconMicrophone from '@tabler/icons-react-native/IconMicrophone';
import IconMusic from '@tabler/icons-react-native/IconMusic';
import IconPhoneX from '@tabler/icons-react-native/IconPhoneX';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import IconShare from '@tabler/icons-react-native/IconShare';
import IconShoppingCart from '@tabler/icons-react-native/IconShoppingCart';
import IconSticker from '@tabler/icons-react-native/IconSticker';
import IconVideo from '@tabler/icons-react-native/IconVideo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable, type Glyph } from '@/components/ui';
import { getStrings, useLanguage, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { openLink } from '@/services/device/links';
import { noteFileOpened } from '@/stores/conversation/watching';
import { showToast } from '@/stores/shared/toast';
import { ROW, space, TOUCH_TARGET, type ColorRole } from '@/theme';
import { isOpenable } from '@/utils/addresses';
import { useLongPress } from './LongPress';

export const KIND_GLYPHS: Record<ContentKind, Glyph> = {
  text: IconMessage,
  photo: IconPhoto,
  video: IconVideo,
  voice: IconMicrophone,
  audio: IconMusic,
  file: IconFile,
  sticker: IconSticker,
  location: IconMapPin,
  contact_card: IconAddressBook,
  button: IconHandClick,
  order: IconShoppingCart,
  story_mention: IconAt,
  story_reply: IconArrowBackUp,
  share: IconShare,
  missed_call: IconPhoneX,
  follow_up: IconAlarm,
  unsupported: IconHelpCircle,
  deleted: IconBan,
};

export function followLink(url: string): void {
  openLink(url).then(
    () => noteFileOpened(url),
    () => showToast({ tone: 'error', title: getStrings(conversationStrings).cannotOpen }),
  );
}

export interface AttachmentLinkProps {
  attachment: Attachment;
  kind: ContentKind;
  textColor: ColorRole;
  /** Under the name, in place of the kind. */
  note?: string;
}

export function AttachmentLink({ attachment, kind, textColor, note }: AttachmentLinkProps): ReactElement {
  const strings = useStrings(conversationStrings);
  const { url, name, download } = attachment;
  const label = contentLabel(kind, useLanguage());
  const opens = !download && isOpenable(url);
  const whyNotOpenable =
    download === 'pending' ? strings.downloading : download ? strings.downloadFailed : strings.cannotOpen;
  const color = opens && textColor === 'body' ? 'accentText' : textColor;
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
          <Text variant="caption" color={textColor}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { ...ROW, minHeight: TOUCH_TARGET, marginVertical: -space.xs, gap: space.sm },
  words: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});
