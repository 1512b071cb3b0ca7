import { invitation, member, memberChange, memberList } from '@sales-chat/core';
import { z } from 'zod';
import { headOf, headOnly } from '../auth/identity.ts';
import type { Context } from '../context.ts';
import { asMember } from '../database/row-security.ts';
import { addRoute, type Api } from '../http/api.ts';
import { expireInvitations, invite, resendInvitation } from './invitations.ts';
import { changeMember } from './member-changes.ts';
import { readMembers } from './members.ts';

const memberParams = z.object({ userId: z.string().toLowerCase() });

export function teamRoutes(api: Api, context: Context): void {
  addRoute(api, 'GET', '/team', {
    summary: 'List members',
    ...headOnly,
    response: memberList,
    async handler({ identity }) {
      await expireInvitations(context);
      return { items: await asMember(context, headOf(identity), readMembers) };
    },
  });

  addRoute(api, 'POST', '/team/invite', {
    summary: 'Invite a person, for 14 days',
    description: '409 if they are active or invited in any company.',
    ...headOnly,
    body: invitation,
    response: member,
    handler: ({ identity, body }) => invite(context, headOf(identity), body),
  });

  addRoute(api, 'POST', '/team/:userId/resend', {
    summary: 'Send an invitation again, for another 14 days',
    description: 'Also one that lapsed or was withdrawn. 409 if they have joined this company or another.',
    ...headOnly,
    params: memberParams,
    response: member,
    handler: ({ identity, params }) => resendInvitation(context, headOf(identity), params.userId),
  });

  addRoute(api, 'PATCH', '/team/:userId', {
    summary: 'Change a member’s role, status, name, Away or place in the rotation',
    description:
      'Deactivating unassigns their conversations, or withdraws their invitation. 409 if no active head would be left.',
    ...headOnly,
    params: memberParams,
    body: memberChange,
    response: member,
    handler: ({ identity, params, body }) => changeMember(context, headOf(identity), params.userId, body),
  });
}
