import type { ContentKind } from '../api/messages.ts';
import type { Language, Translated } from './language.ts';

const LABELS: Record<ContentKind, Translated> = {
  text: { en: '', es: '' },
  photo: { en: 'Photo', es: 'Foto' },
  video: { en: 'Video', es: 'Vídeo' },
  voice: { en: 'Voice message', es: 'Mensaje de voz' },
  audio: { en: 'Audio', es: 'Audio' },
  file: { en: 'File', es: 'Archivo' },
  sticker: { en: 'Sticker', es: 'Sticker' },
  location: { en: 'Location', es: 'Ubicación' },
  contact_card: { en: 'Contact card', es: 'Tarjeta de contacto' },
  button: { en: 'Tapped a button', es: 'Pulsó un botón' },
  order: { en: 'Order', es: 'Pedido' },
  story_mention: { en: 'Mentioned you in a story', es: 'Te mencionó en una historia' },
  story_reply: { en: 'Replied to your story', es: 'Respondió a tu historia' },
  share: { en: 'Shared a post', es: 'Compartió una publicación' },
  missed_call: { en: 'Missed call', es: 'Llamada perdida' },
  follow_up: { en: 'Follow up', es: 'Seguimiento' },
  unsupported: {
    en: 'A message that cannot be shown here',
    es: 'Un mensaje que no se puede mostrar aquí',
  },
  deleted: { en: 'Message deleted', es: 'Mensaje eliminado' },
};

const EARLIER_MESSAGE: Translated = { en: 'An earlier message', es: 'Un mensaje anterior' };

/** A newer server may send kinds that an installed app lacks. */
export function knownKind(kind: ContentKind): ContentKind {
  return Object.hasOwn(LABELS, kind) ? kind : 'unsupported';
}

/** Empty for plain text, which needs no label. */
export function contentLabel(kind: ContentKind, language: Language): string {
  return LABELS[knownKind(kind)][language];
}

/** The API puts the English label where a message has no words, so that any program can show it. */
export function ownWords(kind: ContentKind, text: string): string {
  return text === contentLabel(kind, 'en') ? '' : text;
}

/** A quote carries no kind, so a wordless one is known by its English label. */
export function describeQuote(text: string, language: Language): string {
  if (text === '') return EARLIER_MESSAGE[language];
  return Object.values(LABELS).find(({ en }) => en === text)?.[language] ?? text;
}

export function describeContent(kind: ContentKind, text: string, language: Language): string {
  return ownWords(kind, text) || contentLabel(kind, language);
}
