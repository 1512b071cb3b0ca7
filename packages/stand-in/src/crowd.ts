import { HOUR, MINUTE } from '@sales-chat/core';
import type { Simulation } from './simulation.ts';
import type { AccountKey } from './webhooks.ts';
import { type ClientAction, writeAsClient } from './writing.ts';

type Line = string | Omit<ClientAction, 'name'>;

/** Who wrote, how many hours ago, and what. Three windows have closed, and three are about to. */
const CROWD: [name: string, hoursAgo: number, ...lines: Line[]][] = [
  ['Marta Quiroga', 46, 'Hola, ¿hacen envíos a Rosario?', 'Serían seis sillas de roble.'],
  ['Tom Okafor', 33, 'Could you quote 14 desks for our new office?'],
  ['Ingrid Sollberg', 27, 'My table arrived with a cracked leg.', 'Is anyone there?'],
  ['Priya Raman', 23.3, 'Is the walnut sideboard still in stock?'],
  ['Diego Almada', 22.5, '¿Puedo pagar en tres cuotas?'],
  ['Wen Jiahui', 21.5, { kind: 'voice' }],
  ['Hannah de Wit', 9, 'What would a 2.4 m table cost in ash?', 'And in oak?', 'We need it by the 20th.'],
  ['Samir Haddad', 4, 'Two stools, please.', 'And the bench.', { text: 'Make that three.', quotes: 'first' }],
  ['Lucía Ferrer', 1.6, 'Gracias, llegó todo perfecto 👍'],
  ['Owen Pritchard', 0.7, 'Please call me about my order.', { kind: 'missed_call' }],
  ['Aiko Tanabe', 0.2, 'Are you open on Saturday?'],
  ['Noah Lindqvist', 0.05, 'Hi! Do you ship abroad?'],
];

/** Gives a trial an Inbox worth looking at. */
export async function writeAsCrowd(
  simulation: Simulation,
  account: AccountKey,
  filesUrl: string,
): Promise<string[]> {
  const now = simulation.now();
  for (const [name, hoursAgo, ...lines] of CROWD) {
    let firstId: string | undefined;
    for (const [index, line] of lines.entries()) {
      const action = typeof line === 'string' ? { text: line } : line;
      if (action.kind === 'missed_call' && account.type !== 'messenger') continue;
      const at = Math.round(now - hoursAgo * HOUR + index * MINUTE);
      const quotes = action.quotes && firstId;
      const { id } = await writeAsClient(simulation, account, { ...action, name, at, quotes }, filesUrl);
      firstId ??= id;
    }
  }
  return CROWD.map(([name]) => name);
}
