import type { ServerEventName, ServerEventPayloads, User } from '@sales-chat/core';

/** Plain data, so that it can cross processes. */
export type Notice =
  | { type: 'emit'; to: string[]; except: string[]; event: ServerEventName; payload: unknown }
  | { type: 'disconnect'; room: string }
  /** Puts a person's sockets in these rooms, and in no others but their own. */
  | { type: 'set-rooms'; userId: string; rooms: string[] };

export const headsRoom = (companyId: string): string => `heads:${companyId}`;
export const companyRoom = (companyId: string): string => `company:${companyId}`;
/** Everyone who is away, of any company. Nothing is sent to it: it is for leaving them out. */
export const AWAY_ROOM = 'away';
export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

type RoomMember = Pick<User, 'userId' | 'role' | 'away'>;

export function memberRooms({ role, away }: RoomMember, companyId: string | undefined): string[] {
  if (!companyId) return [];
  return [
    companyRoom(companyId),
    ...(role === 'head' ? [headsRoom(companyId)] : []),
    ...(away ? [AWAY_ROOM] : []),
  ];
}

/** For when a person's company, role or Away has changed. */
export function setRooms(user: RoomMember, companyId: string | undefined): Notice {
  return { type: 'set-rooms', userId: user.userId, rooms: memberRooms(user, companyId) };
}

/** At least one room, since Socket.IO reads none as everybody. */
export type Rooms = [string, ...string[]];

export function viewerRooms(companyId: string, assignedTo: string | null): Rooms {
  return assignedTo ? [headsRoom(companyId), userRoom(assignedTo)] : [headsRoom(companyId)];
}

export function emit<Name extends ServerEventName>(
  to: Rooms,
  event: Name,
  payload: ServerEventPayloads[Name],
  except: string[] = [],
): Notice {
  return { type: 'emit', to, except, event, payload };
}
