import type { ChannelType } from '@sales-chat/core';
import type { CallKind, Outcome, Refusal } from '@sales-chat/stand-in/outcomes';
import type { ChatMessage } from '@sales-chat/stand-in/simulation';
import type { AccountKey, Client } from '@sales-chat/stand-in/webhooks';

export type { AccountKey, ChatMessage, Outcome, Refusal };
export { postWebhook, webhooksFrom } from './webhook-bodies.ts';

interface TestFile {
  mime: string;
  bytes: Buffer;
}

const encoded = ({ bytes, ...file }: TestFile) => ({ ...file, base64: bytes.toString('base64') });

/** Drives the stand-in. Wherever it takes an account, a Channel from the API will do. */
export function standInClient(serverUrl: string) {
  async function call<T = unknown>(path: string, body?: object): Promise<T> {
    const post = {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    const response = await fetch(`${serverUrl}/stand-in/api/${path}`, body && post);
    if (!response.ok) throw new Error(`Stand-in ${path}: ${response.status} ${await response.text()}`);
    return (await response.json()) as T;
  }
  const key = ({ type, accountRef }: AccountKey) => ({ type, accountRef });
  const state = (account: AccountKey, name?: string) =>
    call<{ held: number; scripts: Partial<Record<CallKind, Outcome[]>>; messages: ChatMessage[] }>(
      `state?${new URLSearchParams({ ...key(account), ...(name && { name }) })}`,
    );

  /** Waits until that many calls are being held. */
  async function untilHeld(account: AccountKey, count = 1): Promise<void> {
    for (const deadline = Date.now() + 15_000; (await state(account)).held < count;) {
      if (Date.now() > deadline) throw new Error('The stand-in holds no call.');
      await new Promise((resolve) => setTimeout(resolve, 10));
    }
  }

  return {
    state,
    untilHeld,

    /** Returns once the server has stored the message. */
    write(
      account: AccountKey,
      name: string,
      text: string,
      extra: { at?: Date | number; photo?: TestFile; quotes?: string; kind?: 'voice' | 'missed_call' } = {},
    ) {
      const at = extra.at === undefined ? undefined : Number(extra.at);
      const photo = extra.photo && encoded(extra.photo);
      return call<ChatMessage>('messages', { ...key(account), ...extra, name, text, at, photo });
    },

    /** The replies that reached one client, or any client of the account, oldest first. */
    async received(account: AccountKey, name?: string): Promise<ChatMessage[]> {
      return (await state(account, name)).messages.filter(({ from }) => from === 'business');
    },

    /** Sets the outcomes of the account's next calls, in place of any still to come. */
    script: (account: AccountKey, outcomes: Outcome[], kind: CallKind = 'send') =>
      call('script', { ...key(account), outcomes, call: kind }),

    /** Waits for a held call, then lets every held call go on with this outcome. */
    async release(account: AccountKey, outcome: Exclude<Outcome, 'hold'> = 'accept'): Promise<void> {
      await untilHeld(account);
      await call('release', { ...key(account), outcome });
    },

    /** Reports an accepted messenger send as failed. Turn `autoEvents` off first, or it counts as delivered. */
    failLater: (externalId: string, cause: Refusal = 'permanent') =>
      call('failures', { id: externalId, cause }),

    /** Whether messenger statuses and social_dm echoes follow each send. They do at first. */
    autoEvents: (account: AccountKey, on: boolean) => call('auto-events', { ...key(account), on }),

    /** Replaces a messenger account's templates, given as the vendor lists them, and tells the server. */
    setTemplates: (account: AccountKey, items: object[]) => call('templates', { ...key(account), items }),

    /** Writes as a dozen clients over the past two days. */
    crowd: (account: AccountKey) => call<{ names: string[] }>('crowd', key(account)),

    /** Makes a name known to profile look-ups without writing. */
    addClient: (type: ChannelType, name: string) => call<Client>('clients', { type, name }),

    addFile: (file: TestFile) => call<{ id: string }>('files', encoded(file)),

    async file(id: string): Promise<Buffer> {
      return Buffer.from(await (await fetch(`${serverUrl}/stand-in/files/${id}`)).arrayBuffer());
    },
  };
}
