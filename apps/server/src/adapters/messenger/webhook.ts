import type { ParsedWebhook } from '../shared/events.ts';
import { Batch, type ParsedItem } from '../shared/batch.ts';
import { type Fields, fieldsOf, idOf, itemsOf, textOf, timeOf } from '../shared/lenient-json.ts';
import { readAccountNotice } from './account-notices.ts';
import { readStatusFailure } from './errors.ts';
import { clientFinder, identityOf } from './identity.ts';
import { readCall, readMessage } from './messages.ts';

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
