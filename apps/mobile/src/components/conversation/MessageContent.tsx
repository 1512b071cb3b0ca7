import {
  contentLabel,
  describeQuote,
  knownKind,
  ownWords,
  type Attachment,
  type Message,
} from '@sales-chat/core';
import IconArrowForwardUp from '@tabler/icons-react-native/IconArrowForwardUp';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconTag from '@tabler/icons-react-native/IconTag';
import IconTemplate from '@tabler/icons-react-native/IconTemplate';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconLabel, Text } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { isDrawnAsPhoto, isRecording } from '@/stores/conversation/sightings';
import { space, useTheme, type ColorRole } from '@/theme';
import { AttachmentLink, KIND_GLYPHS } from './AttachmentLink';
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

export function contentOf(message: Message): Content {
  const { kind, text, attachments } = message;
  const words = ownWords(kind, text);
  const photos = attachments.filter((file) => isDrawnAsPhoto(message, file));
  const links = attachments.filter((file) => !photos.includes(file));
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
  textColor: ColorRole;
  speaker: string;
}

export function MessageContent({ message, content, textColor, speaker }: MessageContentProps): ReactElement {
  const { kind } = message;
  const label = contentLabel(kind, useLanguage());
  const quietColor = textColor === 'body' ? 'secondary' : textColor;
  return (
    <>
      {hasContext(message) && <ContextLines message={message} textColor={quietColor} />}
      {content.needsLabel && (
        <IconLabel
          glyph={KIND_GLYPHS[knownKind(kind)]}
          text={label}
          color={quietColor}
          variant={content.words ? 'captionStrong' : 'preview'}
        />
      )}
      {content.links.map((attachment, index) => {
        const Shown = isRecording(message, attachment) ? VoiceNote : AttachmentLink;
        return (
          <Shown
            key={index}
            attachment={attachment}
            kind={kind === 'text' ? 'file' : kind}
            textColor={textColor}
          />
        );
      })}
      {content.words ? <MessageText text={content.words} textColor={textColor} speaker={speaker} /> : null}
    </>
  );
}

function hasContext({ isCorrection, forwarded, fromGroup, template, product, quoted }: Message): boolean {
  return isCorrection || forwarded || fromGroup || Boolean(template ?? product ?? quoted);
}

/** The lines above a message's words that say where it came from and what it is about. */
function ContextLines({ message, textColor }: { message: Message; textColor: ColorRole }): ReactElement {
  const strings = useStrings(conversationStrings);
  const language = useLanguage();
  const { colors } = useTheme();
  const { isCorrection, forwarded, fromGroup, template, product, quoted } = message;
  const labels = [
    { glyph: IconPencil, text: isCorrection && strings.correction },
    { glyph: IconArrowForwardUp, text: forwarded && strings.forwarded },
    { glyph: IconUsers, text: fromGroup && strings.fromGroup },
    { glyph: IconTemplate, text: template && strings.template },
    { glyph: IconTag, text: product && strings.aboutProduct(product) },
  ];
  return (
    <>
      {labels.map(({ glyph, text }) =>
        text ? (
          <IconLabel key={text} glyph={glyph} text={text} color={textColor} variant="captionStrong" />
        ) : null,
      )}
      {quoted && (
        <View testID="quote" style={[styles.quote, { borderLeftColor: colors[textColor] }]}>
          <Text variant="footnote" color={textColor} align="auto" numberOfLines={2}>
            {describeQuote(quoted.text, language)}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  quote: { marginVertical: 2, paddingLeft: space.sm, borderLeftWidth: 2 },
});
