import fs from 'node:fs';
import sharp from 'sharp';
import { messengerMessage, newMessageId } from '@sales-chat/stand-in/webhooks';
import type { Company, TestClient } from '../../apps/server/test/support/company.ts';

export async function writeLines(client: TestClient, from: number, to: number) {
  for (let line = from; line <= to; line++) await client.write(`Line ${line}.`);
}

export const PHOTO = {
  mime: 'image/jpeg',
  bytes: await sharp({ create: { width: 300, height: 200, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer(),
};

export const VOICE = {
  mime: 'audio/ogg',
  bytes: fs.readFileSync(new URL('../../apps/server/test/fixtures/voice.ogg', import.meta.url)),
};

/** A photo 300 wide, from the messenger client of that name. */
export async function writePhoto({ standIn, messenger }: Company, name: string) {
  await standIn.write(messenger, name, '', { photo: PHOTO });
}

/** A messenger message of any type. One with the id of a placeholder fills it in. */
export function writeRaw(client: TestClient, type: string, fields: object, id = newMessageId('messenger')) {
  const envelope = { ...client.channel, client: client.bodies.client, id, at: Date.now() };
  return client.send(messengerMessage(envelope, type, fields));
}
