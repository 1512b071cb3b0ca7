import {
  PAGE_SIZE,
  type ContentKind,
  type Dismissal,
  type DismissalReason,
  type FailureCode,
  type FollowUpMark,
  type Message,
  type User,
} from '@sales-chat/core';
import { throttle } from 'es-toolkit/function/throttle';
import * as z from 'zod/mini';
import { create } from 'zustand';
import { historyApi, type PageQuery } from '@/services/api/history';
import {
  CACHE_SAVE_DELAY_MS,
  defineRecordStore,
  flagOrFalse,
  nullableText,
  openEnum,
  textOrNull,
} from '@/services/storage/recordStore';
import { knownRow, removingRowIfForbidden } from '@/stores/inbox/inbox';
import { currentUser, perSession } from '@/stores/session/session';
import { bestEffort } from '@/utils/errors';
import {
  EMPTY_HISTORY,
  newestPart,
  withDismissals,
  withFollowUpMarks,
  withHistoryPage,
  withMessages,
  type History,
} from './historyMerge';

export type { PageQuery };

const MAX_MESSAGES_WHILE_CLOSED = 4 * PAGE_SIZE;

/** By conversation, the one fetched longest ago first. */
export const useHistories = create<{ histories: ReadonlyMap<string, History> }>(() => ({
  histories: new Map(),
}));

export function historyOf(id: string): History {
  return useHistories.getState().histories.get(id) ?? EMPTY_HISTORY;
}

export function useHistory(id: string): History {
  return useHistories(({ histories }) => histories.get(id) ?? EMPTY_HISTORY);
}

export function editHistories(edit: (histories: Map<string, History>) => void): void {
  const histories = new Map(useHistories.getState().histories);
  edit(histories);
  useHistories.setState({ histories });
}

/** Does nothing for a conversation whose history is not kept, or was dropped while the request ran. */
function changeHistory(id: string, change: (history: History) => History): void {
  const history = useHistories.getState().histories.get(id);
  if (history) editHistories((histories) => histories.set(id, change(history)));
}

export function receiveMessage(message: Message, requestedAt?: number): void {
  changeHistory(message.conversationId, (history) => withMessages(history, [message], requestedAt));
}

export function receiveDismissal(dismissal: Dismissal): void {
  changeHistory(dismissal.conversationId, (history) => withDismissals(history, [dismissal]));
}

export function receiveFollowUpMark(mark: FollowUpMark): void {
  changeHistory(mark.conversationId, (history) => withFollowUpMarks(history, [mark]));
}

/** Called before a request, so that events which arrive ahead of its answer are not lost. */
function keepHistory(id: string): void {
  editHistories((histories) => {
    const history = historyOf(id);
    histories.delete(id);
    histories.set(id, history);
  });
}

export async function fetchNewestPage(id: string): Promise<void> {
  keepHistory(id);
  const rowVersion = knownRow(id)?.version ?? 0;
  await removingRowIfForbidden(id, async (requestedAt) => {
    const page = await historyApi.getHistory(id);
    changeHistory(id, (history) => ({
      ...withHistoryPage(history, page, requestedAt),
      rowVersion,
      checkedAt: requestedAt,
    }));
  });
}

export async function fetchPage(id: string, place: PageQuery): Promise<void> {
  keepHistory(id);
  await removingRowIfForbidden(id, async (requestedAt) => {
    const page = await historyApi.getHistory(id, place);
    changeHistory(id, (history) => withHistoryPage(history, page, requestedAt));
  });
}

/** Lets go of the old pages of a conversation that nobody is reading. */
export function trimHistory(id: string): void {
  if (historyOf(id).messages.length > MAX_MESSAGES_WHILE_CLOSED)
    changeHistory(id, (history) => newestPart(history, MAX_MESSAGES_WHILE_CLOSED));
}

/** Room for a page of short messages. */
const MAX_HISTORY_CHARACTERS = 32_000;

const storedMessage: z.ZodMiniType<Message> = z.looseObject({
  id: z.string(),
  conversationId: z.string(),
  seq: z.int(),
  version: z.int(),
  externalId: nullableText,
  clientId: nullableText,
  direction: openEnum<Message['direction']>(),
  kind: openEnum<ContentKind>(),
  text: z.string(),
  attachments: z.array(z.looseObject({ url: z.string(), mime: z.string(), size: z.int() })),
  quoted: z._default(z.nullable(z.looseObject({ id: nullableText, text: z.string() })), null),
  product: textOrNull,
  forwarded: flagOrFalse,
  fromGroup: flagOrFalse,
  sentAt: textOrNull,
  template: textOrNull,
  isCorrection: z.boolean(),
  reaction: nullableText,
  sentBy: nullableText,
  sentByName: nullableText,
  seenSeq: z.nullable(z.int()),
  createdAt: z.string(),
  status: openEnum<Message['status']>(),
  error: nullableText,
  failure: z.nullable(
    z.looseObject({
      code: openEnum<FailureCode>(),
      reason: nullableText,
      partsSent: z.int(),
      partsTotal: z.int(),
    }),
  ),
});

const storedDismissal: z.ZodMiniType<Dismissal> = z.looseObject({
  id: z.string(),
  conversationId: z.string(),
  clientId: nullableText,
  by: z.string(),
  byName: z.string(),
  at: z.string(),
  seenSeq: z.int(),
  reason: z._default(z.nullable(openEnum<DismissalReason>()), null),
  undoneByName: textOrNull,
  undoneAt: nullableText,
});

const storedFollowUpMark: z.ZodMiniType<FollowUpMark> = z.looseObject({
  id: z.string(),
  conversationId: z.string(),
  clientId: nullableText,
  action: openEnum<FollowUpMark['action']>(),
  dueAt: z.string(),
  note: nullableText,
  by: z.string(),
  byName: z.string(),
  at: z.string(),
  afterSeq: z.int(),
});

const historyShape = {
  messages: z.array(storedMessage),
  dismissals: z.array(storedDismissal),
  followUpMarks: z._default(z.array(storedFollowUpMark), []),
  fromSeq: z.nullable(z.int()),
  rowVersion: z.int(),
};

export const storedHistories = defineRecordStore<History>('history', 1, z.object(historyShape));

/** What is on disk, so that only the histories that changed are written. */
const cacheState = perSession<{ saved: ReadonlyMap<string, History> }>(() => ({ saved: new Map() }));

/** Parsing them all would hold up the Inbox at launch, so each is parsed when it is first looked at. */
function parsedOnUse(parse: () => History | undefined): History {
  let parsed: History | undefined;
  const history = {} as History;
  for (const field of Object.keys(historyShape) as (keyof History)[])
    Object.defineProperty(history, field, {
      enumerable: true,
      get: () => (parsed ??= parse() ?? EMPTY_HISTORY)[field],
    });
  return history;
}

export async function loadCachedHistories({ userId }: User): Promise<void> {
  const stored = await storedHistories.readAllLazily(userId);
  const histories = new Map([...stored].map(([id, parse]) => [id, parsedOnUse(parse)]));
  cacheState().saved = histories;
  useHistories.setState({ histories });
}

function saveHistories(userId: string): Promise<void>[] {
  const { histories } = useHistories.getState();
  const { saved } = cacheState();
  const removals = [...saved.keys()]
    .filter((id) => !histories.has(id))
    .map((id) => storedHistories.remove(userId, id));
  const writes = [...histories]
    .filter(([id, history]) => history !== saved.get(id) && history.fromSeq !== null)
    .map(([id, history]) =>
      storedHistories.write(userId, id, newestPart(history, PAGE_SIZE, MAX_HISTORY_CHARACTERS)),
    );
  cacheState().saved = histories;
  return [...removals, ...writes];
}

export const saveHistoriesSoon = throttle(
  () => {
    const user = currentUser();
    if (user) void bestEffort(...saveHistories(user.userId));
  },
  CACHE_SAVE_DELAY_MS,
  { edges: ['trailing'] },
);
