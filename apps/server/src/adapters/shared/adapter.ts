import type { ClientIdentity, Download, ParsedWebhook } from './events.ts';
import type { CallFailure } from './failures.ts';

// Until the last importer has moved to events.ts.
export type * from './events.ts';
export type { CallFailure };

export interface ChannelAccount {
  accountRef: string;
  credential: string;
}

/** What one call to the channel carries. */
export interface ReplyPart {
  text: string;
  /** Which of the reply's photos, if any. `text` is then its caption. */
  photoIndex: number | null;
}

export interface OutgoingCall {
  /** Comes back as a status's `callId`, on channels that can. */
  callId: string;
  recipient: Pick<ClientIdentity, 'userId' | 'phone'>;
  text: string;
  /** A JPEG or PNG within both channels' limits: its file, and a link that needs no token. */
  photo: { path: string; mime: string; url: string } | null;
}

export type CallResult = { accepted: true; externalId: string } | ({ accepted: false } & CallFailure);

/** What every adapter method but `send` throws. Its message never holds a credential. */
export class ChannelError extends Error {
  constructor(readonly failure: CallFailure) {
    super(failure.reason ?? failure.code);
  }
}

export interface ChannelAdapter {
  /** Whether the channel echoes what we send through its API. */
  readonly echoesOwnSends: boolean;
  /** Never throws, whatever the body. */
  parseWebhook(body: unknown): ParsedWebhook;
  splitReply(text: string, photoCount: number): ReplyPart[];
  /** Never throws. `unconfirmed` means that the client may have received it. */
  send(account: ChannelAccount, call: OutgoingCall, signal: AbortSignal): Promise<CallResult>;
  /** Checks the credential and, where the API can, subscribes to webhooks. */
  connect(account: ChannelAccount, signal: AbortSignal): Promise<{ displayName: string }>;
  /** Gives a new credential with a longer life, where credentials expire. */
  renewCredential?(account: ChannelAccount, signal: AbortSignal): Promise<string>;
  lookUpProfile?(
    account: ChannelAccount,
    userId: string,
    signal: AbortSignal,
  ): Promise<{ name: string | null; username: string | null; avatarUrl: string | null }>;
  openMedia?(account: ChannelAccount, mediaId: string, signal: AbortSignal): Promise<Download>;
}
