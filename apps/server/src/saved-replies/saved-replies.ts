import {
  MAX_SAVED_REPLIES,
  type NewSavedReply,
  type SavedReply,
  type SavedReplyChange,
} from '@sales-chat/core';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import type { Database } from '../database/connect.ts';
import { isId } from '../database/queries.ts';
import { asMember } from '../database/row-security.ts';
import { companyRoom, emit } from '../notices.ts';

const COLUMNS = ['id', 'title', 'text', 'author_id as by'] as const;

export async function listSavedReplies(context: Context, actor: Actor): Promise<SavedReply[]> {
  const replies = await asMember(context, actor, (tx) =>
    tx.selectFrom('saved_replies').select(COLUMNS).orderBy('id').execute(),
  );
  // Sorted here, as the embedded database's collation would put "Ávila" after "Zamora".
  return replies.sort((a, b) => a.title.localeCompare(b.title));
}

/** Runs a change as this member, then tells the whole company. */
async function changing<T>(context: Context, actor: Actor, change: (tx: Database) => Promise<T>): Promise<T> {
  const result = await asMember(context, actor, change);
  context.publish([emit([companyRoom(actor.companyId)], 'saved-replies:changed', {})]);
  return result;
}

export function addSavedReply(context: Context, actor: Actor, reply: NewSavedReply): Promise<SavedReply> {
  return changing(context, actor, async (tx) => {
    // So that two people cannot both add the last one.
    await sql`select pg_advisory_xact_lock('saved_replies'::regclass::oid::int, hashtext(${actor.companyId}))`.execute(
      tx,
    );
    const held = await tx.selectFrom('saved_replies').select('id').execute();
    if (held.length >= MAX_SAVED_REPLIES) throw new Refusal('too_many_saved_replies');
    return tx
      .insertInto('saved_replies')
      .values({ id: newId(), company_id: actor.companyId, author_id: actor.userId, ...reply })
      .returning(COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

/** Row-level security lets a manager lock, as it lets them change, only their own. */
async function lockToChange(tx: Database, id: string): Promise<SavedReply> {
  if (!isId(id)) throw new Refusal('not_found');
  const reply = tx.selectFrom('saved_replies').select(COLUMNS).where('id', '=', id);
  const locked = await reply.forUpdate().executeTakeFirst();
  if (locked) return locked;
  throw new Refusal((await reply.executeTakeFirst()) ? 'not_your_saved_reply' : 'not_found');
}

export function changeSavedReply(
  context: Context,
  actor: Actor,
  id: string,
  change: SavedReplyChange,
): Promise<SavedReply> {
  return changing(context, actor, async (tx) => {
    const reply = await lockToChange(tx, id);
    const { title = reply.title, text = reply.text } = change;
    await tx.updateTable('saved_replies').set({ title, text }).where('id', '=', id).execute();
    return { ...reply, title, text };
  });
}

export function deleteSavedReply(context: Context, actor: Actor, id: string): Promise<void> {
  return changing(context, actor, async (tx) => {
    await lockToChange(tx, id);
    await tx.deleteFrom('saved_replies').where('id', '=', id).execute();
  });
}
