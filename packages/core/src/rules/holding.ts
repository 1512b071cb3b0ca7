import type { User } from '../api/accounts.ts';
import type { ConversationRow } from '../api/conversations.ts';

type Viewer = Pick<User, 'userId' | 'role'>;

export function maySee(viewer: Viewer, row: Pick<ConversationRow, 'assignedTo'>): boolean {
  return viewer.role === 'head' || (viewer.role === 'manager' && row.assignedTo === viewer.userId);
}

/** A client is held by the assignee, or by every head while there is none. */
export function holdsClient(viewer: Viewer, row: Pick<ConversationRow, 'assignedTo'>): boolean {
  return row.assignedTo === null ? viewer.role === 'head' : row.assignedTo === viewer.userId;
}

export function holdsAlert(viewer: Viewer, row: Pick<ConversationRow, 'assignedTo' | 'state'>): boolean {
  return row.state === 'unanswered' && holdsClient(viewer, row);
}
