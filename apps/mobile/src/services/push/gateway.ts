import type { AlertReason, AlertText, PushBody, PushRegistration } from '@sales-chat/core';
import * as z from 'zod/mini';

export type AlertPermission = 'granted' | 'denied' | 'undetermined';

/** What the app puts in a notification, and finds there again. */
export interface AlertData {
  /** A tray holds one alert for each tag: a conversation's id, or a word for one of the other kinds. */
  tag: string;
  /** A `clear` is in the tray only on an iPhone, where it has replaced an alert. */
  kind: PushBody['kind'] | 'unsent';
  /** What a tap opens. */
  conversationId?: string;
  version: number;
  /** Lets a client's alert be reworded after the app has started again. */
  reason?: AlertReason;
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

const alertData = z.object({
  kind: z.enum(['alert', 'undelivered', 'clear', 'summary', 'test', 'unsent']),
  conversationId: z.optional(z.string()),
  version: z.optional(z.number()),
  reason: z.optional(z.custom<AlertReason>()),
  isRestored: z.optional(z.boolean()),
});

/** Reads a push's `data.body`, or what the app stored with an alert of its own. */
export function readAlertData(data: unknown): AlertData | undefined {
  const found = alertData.safeParse(data).data;
  if (!found) return undefined;
  const tag = found.kind === 'unsent' ? found.kind : (found.conversationId ?? found.kind);
  // Alerts that release 0.1 left in a tray have no version.
  return { ...found, tag, version: found.version ?? 0 };
}

export function toAlertData({
  kind,
  conversationId,
  version,
  reason,
  isRestored = false,
}: LocalAlert): Record<string, unknown> {
  return { kind, ...(conversationId && { conversationId }), ...(reason && { reason }), version, isRestored };
}
