import {
  type Channel,
  type ChannelConnection,
  type ConnectedChannel,
  type ErrorCode,
  isErrorCode,
} from '@sales-chat/core';
import { v7 as newId } from 'uuid';
import { ChannelError } from '../adapters/shared/adapter.ts';
import type { CallFailure } from '../adapters/shared/failures.ts';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import { laterOf, plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import { violates } from '../database/errors.ts';
import { isId } from '../database/queries.ts';
import { asMember } from '../database/row-security.ts';
import type { ChannelRecord } from '../database/schema.ts';
import { accessTo } from './access.ts';
import { CHECK_EVERY_MS, checkSignal, HEALTHY, inError, mendedAt } from './health.ts';
import { announceChannels, SHOWN_COLUMNS, toChannel } from './serializers.ts';

export const DISCONNECTED = {
  ...HEALTHY,
  status: 'disconnected',
  credential_sealed: null,
  credential_expires_at: null,
  check_due_at: null,
} as const;

export async function listChannels(context: Context, head: Actor): Promise<Channel[]> {
  const records = await asMember(context, head, (tx) =>
    tx.selectFrom('channels').select(SHOWN_COLUMNS).orderBy('id').execute(),
  );
  return records.map(toChannel);
}

/** For a call that a member is waiting on. A cause that has an error code of its own is given as that. */
export function toRefusal({ code, cause, reason }: CallFailure, otherwise: ErrorCode): Refusal {
  if (code === 'channel_busy') return new Refusal('channel_unreachable', reason ?? undefined);
  return new Refusal(cause && isErrorCode(cause) ? cause : otherwise, reason ?? undefined);
}

function refuse(error: unknown): never {
  throw error instanceof ChannelError ? toRefusal(error.failure, 'channel_refused') : error;
}

/** As the owner, since no member may read a credential. */
function findOwn(
  { db }: Context,
  head: Actor,
  where: Partial<Pick<ChannelRecord, 'id' | 'type' | 'account_ref'>>,
): Promise<ChannelRecord | undefined> {
  return db
    .selectFrom('channels')
    .selectAll()
    .where((eb) => eb.and({ ...where, company_id: head.companyId }))
    .executeTakeFirst();
}

/** An account that this company had before gets the new credential, and its conversations continue. */
export async function connectChannel(
  context: Context,
  head: Actor,
  { type, accountRef, credential }: ChannelConnection,
): Promise<ConnectedChannel> {
  const setUp = context.channels.get(type);
  if (!setUp) throw new Refusal('channel_not_set_up');
  const key = { type, account_ref: accountRef };
  const before = await findOwn(context, head, key);
  const account = context.channels.account(type, accountRef, credential);
  const found = await setUp.adapter
    .connect(account, checkSignal(), before?.business_ref ?? before?.parent_ref)
    .catch(refuse);

  const isSame = !!before?.credential_sealed && context.vault.open(before.credential_sealed) === credential;
  // A token that a send found dead may still pass this check, so only a send that succeeds clears its error.
  const untested = isSame && before.status === 'error' && before.failure_found_by !== 'check';
  const connected = {
    display_name: found.displayName,
    is_stand_in: setUp.isStandIn,
    check_due_at: plus(context.now(), CHECK_EVERY_MS),
    ...(found.businessRef && { business_ref: found.businessRef, parent_ref: found.businessRef }),
    credential_sealed: isSame ? before.credential_sealed : context.vault.seal(credential),
    credential_expires_at: isSame ? before.credential_expires_at : null,
  };
  const health = found.block ? inError(found.block, 'check') : HEALTHY;
  const newsUntil = laterOf(before?.news_until ?? null, mendedAt(context.now()));
  const mended = untested ? {} : { ...health, news_until: newsUntil };
  const record = await asMember(context, head, (tx) =>
    tx
      .insertInto('channels')
      .values({ id: newId(), company_id: head.companyId, ...key, ...connected, ...health })
      .onConflict((conflict) =>
        conflict.columns(['company_id', 'type', 'account_ref']).doUpdateSet({ ...connected, ...mended }),
      )
      .returning(SHOWN_COLUMNS)
      .executeTakeFirstOrThrow(),
  ).catch((error: unknown) => {
    throw violates(error, 'channels_one_company') ? new Refusal('account_taken') : error;
  });
  announceChannels(context, [record]);
  return { ...toChannel(record), ...(untested && { untested }) };
}

/** The id is kept only if the channel lets this token subscribe to that account. */
export async function setBusinessAccount(
  context: Context,
  head: Actor,
  id: string,
  businessRef: string,
): Promise<Channel> {
  const channel = isId(id) && (await findOwn(context, head, { id }));
  if (!channel) throw new Refusal('forbidden');
  const access = accessTo(context, channel);
  if (access.failure || !access.adapter.business) throw new Refusal('channel_refused');
  await access.adapter.business.subscribe(access.account, businessRef, checkSignal()).catch(refuse);
  return updateChannel(context, head, id, { business_ref: businessRef, parent_ref: businessRef });
}

export function disconnectChannel(context: Context, head: Actor, id: string): Promise<Channel> {
  return updateChannel(context, head, id, DISCONNECTED);
}

async function updateChannel(
  context: Context,
  head: Actor,
  id: string,
  change: Partial<ChannelRecord>,
): Promise<Channel> {
  const record =
    isId(id) &&
    (await asMember(context, head, (tx) =>
      tx.updateTable('channels').set(change).where('id', '=', id).returning(SHOWN_COLUMNS).executeTakeFirst(),
    ));
  if (!record) throw new Refusal('forbidden');
  announceChannels(context, [record]);
  return toChannel(record);
}
