import { contentLabel, knownKind, ownWords, type Attachment, type Message } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { IconLabel } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { isOpenable } from '@/services/device/links';
import type { ColorRole } from '@/theme';
import { AttachmentLink } from './AttachmentLink';
import { ContextLines, hasContext } from './ContextLines';
import { KIND_GLYPHS } from './kindGlyphs';
import { MessageText } from './MessageText';
import { VoiceNote } from './VoiceNote';

interface Content {
  words: string;
  photos: Attachment[];
  links: Attachment[];
  /** Whether the kind must be named, as nothing else on the bubble shows it. */
  needsLabel: boolean;
  needsBubble: boolean;
}

const isReachable = ({ url, download }: Attachment): boolean => !download && isOpenable(url);

export function contentOf(message: Message): Content {
  const { kind, text, attachments } = message;
  const isDrawn = (attachment: Attachment): boolean =>
    kind !== 'file' && attachment.mime.startsWith('image/') && isReachable(attachment);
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
    needsBubble:
      photos.length === 0 || Boolean(words) || needsLabel || hasContext(message) || links.length > 0,
  };
}

interface MessageContentProps {
  message: Message;
  content: Content;
  ink: ColorRole;
  speaker: string;
}

export function MessageContent({ message, content, ink, speaker }: MessageContentProps): ReactElement {
  const { kind } = message;
  const label = contentLabel(kind, useLanguage());
  const quietInk = ink === 'body' ? 'secondary' : ink;
  return (
    <>
      {hasContext(message) && <ContextLines message={message} ink={quietInk} />}
      {content.needsLabel && (
        <IconLabel
          glyph={KIND_GLYPHS[knownKind(kind)]}
          text={label}
          color={quietInk}
          variant={content.words ? 'captionStrong' : 'preview'}
        />
      )}
      {content.links.map((attachment, index) => {
        const Shown =
          (kind === 'voice' || kind === 'audio') && isReachable(attachment) ? VoiceNote : AttachmentLink;
        return <Shown key={index} attachment={attachment} kind={kind === 'text' ? 'file' : kind} ink={ink} />;
      })}
      {content.words ? <MessageText text={content.words} ink={ink} speaker={speaker} /> : null}
    </>
  );
}
