import { describe, expect, test } from 'vitest';
import { createAdapter } from '../../src/adapters/registry.ts';
import { sample } from '../support/samples.ts';

const { parseWebhook } = createAdapter('messenger', '');
const change = (value: object, field = 'messages', account = '1') => ({
  field,
  value: { metadata: { phone_number_id: account }, ...value },
});
const parse = (...changes: object[]) => parseWebhook({ entry: [{ id: 'parent', changes }] });
const message = (fields: object) => ({ from: '15550001', id: 'm1', timestamp: '1799053200', ...fields });
const hello = { type: 'text', text: { body: 'Hello' } };
const read = (fields: object, contacts?: object[]) =>
  parse(change({ messages: [message(fields)], contacts })).events[0];
const idOf = (fields: object) => (read(fields) as { externalId: string }).externalId;

describe('content', () => {
  const form = { response_json: '{"flow_token":"t","size":"XL","extras":["oil"]}' };
  test.each([
    ['a kind never seen', { type: 'hologram', hologram: { caption: 'Look' } }, 'unsupported', 'Look'],
    [
      'a poll',
      { type: 'poll', poll: { name: 'Wood?', options: [{ id: '1', text: 'Oak' }, 'Ash'] } },
      'unsupported',
      'Wood?\nOak\nAsh',
    ],
    [
      'a choice of a kind never seen',
      {
        type: 'interactive',
        interactive: { type: 'call_permission_reply', call_permission_reply: { response: 'accept' } },
      },
      'button',
      'accept',
    ],
    ['a kind named like a built-in', { type: 'constructor' }, 'unsupported', ''],
    ['text with no content key', { type: 'text' }, 'unsupported', ''],
    ['text with no type', { text: { body: 'Hi' } }, 'text', 'Hi'],
    ['text that is a bare string', { type: 'text', text: 'Hi' }, 'text', 'Hi'],
    ['unstorable characters', { type: 'text', text: { body: 'a\0b\ud83d' } }, 'text', 'ab\ufffd'],
    ['a photo with no content key', { type: 'image' }, 'photo', ''],
    ['audio that is no voice note', { type: 'audio', audio: {} }, 'audio', ''],
    ['a button with no content key', { type: 'interactive' }, 'button', ''],
    [
      'a form',
      { type: 'interactive', interactive: { nfm_reply: form } },
      'button',
      'size: XL\nextras: ["oil"]',
    ],
    ['a place at zero', { type: 'location', location: { latitude: 0, longitude: '0' } }, 'location', '0, 0'],
    ['an edit with no new content', { type: 'edit', edit: { original_message_id: 'a' } }, 'unsupported', ''],
  ])('%s is a client message', (_, fields, kind, text) => {
    expect(read(fields)).toMatchObject({ type: 'message', content: { kind, text } });
  });

  test.each([
    { type: 'request_welcome' },
    { type: 'system', system: { type: 'customer_identity_changed' } },
    { type: 'reaction' },
    { type: 'revoke' },
  ])('%j is nothing', (fields) => expect(read(fields)).toBeUndefined());

  test('a file is kept by its id, never by its short-lived address', () => {
    const [photo] = parseWebhook(JSON.parse(sample('messenger/02').raw)).events;
    expect(photo).toHaveProperty('content.attachments', [{ mediaId: '300000000000002', mime: 'image/jpeg' }]);
  });

  test('a kind never seen keeps its file', () => {
    expect(read({ type: 'gif', gif: { id: '7', mime_type: 'video/mp4', caption: 'Ha' } })).toMatchObject({
      content: { kind: 'video', text: 'Ha', attachments: [{ mediaId: '7', mime: 'video/mp4' }] },
    });
  });

  test('a reaction with no emoji is a removal', () => {
    expect(read({ type: 'reaction', reaction: { message_id: 'a', emoji: '' } })).toMatchObject({
      emoji: null,
    });
  });
});

describe('ids and times', () => {
  test.each([
    ['1799053200', 1799053200000],
    [1799053200250, 1799053200250],
    ['0', null],
    [-5, null],
    ['soon', null],
    [1799053200250000, null],
    [99999999999, null],
  ])('the time %j is %j', (timestamp, at) => expect(read({ ...hello, timestamp })?.at).toBe(at));

  test('a message with no id gets the same one each time, and shares it with no other', () => {
    const id = idOf({ ...hello, id: null });
    expect(idOf({ ...hello, id: null })).toBe(id);
    expect(idOf({ ...hello, id: null, from: '15550002' })).not.toBe(id);
    expect(idOf({ ...hello, id: null, timestamp: '1799053201' })).not.toBe(id);
  });

  test('ids that cannot be stored as they are stay distinct', () => {
    const ids = [`${'é'.repeat(600)}a`, `${'é'.repeat(600)}b`, 'a\0', 'a'].map((id) =>
      idOf({ ...hello, id }),
    );
    expect(new Set(ids).size).toBe(4);
    expect(ids.filter((id) => id.length > 100)).toEqual([]);
  });
});

describe('senders', () => {
  const ana = { wa_id: '5511987654321', user_id: 'BR.1', profile: { name: ' Ana\nLima ' } };
  const ben = { wa_id: '15550002', user_id: 'US.2', profile: { name: 'Ben' } };
  const asAna = { userId: 'BR.1', name: 'Ana Lima' };

  test('a missing number comes from the matching contact, or the only one', () => {
    const client = { ...asAna, phone: ana.wa_id };
    expect(read({ ...hello, from: null, from_user_id: 'BR.1' }, [ben, ana])).toMatchObject({ client });
    expect(read({ ...hello, from: null }, [ana])).toMatchObject({ client });
  });

  test('a contact matches in either spelling of the number', () => {
    expect(read({ ...hello, from: '551187654321' }, [ben, ana])).toMatchObject({ client: asAna });
  });

  test('nothing is borrowed from another person’s contact', () => {
    expect(read(hello, [ben])).toMatchObject({ client: { phone: '15550001', userId: null, name: null } });
  });

  test('a message that could be anyone’s is counted, and costs no other', () => {
    const messages = [message({ ...hello, from: null }), 7, message(hello)];
    expect(parse(change({ messages, contacts: [ana, ben] }))).toMatchObject({ unusable: 1, events: [{}] });
  });
});

describe('other fields', () => {
  test('history is not live traffic, but shows that webhooks arrive', () => {
    const old = { messages: [message(hello)], message_echoes: [message({ ...hello, to: '15550002' })] };
    expect(parse(change(old, 'history'))).toEqual({
      events: [],
      accounts: [{ accountRef: '1', parentRef: 'parent' }],
      unusable: 0,
    });
  });

  test('while another responder holds the chat, its messages, echoes and statuses count', () => {
    const standby = {
      contacts: [{ wa_id: '15550001', profile: { name: 'Ana' } }],
      messages: [message(hello)],
      message_echoes: [{ id: 'e', timestamp: '1799053201', message: { to: '+15550001', ...hello } }],
      statuses: [{ id: 'e', status: 'delivered' }],
    };
    expect(parse(change({ standby }, 'standby')).events).toMatchObject([
      { type: 'message', client: { name: 'Ana' }, content: { text: 'Hello' } },
      { type: 'echo', externalId: 'e', client: { phone: '15550001' }, content: { text: 'Hello' } },
      { type: 'status', targetId: 'e' },
    ]);
  });

  test.each([
    [{ status: 'COMPLETED' }, 1],
    [{ status: 'COMPLETED', start_time: '1799053190', duration: 10 }, 0],
    [{ direction: 'BUSINESS_INITIATED' }, 0],
    [{ event: 'connect' }, 0],
  ])('the call %j makes %i missed calls', (fields, count) => {
    const calls = [message({ direction: 'USER_INITIATED', event: 'terminate', ...fields })];
    expect(parse(change({ calls }, 'calls')).events).toHaveLength(count);
  });

  test('a notice that comes from the new user id is matched by the old number', () => {
    expect(read({ from_user_id: 'US.2', system: { user_id: 'US.2' } })).toMatchObject({
      previous: { phone: '15550001', userId: null },
    });
  });

  test('each message of a batch keeps its own account', () => {
    const messages = [message(hello)];
    const { events } = parse(change({ messages }), change({ messages }, 'messages', '2'));
    expect(events.map(({ accountRef }) => accountRef)).toEqual(['1', '2']);
  });

  test('an echo can be an edit or a revoke', () => {
    const message_echoes = [
      message({ to: '15550009', type: 'edit', edit: { original_message_id: 'a', message: hello } }),
      message({ to: '15550009', type: 'revoke', revoke: { original_message_id: 'b' } }),
    ];
    expect(parse(change({ message_echoes }, 'smb_message_echoes')).events).toMatchObject([
      { type: 'echo', corrects: 'a', client: { phone: '15550009' }, content: { text: 'Hello' } },
      { type: 'deletion', targetId: 'b' },
    ]);
  });

  test('played counts as delivered, and a late failure is never left open', () => {
    const statuses = [
      { id: 'a', status: 'played' },
      { id: 'a', status: 'warning' },
      { id: 'b', status: 'failed', errors: [{ code: 131000, title: 'Oops' }] },
      { id: 'c', status: 'failed' },
    ];
    expect(parse(change({ statuses })).events).toMatchObject([
      { status: 'delivered' },
      { status: 'failed', failure: { code: 'refused', reason: 'Oops' } },
      { status: 'failed', failure: { code: 'refused', reason: null } },
    ]);
  });

  test('a changed user id links the old one to the new', () => {
    const user_id_update = [{ user_id: { previous: 'US.1', current: 'US.2' } }];
    expect(parse(change({ user_id_update }, 'user_id_update')).events).toMatchObject([
      { type: 'identity', previous: { userId: 'US.1' }, current: { userId: 'US.2' } },
    ]);
  });

  test('only some account updates are a loss of access, which names the parent account', () => {
    const update = (event: string) => parse({ field: 'account_update', value: { event } }).events;
    expect(update('PARTNER_REMOVED')).toMatchObject([
      { type: 'account_notice', accountRef: 'parent', news: { failure: { code: 'access_lost' } } },
    ]);
    expect(update('VERIFIED_ACCOUNT')).toEqual([]);
  });
});
