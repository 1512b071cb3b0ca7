import type { Generated } from 'kysely';

export interface OfCompany {
  company_id: string;
}

export interface OfChannel extends OfCompany {
  channel_id: string;
}

/** A table whose named columns may be left out of an insert. */
export type WithDefaults<Row, Columns extends keyof Row> = Omit<Row, Columns> & {
  [Column in Columns]: Generated<Row[Column]>;
};
