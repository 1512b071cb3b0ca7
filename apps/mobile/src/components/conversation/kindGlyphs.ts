import type { ContentKind } from '@sales-chat/core';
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
import type { Glyph } from '@/components/ui';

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
