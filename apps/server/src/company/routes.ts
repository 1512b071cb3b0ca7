import { me, newCompany } from '@sales-chat/core';
import { readMe } from '../auth/users.ts';
import type { Context } from '../context.ts';
import type { Api } from '../http/api.ts';
import { createCompany } from './companies.ts';

export function companyRoutes(api: Api, context: Context): void {
  api.post(
    '/companies',
    { schema: { summary: 'Create a company and become its head', body: newCompany, response: { 200: me } } },
    async (request) => {
      await createCompany(context, request.identity.user, request.body.name);
      return readMe(context, request, request.identity.sessionId);
    },
  );
}
