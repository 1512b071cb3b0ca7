import type { Channel, ChannelConnection } from '@sales-chat/core';
import { v7 as newId } from 'uuid';
import { type ChannelAccount, type ChannelAdapter, ChannelError } from '../adapters/shared/adapter.ts';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import { plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import { violates } from '../database/errors.ts';
import { isId } from '../database/queries.ts';
import { asMember } from '../database/row-security.ts';
import { CHECK_EVERY_MS, CHECK_TIMEOUT_MS } from './health.ts';
import { announceChannels, SHOWN_COLUMNS, toChannel } from './serializers.ts';

export const DISCONNECTED = {
  status: 'disconnected',
  credential_sealed: null,
  error_message: null,
  check_due_at: null,
} as const;

export async function listChannels(context: Context, head: Actor): Promise<Channel[]> {
  const records = await asMember(context, head, (tx) =>
    tx.selectFrom('channels').select(SHOWN_COLUMNS).orderBy('id').execute(),
  );
  return records.map(toChannel);
}

async function askChannel(
  adapter: ChannelAdapter,
  account: ChannelAccount,
): Promise<{ displayName: string }> {
  try {
    return await adapter.connect(account, AbortSignal.timeout(CHECK_TIMEOUT_MS));
  } catch (error) {
    if (!(error instanceof ChannelError)) throw error;
    const { code, reason } = error.failure;
    const unanswered = code === 'channel_busy' || code === 'unconfirmed';
    throw new Refusal(unanswered ? 'channel_unreachable' : 'channel_refused', reason ?? undefined);
  }
}

/** An account that this company had before gets the new credential, and its conversations continue. */
export async function connectChannel(
  context: Context,
  head: Actor,
  connection: ChannelConnection,
): Promise<Channel> {
  const { type, accountRef, credential } = connection;
  const setUp = context.channels.get(type);
  if (!setUp) throw new Refusal('channel_not_set_up');
  const { displayName } = await askChannel(setUp.adapter, { accountRef, credential });

  const connected = {
    display_name: displayName,
    status: 'active',
    error_message: null,
    is_stand_in: setUp.isStandIn,
    credential_sealed: context.vault.seal(credential),
    check_due_at: plus(context.now(), CHECK_EVERY_MS),
  } as const;
  const record = await asMember(context, head, (tx) =>
    tx
      .insertInto('channels')
      .values({ id: newId(), company_id: head.companyId, type, account_ref: accountRef, ...connected })
      .onConflict((conflict) =>
        conflict.columns(['company_id', 'type', 'account_ref']).doUpdateSet(connected),
      )
      .returning(SHOWN_COLUMNS)
      .executeTakeFirstOrThrow(),
  ).catch((error: unknown) => {
    throw violates(error, 'channels_one_company') ? new Refusal('account_taken') : error;
  });
  announceChannels(context, [record]);
  return toChannel(record);
}

export async function disconnectChannel(context: Context, head: Actor, id: string): Promise<Channel> {
  const record =
    isId(id) &&
    (await asMember(context, head, (tx) =>
      tx
        .updateTable('channels')
        .set(DISCONNECTED)
        .where('id', '=', id)
        .returning(SHOWN_COLUMNS)
        .executeTakeFirst(),
    ));
  if (!record) throw new Refusal('forbidden');
  announceChannels(context, [record]);
  return toChannel(record);
}
