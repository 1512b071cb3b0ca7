import { describe, expect, test } from 'vitest';
import type { Phone } from './support/phone.ts';
import { openCompanyPage } from './support/shell-steps.ts';
import { useStage } from './support/stage.ts';

describe('Company', () => {
  const stage = useStage();
  const company = async () => (await stage.company.head.get('/me')).company;
  const tick = (phone: Phone, name: string) => phone.page.getByRole('checkbox', { name, exact: true });
  const alwaysOpen = (phone: Phone) => phone.page.getByRole('switch', { name: 'Always open' });

  test('Monday to Saturday, 9 to 19, takes under 10 taps from the Inbox, in the phone’s zone', async () => {
    const phone = await stage.phoneOf(stage.company.head, { timezoneId: 'Europe/Madrid' });
    const taps = [
      phone.tab('Settings'),
      phone.button(/^Company/),
      alwaysOpen(phone),
      tick(phone, 'Saturday'),
      phone.button('Closes: 6:00 PM'),
      phone.radio('7:00 PM'),
      phone.button('Save'),
    ];
    for (const target of taps) await target.click();
    await phone.text('Company settings saved').waitFor();

    const day = [{ from: '09:00', to: '19:00' }];
    expect(taps.length).toBeLessThan(10);
    expect(await company()).toMatchObject({
      timeZone: 'Europe/Madrid',
      hours: { mon: day, tue: day, wed: day, thu: day, fri: day, sat: day, sun: [] },
    });
  });

  test('the Dashboard’s offer starts from the phone’s zone and Monday to Friday, 9 to 18', async () => {
    const phone = await stage.phoneOf(stage.company.head, { timezoneId: 'America/Lima' });
    await phone.openTab('Dashboard');
    await phone.text('Set your working hours').click();
    await phone.button('Save').click();
    await phone.text('Company settings saved').waitFor();

    const day = [{ from: '09:00', to: '18:00' }];
    expect(await company()).toMatchObject({
      timeZone: 'America/Lima',
      hours: { mon: day, fri: day, sat: [] },
    });
  });

  test('every setting can be changed, and a refused or failed save keeps them all', async () => {
    const day = [{ from: '09:00', to: '18:00' }];
    await stage.company.head.patch('/company', { hours: { mon: day, sat: day } });
    await stage.company.hire('Ana');
    const phone = await stage.phoneOf(stage.company.head);
    await openCompanyPage(phone);

    await phone.field('Company name').fill('Elm');
    await phone.button(/^Time zone/).click();
    await phone.field('City or region').fill('são pa');
    await phone.radio('America/Sao Paulo').click();
    await phone.button('Add hours after a break').click();
    await phone.button('Different hours on other days').click();
    await tick(phone, 'Saturday').last().click();
    await phone.button('Opens: 9:00 AM').last().click();
    await phone.radio(':30').click();
    await phone.radio('10:30 PM').click();
    await phone.text('Ends on the next day').waitFor();
    await phone.button('Add closed dates').click();
    await phone.button('Next month').click();
    await phone.page.getByRole('checkbox', { name: / 25, / }).click();
    await phone.button('Done').click();
    await phone.radio(/^The team, in turn/).click();
    await phone.text('In the rotation: Ana.').waitFor();

    await phone.field('Remind after (minutes)').fill('90');
    await phone.button('Save').click();
    await phone.text('Overdue must come later than the reminder.').waitFor();
    await phone.field('Overdue after (minutes)').fill('');
    await phone.context.route('**/company', (route) => route.abort(), { times: 1 });
    await phone.button('Save').click();
    await phone.text('The server did not answer.').waitFor();
    await phone.button('Back').click();
    await phone.dialog('Discard your changes?').getByRole('button', { name: 'Cancel' }).click();
    await phone.button('Save').click();
    await phone.text('Company settings saved').waitFor();

    expect(await company()).toMatchObject({
      name: 'Elm',
      timeZone: 'America/Sao_Paulo',
      hours: {
        mon: [
          { from: '09:00', to: '14:00' },
          { from: '15:00', to: '18:00' },
        ],
        sat: [{ from: '22:30', to: '18:00' }],
      },
      closedDates: [expect.stringMatching(/-25$/)],
      remindAfterMinutes: 90,
      escalateAfterMinutes: null,
      newClients: 'rotate',
    });
  });

  test('renaming sets no hours and keeps another head’s change, and a discarded change is not saved', async () => {
    const phone = await stage.phoneOf(stage.company.head, { timezoneId: 'Europe/Madrid' });
    await openCompanyPage(phone);
    await alwaysOpen(phone).click();
    await phone.button('Back').click();
    await phone.button('Discard').click();

    await phone.button(/^Company/).click();
    await phone.field('Company name').fill('Elm');
    await stage.company.head.patch('/company', { remindAfterMinutes: 5 });
    await expect.poll(() => phone.field('Remind after (minutes)').inputValue()).toBe('5');
    await phone.button('Save').click();
    await phone.text('Company settings saved').waitFor();
    expect(await company()).toMatchObject({
      name: 'Elm',
      hours: null,
      timeZone: 'UTC',
      remindAfterMinutes: 5,
    });
  });
});
