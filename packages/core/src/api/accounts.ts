import { z } from 'zod';
import { LANGUAGES } from '../text/language.ts';
import { channelType } from './channels.ts';
import { company } from './company.ts';
import { emailField, failsWith, nameField, withoutBlanks } from './fields.ts';

export const role = z.enum(['manager', 'head']);
export type Role = z.infer<typeof role>;

const language = z.enum(LANGUAGES);

export const user = z.object({
  userId: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: role.nullable(),
  notificationsOn: z.boolean(),
  away: z.boolean(),
  language,
});
export type User = z.infer<typeof user>;

export const serverInfo = z.object({
  pushRelay: z
    .boolean()
    .describe('Whether phones get pushes from the server. If not, the app raises alerts.'),
  standInPath: z.string().nullable().describe('The "write as a client" page, in local mode.'),
  channelTypes: z.array(channelType).describe('The types that can be connected.'),
  standInTypes: z
    .array(channelType)
    .describe('The types that talk to the stand-in, which takes any account and token.'),
  dataEpoch: z
    .string()
    .describe(
      'Changes at each restore of a backup. A request whose `X-Data-Epoch` header names another is refused with `data_restored`.',
    ),
});
export type ServerInfo = z.infer<typeof serverInfo>;

export const membership = z.object({
  status: z.enum(['invited', 'withdrawn', 'lapsed', 'deactivated']),
  companyName: z.string(),
});
export type Membership = z.infer<typeof membership>;

export const me = z.object({
  user,
  company: company.nullable(),
  membership: membership
    .nullable()
    .describe('For a person with no company: their invitation, or why they are no longer in one.'),
  server: serverInfo,
});
export type Me = z.infer<typeof me>;

export const signedIn = me.extend({ token: z.string() });
export type SignedIn = z.infer<typeof signedIn>;

export const codeRequest = z.object({
  email: emailField,
  language: language.optional().describe('For a person who has not yet chosen one.'),
});

export const codeRequested = z.object({
  delivery: z.enum(['mail', 'fixed', 'terminal']).describe('Where the code is: the same for every email.'),
});
export type CodeRequested = z.infer<typeof codeRequested>;

export const codeVerification = codeRequest.extend({
  code: z
    .string(failsWith('invalid_code'))
    .overwrite((code) => withoutBlanks(code.normalize('NFKC')).replaceAll('-', ''))
    .regex(/^\d{6}$/, failsWith('invalid_code')),
});

export const displayName = nameField(1, 80, 'invalid_display_name');

export const profileChange = z.object({
  displayName: displayName.optional(),
  away: z.boolean().optional(),
  notificationsOn: z.boolean().optional(),
  language: language.optional(),
});
export type ProfileChange = z.infer<typeof profileChange>;
