import { contentLabel, knownKind, ownWords, type Attachment, type Message } from '@sales-chat/core';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import type { ReactElement } from 'react';
import { IconLabel } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { isOpenable } from '@/services/device/links';
import type { ColorRole } from '@/theme';
import { AttachmentLink } from './AttachmentLink';
import { KIND_GLYPHS } from './kindGlyphs';
import { MessageText } from './MessageText';

interface Content {
  words: string;
  photos: Attachment[];
  links: Attachment[];
  /** Whether the kind must be named, as nothing else on the bubble shows it. */
  needsLabel: boolean;
  needsBubble: boolean;
}

export function contentOf({ kind, text, attachments, isCorrection }: Message): Content {
  const isDrawn = ({ url, mime, download }: Attachment): boolean =>
    kind !== 'file' && mime.startsWith('image/') && !download && isOpenable(url);
  const words = ownWords(kind, text);
  const photos = attachments.filter(isDrawn);
  const links = attachments.filter((attachment) => !isDrawn(attachment));
  const isPicture = photos.length > 0 && (kind === 'photo' || kind === 'sticker');
  const needsLabel = kind !== 'text' && !isPicture && links.length === 0;
  return {
    words,
    photos,
    links,
    needsLabel,
    needsBubble: photos.length === 0 || Boolean(words) || needsLabel || isCorrection || links.length > 0,
  };
}

interface MessageContentProps {
  message: Message;
  content: Content;
  ink: ColorRole;
  speaker: string;
}

export function MessageContent({ message, content, ink, speaker }: MessageContentProps): ReactElement {
  const strings = useStrings(conversationStrings);
  const { kind } = message;
  const label = contentLabel(kind, useLanguage());
  const quietInk = ink === 'body' ? 'secondary' : ink;
  return (
    <>
      {message.isCorrection && (
        <IconLabel glyph={IconPencil} text={strings.correction} color={quietInk} variant="captionStrong" />
      )}
      {content.needsLabel && (
        <IconLabel
          glyph={KIND_GLYPHS[knownKind(kind)]}
          text={label}
          color={quietInk}
          variant={content.words ? 'captionStrong' : 'preview'}
        />
      )}
      {content.links.map((attachment, index) => (
        <AttachmentLink
          key={index}
          attachment={attachment}
          kind={kind === 'text' ? 'file' : kind}
          ink={ink}
        />
      ))}
      {content.words ? <MessageText text={content.words} ink={ink} speaker={speaker} /> : null}
    </>
  );
}
