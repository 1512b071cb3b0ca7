import type { Page } from 'playwright-core';

/** Every text in a run holds one of these: Client's, Head's, Typed by the user, or a follow-up's Note. */
export const tagsIn = (text: string): string[] => text.match(/\b[CHTN]\d+\b/g) ?? [];

export interface Screen {
  /** Whose conversation is open, if any. */
  client: string;
  draft: string;
  /** The title of the topmost dialog or sheet. */
  dialog: string;
  /** The line that shows the follow-up that is set. */
  followUp: string;
  /** Such as "C4 top": the edges of messages that are in view with nothing over them. */
  edges: string[];
}

/** It runs from the look before the screen was so to the look after, which is never shorter than the truth. */
export interface Sight extends Screen {
  from: number;
  to: number;
  /** The first look that found it so. */
  begunBy: number;
}

export interface Tap extends Screen {
  downAt: number;
  at: number;
  label: string;
  /** The words of the message or list item that the control is part of. */
  item: string;
}

export interface Testimony {
  sights: Sight[];
  taps: Tap[];
  typed: { client: string; text: string }[];
}

declare const window: Window & { testimony: Testimony };

/** Notes what is on screen and what is tapped, from the DOM alone. It outlasts reloads. */
export const addWitness = (page: Page, clients: string[]) => page.addInitScript(witness, clients);

export const readTestimony = (page: Page) => page.evaluate(() => window.testimony);

function witness(clients: string[]) {
  if (location.protocol !== 'http:') return;
  const LOOK_EVERY_MS = 40;
  /** So that rounding and padding do not count against the app. */
  const EDGE_SLACK = 12;
  /** The last is the wait bar's line for a due follow-up, which shows its note as well. */
  const MESSAGES =
    '[data-testid="message"], [data-testid="follow-up"], [data-testid="wait-bar"] :has(> [dir]):not([role="button"] *)';
  const testimony: Testimony = JSON.parse(sessionStorage.testimony ?? '{"sights":[],"taps":[],"typed":[]}');
  window.testimony = testimony;
  addEventListener('pagehide', () => (sessionStorage.testimony = JSON.stringify(testimony)));

  const all = (selector: string) => [...document.querySelectorAll<HTMLElement>(selector)];
  const wordsOf = (element?: Element | null) => (element as HTMLElement | null)?.innerText ?? '';

  function edgesInView(message: HTMLElement): string[] {
    const box = message.getBoundingClientRect();
    if (box.bottom < 0 || box.top > innerHeight || message.textContent.includes('Still arriving')) return [];
    const words = [...message.querySelectorAll('[dir]')].find((one) => /\b[CN]\d+\b/.test(one.textContent));
    if (!words) return [];
    const [tag] = words.textContent.match(/\b[CN]\d+\b/)!;
    const { left, right, bottom } = words.getBoundingClientRect();
    const shows = (y: number) =>
      [left + 2, right - 2].some((x) => message.contains(document.elementFromPoint(x, y)));
    return Object.entries({ top: box.top + EDGE_SLACK, bottom: bottom - EDGE_SLACK })
      .filter(([, y]) => shows(y))
      .map(([edge]) => `${tag} ${edge}`);
  }

  let last = { at: Date.now(), json: '' };
  function look(): Screen {
    const screen = {
      client: clients.find((name) => all('[role="heading"]').some((one) => one.textContent === name)) ?? '',
      draft: (all('textarea[aria-label="Message"]')[0] as HTMLTextAreaElement | undefined)?.value ?? '',
      dialog: all('[aria-modal="true"]').at(-1)?.ariaLabel ?? '',
      followUp: all('[aria-label^="Follow-up: "]')[0]?.ariaLabel ?? '',
      edges: [...new Set(all(MESSAGES).flatMap(edgesInView))],
    };
    const now = { at: Date.now(), json: JSON.stringify(screen) };
    if (last.json) testimony.sights.at(-1)!.to = now.at;
    if (now.json !== last.json)
      testimony.sights.push({ ...screen, from: last.at, to: now.at, begunBy: now.at });
    last = now;
    return screen;
  }

  // A screen that has not changed is not measured again, which keeps a seed cheap.
  let hasChanged = true;
  const everything = { subtree: true, childList: true, attributes: true, characterData: true };
  new MutationObserver(() => (hasChanged = true)).observe(document, everything);
  setInterval(() => {
    if (hasChanged || document.getAnimations().length > 0) look();
    else testimony.sights.at(-1)!.to = last.at = Date.now();
    hasChanged = document.getAnimations().length > 0;
  }, LOOK_EVERY_MS);

  const listen = (type: string, note: (target: HTMLElement) => void) =>
    addEventListener(type, ({ target }) => note(target as HTMLElement), { capture: true });
  let downAt = 0;
  listen('pointerdown', () => (look(), (downAt = last.at)));
  listen('scroll', look);
  listen('input', () => {
    const { client, draft } = look();
    testimony.typed.push({ client, text: draft });
  });
  listen('click', (target) => {
    const control = target.closest('[role="button"], [role="radio"], [role="tab"]');
    const item = control?.closest('[data-testid="message"]') ?? control?.parentElement?.parentElement;
    testimony.taps.push({
      ...look(),
      downAt,
      at: Date.now(),
      label: control?.ariaLabel ?? wordsOf(control).split('\n')[0]!,
      item: wordsOf(item),
    });
  });
}
