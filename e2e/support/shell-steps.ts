import type { Phone } from './phone.ts';

/** From the Channels tab. */
export async function connectChannel(
  phone: Phone,
  type: 'Messenger' | 'Social DM',
  account: string,
  token = 'any-token',
) {
  await phone.button('Connect').click();
  await phone.radio(type).click();
  await phone.field('Account ID').fill(account);
  await phone.field('Access token').fill(token);
  await phone.button('Connect channel').click();
  await phone.dialog('Connect a channel').waitFor({ state: 'detached' });
}

/** From the Team tab. */
export async function invite(phone: Phone, email: string, role = 'Manager') {
  await phone.button('Invite').click();
  await phone.field('Email').fill(email);
  await phone.radio(new RegExp(`^${role}`)).click();
  await phone.button('Send invitation').click();
  await phone.dialog('Invite to the team').waitFor({ state: 'detached' });
}

/** From the Create company screen. */
export async function createCompany(phone: Phone, name: string) {
  await phone.field('Company name').fill(name);
  await phone.button('Create company').click();
  await phone.heading('Channels').waitFor();
}

export async function openCompanyPage(phone: Phone) {
  await phone.openTab('Settings');
  await phone.button(/^Company/).click();
  await phone.field('Company name').waitFor();
}

/** The dashboard's card for a member, or for "Unassigned". */
export const card = (phone: Phone, name: string) => phone.button(new RegExp(`^${name}\\. Unanswered now`));

/** A card's figures by their labels, as a screen reader hears them. */
export async function figuresOf(phone: Phone, name: string) {
  const [, ...figures] = ((await card(phone, name).getAttribute('aria-label')) ?? '').split('. ');
  return Object.fromEntries(figures.map((figure) => figure.split(': ')));
}

/** An Inbox row. */
export const rowOf = (phone: Phone, client: string) => phone.button(new RegExp(`^${client},`));

/** All that the browser has stored for the app, as one text. */
export async function storedText({ context }: Phone) {
  return JSON.stringify(await context.storageState({ indexedDB: true }));
}
