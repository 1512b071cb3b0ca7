import type { ParsedItem } from '../shared/batch.ts';
import {
  emojiOf,
  type Fields,
  fieldsOf,
  hashedId,
  idOf,
  numberOf,
  textOf,
  timeOf,
} from '../shared/lenient-json.ts';
import { readContent, typeOf } from './content.ts';
import { type FindClient, identityOf } from './identity.ts';

/** Reads an item of `messages[]`, or with `direction` "echo" one of `message_echoes[]`. */
export function readMessage(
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
export function readCall(item: Fields, accountRef: string, findClient: FindClient): ParsedItem {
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
