import { Batch, type MessageEvent, type ParsedItem, type ParsedWebhook } from '../shared/events.ts';
import {
  emojiOf,
  type Fields,
  fieldsOf,
  hashedId,
  idOf,
  isTrue,
  itemsOf,
  labelOf,
  numberOf,
  timeOf,
  wordsIn,
} from '../shared/lenient-json.ts';
import { readContent, readPostback, readUnlisted } from './content.ts';

/** Keys of an event under which a client never says anything new. */
const WITHOUT_CONTENT = new Set(['sender', 'recipient', 'read', 'delivery', 'reaction', 'referral', 'optin']);

function readMessage(
  event: Fields,
): Pick<MessageEvent, 'externalId' | 'corrects' | 'editNumber' | 'content'> | null {
  if (event.message_edit) {
    const edit = fieldsOf(event.message_edit);
    const [corrects, count] = [idOf(edit.mid), numberOf(edit.num_edit)];
    const ownId = corrects && count !== null ? idOf(`${corrects}#edit-${count}`) : null;
    return {
      externalId: ownId ?? hashedId(event),
      corrects,
      editNumber: count ?? undefined,
      content: readContent(edit),
    };
  }
  if (event.message || event.postback) {
    const payload = fieldsOf(event.message || event.postback);
    return {
      externalId: idOf(payload.mid) ?? hashedId(event),
      corrects: null,
      content: event.message ? readContent(payload) : readPostback(payload),
    };
  }
  // The `mid` of a kind never seen may be another message's, so it is not used as the id.
  const unknown = Object.entries(event).find(
    ([key, payload]) => !WITHOUT_CONTENT.has(key) && (fieldsOf(payload).mid || wordsIn(fieldsOf(payload))),
  );
  return unknown ? { externalId: hashedId(event), corrects: null, content: readUnlisted(unknown[1]) } : null;
}

function readEvent(event: Fields, entryRef: string | null, batch: Batch): ParsedItem {
  const message = fieldsOf(event.message);
  const [sender, recipient] = [fieldsOf(event.sender), fieldsOf(event.recipient)];
  const [senderId, recipientId] = [idOf(sender.id), idOf(recipient.id)];
  const accountRef = entryRef ?? (isTrue(message.is_echo) ? senderId : recipientId);
  if (!accountRef) return readMessage(event) && 'unusable';
  batch.addAccount(accountRef, null);

  // The ids outrank the flag: a client's story reply has been seen marked as an echo.
  const isOwn = senderId === accountRef || (isTrue(message.is_echo) && recipientId !== accountRef);
  const base = { accountRef, at: timeOf(event.timestamp) };

  if (isTrue(message.is_deleted)) {
    const targetId = idOf(message.mid);
    return targetId ? { ...base, type: 'deletion', targetId } : null;
  }
  const parsed = readMessage(event);
  if (parsed) {
    const [userId, person] = isOwn ? [recipientId, recipient] : [senderId, sender];
    if (!userId) return isOwn ? null : 'unusable';
    const client = { userId, phone: null, name: null, username: labelOf(person.username) };
    return { ...base, ...parsed, type: isOwn ? 'echo' : 'message', client };
  }

  const targetId = idOf(fieldsOf(event.reaction ?? event.read).mid);
  if (!targetId || isOwn) return null;
  if (!event.reaction) return { ...base, type: 'status', status: 'delivered', targetId, callId: null };
  const { action, emoji, reaction } = fieldsOf(event.reaction);
  const shown = emojiOf(emoji) ?? (reaction === 'love' ? '❤' : null);
  return { ...base, type: 'reaction', targetId, emoji: action === 'unreact' ? null : shown };
}

export function parseSocialDmWebhook(body: unknown): ParsedWebhook {
  const batch = new Batch();
  for (const entry of itemsOf(fieldsOf(body).entry)) {
    const entryRef = idOf(entry.id);
    if (entryRef) batch.addAccount(entryRef, null);
    // Comments and mentions come in `changes[]` too, but name no sender.
    const changes = itemsOf(entry.changes).map(({ value }) => fieldsOf(value));
    for (const events of [entry.messaging, entry.standby, changes.filter(({ sender }) => sender)]) {
      batch.readEach(events, (event) => readEvent(event, entryRef, batch));
    }
  }
  return batch.finish();
}
