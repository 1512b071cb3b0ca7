import type { Invitation, Member, MemberChange, ShareOutResult } from '@sales-chat/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { throttle } from 'es-toolkit/function/throttle';
import { request } from '@/services/api/client';
import { useInbox } from '@/stores/inbox/inbox';
import { refreshInbox } from '@/stores/inbox/loading';
import { isHead } from '@/stores/session/session';
import type { Feature, Unsubscribe } from '@/stores/shared/feature';
import { defineCachedList } from '@/stores/shared/queries';
import { foldText } from '@/utils/foldText';

const COUNTS_REFRESH_MS = 2000;

export const teamList = defineCachedList<Member>('/team', ({ userId }) => userId, isHead);

export const useTeam = teamList.useList;

export async function inviteMember(invitation: Invitation): Promise<void> {
  teamList.upsert(await request('POST', '/team/invite', { body: invitation }));
}

export async function changeMember(userId: string, change: MemberChange): Promise<void> {
  teamList.upsert(await request('PATCH', `/team/${userId}`, { body: change }));
}

export async function resendInvitation(userId: string): Promise<void> {
  teamList.upsert(await request('POST', `/team/${userId}/resend`));
}

/** Fetches the team now, and again whenever the Inbox's count shows that someone's clients may have changed. */
export function keepWaitingCountsCurrent(): Unsubscribe {
  void teamList.refresh();
  const refreshSoon = throttle(() => void teamList.refresh(), COUNTS_REFRESH_MS, { edges: ['trailing'] });
  const stopListening = useInbox.subscribe(({ data }, before) => {
    if (data.count?.version !== before.data.count?.version) refreshSoon();
  });
  return () => {
    stopListening();
    refreshSoon.cancel();
  };
}

/** The ids of members whose names differ at most in letter case, accents, spaces or punctuation. */
export function withAlikeNames(members: Pick<Member, 'userId' | 'displayName'>[]): Set<string> {
  const idsByName = new Map<string, string[]>();
  for (const { userId, displayName } of members) {
    const name = foldText(displayName);
    idsByName.set(name, [...(idsByName.get(name) ?? []), userId]);
  }
  return new Set([...idsByName.values()].filter((ids) => ids.length > 1).flat());
}

/** Who would get how many of a member's waiting clients, or of the unassigned ones for null. */
export function useShareOutPlan(from: string | null): UseQueryResult<ShareOutResult> {
  return useQuery({
    queryKey: ['share-out', from],
    queryFn: () =>
      request<ShareOutResult>('POST', '/conversations/share-out', { body: { from, dryRun: true } }),
    staleTime: 0,
    gcTime: 0,
  });
}

export async function shareOut(from: string | null, { shares }: ShareOutResult): Promise<ShareOutResult> {
  const result = await request<ShareOutResult>('POST', '/conversations/share-out', {
    body: { from, shares },
  });
  void refreshInbox();
  return result;
}

export const teamFeature: Feature = {
  events: { 'team:changed': teamList.refresh },
  onResync: teamList.refresh,
};
