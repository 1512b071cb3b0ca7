import { crossingReply, type Message } from '@sales-chat/core';
import { create } from 'zustand';
import { fetchRow, useInbox } from '@/stores/inbox/inbox';
import { currentUser } from '@/stores/session/session';
import { bestEffort } from '@/utils/errors';
import type { QueuedAction } from './actions';
import { fetchNewestPage, historyOf } from './histories';
import { justTapped } from './queue';

/** A reply or retry that the server refused, and the colleague's reply that came first. */
export interface Crossing {
  action: QueuedAction;
  reply: Message;
}

/** The one that the open conversation is asking about. */
export const useCrossing = create<{ crossing: Crossing | null }>(() => ({ crossing: null }));

export const closeCrossing = (): void => useCrossing.setState({ crossing: null });

/** Null if its author has moved on, as a question out of nowhere would be answered by a stray tap. */
export async function crossingToAskAbout(action: QueuedAction): Promise<Crossing | null> {
  const { conversationId: id, clientId } = action;
  const isAuthorThere = (): boolean => justTapped().has(clientId) && useInbox.getState().openId === id;
  // The socket may be down. Sending it anyway needs the row's last `seq`.
  await bestEffort(fetchRow(id), isAuthorThere() ? fetchNewestPage(id) : undefined);
  const reply = crossingReply(historyOf(id).messages, currentUser()?.userId ?? '', 0);
  return reply && isAuthorThere() ? { action, reply } : null;
}
