import type { ServerEventName, ServerEventPayloads } from '@sales-chat/core';

/** Plain data, so that it can cross processes. */
export type Notice =
  | { type: 'emit'; to: string[]; except: string[]; event: ServerEventName; payload: unknown }
  | { type: 'disconnect'; room: string }
  /** Puts a person's sockets in the heads' room of this company, and of no other. */
  | { type: 'set-heads-room'; userId: string; headOfCompany: string | null };

export const HEADS_ROOM_PREFIX = 'heads:';

export const headsRoom = (companyId: string): string => HEADS_ROOM_PREFIX + companyId;
export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** At least one room, since Socket.IO reads none as everybody. */
export type Rooms = [string, ...string[]];

export function viewerRooms(companyId: string, assignedTo: string | null): Rooms {
  return assignedTo ? [headsRoom(companyId), userRoom(assignedTo)] : [headsRoom(companyId)];
}

export function holderRoom(companyId: string, assignedTo: string | null): string {
  return assignedTo ? userRoom(assignedTo) : headsRoom(companyId);
}

export function emit<Name extends ServerEventName>(
  to: Rooms,
  event: Name,
  payload: ServerEventPayloads[Name],
  except: string[] = [],
): Notice {
  return { type: 'emit', to, except, event, payload };
}
