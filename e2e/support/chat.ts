import type { Page } from 'playwright-core';
import type { PhoneOptions } from './phone.ts';
import type { useStage } from './stage.ts';
import { readTray, refuseNotificationConstructor, tapAlert } from './tray.ts';

export const MINUTE = 60_000;
export const minutesAgo = (minutes: number) => Date.now() - minutes * MINUTE;

/** A signed-in phone, with the moves of the Inbox and the Conversation. */
export async function chatOf(
  stage: ReturnType<typeof useStage>,
  person: { email: string },
  options: PhoneOptions = {},
) {
  const prepare = async (page: Page) => {
    await refuseNotificationConstructor(page);
    await options.prepare?.(page);
  };
  const phone = await stage.phoneOf(person, { ...options, prepare });
  const { page, button, field, context } = phone;
  const row = (name: string) => page.getByRole('button', { name: new RegExp(`^${name},`) });

  /** The first line of each message that is at least partly in view, from the top, and where it is. */
  const inView = () =>
    page.getByTestId('timeline').evaluate((list) => {
      const view = list.getBoundingClientRect();
      return [...list.querySelectorAll<HTMLElement>('[data-testid="message"]')]
        .map((one) => ({ text: one.innerText.split('\n')[0], box: one.getBoundingClientRect() }))
        .filter(({ box }) => box.bottom > view.top && box.top < view.bottom)
        .map(({ text, box }) => ({ text, top: Math.round(box.top - view.top) }));
    });

  return {
    ...phone,
    row,
    rowText: (name: string) => row(name).innerText(),
    bubble: (text: string | RegExp) => page.getByTestId('message').filter({ hasText: text }),

    /** By position, as the list reuses its elements in any order. */
    names: () =>
      page
        .getByTestId('inbox-row')
        .evaluateAll((rows) =>
          rows
            .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
            .map((one) => one.ariaLabel?.split(',')[0]),
        ),

    inView,
    textsInView: async () => (await inView()).map(({ text }) => text),
    /** Scrolls the history, down for a positive distance, and waits until the app has drawn the result. */
    scrollBy: (distance: number) =>
      page.getByTestId('timeline').evaluate(async (list, distance) => {
        list.scrollTop += distance;
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      }, distance),

    async open(name: string) {
      await row(name).click();
      await page.getByTestId('message').first().waitFor();
    },
    back: () => button('Back').click(),
    async send(text: string) {
      await field('Message').fill(text);
      await button('Send').click();
    },
    /** Waits until what is in view has had its half second, which is when "No reply needed" takes a tap. */
    read: () => button('No reply needed').click({ trial: true }),
    /** Waits until that many photos have loaded. Until then they count as still arriving. */
    photosDrawn: (count: number) =>
      page.waitForFunction(
        (count) =>
          [...document.querySelectorAll<HTMLImageElement>('[data-testid="message"] img')].filter(
            (one) => one.naturalWidth > 0,
          ).length >= count,
        count,
      ),
    dismiss: () => button('No reply needed').click(),

    async setOffline(offline: boolean) {
      await context.setOffline(offline);
      await phone.text(/^Offline/).waitFor({ state: offline ? 'visible' : 'hidden' });
    },

    /** All that the app has saved in this browser. */
    stored: () => page.evaluate(() => JSON.stringify(localStorage)),
    tray: () => readTray(page),
    tapAlert: (conversationId: string) => tapAlert(page, conversationId),
  };
}

export type Chat = Awaited<ReturnType<typeof chatOf>>;
