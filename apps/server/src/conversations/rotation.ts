import { sql } from 'kysely';
import type { Database } from '../database/connect.ts';
import { insertAll, type Statement } from '../database/queries.ts';
import type { Assignee, LockedConversation } from './locked-conversation.ts';

type Taker = Assignee & { turn: number };

/** Those who take new clients, in the order of their turns. */
export class Rotation {
  private readonly served = new Set<Taker>();

  private constructor(
    private readonly companyId: string,
    private readonly takers: Taker[],
    private lastTurn: number,
  ) {}

  /**
   * One transaction at a time deals a company's clients. Take it after the conversations' locks, and for
   * several companies in id order.
   */
  static async lock(tx: Database, companyId: string, exceptUserId: string | null = null): Promise<Rotation> {
    await sql`select pg_advisory_xact_lock('rotation_turns'::regclass::oid::int, hashtext(${companyId}))`.execute(
      tx,
    );
    // The share lock keeps a member from being deactivated until their new clients can be seen. One who is
    // being changed right now is passed over, and keeps their place: waiting could deadlock, as a deactivation
    // locks the member first and their conversations next.
    const { rows } = await sql<Taker & { lastTurn: number }>`
      select m.user_id as "userId", u.display_name as "displayName", m.away, coalesce(t.turn, 0)::float8 as turn,
        (select coalesce(max(turn), 0)::float8 from rotation_turns where company_id = ${companyId}) as "lastTurn"
      from members m
      join users u on u.id = m.user_id
      left join rotation_turns t on t.company_id = m.company_id and t.user_id = m.user_id
      where m.company_id = ${companyId} and m.user_id is distinct from ${exceptUserId}::uuid
        and m.status = 'active' and not m.away and coalesce(m.takes_new_clients, m.role = 'manager')
      order by turn, m.joined_at, m.user_id
      for share of m skip locked`.execute(tx);
    return new Rotation(companyId, rows, rows[0]?.lastTurn ?? 0);
  }

  get isEmpty(): boolean {
    return this.takers.length === 0;
  }

  /** Whoever was given a client longest ago, who then goes to the back. */
  next(): Assignee | null {
    const taker = this.takers.shift();
    if (!taker) return null;
    taker.turn = ++this.lastTurn;
    this.takers.push(taker);
    this.served.add(taker);
    return taker;
  }

  save(): Statement | null {
    return insertAll(
      'rotation_turns',
      [...this.served].map(({ userId, turn }) => ({ company_id: this.companyId, user_id: userId, turn })),
      sql`on conflict (company_id, user_id) do update set turn = excluded.turn`,
    );
  }
}

/** Where a company rotates, a client's message assigns an unassigned conversation. Gives the turns to store. */
export async function rotateNewClients(
  tx: Database,
  held: LockedConversation[],
): Promise<(Statement | null)[]> {
  const unassigned = held.filter(
    ({ settings, record, addedMessages }) =>
      settings.newClients === 'rotate' &&
      record.assigned_to === null &&
      addedMessages.some(({ direction }) => direction === 'in'),
  );
  const turns = [];
  for (const companyId of [...new Set(unassigned.map(({ record }) => record.company_id))].sort()) {
    const rotation = await Rotation.lock(tx, companyId);
    for (const conversation of unassigned)
      if (conversation.record.company_id === companyId) conversation.assign(rotation.next());
    turns.push(rotation.save());
  }
  return turns;
}
