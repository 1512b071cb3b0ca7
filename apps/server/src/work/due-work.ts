import { SECOND } from '@sales-chat/core';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import { plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import type { Database } from '../database/connect.ts';
import type { Schema } from '../database/schema.ts';
import { type Loop, startLoop } from './loop.ts';

/** Two machines' clocks may differ by this much without it counting as a step back. */
const CLOCK_TOLERANCE_MS = 10 * SECOND;
const CLOCK_CHECK_EVERY_MS = 10 * SECOND;

type Sql = RawBuilder<unknown>;
type Row<Table extends keyof Schema> = Selectable<Schema[Table]>;
/** Columns that must have these values, or a condition in SQL. */
type Where<Table extends keyof Schema> = Partial<Row<Table>> | Sql;

interface DueWorkOptions<Table extends keyof Schema> {
  /** For the log, such as "Sending replies". */
  name: string;
  table: Table;
  /** When the row is next to be worked on. While someone has claimed the row, it is the end of their lease. */
  dueColumn: keyof Row<Table> & string;
  /** Null in `dueColumn` means "at once" if this is set, and otherwise "never". */
  dueWhenNull?: boolean;
  /** Leaves out rows of the table that are not work. */
  only?: Sql;
  pollMs: number;
  /** After this, whoever claimed a row is taken to have died, and the row is due again. */
  leaseMs: number;
  /**
   * The longest lease or back-off that a row can be given. A row that is due later than that shows that the
   * clock has stepped back, and is made due now. Leave it out if rows are due at a chosen time.
   */
  longestWaitMs?: number | Sql;
  /** Rows that must not be taken from their holder early. After a step back they get one new lease instead. */
  isLeased?: Sql;
  /** Mends rows that are due at a chosen time. What started after `latest` did so before the clock stepped back. */
  afterClockStep?: (context: Context, latest: Date) => Promise<void>;
}

/** Work that is stored in a table with a due time, so that it outlasts a restart and any process can do it. */
export class DueWork<Table extends keyof Schema> {
  private readonly table: Sql;
  private readonly dueAt: Sql;

  constructor(private readonly options: DueWorkOptions<Table>) {
    this.table = sql.table(options.table);
    this.dueAt = sql.ref(options.dueColumn);
  }

  /** Runs `round` at each poll, on the signal `queued:<table>`, and again at once if it returns true. */
  start(context: Context, round: () => Promise<boolean | void>, { pauseMs = 0 } = {}): Loop {
    const { name, table, pollMs } = this.options;
    let checkedAt = -Infinity;
    let lastRoundAt = -Infinity;
    const loop = startLoop({ name, everyMs: pollMs, pauseMs, log: context.log }, async () => {
      const now = context.now();
      if (lastRoundAt - +now > CLOCK_TOLERANCE_MS) await this.endBackOffs(context.db, now);
      // Also at the start and at intervals, as the step may have been another process's.
      if (+now < lastRoundAt || performance.now() - checkedAt >= CLOCK_CHECK_EVERY_MS) {
        await this.recoverFromClockStep(context, now);
        checkedAt = performance.now();
      }
      lastRoundAt = +now;
      return round();
    });
    context.signals.on<`queued:${keyof Schema}`>(`queued:${table}`, loop.wake);
    return loop;
  }

  /**
   * The longest overdue first. It claims nothing: `claim` each, or check it again under its conversation's
   * lock.
   */
  async findDue(db: Database, now: Date, limit: number, where: Where<Table> = {}): Promise<Row<Table>[]> {
    const { rows } = await sql<Row<Table>>`
      select * from ${this.table} where ${this.isDue(now)} and ${this.matches(where)}
      order by ${this.dueAt} limit ${sql.lit(limit)}`.execute(db);
    return rows;
  }

  /** Leases the rows that are due, and gives them. Of callers who ask together, only one gets each. */
  async claim(
    db: Database,
    now: Date,
    {
      where = {},
      set = {},
      leaseMs = this.options.leaseMs,
    }: { where?: Where<Table>; set?: Partial<Row<Table>>; leaseMs?: number } = {},
  ): Promise<Row<Table>[]> {
    const { rows } = await sql<Row<Table>>`${this.update(plus(now, leaseMs), set)}
      where ${this.isDue(now)} and ${this.matches(where)} returning *`.execute(db);
    return rows;
  }

  /** Sets the due time, whatever it was. That ends any lease. */
  async reschedule(
    db: Database,
    where: Where<Table>,
    dueAt: Date | null,
    set: Partial<Row<Table>> = {},
  ): Promise<void> {
    await sql`${this.update(dueAt, set)} where ${this.matches(where)}`.execute(db);
  }

  /** A small step back leaves due times that look possible, so every row that is backing off is tried now. */
  private async endBackOffs(db: Database, now: Date): Promise<void> {
    const { isLeased } = this.options;
    if (isLeased) await this.reschedule(db, sql`not (${isLeased}) and ${this.dueAt} > ${now}`, now);
  }

  private async recoverFromClockStep(context: Context, now: Date): Promise<void> {
    const { longestWaitMs, leaseMs, isLeased = sql`false`, afterClockStep } = this.options;
    const latest = plus(now, CLOCK_TOLERANCE_MS);
    await afterClockStep?.(context, latest);
    if (longestWaitMs === undefined) return;
    const dueAt = sql`case when ${isLeased} then ${plus(now, leaseMs)}::timestamptz else ${now}::timestamptz end`;
    const latestDueAt = sql`${latest}::timestamptz + ${longestWaitMs}::float8 * interval '1 ms'`;
    await sql`${this.update(dueAt, {})} where ${this.matches(sql`${this.dueAt} > ${latestDueAt}`)}`.execute(
      context.db,
    );
  }

  private isDue(now: Date): Sql {
    const hasCome = sql`${this.dueAt} <= ${now}`;
    return this.options.dueWhenNull ? sql`(${this.dueAt} is null or ${hasCome})` : hasCome;
  }

  private matches(where: Where<Table>): Sql {
    const conditions = 'isRawBuilder' in where ? [sql`(${where})`] : equalities(where);
    return sql.join([sql`(${this.options.only ?? sql`true`})`, ...conditions], sql` and `);
  }

  private update(dueAt: Date | Sql | null, set: Partial<Row<Table>>): Sql {
    return sql`update ${this.table} set ${sql.join([sql`${this.dueAt} = ${dueAt}`, ...equalities(set)])}`;
  }
}

function equalities(columns: object): Sql[] {
  return Object.entries(columns).map(([column, value]) => sql`${sql.ref(column)} = ${value}`);
}

/** When to try again after `triesMade` failures, or null once the delays are used up. */
export function nextRetryAt(now: Date, delaysMs: readonly number[], triesMade: number): Date | null {
  const delay = delaysMs[triesMade - 1];
  return delay === undefined ? null : plus(now, delay);
}
