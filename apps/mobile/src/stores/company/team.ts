import type { Invitation, Member, MemberChange, Role, ShareOutResult } from '@sales-chat/core';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { throttle } from 'es-toolkit/function/throttle';
import * as z from 'zod/mini';
import { inboxApi } from '@/services/api/inbox';
import { teamApi } from '@/services/api/team';
import { flagOrFalse, openEnum } from '@/services/storage/recordStore';
import { useInbox } from '@/stores/inbox/inbox';
import { refreshInbox } from '@/stores/inbox/loading';
import { isHead } from '@/stores/session/session';
import type { Feature, Unsubscribe } from '@/stores/shared/feature';
import { defineStoredList } from '@/stores/shared/queries';
import { foldText } from '@/utils/foldText';

const COUNTS_REFRESH_MS = 2000;

export const teamList = defineStoredList<Member>({
  name: 'team',
  fetchList: teamApi.listTeam,
  idOf: ({ userId }) => userId,
  isAllowed: isHead,
  storedItem: z.looseObject({
    userId: z.string(),
    companyId: z.string(),
    email: z.string(),
    displayName: z.string(),
    role: openEnum<Role>(),
    status: openEnum<Member['status']>(),
    notificationsOn: z.boolean(),
    invitationProblem: z._default(z.nullable(openEnum<NonNullable<Member['invitationProblem']>>()), null),
    takesNewClients: flagOrFalse,
    away: flagOrFalse,
    waitingCount: z._default(z.int(), 0),
  }),
});

export const useTeam = teamList.useList;

export async function inviteMember(invitation: Invitation): Promise<void> {
  teamList.upsert(await teamApi.invite(invitation));
}

export async function changeMember(userId: string, change: MemberChange): Promise<void> {
  teamList.upsert(await teamApi.updateMember(userId, change));
}

export async function resendInvitation(userId: string): Promise<void> {
  teamList.upsert(await teamApi.resendInvitation(userId));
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

export function useChangeMember(userId: string): UseMutationResult<void, Error, MemberChange> {
  return useMutation({ mutationFn: (change) => changeMember(userId, change) });
}

export const teamFeature: Feature = {
  ...teamList.feature,
  events: { 'team:changed': () => void teamList.refresh() },
};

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
    queryFn: () => inboxApi.shareOut({ from, dryRun: true }),
    staleTime: 0,
    gcTime: 0,
  });
}

export async function shareOut(from: string | null): Promise<ShareOutResult> {
  const result = await inboxApi.shareOut({ from });
  void refreshInbox();
  return result;
}
