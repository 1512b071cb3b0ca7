import type { Invitation, Member, MemberChange } from '@sales-chat/core';
import { request } from './client';

export const teamApi = {
  listTeam: (): Promise<{ items: Member[] }> => request('GET', '/team'),
  invite: (invitation: Invitation): Promise<Member> => request('POST', '/team/invite', { body: invitation }),
  resendInvitation: (userId: string): Promise<Member> => request('POST', `/team/${userId}/resend`),
  updateMember: (userId: string, change: MemberChange): Promise<Member> =>
    request('PATCH', `/team/${userId}`, { body: change }),
};
