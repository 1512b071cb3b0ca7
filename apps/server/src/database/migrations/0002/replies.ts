import type { Tools } from './tools.ts';

export async function replies({ run, roles }: Tools): Promise<void> {
  await run(`
    alter table messages add template jsonb, add sent_at timestamptz(3);

    alter table outbox add queued_at timestamptz(3);
    grant insert on send_calls to ${roles.head}, ${roles.manager};

    alter table channels
      add failure jsonb,
      add failure_found_by text,
      add news_until timestamptz(3),
      add business_ref text,
      add templates_stamp uuid,
      add credential_expires_at timestamptz(3);
    update channels set failure = jsonb_build_object('code', 'refused', 'reason', error_message)
    where status = 'error';
    alter table channels drop error_message;
    grant select (failure, business_ref, parent_ref, credential_expires_at) on channels to ${roles.head}`);
}
