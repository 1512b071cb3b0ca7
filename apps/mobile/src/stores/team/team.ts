import type { Invitation, Member, MemberChange, Role } from '@sales-chat/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import * as z from 'zod/mini';
import { teamApi } from '@/services/api/team';
import { flagOrFalse, openEnum } from '@/services/storage/recordStore';
import { isHead } from '@/stores/session/session';
import type { Feature } from '@/stores/shared/feature';
import { defineStoredList } from '@/stores/shared/queries';
import { createSignal } from '@/utils/signal';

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

/** Someone's number of waiting clients may have changed. */
export const waitingCountsChanged = createSignal();

export function useChangeMember(userId: string): UseMutationResult<void, Error, MemberChange> {
  return useMutation({ mutationFn: (change) => changeMember(userId, change) });
}

export const teamFeature: Feature = {
  ...teamList.feature,
  events: { 'team:changed': () => void teamList.refresh(), 'inbox:count': () => waitingCountsChanged.emit() },
};
