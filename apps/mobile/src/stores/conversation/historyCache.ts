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
import * as z from 'zod/mini';
import {
  CACHE_SAVE_DELAY_MS,
  defineRecordStore,
  nullableText,
  openEnum,
  flagOrFalse,
  textOrNull,
} from '@/services/storage/recordStore';
import { currentUser, perSession } from '@/stores/session/session';
import { bestEffort } from '@/utils/errors';
import { throttle } from '@/utils/throttle';
import { useHistories } from './histories';
import { EMPTY_HISTORY, newestPart, type History } from './historyMerge';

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

export const saveHistoriesSoon = throttle(() => {
  const user = currentUser();
  if (user) void bestEffort(...saveHistories(user.userId));
}, CACHE_SAVE_DELAY_MS);
