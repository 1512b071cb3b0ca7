import { describe, expect, test } from 'vitest';
import { Refusal } from '../apps/server/src/common/errors.ts';
import type { Phone } from './support/phone.ts';
import { useStage } from './support/stage.ts';

describe('Sign-in', () => {
  const stage = useStage();

  async function enter(phone: Phone, label: 'Email' | 'Code', text: string) {
    await phone.field(label).fill(text);
    await phone.field(label).press('Enter');
  }
  const problem = (phone: Phone) => phone.page.getByRole('alert').textContent();

  test('a member lands on the Inbox, and is still signed in after a restart', async () => {
    const phone = await stage.newPhone();
    await phone.signIn(stage.company.head.email);
    await phone.heading('Inbox').waitFor();
    await phone.page.reload();
    await phone.heading('Inbox').waitFor();
    expect(await phone.tabNames()).toEqual(['Inbox', 'Dashboard', 'Team', 'Channels', 'Settings']);
  });

  test('a malformed email is named under its field, and one in capitals with spaces works', async () => {
    const phone = await stage.newPhone();
    await enter(phone, 'Email', 'helen at shop');
    expect(await problem(phone)).toBe('Enter a valid email address.');

    await enter(phone, 'Email', `  ${stage.company.head.email.toUpperCase()} `);
    await phone.text(`The code for ${stage.company.head.email} is 000000.`).waitFor();
  });

  test('a wrong code says "Invalid code" and stays editable, and a code pasted with spaces works', async () => {
    const phone = await stage.newPhone();
    await enter(phone, 'Email', stage.company.head.email);
    await enter(phone, 'Code', '123456');
    expect(await problem(phone)).toBe('Invalid code');
    expect(await phone.field('Code').inputValue()).toBe('123456');

    await enter(phone, 'Code', ' 000 000 ');
    await phone.heading('Inbox').waitFor();
  });

  test('a code can be sent again, and going back keeps the email', async () => {
    const phone = await stage.newPhone();
    await enter(phone, 'Email', 'helen@shop.example');
    await phone.field('Code').waitFor();
    const request = phone.page.waitForRequest('**/auth/code/request');
    await phone.button('Send again').click();
    expect((await request).postDataJSON()).toEqual({ email: 'helen@shop.example', language: 'en' });
    await phone.text('A new code is on its way.').waitFor();

    await phone.button('Use another address').click();
    expect(await phone.field('Email').inputValue()).toBe('helen@shop.example');
  });

  test('a mail that failed is not called sent, and a dead code says to ask for a new one', async () => {
    const phone = await stage.newPhone();
    const refuseOnce = (path: string, refusal: Refusal) =>
      phone.context.route(
        `**${path}`,
        (route) => route.fulfill({ status: refusal.statusCode, json: refusal.toResponse() }),
        { times: 1 },
      );
    await enter(phone, 'Email', 'helen@shop.example');
    await phone.field('Code').fill('123456');

    await refuseOnce('/auth/code/request', new Refusal('mail_failed'));
    await phone.button('Send again').click();
    expect(await problem(phone)).toBe('The email could not be sent. Try again.');
    expect(await phone.field('Code').inputValue()).toBe('123456');

    await refuseOnce('/auth/code/verify', new Refusal('code_expired'));
    await phone.button('Sign in').click();
    await phone.text('Ask for a new one.').waitFor();
  });

  test('a server that is silent for 10 seconds brings a retry message, with the email kept', async () => {
    const phone = await stage.newPhone({ prepare: (page) => page.clock.install() });
    await phone.context.route('**/auth/code/request', () => undefined, { times: 1 });
    const request = phone.page.waitForRequest('**/auth/code/request');
    await enter(phone, 'Email', 'helen@shop.example');
    await request;
    await phone.page.clock.fastForward(10_000);

    expect(await problem(phone)).toBe('The server did not answer. Check your connection and try again.');
    expect(await phone.field('Email').inputValue()).toBe('helen@shop.example');
    await phone.button('Continue').click();
    await phone.field('Code').waitFor();
  });

  test('with no network it says so, and keeps the email', async () => {
    const phone = await stage.newPhone();
    await phone.field('Email').waitFor();
    await phone.context.setOffline(true);
    await phone.text('Offline').waitFor();
    await enter(phone, 'Email', 'helen@shop.example');
    expect(await problem(phone)).toContain('try again');
    expect(await phone.field('Email').inputValue()).toBe('helen@shop.example');
  });

  test('a 401 on any screen returns to Sign-in, and leaves no sheet behind', async () => {
    const { head } = stage.company;
    const phone = await stage.phoneOf(head);
    await phone.openTab('Team');
    await phone.button('Invite').click();
    await phone.field('Email').fill('ana@shop.example');
    await stage.server.db.deleteFrom('sessions').where('user_id', '=', head.userId).execute();
    await phone.button('Send invitation').click();

    await phone.button('Continue').waitFor();
    await expect.poll(() => phone.page.getByRole('dialog').count()).toBe(0);
    expect(await phone.tabNames()).toEqual([]);
  });
});
