import sharp from 'sharp';
import type { Company, TestClient } from '../../apps/server/test/support/company.ts';

export async function writeLines(client: TestClient, from: number, to: number) {
  for (let line = from; line <= to; line++) await client.write(`Line ${line}.`);
}

/** A photo 300 wide, from the messenger client of that name. */
export async function writePhoto({ standIn, messenger }: Company, name: string) {
  const picture = sharp({ create: { width: 300, height: 200, channels: 3, background: 'teal' } });
  await standIn.write(messenger, name, '', {
    photo: { mime: 'image/jpeg', bytes: await picture.jpeg().toBuffer() },
  });
}
