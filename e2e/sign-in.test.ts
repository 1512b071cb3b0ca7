import { describe, expect, test } from 'vitest';
import { useStage } from './support/stage.ts';

describe('Sign-in', () => {
  const stage = useStage();

  test('a member lands on the Inbox, and is still signed in after a restart', async () => {
    const phone = await stage.phoneOf(stage.company.head);
    await phone.heading('Inbox').waitFor();
    await phone.page.reload();
    await phone.heading('Inbox').waitFor();
    expect(await phone.tabNames()).toEqual(['Inbox', 'Dashboard', 'Team', 'Channels', 'Settings']);
  });
});
