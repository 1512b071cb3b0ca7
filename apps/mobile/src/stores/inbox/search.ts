import { countCharacters, MIN_SEARCH_CHARACTERS, singleLine, type SearchPage } from '@sales-chat/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { debounce } from 'es-toolkit/function/debounce';
import { create } from 'zustand';
import { request } from '@/services/api/client';
import type { Feature } from '@/stores/shared/feature';
import { queryClient } from '@/stores/shared/queries';
import { nextLogicalTime } from '@/utils/logicalClock';
import { changeInbox, useInbox } from './inbox';
import { withRows } from './merge';

const TYPING_PAUSE_MS = 200;
const RESULTS = { queryKey: ['search'] };

type Results = InfiniteData<SearchPage>;

/** `words` follows `typed` after a pause, so that a keystroke renders only the field. Empty shows the Inbox. */
export const useSearch = create(() => ({ typed: '', words: '' }));

const searchSoon = debounce(() => {
  const words = singleLine(useSearch.getState().typed);
  useSearch.setState({ words: countCharacters(words) >= MIN_SEARCH_CHARACTERS ? words : '' });
}, TYPING_PAUSE_MS);

export function setSearchText(typed: string): void {
  useSearch.setState({ typed });
  searchSoon();
  if (typed === '') searchSoon.flush();
}

/** The Inbox takes in the rows that were found, so that they stay live and open at once. */
async function fetchResults(q: string, cursor: string | undefined): Promise<SearchPage> {
  const requestedAt = nextLogicalTime();
  const page = await request<SearchPage>('GET', '/search', { query: { q, cursor } });
  const rows = page.items.map(({ conversation }) => conversation);
  changeInbox((data, viewer) => withRows(data, viewer, rows, requestedAt));
  const { known } = useInbox.getState().data;
  return {
    ...page,
    items: page.items.filter(({ conversation }) => known.get(conversation.id)?.row !== null),
  };
}

export function useSearchResults(words: string): UseInfiniteQueryResult<Results> {
  return useInfiniteQuery({
    queryKey: [...RESULTS.queryKey, words],
    queryFn: ({ pageParam }) => fetchResults(words, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export const searchAgain = (): Promise<void> => queryClient.invalidateQueries(RESULTS);

function forget(conversationId: string, messageId?: string): void {
  const isKept: (hit: SearchPage['items'][number]) => boolean = ({ conversation, message }) =>
    conversation.id !== conversationId || (messageId !== undefined && message?.id !== messageId);
  queryClient.setQueriesData<Results>(
    RESULTS,
    (results) =>
      results && {
        ...results,
        pages: results.pages.map((page) => ({ ...page, items: page.items.filter(isKept) })),
      },
  );
}

interface ExcerptPart {
  text: string;
  isMatch: boolean;
}

/** Enough to make sense of the match, and few enough that it stays on the first line. */
const CHARACTERS_BEFORE_MATCH = 24;
const MAX_PARTS = 80;
const BETWEEN_WORDS = /([^\p{L}\p{M}\p{N}]+)/u;

const folded = (text: string): string => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** A message from just before the first word that was searched for, with each such word marked. */
export function excerptOf(text: string, search: string): ExcerptPart[] {
  const wanted = folded(search).match(/[\p{L}\p{N}]+/gu) ?? [];
  const parts = text
    .replace(/\s+/g, ' ')
    .split(BETWEEN_WORDS)
    .map((part) => {
      const word = folded(part);
      const isMatch = wanted.some((one, index) =>
        index === wanted.length - 1 ? word.startsWith(one) : word === one,
      );
      return { text: part, isMatch };
    });
  let start = Math.max(
    0,
    parts.findIndex(({ isMatch }) => isMatch),
  );
  // Words and the gaps between them alternate.
  for (let room = CHARACTERS_BEFORE_MATCH; start > 0; start -= 2) {
    room -= (parts[start - 1]?.text.length ?? 0) + (parts[start - 2]?.text.length ?? 0);
    if (room < 0) break;
  }
  return [...(start > 0 ? [{ text: '…', isMatch: false }] : []), ...parts.slice(start, start + MAX_PARTS)];
}

export const searchFeature: Feature = {
  events: {
    'conversation:removed': ({ conversationId }) => forget(conversationId),
    'conversation:erased': ({ conversationId }) => forget(conversationId),
    'message:updated': ({ conversationId, id, kind }) => kind === 'deleted' && forget(conversationId, id),
  },
  onResync: () => void searchAgain(),
  onRoleChange: () => setSearchText(''),
  reset: () => setSearchText(''),
};
