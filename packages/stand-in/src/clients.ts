/** What a client can do, and a dozen clients who do it. */
import { HOUR, MINUTE } from '@sales-chat/core';
import { badRequest } from './outcomes.ts';
import { chatKey, type ChatMessage, type Simulation, type StoredFile } from './simulation.ts';
import {
  type AccountKey,
  clientNamed,
  messageWebhook,
  missedCallWebhooks,
  newMessageId,
} from './webhooks.ts';

interface ClientAction {
  kind?: 'message' | 'voice' | 'missed_call';
  text?: string;
  photo?: StoredFile;
  /** The id of the message that this one quotes. */
  quotes?: string;
}

/** A three-second tune. The channels use Opus or AAC, which would need an encoder. */
function voiceNote(): StoredFile {
  const rate = 8000;
  const notes = [262, 330, 392, 523, 392, 330];
  const sound = Uint8Array.from({ length: 3 * rate }, (_, index) => {
    const pitch = notes[Math.floor((2 * index) / rate)] ?? 0;
    return 128 + 24 * Math.sin((2 * Math.PI * pitch * index) / rate);
  });
  // RIFF and WAVE marks, the format (8-bit mono at that rate), and the two sizes.
  const header = '52494646e45d000057415645666d74201000000001000100401f0000401f00000100080064617461c05d0000';
  return { mime: 'audio/wav', bytes: Buffer.concat([Buffer.from(header, 'hex'), sound]) };
}

/** Returns once the server has stored it. `origin` is the address at which the app knows the server. */
export async function writeAsClient(
  simulation: Simulation,
  action: AccountKey & ClientAction & { name: string; at: number },
  origin: string,
): Promise<ChatMessage> {
  const { type, accountRef, name, at, kind = 'message', text = '', photo, quotes } = action;
  if (kind === 'missed_call' && type !== 'messenger') throw badRequest('Only messenger has calls.');
  const client = simulation.rememberClient(clientNamed(type, name));
  const envelope = { type, accountRef, client, at, id: newMessageId(type) };
  const voice = kind === 'voice' && { type: 'audio' as const, ...simulation.keepFile(voiceNote(), origin) };
  const image = photo && { type: 'image' as const, ...simulation.keepFile(photo, origin) };
  const content = voice ? { text: '', file: voice, quotes } : { text, file: image, quotes };

  // Before the webhook, as a reply may follow it at once.
  const key = chatKey(envelope);
  simulation.clientLastWroteAt.set(key, Math.max(simulation.clientLastWroteAt.get(key) ?? 0, at));
  const webhooks =
    kind === 'missed_call' ? missedCallWebhooks(envelope) : [messageWebhook(envelope, content)];
  for (const webhook of webhooks) {
    const status = await simulation.post(type, webhook);
    if (status !== 200) throw badRequest(`The server answered the webhook with HTTP ${status}.`);
  }
  const shown = { message: text, voice: 'Voice note', missed_call: 'Missed call' }[kind];
  const message: ChatMessage = { ...envelope, from: 'client', text: shown, photoId: image?.id };
  simulation.messages.set(message.id, message);
  return message;
}

/** Who wrote, how many hours ago, and what. Three windows have closed, and three are about to. */
const CROWD: [name: string, hoursAgo: number, ...lines: (string | ClientAction)[]][] = [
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

/** Gives a trial an Inbox worth looking at. Returns the clients' names. */
export async function writeAsCrowd(
  simulation: Simulation,
  key: AccountKey,
  origin: string,
): Promise<string[]> {
  const now = simulation.now();
  for (const [name, hoursAgo, ...lines] of CROWD) {
    let firstId: string | undefined;
    for (const [index, line] of lines.entries()) {
      const action = typeof line === 'string' ? { text: line } : line;
      if (action.kind === 'missed_call' && key.type !== 'messenger') continue;
      const at = Math.round(now - hoursAgo * HOUR + index * MINUTE);
      const quotes = action.quotes && firstId;
      const { id } = await writeAsClient(simulation, { ...key, ...action, name, at, quotes }, origin);
      firstId ??= id;
    }
  }
  return CROWD.map(([name]) => name);
}
