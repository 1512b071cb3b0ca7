import type { Channel, ConversationRow, Message } from '@sales-chat/core';
import sharp from 'sharp';
import { expect } from 'vitest';
import { signWebhook } from '../../src/adapters/shared/api.ts';
import { APP_SECRET, type Company } from '../support/company.ts';
import { SAMPLE_ACCOUNTS, type sample } from '../support/samples.ts';
import type { TestServer } from '../support/server.ts';

type Sample = ReturnType<typeof sample>;

export const AFTER_THE_SAMPLES = '2027-01-06T00:00:00Z';

export const channelOf = (company: Company, type: Channel['type']) =>
  type === 'messenger' ? company.messenger : company.socialDm;

export const addressedTo = (company: Company, { type, raw }: Sample) =>
  raw.replaceAll(SAMPLE_ACCOUNTS[type], channelOf(company, type).accountRef);

export async function postRaw(server: TestServer, type: string, body: string, signature?: string | null) {
  const header = signature === undefined ? signWebhook(body, APP_SECRET) : signature;
  const headers = { 'content-type': 'application/json', ...(header && { 'x-hub-signature-256': header }) };
  const response = await fetch(`${server.url}/webhooks/${type}`, { method: 'POST', headers, body });
  await response.arrayBuffer();
  return response.status;
}

export async function postSamples(server: TestServer, company: Company, samples: Sample[]) {
  for (const sample of samples) {
    expect(await postRaw(server, sample.type, addressedTo(company, sample)), sample.name).toBe(200);
  }
}

export const rowsOf = async (company: Company): Promise<ConversationRow[]> =>
  (await company.head.inbox()).items;

/** Oldest first. */
export const messagesOf = async (company: Company, id: string): Promise<Message[]> =>
  (await company.head.history(id)).items.reverse();

export const lastMessage = async (company: Company, id: string) => (await messagesOf(company, id)).at(-1)!;

export const statusOf = async (company: Company, { id }: Channel): Promise<Channel> =>
  (await company.head.get('/channels')).items.find((channel: Channel) => channel.id === id);

export const picture = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const fetchJobs = (server: TestServer, { id }: Channel) =>
  server.db.selectFrom('fetch_jobs').selectAll().where('channel_id', '=', id).execute();

/** For `expect.poll`: reads a value, with the clock moved on so that a waiting retry is due. */
export const hurried =
  <T>(server: TestServer, read: () => Promise<T>, stepMs = 1000) =>
  () => {
    server.clock.advance(stepMs);
    return read();
  };

export const batchOf = (bodies: object[]) => ({
  entry: bodies.flatMap((body) => (body as { entry: object[] }).entry),
});

export async function onlyConversationOf(company: Company) {
  const [row, ...others] = await rowsOf(company);
  expect(others).toEqual([]);
  return { row: row!, messages: await messagesOf(company, row!.id) };
}
