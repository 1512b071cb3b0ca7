import type { ClientIdentity, Download, ParsedWebhook } from './events.ts';
import type { CallFailure } from './failures.ts';

export interface ChannelAccount {
  accountRef: string;
  credential: string;
}

/** What one call to the channel carries. */
export interface ReplyPart {
  text: string;
  /** Which of the reply's photos or documents, if any. `text` is then its caption. */
  photoIndex: number | null;
}

export interface OutgoingCall {
  /** Comes back as a status's `callId`, on channels that can. */
  callId: string;
  recipient: Pick<ClientIdentity, 'userId' | 'phone'>;
  text: string;
  /** A JPEG, PNG or PDF within both channels' limits: its path, and a link that needs no token. */
  file?: { path: string; mime: string; url: string; name?: string };
  /** Sent in place of `text`. */
  template?: SentTemplate;
  /** A person's own reply, made after the usual window. */
  asHumanAgent?: boolean;
}

export interface TemplateSection {
  type: 'header' | 'body' | 'footer';
  /** With {{key}} where each value goes. */
  text: string;
  /** Once filled in. */
  maxCharacters: number;
  /** In the order in which the channel wants them. `name` is what the channel calls each. */
  parameters: { key: string; name: string }[];
}

export interface ChannelTemplate {
  name: string;
  language: string;
  category: string;
  sections: TemplateSection[];
}

/** What the channel needs to send a reply by template. Sections with no values are left out. */
export interface SentTemplate {
  name: string;
  language: string;
  sections: { type: TemplateSection['type']; values: { name: string; text: string }[] }[];
}

export interface AccountCheck {
  displayName: string;
  /** Why the account cannot send. Null if nothing stops it, and missing if the channel did not say. */
  block?: CallFailure | null;
  /** The business account that was subscribed to, if one was. */
  businessRef?: string;
}

export type CallResult = { accepted: true; externalId: string } | ({ accepted: false } & CallFailure);

/** What every adapter method but `send` throws. Its message never holds a credential. */
export class ChannelError extends Error {
  constructor(readonly failure: CallFailure) {
    super(failure.reason ?? failure.cause ?? failure.code);
  }
}

export interface ChannelAdapter {
  /** Whether the channel echoes what we send through its API. */
  readonly echoesOwnSends: boolean;
  /** Whether it reports each message's delivery, and may deliver them out of order. */
  readonly reportsDelivery: boolean;
  /** Never throws, whatever the body. */
  parseWebhook(body: unknown): ParsedWebhook;
  splitReply(text: string, photoCount: number): ReplyPart[];
  /** Never throws. `unconfirmed` means that the client may have received it. */
  send(account: ChannelAccount, call: OutgoingCall, signal: AbortSignal): Promise<CallResult>;
  /** Checks the credential and, where the API can, subscribes to webhooks. */
  connect(account: ChannelAccount, signal: AbortSignal, businessRef?: string | null): Promise<AccountCheck>;
  /** Where an account belongs to a business account, which holds its subscription and templates. */
  readonly business?: {
    subscribe(account: ChannelAccount, businessRef: string, signal: AbortSignal): Promise<void>;
    /** Those that are approved and need only text values. */
    listTemplates(
      account: ChannelAccount,
      businessRef: string,
      signal: AbortSignal,
    ): Promise<ChannelTemplate[]>;
  };
  /** Gives a new credential with a longer life, where credentials expire. */
  renewCredential?(
    account: ChannelAccount,
    signal: AbortSignal,
  ): Promise<{ credential: string; lifeMs: number | null }>;
  lookUpProfile?(
    account: ChannelAccount,
    userId: string,
    signal: AbortSignal,
  ): Promise<{ name: string | null; username: string | null; avatarUrl: string | null }>;
  openMedia?(account: ChannelAccount, mediaId: string, signal: AbortSignal): Promise<Download>;
}
