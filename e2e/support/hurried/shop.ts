import sharp from 'sharp';
import type { Company, TestClient } from '../../../apps/server/test/support/company.ts';
import { MINUTE } from '../chat.ts';
import { type Dice, withHabits } from './dice.ts';

export const USER = 'Ann';
export const CLIENTS = ['Carla', 'Dora', 'Emil', 'Fay', 'Gus'];

const picture = sharp({ create: { width: 30, height: 20, channels: 3, background: 'teal' } });
const LONG_STORY = ' and then one more thing about the table'.repeat(12);

/** Everyone but the hurried user: five waiting clients, and a head who also works on them. */
export async function openShop(company: Company, role: 'head' | 'manager', cast: Dice) {
  const { head, standIn, messenger } = company;
  const user = await company.hire(USER, role);
  const diary: { at: number; line: string }[] = [];
  const note = (line: string) => void diary.push({ at: Date.now(), line });
  /** When each text was begun, which is before anyone can have had it. */
  const writtenAt = new Map<string, number>();
  function newTag(kind: 'C' | 'H' | 'T' | 'N') {
    const tag = `${kind}${writtenAt.size + 1}`;
    writtenAt.set(tag, Date.now());
    return tag;
  }

  const clients: Record<string, TestClient> = {};
  for (const name of CLIENTS)
    clients[name] = await company.client(name, { text: `${newTag('C')} Hello`, assignee: user });
  const photo = { mime: 'image/jpeg', bytes: await picture.jpeg().toBuffer() };

  async function write(name: string, kind: 'line' | 'story' | 'photo') {
    const tag = newTag('C');
    note(`${name} writes ${tag}, a ${kind}`);
    if (kind === 'photo') await standIn.write(messenger, name, tag, { photo });
    else await clients[name]!.write(kind === 'story' ? tag + LONG_STORY : tag);
  }

  async function letPhotosArrive() {
    await standIn.script(messenger, [], 'download');
    if ((await standIn.state(messenger)).held === 0) return;
    note('The slow photo arrives');
    await standIn.release(messenger);
  }

  /** What can happen to a client at any moment, and how often. */
  const events: [weight: number, happen: (name: string, dice: Dice) => Promise<unknown>][] = [
    [6, (name, dice) => write(name, dice.oneOf(['line', 'line', 'story']))],
    [
      4,
      async (name, dice) => {
        for (let left = dice.between(2, 5); left > 0; left--)
          await write(name, dice.oneOf(['line', 'story', 'photo']));
      },
    ],
    [
      1,
      async (name) => {
        note('The next photo will be slow');
        await standIn.script(messenger, ['hold'], 'download');
        await write(name, 'photo');
      },
    ],
    [1, letPhotosArrive],
    [
      2,
      (name) => {
        const tag = newTag('H');
        note(`The head replies ${tag} to ${name}`);
        return head.reply(clients[name]!.id, tag);
      },
    ],
    [
      2,
      async (name) => {
        const { id } = clients[name]!;
        const isUsers = (await head.row(id)).assignedTo === user.userId;
        note(`The head gives ${name} to ${isUsers ? 'nobody' : 'the user'}`);
        await head.assign(id, isUsers ? null : user);
      },
    ],
    [
      2,
      (name, dice) => {
        const tag = newTag('N');
        const isDue = dice.chance(0.6);
        note(`The head sets follow-up ${tag} for ${name}, due ${isDue ? 'now' : 'in an hour'}`);
        const dueAt = new Date(Date.now() + (isDue ? -1 : 60) * MINUTE).toISOString();
        return head.put(`/conversations/${clients[name]!.id}/follow-up`, { dueAt, note: tag });
      },
    ],
  ];
  const chooseEvent = withHabits(events, cast);

  return {
    head,
    user,
    clients,
    diary,
    note,
    writtenAt,
    newTag,
    letPhotosArrive,
    write,
    somethingHappens: (name: string, dice: Dice) => chooseEvent(dice)(name, dice),
  };
}

export type Shop = Awaited<ReturnType<typeof openShop>>;
