import type { AlertText, PushBody, PushRegistration } from '@sales-chat/core';

export type AlertPermission = 'granted' | 'denied' | 'undetermined';

/** What the app puts in a notification, and finds there again. */
export interface AlertData {
  /** Its place in the tray: a conversation's id, or a word for one of the other kinds. */
  tag: string;
  /** A `clear` is in the tray only on an iPhone, where it has taken an alert's place. */
  kind: PushBody['kind'] | 'unsent';
  /** What a tap opens. */
  conversationId?: string;
  version: number;
  /** For an alert that was only put back, which is the first to give way in a full tray. */
  isRestored?: boolean;
}

export interface LocalAlert extends AlertData, AlertText {
  /** No sound, vibration or banner. */
  silent: boolean;
}

export interface ShownAlert extends AlertData, AlertText {
  /** Higher is later. */
  shownAt: number;
}

export interface ReceivedPush extends LocalAlert {
  /** False where the system leaves it to the open app to show it. */
  isShown: boolean;
}

export interface Tray {
  /** Replaces what has the same tag. */
  present: (alert: LocalAlert) => Promise<void>;
  presented: () => Promise<ShownAlert[]>;
  dismiss: (tag: string) => Promise<void>;
}

export interface PushGateway extends Tray {
  /** Null where the server's relay cannot reach this device. */
  platform: PushRegistration['platform'] | null;
  permission: () => Promise<AlertPermission>;
  /** Asks for permission if it was never asked. Null when it is denied. Rejects if the phone has no token. */
  register: () => Promise<string | null>;
  /** Ends this device's token, which stops pushes even if the server cannot be told. */
  unregister: () => Promise<void>;
  onTokenChange: (listener: (token: string) => void) => () => void;
  /** A push from the relay reached the running app. */
  onReceive: (listener: (push: ReceivedPush) => void) => () => void;
  /** An alert was tapped, the one that launched the app included. */
  onOpen: (listener: (alert: AlertData) => void) => () => void;
  /** Presents it later, even if the app has been suspended by then. Replaces one with the same tag. */
  schedule: (alert: LocalAlert, seconds: number) => Promise<void>;
  unschedule: (tag: string) => Promise<void>;
  setBadge: (count: number) => Promise<void>;
}
