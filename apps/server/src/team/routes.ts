import { invitation, member, memberChange, memberList } from '@sales-chat/core';
import { z } from 'zod';
import { headOf, headOnly } from '../auth/identity.ts';
import type { Context } from '../context.ts';
import { asMember } from '../database/row-security.ts';
import type { Api } from '../http/api.ts';
import { expireInvitations, invite, resendInvitation } from './invitations.ts';
import { changeMember } from './member-changes.ts';
import { readMembers } from './members.ts';

const memberParams = z.object({ userId: z.string().toLowerCase() });

export function teamRoutes(api: Api, context: Context): void {
  api.get(
    '/team',
    { ...headOnly, schema: { summary: 'List members', response: { 200: memberList } } },
    async ({ identity }) => {
      await expireInvitations(context);
      return { items: await asMember(context, headOf(identity), readMembers) };
    },
  );

  api.post(
    '/team/invite',
    {
      ...headOnly,
      schema: {
        summary: 'Invite a person, for 14 days',
        description: '409 if they are active or invited in any company.',
        body: invitation,
        response: { 200: member },
      },
    },
    ({ identity, body }) => invite(context, headOf(identity), body),
  );

  api.post(
    '/team/:userId/resend',
    {
      ...headOnly,
      schema: {
        summary: 'Send an invitation again, for another 14 days',
        description:
          'Also one that lapsed or was withdrawn. 409 if they have joined this company or another.',
        params: memberParams,
        response: { 200: member },
      },
    },
    ({ identity, params }) => resendInvitation(context, headOf(identity), params.userId),
  );

  api.patch(
    '/team/:userId',
    {
      ...headOnly,
      schema: {
        summary: 'Change a member’s role, status, name, Away or place in the rotation',
        description:
          'Deactivating unassigns their conversations, or withdraws their invitation. 409 if no active head would be left.',
        params: memberParams,
        body: memberChange,
        response: { 200: member },
      },
    },
    ({ identity, params, body }) => changeMember(context, headOf(identity), params.userId, body),
  );
}
