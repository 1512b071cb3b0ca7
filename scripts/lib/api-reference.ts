import * as core from '@sales-chat/core';
import { z } from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;
type Content = { content?: { 'application/json': { schema: Schema } } };

interface Operation {
  summary: string;
  description?: string;
  security?: unknown[];
  parameters?: { in: string; name: string; required: boolean; description?: string; schema: Schema }[];
  requestBody?: Content;
  responses: Record<string, Content>;
}

const SHAPES = Object.entries({
  Me: core.me,
  User: core.user,
  Company: core.company,
  ServerInfo: core.serverInfo,
  Row: core.conversationRow,
  Contact: core.contact,
  Message: core.message,
  Attachment: core.attachment,
  SendFailure: core.sendFailure,
  Dismissal: core.dismissal,
  Channel: core.channel,
  Member: core.member,
  Figures: core.figures,
}).map(([name, shape]) => ({ name, schema: z.toJSONSchema(shape) }));

const fieldNames = (schema: Schema): string => Object.keys(schema.properties ?? {}).join();
const shapeName = (schema: Schema): string | undefined =>
  SHAPES.find((shape) => fieldNames(shape.schema) === fieldNames(schema))?.name;

function typeOf(schema: Schema): string {
  const shape = shapeName(schema);
  if (shape) return `[${shape}](#${shape.toLowerCase()})`;
  if (schema.anyOf) return schema.anyOf.map(typeOf).join(' or ');
  const values = schema.enum ?? (schema.const === undefined ? undefined : [schema.const]);
  if (values) return values.map((value) => `\`${value}\``).join(', ');
  if (schema.type === 'array') return `list of ${typeOf(schema.items as Schema)}`;
  if (schema.type === 'object') return `\`{${fieldNames(schema)}}\``;
  return schema.format === 'date-time' ? 'time' : [schema.type].flat().join(' or ');
}

function fieldTable(heading: string, schema: Schema): string[] {
  const object = schema.anyOf?.[0] ?? schema;
  const rows = Object.entries((object.properties ?? {}) as Record<string, Schema>).map(([name, field]) => {
    const optional = object.required?.includes(name) ? '' : ', optional';
    return `| \`${name}\` | ${typeOf(field)}${optional} | ${field.description ?? ''} |`;
  });
  return rows.length === 0
    ? []
    : [[`| ${heading} | Type | Notes |`, '| --- | --- | --- |', ...rows].join('\n')];
}

function describeCall(method: string, path: string, operation: Operation): string[] {
  const query = (operation.parameters ?? []).filter((parameter) => parameter.in === 'query');
  const queryFields = query.map(({ name, schema, description }) => [name, { ...schema, description }]);
  const body = operation.requestBody?.content?.['application/json'].schema;
  const result = operation.responses[200]?.content?.['application/json'].schema;
  const sentences = [
    `${operation.summary}.`,
    operation.description,
    operation.security?.length === 0 && 'Needs no token.',
    result && shapeName(result) && `Returns ${typeOf(result)}.`,
  ];
  return [
    `### \`${method.toUpperCase()} ${path}\``,
    sentences.filter(Boolean).join(' '),
    ...fieldTable('Query', { properties: Object.fromEntries(queryFields) }),
    ...(body ? fieldTable('Body', body) : []),
    ...(result && !shapeName(result) ? fieldTable('Returns', result) : []),
  ];
}

export function renderApiReference({ paths }: { paths: Record<string, Record<string, Operation>> }): string {
  const calls = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).flatMap(([method, operation]) => describeCall(method, path, operation)),
  );
  const shapes = SHAPES.flatMap(({ name, schema }) => [`### ${name}`, ...fieldTable('Field', schema)]);
  const introduction =
    '`npm run docs:api` writes this page from the schemas, which a running server also gives at `/openapi.json`. [The API](api.md) has the conventions and the socket events.';
  return `${['# API reference', introduction, '## Calls', ...calls, '## Shapes', ...shapes].join('\n\n')}\n`;
}
