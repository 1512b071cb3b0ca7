import type { ContentKind } from '@sales-chat/core';
import type { IncomingContent } from '../shared/events.ts';
import {
  type Fields,
  fieldsOf,
  idOf,
  isTrue,
  itemsOf,
  joinLines,
  labelOf,
  numberOf,
  textOf,
  webUrlOf,
  wordsIn,
  wordsWithin,
} from '../shared/lenient-json.ts';

type Reader = (payload: unknown) => IncomingContent;

const words = (kind: ContentKind, text: string): IncomingContent => ({ kind, text, attachments: [] });

export function mimeOf(value: unknown): string | null {
  return /^[\w.+-]{1,100}\/[\w.+-]{1,100}/.exec(textOf(value))?.[0].toLowerCase() ?? null;
}

/** The file's `url` is never kept: it needs the credential, and lasts only minutes. */
function media(kind: ContentKind, payload: unknown, usualMime: string): IncomingContent {
  const file = fieldsOf(payload);
  const mediaId = idOf(file.id);
  const name = labelOf(file.filename);
  const mime = mimeOf(file.mime_type) ?? usualMime;
  return {
    kind,
    text: wordsIn(file),
    attachments: mediaId ? [{ mediaId, mime, ...(name && { name }) }] : [],
  };
}

function location(place: Fields): string {
  const coordinates = [numberOf(place.latitude), numberOf(place.longitude)];
  return joinLines([place.name, place.address, coordinates.includes(null) ? '' : coordinates.join(', ')]);
}

function contactCard(card: Fields): string {
  const name = fieldsOf(card.name);
  return joinLines([
    textOf(name.formatted_name) || joinLines([name.first_name, name.last_name], ' '),
    fieldsOf(card.org).company,
    ...itemsOf(card.phones).map(({ phone, wa_id }) => phone ?? wa_id),
    ...itemsOf(card.emails).map(({ email }) => email),
  ]);
}

function orderLine(item: Fields): string {
  const price = numberOf(item.item_price);
  const product = `${numberOf(item.quantity) ?? 1} × ${labelOf(item.product_retailer_id) ?? '?'}`;
  return price === null ? product : `${product} · ${joinLines([price, labelOf(item.currency)], ' ')}`;
}

function formAnswers(json: unknown): string[] {
  try {
    return Object.entries(fieldsOf(typeof json === 'string' ? JSON.parse(json) : json))
      .filter(([field]) => field !== 'flow_token')
      .map(([field, value]) => `${field}: ${typeof value === 'string' ? value : JSON.stringify(value)}`);
  } catch {
    return [textOf(json)];
  }
}

function interactive(payload: Fields): string {
  const choice = fieldsOf(payload.button_reply ?? payload.list_reply ?? payload[textOf(payload.type)]);
  const form = fieldsOf(payload.nfm_reply);
  return (
    joinLines([choice.title, choice.description, ...formAnswers(form.response_json)]) ||
    wordsIn(form) ||
    wordsWithin(choice) ||
    textOf(choice.id)
  );
}

const READERS = new Map<string, Reader>([
  ['text', (text) => words('text', wordsIn(text))],
  ['image', (image) => media('photo', image, 'image/jpeg')],
  ['video', (video) => media('video', video, 'video/mp4')],
  ['audio', (audio) => media(isTrue(fieldsOf(audio).voice) ? 'voice' : 'audio', audio, 'audio/ogg')],
  ['document', (document) => media('file', document, 'application/octet-stream')],
  ['sticker', (sticker) => media('sticker', sticker, 'image/webp')],
  ['location', (place) => words('location', location(fieldsOf(place)))],
  ['contacts', (cards) => words('contact_card', joinLines(itemsOf(cards).map(contactCard), '\n\n'))],
  ['button', (button) => words('button', wordsIn(button) || textOf(fieldsOf(button).payload))],
  ['interactive', (payload) => words('button', interactive(fieldsOf(payload)))],
  [
    'order',
    (order) => {
      const { text, product_items } = fieldsOf(order);
      return words('order', joinLines([text, itemsOf(product_items).map(orderLine).join('\n')]));
    },
  ],
]);

const WORDLESS_KINDS = ['reaction', 'revoke', 'edit', 'system'];

/** A message that does not say its type is judged by the key that it has. */
export function typeOf(message: Fields): string {
  if (typeof message.type === 'string' && message.type !== '') return message.type;
  return [...READERS.keys(), ...WORDLESS_KINDS].find((key) => message[key]) ?? 'unsupported';
}

const KINDS_OF_FILE = new Map<string, ContentKind>([
  ['image', 'photo'],
  ['video', 'video'],
  ['audio', 'audio'],
]);

/** Every kind of file has an id and a MIME type, so one that is not listed is known by those. */
function unlisted(payload: unknown, message: Fields): IncomingContent {
  const { id, mime_type } = fieldsOf(payload);
  const mime = mimeOf(mime_type);
  if (!mime || !idOf(id)) return words('unsupported', wordsWithin(payload) || wordsIn(message));
  return media(KINDS_OF_FILE.get(mime.replace(/\/.*/, '')) ?? 'file', payload, mime);
}

function readContext(message: Fields): Partial<IncomingContent> {
  const context = fieldsOf(message.context);
  const product = labelOf(fieldsOf(context.referred_product).product_retailer_id);
  // Beside a product, the id names the product's card, which says no more than the product does.
  const quotes = product ? null : idOf(context.id);
  return {
    ...(quotes && { quotes }),
    ...(product && { product }),
    ...((isTrue(context.forwarded) || isTrue(context.frequently_forwarded)) && { forwarded: true }),
  };
}

export function readContent(message: Fields): IncomingContent {
  const type = typeOf(message);
  const payload = message[type];
  const content = READERS.get(type)?.(payload) ?? unlisted(payload, message);
  const ad = fieldsOf(message.referral);
  const source = joinLines([labelOf(ad.headline) ?? labelOf(ad.body), webUrlOf(ad.source_url)], ' · ');
  const isBlank = content.kind === 'text' && content.text === '';
  return {
    kind: isBlank ? 'unsupported' : content.kind,
    text: joinLines([content.text, source && `↪ ${source}`], '\n\n'),
    attachments: content.attachments,
    ...readContext(message),
  };
}
