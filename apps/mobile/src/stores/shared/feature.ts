import type { ServerEventName, ServerEventPayloads, User } from '@sales-chat/core';
import type { ServerEvent } from '@/services/api/socket';

export type Unsubscribe = () => void;

/** What a feature does at each step of a session. `stores/lifecycle/features.ts` lists them all. */
export interface Feature {
  /** Reads what the phone keeps for this user, before the first screen. */
  load?: (user: User) => Promise<void>;
  /** The session has begun. Returns the functions that stop whatever it started. */
  start?: (user: User) => Unsubscribe[];
  events?: { [Name in ServerEventName]?: (payload: ServerEventPayloads[Name]) => void };
  /** Runs for every event, for data that any of them may change. */
  onAnyEvent?: () => void;
  /** Events may have been missed, as before a reconnect or in the background: fetch again. */
  onResync?: (user: User) => void;
  /** The resync has brought a current Inbox. */
  afterResync?: () => Promise<void>;
  /** The user's role or company has changed. A resync follows. */
  onRoleChange?: () => void;
  /** The phone has lost its network, regained it or moved to another. */
  onNetworkChange?: () => void;
  /** The app has left the screen, and may be ended without another chance to save. */
  onBackground?: () => void;
  /** The session has ended: forget it in memory. */
  reset?: () => void;
  /** The server was restored from a backup. Runs after `reset`, and before the session begins again. */
  onRestore?: () => Promise<unknown>;
  /** The user signed out (`byChoice`), or the server ended the sign-in. Runs after `reset`. */
  onSignOut?: (userId: string, how: { byChoice: boolean }) => Promise<unknown> | undefined;
}

/** An event that no feature handles, as from a newer server, is ignored. */
export function applyServerEvent(features: readonly Feature[], { name, payload }: ServerEvent): void {
  for (const { events, onAnyEvent } of features) {
    const handle = events?.[name] as ((payload: ServerEvent['payload']) => void) | undefined;
    handle?.(payload);
    onAnyEvent?.();
  }
}
