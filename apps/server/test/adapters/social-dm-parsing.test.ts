import { expect, test } from 'vitest';
import { createAdapter } from '../../src/adapters/registry.ts';

const { parseWebhook } = createAdapter('social_dm', '');
const event = (fields: object) => ({ sender: { id: '88' }, recipient: { id: '17' }, ...fields });
const parse = (entry: object) => parseWebhook({ entry: [{ id: '17', ...entry }] });
const read = (fields: object) => parse({ messaging: [event(fields)] }).events[0];
const attached = (type: string, url = 'https://cdn.example.invalid/a') => ({
  message: { mid: 'm', attachments: [{ type, payload: { url } }] },
});
const own = { sender: { id: '17' }, recipient: { id: '88' } };

test.each([
  ['video', 'video'],
  ['audio', 'voice'],
  ['file', 'file'],
  ['ig_post', 'share'],
  ['sticker', 'sticker'],
  ['ephemeral', 'unsupported'],
  ['hologram', 'unsupported'],
])('the attachment %s is a message of kind %s, with its link', (type, kind) => {
  const attachments = [{ url: 'https://cdn.example.invalid/a' }];
  expect(read(attached(type))).toMatchObject({ type: 'message', content: { kind, attachments } });
});

test.each(['javascript:alert(1)', 'data:text/html,hi', '/media/1', '//cdn.example.invalid/a'])(
  'the link %s is dropped and its message kept',
  (url) => {
    expect(read(attached('image', url))).toMatchObject({ content: { kind: 'photo', attachments: [] } });
  },
);

test.each([
  [{ message: { text: 'Yes', quick_reply: { payload: 'y' } } }, 'button', 'Yes'],
  [{ message: { text: 'Hi', referral: { ads_context_data: { ad_title: 'Sale' } } } }, 'text', 'Hi\n\n↪ Sale'],
  [{ message: { mid: 'm' } }, 'unsupported', ''],
  [{ postback: { payload: 'visit' } }, 'button', 'visit'],
  [
    {
      message: {
        attachments: [
          { type: 'template', payload: { generic: { elements: [{ title: 'Oak desk', subtitle: '240' }] } } },
        ],
      },
    },
    'unsupported',
    'Oak desk\n240',
  ],
  [{ poll_vote: { mid: 'm', title: 'Oak' } }, 'unsupported', 'Oak'],
])('%j is a client message', (fields, kind, text) => {
  expect(read(fields)).toMatchObject({ type: 'message', content: { kind, text } });
});

test.each([
  { pass_thread_control: { new_owner_app_id: '1' } },
  { ...own, read: { mid: 'm' } },
  { ...own, reaction: { mid: 'm', action: 'react', emoji: '❤' } },
])('%j is nothing', (fields) => expect(read(fields)).toBeUndefined());

test('messages count while another app controls the thread', () => {
  expect(parse({ standby: [event({ message: { mid: 'm', text: 'Hi' } })] }).events).toHaveLength(1);
});

test('a dashboard test event is a message, and a comment is not', () => {
  const changes = [
    { field: 'messages', value: event({ timestamp: '1527459824', message: { mid: 'm', text: 'Hi' } }) },
    { field: 'comments', value: { from: { id: '88' }, media: { id: '1' }, text: 'Nice' } },
  ];
  expect(parse({ changes })).toMatchObject({ unusable: 0, events: [{ type: 'message', at: 1527459824000 }] });
});

test('each edit has an id of its own, the same on every delivery', () => {
  const edit = (num_edit: number) => read({ message_edit: { mid: 'm', text: '8 chairs', num_edit } });
  expect(edit(1)).toMatchObject({ type: 'message', corrects: 'm', externalId: 'm#edit-1' });
  expect(edit(2)).toMatchObject({ externalId: 'm#edit-2', content: { kind: 'text', text: '8 chairs' } });
});

test('what the account wrote, edited or deleted starts no wait', () => {
  const echo = { type: 'echo', client: { userId: '88' } };
  expect(read({ ...own, message: { mid: 'm', text: 'Hi' } })).toMatchObject(echo);
  expect(read({ ...own, message_edit: { mid: 'm', text: 'Ho', num_edit: 1 } })).toMatchObject(echo);
  expect(read({ ...own, message: { mid: 'm', is_echo: true, is_deleted: true } })?.type).toBe('deletion');
});

test('a client’s message that is marked as an echo still counts', () => {
  expect(read({ message: { mid: 'm', is_echo: true, text: 'Hi' } })?.type).toBe('message');
});

test('unreact removes the reaction', () => {
  expect(read({ reaction: { mid: 'm', action: 'unreact', emoji: '❤' } })).toMatchObject({ emoji: null });
});

test('an entry with no id is filed under the recipient, and a message with no sender is counted', () => {
  const messaging = [event({ message: { text: 'Hi' } }), event({ sender: null, message: { text: 'Hi' } })];
  expect(parse({ id: null, messaging })).toMatchObject({ unusable: 1, events: [{ accountRef: '17' }] });
});
