import { companyChange, isErrorCode, me, newCompany, timeZoneList } from '@sales-chat/core';
import { rawTimeZones } from '@vvo/tzdb';
import type { FastifySchemaValidationError } from 'fastify';
import { readMe } from '../account/profile.ts';
import { headOf, headOnly } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { addRoute, type Api } from '../http/api.ts';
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
  addRoute(api, 'POST', '/companies', {
    summary: 'Create a company and become its head',
    body: newCompany,
    response: me,
    async handler(request) {
      await createCompany(context, request.identity.user, request.body);
      return readMe(context, request);
    },
  });

  addRoute(api, 'PATCH', '/company', {
    summary: 'Change the company’s name or settings',
    description: 'A bad value gets a 400 that names its field, and nothing changes.',
    ...headOnly,
    schemaErrorFormatter: refuseNamingField,
    body: companyChange,
    response: me,
    async handler(request) {
      await changeCompany(context, headOf(request.identity), request.body);
      return readMe(context, request);
    },
  });

  addRoute(api, 'GET', '/time-zones', {
    summary: 'List time zones, which a phone cannot do by itself',
    response: timeZoneList,
    handler: () => ({
      items: ['UTC', ...Intl.supportedValuesOf('timeZone').filter((name) => name !== 'UTC')],
      places: rawTimeZones.map((zone) => ({
        name: zone.name,
        aliases: zone.group,
        country: zone.countryName,
        cities: zone.mainCities,
      })),
    }),
  });

  addRoute(api, 'DELETE', '/company', {
    summary: 'Delete a company that was made by mistake',
    description: '409 if it has a conversation, or anyone else is active or invited.',
    ...headOnly,
    response: me,
    async handler(request) {
      await deleteCompany(context, headOf(request.identity));
      return readMe(context, request);
    },
  });
}
