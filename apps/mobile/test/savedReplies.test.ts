import type { Contact } from '@sales-chat/core';
import { fillInName } from '@/stores/conversation/savedReplies';

const contactNamed = (name: string) => ({ name, username: 'carla.r', externalId: '15550100001' }) as Contact;

test('a client’s name goes in as it is written, whatever it holds', () => {
  expect(fillInName('Hi {name}! Bye, {Name}.', contactNamed('Ana $& Co'))).toBe(
    'Hi Ana $& Co! Bye, Ana $& Co.',
  );
});

test.each(['+15550100001', '@carla.r', 'Client 0001', '🌸'])('nobody is greeted as %s', (name) => {
  expect(fillInName('Hi {name}, it is 90.', contactNamed(name))).toBe('Hi, it is 90.');
});

test.each([
  ['Thanks, {name}!', 'Thanks!'],
  ['{name}, it is 90.', 'It is 90.'],
  ['Good news. {name}, it came.', 'Good news. It came.'],
  ['¡Hola, {name}! Son 90.', '¡Hola! Son 90.'],
  ['{name}, ¿te va bien?', '¿Te va bien?'],
  ['Dear {name},\nIt is 90.', 'Dear,\nIt is 90.'],
])('with no name, %j reads %j', (text, filled) => {
  expect(fillInName(text, contactNamed('+15550100001'))).toBe(filled);
});
