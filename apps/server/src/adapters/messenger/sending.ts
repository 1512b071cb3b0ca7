import { readFile } from 'node:fs/promises';
import { type CallResult, ChannelError, type OutgoingCall } from '../shared/adapter.ts';
import { type ChannelApi, notAccepted, UNREACHABLE } from '../shared/api.ts';
import { type Fields, idOf, itemsOf } from '../shared/lenient-json.ts';
import { phoneKey } from '../shared/phone.ts';
import { templateContent } from './templates.ts';

const PRODUCT = 'whatsapp';

async function contentOf(api: ChannelApi, { text, file, template }: OutgoingCall): Promise<Fields> {
  if (template) return { type: 'template', template: templateContent(template) };
  if (!file) return { type: 'text', text: { body: text } };

  const isPhoto = file.mime.startsWith('image/');
  const filename = isPhoto ? file.mime.replace('image/', 'photo.') : (file.name ?? 'document.pdf');
  const body = new FormData();
  body.set('messaging_product', PRODUCT);
  body.set('type', file.mime);
  body.set('file', new Blob([await readFile(file.path)], { type: file.mime }), filename);
  const id = idOf((await api.ask(api.account.accountRef, '/media', { method: 'POST', body })).id);
  if (!id) throw new ChannelError(UNREACHABLE);
  const media = { id, ...(text && { caption: text }) };
  return isPhoto ? { type: 'image', image: media } : { type: 'document', document: { ...media, filename } };
}

/** An Argentine, Mexican or Brazilian mobile number with its optional digit left out, or put in. */
function otherSpelling(digits: string): string | undefined {
  const withDigit = (at: number, digit: string): string => digits.slice(0, at) + digit + digits.slice(at);
  return [phoneKey(digits), withDigit(2, '9'), withDigit(2, '1'), withDigit(4, '9')].find(
    (spelling) => spelling !== digits && phoneKey(spelling) === phoneKey(digits),
  );
}

export async function send(api: ChannelApi, call: OutgoingCall): Promise<CallResult> {
  let content: Fields;
  try {
    content = await contentOf(api, call);
  } catch (error) {
    return notAccepted(error, { code: 'refused', cause: 'file_unreadable', reason: null });
  }
  const message = { messaging_product: PRODUCT, ...content, biz_opaque_callback_data: call.callId };
  const sendTo = (address: Fields): Promise<CallResult> =>
    api.deliver(
      { ...message, recipient_type: 'individual', ...address },
      (sent) => itemsOf(sent.messages)[0]?.id,
    );

  const { phone, userId } = call.recipient;
  if (!phone) return sendTo({ recipient: userId });
  // With no plus, the channel may put the business's own country code in front.
  const result = await sendTo({ to: `+${phone}` });
  // A test number's recipients are kept as they were dialled, and not as webhooks spell them.
  const other = !result.accepted && result.cause === 'not_a_test_recipient' && otherSpelling(phone);
  return other ? sendTo({ to: `+${other}` }) : result;
}
