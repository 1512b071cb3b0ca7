import type { ContentKind } from '@sales-chat/core';
import type { IncomingAttachment, IncomingContent } from '../shared/events.ts';
import {
  type Fields,
  fieldsOf,
  idOf,
  isFields,
  isTrue,
  itemsOf,
  joinLines,
  labelOf,
  textOf,
  webUrlOf,
  wordsIn,
  wordsWithin,
} from '../shared/lenient-json.ts';

const UNKNOWN_MIME = 'application/octet-stream';
const HEART = 'like_heart';
const SHARES = ['share', 'ig_post', 'ig_reel', 'reel', 'ig_story', 'post', 'story'];

/** The channel gives no MIME type, so each is the usual one of its kind. */
const ATTACHMENT_TYPES = new Map<string, { kind: ContentKind; mime: string }>([
  ['image', { kind: 'photo', mime: 'image/jpeg' }],
  ['sticker', { kind: 'sticker', mime: 'image/png' }],
  ['animated_image', { kind: 'sticker', mime: 'image/gif' }],
  [HEART, { kind: 'text', mime: 'image/png' }],
  ['video', { kind: 'video', mime: 'video/mp4' }],
  ['audio', { kind: 'voice', mime: 'audio/mp4' }],
  ['file', { kind: 'file', mime: UNKNOWN_MIME }],
  ['story_mention', { kind: 'story_mention', mime: UNKNOWN_MIME }],
  ...SHARES.map((type) => [type, { kind: 'share', mime: UNKNOWN_MIME }] as const),
]);

function linkTo(address: unknown, mime = UNKNOWN_MIME): IncomingAttachment[] {
  const url = webUrlOf(address);
  return url ? [{ url, mime }] : [];
}

function withSource(text: string, referral: unknown): string {
  const title = labelOf(fieldsOf(fieldsOf(referral).ads_context_data).ad_title);
  return joinLines([text, title && `↪ ${title}`], '\n\n');
}

function kindOf(message: Fields, firstAttachment: Fields | undefined, text: string): ContentKind {
  if (isTrue(message.is_unsupported)) return 'unsupported';
  if (isFields(fieldsOf(message.reply_to).story)) return 'story_reply';
  if (firstAttachment) return ATTACHMENT_TYPES.get(textOf(firstAttachment.type))?.kind ?? 'unsupported';
  if (isFields(message.quick_reply)) return 'button';
  return text === '' ? 'unsupported' : 'text';
}

function wordsOf(attachment: Fields): string {
  return attachment.type === HEART ? '❤️' : joinLines([wordsIn(attachment), wordsWithin(attachment.payload)]);
}

function productOf(referral: unknown): Pick<IncomingContent, 'product'> {
  const { name, retailer_id, id } = fieldsOf(fieldsOf(referral).product);
  const product = labelOf(name) ?? labelOf(retailer_id) ?? labelOf(id);
  return product ? { product } : {};
}

export function readContent(message: Fields): IncomingContent {
  const attachments = itemsOf(message.attachments);
  const text = joinLines([
    wordsIn(message) || fieldsOf(message.quick_reply).payload,
    ...attachments.map(wordsOf),
  ]);
  const repliesTo = fieldsOf(message.reply_to);
  const quotes = idOf(repliesTo.mid);
  return {
    kind: kindOf(message, attachments[0], text),
    text: withSource(text, message.referral),
    attachments: [
      ...attachments.flatMap(({ type, payload, url: bareUrl }) => {
        const { url, story_media_url } = fieldsOf(payload);
        return linkTo(url ?? story_media_url ?? bareUrl, ATTACHMENT_TYPES.get(textOf(type))?.mime);
      }),
      ...linkTo(fieldsOf(repliesTo.story).url),
    ],
    ...(quotes && { quotes }),
    ...productOf(message.referral),
  };
}

export function readPostback({ title, payload, referral }: Fields): IncomingContent {
  const text = withSource(textOf(title) || textOf(payload), referral);
  return { kind: 'button', text, attachments: [], ...productOf(referral) };
}

/** For an event of a kind that is not listed. */
export function readUnlisted(payload: unknown): IncomingContent {
  return { kind: 'unsupported', text: wordsWithin(payload), attachments: linkTo(fieldsOf(payload).url) };
}
