import type { ContentKind, FailureCode } from '@sales-chat/core';

/** A client as one event names them. At least one of `userId` and `phone` is set. */
export interface ClientIdentity {
  /** The channel's own id for this person. */
  userId: string | null;
  /** Digits as the channel spelt them, with no plus. */
  phone: string | null;
  name: string | null;
  username: string | null;
}

/** A file to download by `mediaId`, or a link that may only be kept as it is. */
export type IncomingAttachment = { mime: string; name?: string } & ({ mediaId: string } | { url: string });

/** `text` holds only the sender's words or data, and may be empty: labels are added per language. */
export interface IncomingContent {
  kind: ContentKind;
  text: string;
  attachments: IncomingAttachment[];
}

/** Why a call to the channel failed. `channel_busy` means that it is safe to try again. */
export interface CallFailure {
  code: FailureCode;
  reason: string | null;
}

interface EventBase {
  accountRef: string;
  /** The channel's time in epoch milliseconds, or null if it gave none that makes sense. */
  at: number | null;
}

/** `echo` is what the business itself sent. For an edit, `corrects` is the original's id. */
export interface MessageEvent extends EventBase {
  type: 'message' | 'echo';
  client: ClientIdentity;
  /** The same on every delivery of this message, and shared with no other. */
  externalId: string;
  corrects: string | null;
  content: IncomingContent;
}

/** A status, reaction or deletion for the earlier message whose id is `targetId`. */
export type MessageUpdate = EventBase & { targetId: string } & (
    | { type: 'status'; status: 'sent' | 'delivered'; callId: string | null }
    | { type: 'status'; status: 'failed'; callId: string | null; failure: CallFailure }
    | { type: 'reaction'; emoji: string | null }
    | { type: 'deletion' }
  );

export interface IdentityChange extends EventBase {
  type: 'identity';
  previous: ClientIdentity;
  current: ClientIdentity;
}

/** Where the channel names only the parent business account, `accountRef` is that parent's id. */
export interface AccessLoss extends EventBase {
  type: 'access_lost';
  reason: string;
}

export type ChannelEvent = MessageEvent | MessageUpdate | IdentityChange | AccessLoss;

export interface ParsedWebhook {
  /** In the order given. Every string in them can be stored, and ids are at most 1,000 bytes. */
  events: ChannelEvent[];
  /** Every account that the body named, even by an event that means nothing to us. */
  accounts: { accountRef: string; parentRef: string | null }[];
  /** Items that looked like a client's message but named no sender or account. */
  unusable: number;
}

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
  openMedia?(
    account: ChannelAccount,
    mediaId: string,
    signal: AbortSignal,
  ): Promise<{ mime: string; size: number | null; body: AsyncIterable<Uint8Array> }>;
}
