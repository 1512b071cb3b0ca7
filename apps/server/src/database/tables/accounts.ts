import type {
  CompanySettings,
  Language,
  Member,
  PushRegistration,
  Role,
  WeeklyHours,
} from '@sales-chat/core';
import type { Generated } from 'kysely';
import type { OfCompany, WithDefaults } from './columns.ts';

export interface CompanyRecord {
  id: string;
  name: string;
  created_at: Date;
  time_zone: string;
  hours: WeeklyHours | null;
  closed_dates: string[];
  remind_after_minutes: number | null;
  escalate_after_minutes: number | null;
  new_clients: CompanySettings['newClients'];
}

export interface MemberRecord extends OfCompany {
  user_id: string;
  role: Role;
  status: Member['status'];
  invited_by: string | null;
  invited_at: Date | null;
  invitation_mail_due_at: Date | null;
  invitation_problem: Member['invitationProblem'];
  joined_at: Date | null;
  /** Null until changed: a manager then does, and a head does not. */
  takes_new_clients: boolean | null;
  away: boolean;
}

export interface AccountTables {
  users: {
    id: string;
    email: string;
    display_name: string;
    notifications_on: Generated<boolean>;
    language: Language | null;
  };
  sessions: {
    id: string;
    token_hash: string;
    user_id: string;
    created_at: Date;
    /** Written at most once an hour. */
    last_used_at: Generated<Date>;
    push_token_hash: string | null;
    push_token_sealed: string | null;
    push_platform: PushRegistration['platform'] | null;
  };
  sign_in_codes: { email: string; code_hash: string; tries: number; expires_at: Date };
  throttles: { key: string; hits: number; ends_at: Date };
  companies: WithDefaults<CompanyRecord, Exclude<keyof CompanyRecord, 'id' | 'name' | 'created_at'>>;
  members: WithDefaults<MemberRecord, 'away'>;
  saved_replies: { id: string; company_id: string; title: string; text: string; author_id: string };
}
