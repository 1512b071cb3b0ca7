import type { AccountNews } from '../shared/failures.ts';
import { type Fields, fieldsOf, itemsOf, joinLines, labelOf, textOf } from '../shared/lenient-json.ts';

const TEMPLATE_FIELDS = [
  'message_template_status_update',
  'message_template_components_update',
  'template_category_update',
];

const restricted = (reason: string | null): AccountNews => ({
  kind: 'failure',
  failure: { code: 'account_blocked', cause: 'account_restricted', reason },
});

/** What a webhook's change says of the business account itself, if anything. */
export function readAccountNotice(field: string, value: Fields): AccountNews | null {
  // Such a notice may spell the language differently from the list, so it is only a cue to list again.
  if (TEMPLATE_FIELDS.includes(field)) return { kind: 'templates' };
  if (field !== 'account_update') return null;

  switch (textOf(value.event)) {
    case 'PARTNER_REMOVED':
    case 'PARTNER_APP_UNINSTALLED':
    case 'ACCOUNT_OFFBOARDED':
    case 'ACCOUNT_DELETED':
      return { kind: 'failure', failure: { code: 'access_lost', cause: 'access_removed', reason: null } };
    case 'ACCOUNT_RECONNECTED':
      return { kind: 'restored' };
    case 'DISABLED_UPDATE': {
      const state = textOf(fieldsOf(value.ban_info).waba_ban_state);
      if (state === 'REINSTATE') return { kind: 'restored' };
      return state === 'SCHEDULE_FOR_DISABLE' ? null : restricted(null);
    }
    case 'ACCOUNT_RESTRICTION': {
      const types = itemsOf(value.restriction_info).map(({ restriction_type }) => textOf(restriction_type));
      // Others are about calls, or about adding numbers.
      const stopsReplies = types.length === 0 || types.some((type) => type.includes('MESSAGING'));
      return stopsReplies ? restricted(labelOf(joinLines(types, ', '))) : null;
    }
    default:
      return null;
  }
}
