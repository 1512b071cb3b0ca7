import { createHash, randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ChannelType } from '@sales-chat/core';
import { BoundedMap } from './bounded-map.ts';
import type { CallKind, Outcome } from './outcomes.ts';
import { SAMPLE_TEMPLATES, type WireTemplate } from './templates.ts';
import { type AccountKey, type Client, type Envelope, signedRequest } from './webhooks.ts';

export interface StandInOptions {
  appSecret: (type: ChannelType) => string;
  now: () => Date;
  serverUrl: () => string;
  listAccounts: () => Promise<(AccountKey & { displayName: string })[]>;
}

export interface AccountState {
  /** What the next calls of each kind will meet. After these they are accepted. */
  scripts: Partial<Record<CallKind, Outcome[]>>;
  /** The calls now held, each as the function that lets it go on. */
  held: Set<(outcome: Outcome) => void>;
  /** Whether a send is followed by its statuses or its echo. */
  autoEvents: boolean;
  templates: WireTemplate[];
}

/** A message as the client's own phone would show it. */
export interface ChatMessage extends AccountKey {
  id: string;
  client: Client;
  from: 'client' | 'business';
  text: string;
  photoId: string | null;
  document?: { id: string; name: string };
  template?: string;
  tag?: string;
  callId: string | null;
  failed: boolean;
  at: number;
}

export interface StoredFile {
  mime: string;
  bytes: Buffer;
}

const MAX_ENTRIES = 10_000;
const MAX_FILE_BYTES = 128 * 1024 * 1024;

const fingerprint = (credential: string): string => createHash('sha256').update(credential).digest('hex');

const chatKey = ({ type, accountRef }: AccountKey, { userId }: Client): string =>
  `${type}/${accountRef}/${userId}`;

/** All that the stand-in knows. It is in memory only, and bounded. */
export class Simulation {
  readonly messages = new BoundedMap<ChatMessage>(MAX_ENTRIES);
  readonly files = new BoundedMap<StoredFile>(MAX_FILE_BYTES, ({ bytes }) => bytes.length + 1024);
  private readonly accounts = new BoundedMap<AccountState>(MAX_ENTRIES);
  private readonly clients = new BoundedMap<Client>(MAX_ENTRIES);
  private readonly lastHeard = new BoundedMap<number>(MAX_ENTRIES);
  private readonly credentialOwners = new BoundedMap<string>(MAX_ENTRIES);
  private readonly running = new AbortController();

  constructor(readonly options: StandInOptions) {
    setMaxListeners(0, this.running.signal);
  }

  account({ type, accountRef }: AccountKey): AccountState {
    const key = `${type}/${accountRef}`;
    return (
      this.accounts.get(key) ??
      this.accounts.set(key, { scripts: {}, held: new Set(), autoEvents: true, templates: SAMPLE_TEMPLATES })
    );
  }

  now(): number {
    return this.options.now().getTime();
  }

  hearFrom(envelope: Envelope): void {
    const key = chatKey(envelope, envelope.client);
    this.lastHeard.set(key, Math.max(this.lastHeard.get(key) ?? 0, envelope.at));
  }

  /** None for a client who has not written through the stand-in since it started, as it cannot know. */
  silenceOf(account: AccountKey, client: Client): number {
    return this.now() - (this.lastHeard.get(chatKey(account, client)) ?? this.now());
  }

  rememberClient(client: Client): Client {
    if (client.phone) this.clients.set(client.phone, client);
    return this.clients.set(client.userId, client);
  }

  clientAt(phoneOrUserId: string): Client | undefined {
    return this.clients.get(phoneOrUserId);
  }

  rememberCredential(type: ChannelType, credential: string, accountRef: string): void {
    this.credentialOwners.set(`${type}/${fingerprint(credential)}`, accountRef);
  }

  /** For the calls whose address does not name the account. */
  ownerOf(type: ChannelType, credential: string): AccountKey {
    return { type, accountRef: this.credentialOwners.get(`${type}/${fingerprint(credential)}`) ?? '' };
  }

  keepFile(file: StoredFile, id: string = randomUUID()): string {
    this.files.set(id, file);
    return id;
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

  /** Ends early when the server stops. */
  async pause(milliseconds: number): Promise<void> {
    await sleep(milliseconds, undefined, { signal: this.running.signal }).catch(() => undefined);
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
}
