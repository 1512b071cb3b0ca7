import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { type ChannelType, SECOND } from '@sales-chat/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { badRequest, type CallKind, type Outcome, refusal, refused, Refused } from './outcomes.ts';
import { SAMPLE_TEMPLATES, type WireTemplate } from './templates.ts';
import { type AccountKey, type Client, type Envelope, newMessageId, signedRequest } from './webhooks.ts';

export interface StandInOptions {
  prefix: string;
  appSecret: (type: ChannelType) => string;
  now: () => Date;
  serverUrl: () => string;
  listAccounts: () => Promise<(AccountKey & { displayName: string })[]>;
}

interface AccountState {
  /** What the next calls of each kind will meet. After these they are accepted. */
  scripts: Partial<Record<CallKind, Outcome[]>>;
  /** The calls now held, each as the function that lets it go on. */
  held: ((outcome: Outcome) => void)[];
  /** Whether a send is followed by its statuses or its echo. */
  autoEvents: boolean;
  templates: WireTemplate[];
}

/** A message as the client's own phone would show it. */
export interface ChatMessage extends Envelope {
  from: 'client' | 'business';
  text: string;
  photoId?: string;
  document?: { id: string; name: string };
  tag?: string;
  callId?: string;
  failed?: boolean;
}

export interface StoredFile {
  mime: string;
  bytes: Buffer;
}

const MAX_ENTRIES = 10_000;
const MAX_FILE_BYTES = 128 * 1024 * 1024;
const MAX_PHOTO_MEGABYTES = { messenger: 5, social_dm: 8 };
const WEBHOOK_DELAY_MS = 150;

export const chatKey = ({ type, accountRef, client }: Omit<Envelope, 'id' | 'at'>): string =>
  `${type}/${accountRef}/${client.userId}`;

/** Any token will do. What stands before its first colon is the id of the account that it belongs to. */
export function accountOfToken(type: ChannelType, token: string | undefined): AccountKey {
  if (!token) throw new Refused(401, { code: 190, message: 'An access token is required.' });
  return { type, accountRef: decodeURIComponent(token.replace(/:.*/, '')) };
}

export function callerOf(type: ChannelType, request: FastifyRequest): AccountKey {
  return accountOfToken(type, /^Bearer (\S+)$/.exec(request.headers.authorization ?? '')?.[1]);
}

/** Both channels judge a file from the business by its content. */
export async function acceptedFile(
  type: ChannelType,
  bytes: Buffer,
  isDocument: boolean,
): Promise<StoredFile> {
  if (isDocument) {
    if (bytes.subarray(0, 1024).includes('%PDF-')) return { mime: 'application/pdf', bytes };
    throw badRequest('The document must be a PDF.');
  }
  const limit = MAX_PHOTO_MEGABYTES[type];
  if (bytes.length > limit * 1_000_000) throw badRequest(`The photo is over ${limit} MB.`);
  const { default: sharp } = await import('sharp');
  try {
    const { format, depth, space } = await sharp(bytes).metadata();
    const isEightBitColour = depth === 'uchar' && space === 'srgb';
    if (isEightBitColour && ['jpeg', 'png'].includes(format)) return { mime: `image/${format}`, bytes };
  } catch {
    // It is no image at all.
  }
  throw badRequest('The photo must be an 8-bit RGB JPEG or PNG.');
}

/** What both simulated channels know and do. It is in memory only, and bounded. */
export class Simulation {
  readonly messages = new LRUCache<string, ChatMessage>({ max: MAX_ENTRIES });
  /** By phone number and by user id. */
  readonly clients = new LRUCache<string, Client>({ max: MAX_ENTRIES });
  /** By `chatKey`. */
  readonly clientLastWroteAt = new LRUCache<string, number>({ max: MAX_ENTRIES });
  readonly files = new LRUCache<string, StoredFile>({ maxSize: MAX_FILE_BYTES });
  private readonly accounts = new LRUCache<string, AccountState>({
    max: MAX_ENTRIES,
    memoMethod: () => ({ scripts: {}, held: [], autoEvents: true, templates: SAMPLE_TEMPLATES }),
  });
  private readonly running = new AbortController();

  constructor(readonly options: StandInOptions) {
    setMaxListeners(0, this.running.signal);
  }

  account({ type, accountRef }: AccountKey): AccountState {
    return this.accounts.memo(`${type}/${accountRef}`);
  }

  now(): number {
    return this.options.now().getTime();
  }

  rememberClient(client: Client): Client {
    for (const address of [client.userId, client.phone]) if (address) this.clients.set(address, client);
    return client;
  }

  /** `origin` is the server's address as whoever opens the file knows it. */
  keepFile(file: StoredFile, origin = this.options.serverUrl()): { id: string; mime: string; url: string } {
    const id = randomUUID();
    this.files.set(id, file, { size: file.bytes.length + 1024 });
    return { id, mime: file.mime, url: `${origin}${this.options.prefix}/files/${id}` };
  }

  /** A client may send any file, but only a picture or a recording is served as what it claims to be. */
  serveFile(id: string, reply: FastifyReply): FastifyReply {
    const file = this.files.get(id);
    if (!file) return reply.code(404).send();
    const isInert = /^(image\/(jpeg|png|webp|gif)|audio\/\w+)$/.test(file.mime);
    return reply.type(isInert ? file.mime : 'application/octet-stream').send(file.bytes);
  }

  /** Plays the next outcome scripted for this kind of call. Returns only if the call is to take effect. */
  async playOutcome(key: AccountKey, kind: CallKind, reply: FastifyReply): Promise<Outcome> {
    const { scripts, held } = this.account(key);
    let outcome = scripts[kind]?.shift() ?? 'accept';
    if (outcome === 'hold') outcome = await new Promise<Outcome>((release) => held.push(release));
    if (outcome === 'delay') await this.pause(10 * SECOND);
    if (outcome === 'drop' || outcome === 'deliver_and_drop') reply.raw.destroy();
    const cause = outcome === 'drop' ? 'unknown_error' : refusal.safeParse(outcome).data;
    if (cause) throw refused(key.type, cause);
    return outcome;
  }

  /** Hands a reply to its client, unless they last wrote over `windowMs` ago or the script refuses it. */
  async deliver(
    sent: Omit<ChatMessage, 'id' | 'at' | 'from'>,
    windowMs: number,
    reply: FastifyReply,
  ): Promise<{ message: ChatMessage; outcome: Outcome }> {
    // For a client who has not written here since the start, the window counts as open.
    const wroteAt = this.clientLastWroteAt.get(chatKey(sent)) ?? this.now();
    if (this.now() - wroteAt >= windowMs) throw refused(sent.type, 'window_closed');
    const outcome = await this.playOutcome(sent, 'send', reply);
    const message: ChatMessage = { ...sent, id: newMessageId(sent.type), at: this.now(), from: 'business' };
    this.messages.set(message.id, message);
    return { message, outcome };
  }

  /** Gives the status with which the server answered. */
  async post(type: ChannelType, webhook: object): Promise<number> {
    const response = await fetch(`${this.options.serverUrl()}/webhooks/${type}`, {
      ...signedRequest(webhook, this.options.appSecret(type)),
      signal: this.running.signal,
    });
    await response.arrayBuffer();
    return response.status;
  }

  /** Posts the statuses or the echo that follow a reply. */
  postAfter(message: ChatMessage, webhooks: object[]): void {
    if (!this.account(message).autoEvents) return;
    this.later(WEBHOOK_DELAY_MS, async () => {
      for (const webhook of webhooks) if (!message.failed) await this.post(message.type, webhook);
    });
  }

  /** For webhooks that nobody waits for. They are lost if the server stops first. */
  later(milliseconds: number, task: () => Promise<unknown>): void {
    this.pause(milliseconds)
      .then(task)
      .catch(() => undefined);
  }

  stop(): void {
    this.running.abort();
    for (const { held } of this.accounts.values()) for (const release of held) release('drop');
  }

  /** Ends early when the server stops. */
  private async pause(milliseconds: number): Promise<void> {
    await sleep(milliseconds, undefined, { signal: this.running.signal }).catch(() => undefined);
  }
}
