import type { Message } from '@sales-chat/core';
import {
  afterLook,
  fingerprint,
  isCounting,
  isEdgeSeen,
  lackOf,
  NEW_WATCH,
  type Watch,
} from '@/stores/conversation/sightings';

type View = 'whole' | 'top' | 'bottom' | 'away' | 'covered' | 'stall';

/** Looks at one message every 50 ms, but not during a stall. */
function watch(...spells: [View, number][]): Watch {
  let [state, now] = [NEW_WATCH, 0];
  for (const [view, ms] of spells) {
    const edges = { showsTop: view !== 'bottom', showsBottom: view !== 'top' };
    for (let passed = 0; passed <= ms && view !== 'stall'; passed += 50) {
      if (view === 'covered') state = afterLook(state, null, now + passed);
      else state = afterLook(state, new Map(view === 'away' ? [] : [['it', edges]]), now + passed);
    }
    now += ms;
  }
  return state;
}

test.each<[string, boolean, ...[View, number][]]>([
  ['whole for half a second', true, ['whole', 500]],
  ['whole for less', false, ['whole', 450]],
  ['only by its top', false, ['top', 5000]],
  ['by each edge in turn', true, ['top', 500], ['away', 100], ['bottom', 500]],
  ['twice, briefly', false, ['whole', 400], ['away', 50], ['whole', 400]],
  ['briefly before and after a sheet', false, ['whole', 400], ['covered', 1000], ['whole', 400]],
  ['across a stall', false, ['whole', 0], ['stall', 2000], ['whole', 0]],
])('a message in view %s is seen: %s', (_how, isSeen, ...spells) => {
  const { top, bottom } = watch(...spells).sightings.get('it')!;
  expect(isEdgeSeen(top) && isEdgeSeen(bottom)).toBe(isSeen);
});

test('the looking stops once no edge is waiting for its time', () => {
  expect([watch(['top', 450]), watch(['top', 500]), watch(['top', 50], ['away', 0])].map(isCounting)).toEqual(
    [true, false, false],
  );
});

const message = (kind: string, ...attachments: object[]) =>
  ({ id: 'abc123456', kind, text: '', attachments }) as Message;
const photo = { url: '/media/1', mime: 'image/jpeg' };

test('a placeholder, a photo on its way and that photo are three contents', () => {
  const stages = [
    message('unsupported'),
    message('photo', { ...photo, download: 'pending' }),
    message('photo', photo),
  ];
  expect(new Set(stages.map(fingerprint)).size).toBe(3);
});

test('a text is noted as release 0.2 noted it', () => {
  expect(fingerprint({ ...message('text'), text: 'Hello' })).toBe('123456:5');
});

test.each([
  ['arriving', message('file', { url: '/media/1', mime: 'application/pdf', download: 'pending' })],
  [null, message('file', { url: '/media/1', mime: 'application/pdf' })],
  ['arriving', message('photo', photo)],
  [null, message('photo', { ...photo, url: '/media/opened' })],
  ['unplayed', message('voice', { url: '/media/1', mime: 'audio/ogg' })],
  [null, message('voice', { url: '/media/opened', mime: 'audio/ogg' })],
  [null, message('voice', { url: '/media/1', mime: 'audio/ogg', download: 'failed' })],
])('%s is what this lacks: %j', (lack, one) => {
  expect(lackOf(one, new Set(['/media/opened']))).toBe(lack);
});
