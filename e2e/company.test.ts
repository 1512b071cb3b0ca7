import { describe, expect, test } from 'vitest';
import type { Phone, PhoneOptions } from './support/phone.ts';
import { openCompanyPage } from './support/shell-steps.ts';
import { useStage } from './support/stage.ts';

describe('Company', () => {
  const stage = useStage();
  const company = async () => (await stage.company.head.get('/me')).company;
  const dayRow = (phone: Phone, name: string) => phone.button(new RegExp(`^${name}`));
  const save = async (phone: Phone) => {
    await phone.button('Save').click();
    await phone.text('Company settings saved').waitFor();
  };
  const openWith = async (settings: object, options?: PhoneOptions) => {
    await stage.company.head.patch('/company', settings);
    const phone = await stage.phoneOf(stage.company.head, options);
    await openCompanyPage(phone);
    return phone;
  };
  const alwaysOpen = (phone: Phone) => phone.page.getByRole('switch', { name: 'Always open' });

  test('Monday to Saturday, 9 to 19, takes under 10 taps from the Inbox, in the phone’s zone', async () => {
    const phone = await stage.phoneOf(stage.company.head, { timezoneId: 'Europe/Madrid' });
    const closes = phone.field('Closes');
    const isSelected = (input: HTMLInputElement) =>
      input.selectionStart === 0 && input.selectionEnd === input.value.length;
    const taps = [
      () => phone.tab('Settings').tap(),
      () => phone.button(/^Company/).tap(),
      () => alwaysOpen(phone).tap(),
      () => dayRow(phone, 'Saturday').tap(),
      () => closes.tap().then(() => expect.poll(() => closes.evaluate(isSelected)).toBe(true)),
      () => phone.page.keyboard.press('7'),
      () => phone.button('Set for all open days').tap(),
      () => phone.button('Save').tap(),
    ];
    for (const tap of taps) await tap();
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
    await save(phone);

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
    await phone.field('City or country').fill('são pa');
    await phone.radio(/^America\/Sao Paulo/).click();
    await dayRow(phone, 'Monday').click();
    await phone.field('Closes').fill('2');
    await phone.button('Add hours after a break').click();
    await phone.field('Opens').last().fill('3');
    await phone.field('Closes').last().fill('6 pm');
    await phone.button('Set for Monday').click();
    await phone.dialog('Monday').waitFor({ state: 'detached' });
    await dayRow(phone, 'Saturday').click();
    await phone.field('Opens').fill('2230');
    await phone.dialog('Saturday').getByText('6:00 PM next day').waitFor();
    await phone.button('Set for Saturday').click();
    await phone.button('Add closed dates').click();
    await phone.field('Date').fill('dec 31 2040');
    await phone.field('Until (optional)').fill('2');
    await phone.button('Add').click();
    await phone.button('Remove Tue, Jan 1, 2041').click();
    await phone.radio(/^The team, in turn/).click();
    await phone.text('In the rotation: Ana.').waitFor();

    await phone.field('Remind after (minutes)').fill('90');
    await phone.button('Save').click();
    await phone.text(/^Overdue must come later than the reminder.$/).waitFor();
    await phone.field('Overdue after (minutes)').fill('');
    await phone.context.route('**/company', (route) => route.abort(), { times: 1 });
    await phone.button('Save').click();
    await phone.text('The server did not answer.').waitFor();
    await phone.button('Back').click();
    await phone.dialog('Discard your changes?').getByRole('button', { name: 'Cancel' }).click();
    await save(phone);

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
      closedDates: ['2040-12-31', '2041-01-02'],
      remindAfterMinutes: 90,
      escalateAfterMinutes: null,
      newClients: 'rotate',
    });
  });

  test('any hours that the API holds are shown, and editing one day changes no other', async () => {
    const threeSpans = [
      { from: '20:00', to: '10:00' },
      { from: '06:05', to: '11:47' },
      { from: '12:00', to: '12:00' },
    ];
    const hours = { mon: threeSpans, wed: [{ from: '00:00', to: '00:00' }], fri: threeSpans };
    const phone = await openWith({ hours, closedDates: ['2020-02-29'] });
    await phone.button('Remove Sat, Feb 29, 2020').waitFor();
    await phone
      .button('Monday 8:00 PM – 10:00 AM next day 6:05 AM – 11:47 AM 12:00 PM – 12:00 PM next day')
      .waitFor();

    await dayRow(phone, 'Monday').click();
    await phone.button('Set for Monday').click();
    await phone.dialog('Monday').waitFor({ state: 'detached' });
    expect(await phone.button('Save').isDisabled()).toBe(true);
    await dayRow(phone, 'Friday').click();
    await phone.button('Remove these hours').first().click();
    await phone.button('Set for Friday').click();
    await save(phone);

    const saved = await company();
    expect(saved.hours).toEqual({ ...hours, fri: threeSpans.slice(1) });
    expect(saved.closedDates).toEqual(['2020-02-29']);
  });

  test('hours or dates that are incomplete are refused, and never dropped under "saved"', async () => {
    const hours = { mon: [{ from: '09:00', to: '18:00' }] };
    const phone = await openWith({ hours });

    await dayRow(phone, 'Monday').click();
    await phone.button('Add hours after a break').click();
    await phone.field('Opens').last().fill('8 pm');
    await phone.button('Set for Monday').click();
    await phone.text('Type a time such as').waitFor();
    await phone.button('Closed on Monday').click();
    await phone.button('Save').click();
    await phone.text('Working hours: Open at least one day').waitFor();

    await phone.button('Add closed dates').click();
    await phone.field('Date').fill('feb 30');
    await phone.button('Add').click();
    await phone.text('Type a date such as').waitFor();
    await phone.field('Date').fill('feb 3');
    await phone.field('Until (optional)').fill('feb 2');
    await phone.button('Add').click();
    await phone.text('There can be up to 100 closed dates.').waitFor();
    expect(await company()).toMatchObject({ hours, closedDates: [] });
  });

  test('a refused save says why beside Save, while its field is out of view', async () => {
    const viewport = { width: 320, height: 568 };
    const phone = await openWith({}, { viewport });
    await phone.field('Company name').fill('E');
    await phone.radio(/^The team, in turn/).click();
    await phone.button('Save').click();

    const reason = await phone.text(/Company name: .* 2 to 80 characters/).boundingBox();
    expect((await phone.field('Company name').boundingBox())!.y).toBeLessThan(0);
    expect(reason!.y).toBeGreaterThan(0);
    expect(reason!.y + reason!.height).toBeLessThan(viewport.height);
  });

  test('a zone is found by a large city, a country or a former name', async () => {
    const phone = await openWith({});
    await phone.button(/^Time zone/).click();
    const first = phone.dialog('Time zone').getByRole('radio').first();
    const zones = {
      Beijing: 'Asia/Shanghai',
      India: 'Asia/Kolkata',
      kiev: 'Europe/Kyiv',
      Delhi: 'Asia/Kolkata',
    };
    for (const [typed, zone] of Object.entries(zones)) {
      await phone.field('City or country').fill(typed);
      await expect.poll(() => first.innerText()).toContain(zone);
    }
    await first.click();
    await save(phone);
    expect((await company()).timeZone).toMatch(/^Asia\/(Kolkata|Calcutta)$/);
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
    await save(phone);
    expect(await company()).toMatchObject({
      name: 'Elm',
      hours: null,
      timeZone: 'UTC',
      remindAfterMinutes: 5,
    });
  });
});
