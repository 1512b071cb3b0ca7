import type { User } from '../api/accounts.ts';
import type { ConversationRow } from '../api/conversations.ts';

export type Viewer = Pick<User, 'userId' | 'role'>;

/** Some of a company's people: one member, all of its heads, both or nobody. */
export interface Audience {
  userId: string | null;
  heads: boolean;
}

export function maySee(viewer: Viewer, row: Pick<ConversationRow, 'assignedTo'>): boolean {
  return viewer.role === 'head' || (viewer.role === 'manager' && row.assignedTo === viewer.userId);
}

export function isAmong({ userId, heads }: Audience, viewer: Viewer): boolean {
  return viewer.role !== null && (viewer.userId === userId || (heads && viewer.role === 'head'));
}

/** A client is held by the assignee, and by the heads while there is none or the assignee is away. */
export function holdersOf(row: Pick<ConversationRow, 'assignedTo' | 'assigneeAway'>): Audience {
  return { userId: row.assignedTo, heads: row.assignedTo === null || row.assigneeAway };
}
