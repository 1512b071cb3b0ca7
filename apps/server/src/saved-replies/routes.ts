import {
  MAX_SAVED_REPLIES,
  type NewSavedReply,
  savedReply,
  type SavedReply,
  savedReplyAddition,
  type SavedReplyAddition,
  savedReplyChange,
  savedReplyList,
} from '@sales-chat/core';
import { sql } from 'kysely';
import { v5 as derivedId, v7 as newId } from 'uuid';
import { type Actor, type Identity, memberOf } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import type { Database } from '../database/connect.ts';
import { isId } from '../database/queries.ts';
import { asMember } from '../database/row-security.ts';
import { addRoute, type Api, done, DONE, idParams } from '../http/api.ts';
import { companyRoom, emit } from '../notices.ts';

const COLUMNS = ['id', 'title', 'text', 'author_id as by'] as const;
const WHO_MAY = 'For its author, or a head.';

export function savedReplyRoutes(api: Api, context: Context): void {
  /** Runs a change as this member, then tells the whole company. */
  async function change<T>(identity: Identity, work: (tx: Database, actor: Actor) => Promise<T>): Promise<T> {
    const actor = memberOf(identity);
    const result = await asMember(context, actor, (tx) => work(tx, actor));
    context.publish([emit([companyRoom(actor.companyId)], 'saved-replies:changed', {})]);
    return result;
  }

  addRoute(api, 'GET', '/saved-replies', {
    summary: 'List the company’s saved replies',
    response: savedReplyList,
    async handler({ identity }) {
      const replies = await asMember(context, memberOf(identity), (tx) =>
        tx.selectFrom('saved_replies').select(COLUMNS).orderBy('id').execute(),
      );
      // Sorted here, as the embedded database's collation would put "Ávila" after "Zamora".
      return { items: replies.sort((a, b) => a.title.localeCompare(b.title)) };
    },
  });

  addRoute(api, 'POST', '/saved-replies', {
    summary: 'Add a saved reply',
    description: `409 if the company has ${MAX_SAVED_REPLIES} already.`,
    body: savedReplyAddition,
    response: savedReply,
    handler: ({ identity, body }) => change(identity, (tx, actor) => addSavedReply(tx, actor, body)),
  });

  addRoute(api, 'PATCH', '/saved-replies/:id', {
    summary: 'Change a saved reply',
    description: WHO_MAY,
    params: idParams,
    body: savedReplyChange,
    response: savedReply,
    handler: ({ identity, params, body }) =>
      change(identity, async (tx) => {
        const reply = await lockToChange(tx, params.id);
        const { title = reply.title, text = reply.text, was = reply } = body;
        // If it already says this, the request is a repeat.
        if (!saysSame(reply, was) && !saysSame(reply, { title, text }))
          throw new Refusal('saved_reply_changed', `${reply.title}: ${reply.text}`);
        await tx.updateTable('saved_replies').set({ title, text }).where('id', '=', reply.id).execute();
        return { ...reply, title, text };
      }),
  });

  addRoute(api, 'DELETE', '/saved-replies/:id', {
    summary: 'Delete a saved reply',
    description: WHO_MAY,
    params: idParams,
    response: done,
    handler: ({ identity, params }) =>
      change(identity, async (tx) => {
        const { id } = await lockToChange(tx, params.id);
        await tx.deleteFrom('saved_replies').where('id', '=', id).execute();
        return DONE;
      }),
  });
}

const saysSame = (a: NewSavedReply, b: NewSavedReply): boolean => a.title === b.title && a.text === b.text;

async function addSavedReply(tx: Database, actor: Actor, addition: SavedReplyAddition): Promise<SavedReply> {
  const { clientId, ...reply } = addition;
  const id = clientId ? derivedId(`${actor.userId} ${clientId}`, actor.companyId) : newId();
  // So that two people cannot both add the last one.
  await sql`select pg_advisory_xact_lock('saved_replies'::regclass::oid::int, hashtext(${actor.companyId}))`.execute(
    tx,
  );
  const held = await tx.selectFrom('saved_replies').select('id').where('id', '!=', id).execute();
  if (held.length >= MAX_SAVED_REPLIES) throw new Refusal('too_many_saved_replies');
  return tx
    .insertInto('saved_replies')
    .values({ id, company_id: actor.companyId, author_id: actor.userId, ...reply })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(reply))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Row-level security lets a manager read every reply, but lock only their own. */
async function lockToChange(tx: Database, id: string): Promise<SavedReply> {
  if (!isId(id)) throw new Refusal('not_found');
  const reply = tx.selectFrom('saved_replies').select(COLUMNS).where('id', '=', id);
  const locked = await reply.forUpdate().executeTakeFirst();
  if (locked) return locked;
  throw new Refusal((await reply.executeTakeFirst()) ? 'not_your_saved_reply' : 'not_found');
}
