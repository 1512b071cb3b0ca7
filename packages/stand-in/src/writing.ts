/** Everything that a client can do. */
import { badRequest } from './outcomes.ts';
import type { ChatMessage, Simulation, StoredFile } from './simulation.ts';
import {
  type AccountKey,
  clientNamed,
  messageWebhook,
  missedCallWebhooks,
  newMessageId,
} from './webhooks.ts';

export interface ClientAction {
  name: string;
  kind?: 'message' | 'voice' | 'missed_call';
  text?: string;
  photo?: { id?: string; content: StoredFile };
  /** The id of the message that this one quotes. */
  quotes?: string;
  at?: number;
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

/** Returns once the server has stored it. `filesUrl` is where the app can fetch the stand-in's files. */
export async function writeAsClient(
  simulation: Simulation,
  { type, accountRef }: AccountKey,
  { name, kind = 'message', text = '', photo, quotes, at = simulation.now() }: ClientAction,
  filesUrl: string,
): Promise<ChatMessage> {
  if (kind === 'missed_call' && type !== 'messenger')
    throw badRequest('Only the messenger channel has calls.');
  const client = simulation.rememberClient(clientNamed(type, name));
  const envelope = { type, accountRef, client, at, id: newMessageId(type) };
  const keep = (file: StoredFile, wantedId?: string): { id: string; mime: string; url: string } => {
    const id = simulation.keepFile(file, wantedId);
    return { id, mime: file.mime, url: `${filesUrl}/${id}` };
  };
  const content =
    kind === 'voice'
      ? { text: '', voice: keep(voiceNote()), quotes }
      : { text, photo: photo && keep(photo.content, photo.id), quotes };

  // Before the webhook, as a reply may follow it at once.
  simulation.hearFrom(envelope);
  for (const webhook of kind === 'missed_call'
    ? missedCallWebhooks(envelope)
    : [messageWebhook(envelope, content)]) {
    const status = await simulation.post(type, webhook);
    if (status !== 200) throw badRequest(`The server answered the webhook with HTTP ${status}.`);
  }
  return simulation.messages.set(envelope.id, {
    ...envelope,
    from: 'client',
    text: { message: text, voice: 'Voice note', missed_call: 'Missed call' }[kind],
    photoId: content.photo?.id ?? null,
    callId: null,
    failed: false,
  });
}
