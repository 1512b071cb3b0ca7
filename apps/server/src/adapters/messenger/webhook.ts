import { Batch, type ClientIdentity, type ParsedItem, type ParsedWebhook } from '../shared/events.ts';
import type { AccountNews } from '../shared/failures.ts';
import {
  emojiOf,
  type Fields,
  fieldsOf,
  hashedId,
  idOf,
  itemsOf,
  joinLines,
  labelOf,
  numberOf,
  textOf,
  timeOf,
} from '../shared/lenient-json.ts';
import { phoneKey } from '../shared/phone.ts';
import { readContent, typeOf } from './content.ts';
import { readStatusFailure } from './errors.ts';

/** An address that is no phone number is taken for a user id, as it still tells one client from another. */
function identityOf(address: unknown, userId: unknown): ClientIdentity | null {
  const given = idOf(address);
  const digits = given?.replace(/[\s+()-]/g, '') ?? '';
  const phone = /^\d{5,20}$/.test(digits) ? digits : null;
  const id = idOf(userId) ?? (phone ? null : given);
  return phone || id ? { userId: id, phone, name: null, username: null } : null;
}

type FindClient = (address: unknown, userId: unknown) => ClientIdentity | null;

/** Completes the ids that a message carries from the `contacts[]` beside it. */
function clientFinder(contacts: unknown): FindClient {
  const listed = itemsOf(contacts).flatMap((contact): ClientIdentity[] => {
    const identity = identityOf(contact.wa_id, contact.user_id);
    const { name, username } = fieldsOf(contact.profile);
    return identity ? [{ ...identity, name: labelOf(name), username: labelOf(username) }] : [];
  });
  const byUserId = new Map(listed.map((client) => [client.userId, client]));
  const byPhone = new Map(listed.map((client) => [client.phone && phoneKey(client.phone), client]));

  return (address, userId) => {
    const named = identityOf(address, userId);
    if (!named) return listed.length === 1 ? (listed[0] ?? null) : null;
    const match =
      (named.userId && byUserId.get(named.userId)) || (named.phone && byPhone.get(phoneKey(named.phone)));
    return match
      ? { ...match, userId: named.userId ?? match.userId, phone: named.phone ?? match.phone }
      : named;
  };
}

/** Reads an item of `messages[]`, or with `direction` "echo" one of `message_echoes[]`. */
function readMessage(
  item: Fields,
  direction: 'message' | 'echo',
  accountRef: string,
  findClient: FindClient,
): ParsedItem {
  const type = typeOf(item);
  const payload = fieldsOf(item[type]);
  const base = { accountRef, at: timeOf(item.timestamp) };

  switch (type) {
    case 'request_welcome':
      return null;
    case 'reaction': {
      const targetId = idOf(payload.message_id);
      if (!targetId || direction === 'echo') return null;
      return { ...base, type: 'reaction', targetId, emoji: emojiOf(payload.emoji) };
    }
    case 'revoke': {
      const targetId = idOf(payload.original_message_id);
      return targetId ? { ...base, type: 'deletion', targetId } : null;
    }
    case 'system': {
      // `from_user_id` may already be the new id.
      const senderId = item.from_user_id === payload.user_id ? null : item.from_user_id;
      const previous = identityOf(item.from, idOf(payload.previous_user_id) ?? senderId);
      const current = identityOf(payload.wa_id ?? payload.new_wa_id, payload.user_id);
      return previous && current
        ? { ...base, type: 'identity', externalId: idOf(item.id), previous, current }
        : null;
    }
  }

  const client =
    direction === 'echo' ? findClient(item.to, item.to_user_id) : findClient(item.from, item.from_user_id);
  if (!client) return direction === 'echo' ? null : 'unusable';
  return {
    ...base,
    type: direction,
    client,
    externalId: idOf(item.id) ?? hashedId([client.userId ?? client.phone, item]),
    corrects: type === 'edit' ? idOf(payload.original_message_id) : null,
    content: {
      ...readContent(type === 'edit' ? fieldsOf(payload.message) : item),
      ...(idOf(item.group_id) && { fromGroup: true }),
    },
  };
}

/** Reads an item of `calls[]`. Only a call's end says whether it was taken: it then has a start and a length. */
function readCall(item: Fields, accountRef: string, findClient: FindClient): ParsedItem {
  const wasTaken = Boolean(numberOf(item.start_time) || numberOf(item.duration));
  const isOurs = textOf(item.direction).toUpperCase() === 'BUSINESS_INITIATED';
  if (textOf(item.event).toLowerCase() !== 'terminate' || wasTaken || isOurs) return null;
  const client = findClient(item.from, item.from_user_id);
  if (!client) return 'unusable';
  return {
    type: 'message',
    accountRef,
    at: timeOf(item.timestamp),
    client,
    externalId: idOf(item.id) ?? hashedId(item),
    corrects: null,
    content: { kind: 'missed_call', text: '', attachments: [] },
  };
}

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
function readAccountNotice(field: string, value: Fields): AccountNews | null {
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

function readStatus(item: Fields, accountRef: string): ParsedItem {
  const callId = idOf(item.biz_opaque_callback_data);
  const targetId = idOf(item.id);
  if (!targetId) return null;
  const base = { type: 'status', accountRef, at: timeOf(item.timestamp), targetId, callId } as const;

  switch (textOf(item.status).toLowerCase()) {
    case 'sent':
      return { ...base, status: 'sent' };
    case 'delivered':
    case 'read':
    case 'played':
      return { ...base, status: 'delivered' };
    case 'failed':
      return { ...base, status: 'failed', failure: readStatusFailure(fieldsOf(itemsOf(item.errors)[0])) };
    default:
      return null;
  }
}

function readUserIdUpdate(item: Fields, accountRef: string): ParsedItem {
  const userIds = fieldsOf(item.user_id);
  const previous = identityOf(item.wa_id, userIds.previous);
  const current = identityOf(item.wa_id, userIds.current);
  if (!previous || !current?.userId) return null;
  return { type: 'identity', externalId: null, accountRef, at: timeOf(item.timestamp), previous, current };
}

function readChange(change: Fields, entry: Fields, batch: Batch): void {
  const value = fieldsOf(change.value);
  const field = typeof change.field === 'string' && change.field !== '' ? change.field : 'messages';
  const accountRef = idOf(fieldsOf(value.metadata).phone_number_id);
  if (accountRef) batch.addAccount(accountRef, idOf(entry.id));

  const news = readAccountNotice(field, value);
  const ownerRef = accountRef ?? idOf(fieldsOf(value.waba_info).waba_id) ?? idOf(entry.id);
  if (news && ownerRef) {
    const at = timeOf(entry.time);
    return batch.readEach(value, () => ({ type: 'account_notice', accountRef: ownerRef, at, news }));
  }
  if (field === 'history') return;
  // While another responder holds a chat, its traffic comes one level deeper.
  const traffic = field === 'standby' ? { ...value, ...fieldsOf(value.standby) } : value;
  const messages = field === 'messages' || field === 'standby' ? traffic.messages : [];
  if (!accountRef) return batch.readEach(messages, () => 'unusable');

  const findClient = clientFinder(traffic.contacts);
  batch.readEach(traffic.user_id_update, (item) => readUserIdUpdate(item, accountRef));
  batch.readEach(messages, (item) => readMessage(item, 'message', accountRef, findClient));
  batch.readEach(traffic.calls, (item) => readCall(item, accountRef, findClient));
  batch.readEach(traffic.message_echoes, (item) =>
    readMessage(unwrapEcho(item), 'echo', accountRef, findClient),
  );
  // A call's statuses have the same key, and are about no message.
  batch.readEach(field === 'calls' ? [] : traffic.statuses, (item) => readStatus(item, accountRef));
}

/** Another responder's echo holds the request that sent it, under `message`. */
function unwrapEcho(item: Fields): Fields {
  const request = fieldsOf(item.message);
  return { to_user_id: request.recipient, ...request, ...item };
}

export function parseMessengerWebhook(body: unknown): ParsedWebhook {
  const batch = new Batch();
  for (const entry of itemsOf(fieldsOf(body).entry)) {
    for (const change of itemsOf(entry.changes)) readChange(change, entry, batch);
  }
  return batch.finish();
}
