import { companyChange, isErrorCode, me, newCompany, timeZoneList } from '@sales-chat/core';
import { rawTimeZones } from '@vvo/tzdb';
import type { FastifySchemaValidationError } from 'fastify';
import { readMe } from '../account/profile.ts';
import { headOf, headOnly } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import type { Api } from '../http/api.ts';
import { changeCompany, createCompany, deleteCompany } from './companies.ts';

/** Settings come several to a request, so a refusal says which one it is about. */
function refuseNamingField([issue]: FastifySchemaValidationError[]): Refusal {
  const field = issue?.instancePath.slice(1).replaceAll('/', '.') || 'body';
  const message = issue?.message ?? '';
  return isErrorCode(message)
    ? new Refusal(message, `(${field})`)
    : new Refusal('bad_request', `${field}: ${message}`);
}

export function companyRoutes(api: Api, context: Context): void {
  api.post(
    '/companies',
    { schema: { summary: 'Create a company and become its head', body: newCompany, response: { 200: me } } },
    async (request) => {
      await createCompany(context, request.identity.user, request.body);
      return readMe(context, request);
    },
  );

  api.patch(
    '/company',
    {
      ...headOnly,
      schemaErrorFormatter: refuseNamingField,
      schema: {
        summary: 'Change the company’s name or settings',
        description: 'A bad value gets a 400 that names its field, and nothing changes.',
        body: companyChange,
        response: { 200: me },
      },
    },
    async (request) => {
      await changeCompany(context, headOf(request.identity), request.body);
      return readMe(context, request);
    },
  );

  api.get(
    '/time-zones',
    {
      schema: {
        summary: 'List time zones, which a phone cannot do by itself',
        response: { 200: timeZoneList },
      },
    },
    () => ({
      items: ['UTC', ...Intl.supportedValuesOf('timeZone').filter((name) => name !== 'UTC')],
      places: rawTimeZones.map((zone) => ({
        name: zone.name,
        aliases: zone.group,
        country: zone.countryName,
        cities: zone.mainCities,
      })),
    }),
  );

  api.delete(
    '/company',
    {
      ...headOnly,
      schema: {
        summary: 'Delete a company that was made by mistake',
        description: '409 if it has a conversation, or anyone else is active or invited.',
        response: { 200: me },
      },
    },
    async (request) => {
      await deleteCompany(context, headOf(request.identity));
      return readMe(context, request);
    },
  );
}
