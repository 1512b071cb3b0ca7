import { setTimeout as pause } from 'node:timers/promises';
import type { Page } from 'playwright-core';
import type { Phone } from '../phone.ts';
import { type Dice, withHabits } from './dice.ts';
import { CLIENTS, type Shop } from './shop.ts';

interface Control {
  label: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** How much more often than any other control the user goes for these. */
const FAVOURITES: [RegExp, number][] = [
  [/^(No reply needed|Send|Cancel sending)$/, 8],
  [/^(In \d hours?|Tomorrow morning)/, 4],
  [new RegExp(`^(${CLIENTS.join('|')}),`), 6],
  [/^(Remind me|Reassign|Next|Done|Later|Undo|Close|Show (it|them))$|new messages?$/, 3],
];

declare const window: Window & { WebSocket: unknown; dropSockets: () => Promise<unknown> };

export async function prepareForUser(page: Page) {
  await page.addInitScript(fenceIn);
  await page.context().addInitScript(letSocketsDrop);
}

/** Chromium's offline mode only stalls an open socket, and spends a whole core on that. */
function letSocketsDrop() {
  const sockets: WebSocket[] = [];
  window.WebSocket = class extends WebSocket {
    constructor(...address: ConstructorParameters<typeof WebSocket>) {
      super(...address);
      sockets.push(this);
    }
  };
  const drop = (socket: WebSocket) =>
    new Promise((closed) => {
      socket.addEventListener('close', closed);
      socket.close();
    });
  window.dropSockets = () =>
    Promise.all(sockets.filter(({ readyState }) => readyState === WebSocket.OPEN).map(drop));
}

/** Keeps the user in the Inbox and its conversations, and away from what leaves the app or erases a client. */
function fenceIn() {
  const fenced = ['Call', 'More actions', 'Search', 'Add photo', 'Attach PDF'];
  const selector = ['[role="tab"]', ...fenced.map((label) => `[aria-label="${label}"]`)].join();
  const stop = (event: Event) => {
    if (!(event.target as Element).closest(selector)) return;
    event.preventDefault();
    event.stopImmediatePropagation();
  };
  addEventListener('click', stop, { capture: true });
}

/** Runs in the page. */
function lookAround(clients: string[]) {
  const controls = [
    ...document.querySelectorAll<HTMLElement>('[role="button"], [role="radio"], input, textarea'),
  ];
  const headings = [...document.querySelectorAll('[role="heading"]')].map((one) => one.textContent);
  return {
    client: clients.find((name) => headings.includes(name)),
    controls: controls.flatMap((control): Control[] => {
      const { x, y, width, height } = control.getBoundingClientRect();
      const isInReach = control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
      return isInReach ? [{ label: control.ariaLabel ?? control.innerText, x, y, width, height }] : [];
    }),
  };
}

/** A person in a hurry. Pauses here are their pace: no check depends on how long one really took. */
export async function hurriedUser({ page, context, keptForOffline }: Phone, shop: Shop, cast: Dice) {
  const screen = page.viewportSize()!;
  const touch = await context.newCDPSession(page);
  const look = () => page.evaluate(lookAround, CLIENTS);
  let isOffline = false;
  let otherTab: Page | undefined;

  async function tapAt(x: number, y: number, whileDown?: () => Promise<unknown>) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    await whileDown?.();
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** Somewhere on a control, at times twice, and at times while something happens. False if there is none. */
  async function tap(dice: Dice, wanted = /^/) {
    const { client, controls } = await look();
    const control = dice.weighted(
      controls.filter(({ label }) => wanted.test(label)),
      ({ label }) => FAVOURITES.find(([pattern]) => pattern.test(label))?.[1] ?? 1,
    );
    if (!control) return false;
    const x = control.x + control.width * (0.1 + 0.8 * dice.fraction());
    const y = control.y + control.height * (0.1 + 0.8 * dice.fraction());
    if (client && dice.chance(0.15)) {
      await tapAt(x, y, () => shop.write(client, 'line').then(() => pause(60)));
    } else await tapAt(x, y);
    if (dice.chance(0.3)) {
      await pause(dice.between(60, 250));
      await tapAt(x, y);
    }
    return true;
  }

  /** At the end of the field, so that no earlier tag is split. False if the field is out of reach. */
  async function type(label: string, kind: 'T' | 'N') {
    if (!(await look()).controls.some((control) => control.label === label)) return false;
    const hasFocus = await page.evaluate((label) => {
      const field = document.querySelector<HTMLInputElement>(`[aria-label="${label}"]`);
      field?.focus();
      field?.setSelectionRange(field.value.length, field.value.length);
      return document.activeElement === field;
    }, label);
    if (!hasFocus) return false;
    const tag = shop.newTag(kind);
    shop.note(`The user types ${tag}`);
    await page.keyboard.insertText(` ${tag}`);
    return true;
  }

  async function setOffline(offline: boolean, isStall = false) {
    if (offline === isOffline) return;
    await keptForOffline();
    shop.note(`The network ${offline ? (isStall ? 'stalls' : 'goes') : 'is back'}`);
    if (offline && !isStall)
      for (const tab of context.pages()) await tab.evaluate(() => window.dropSockets());
    await context.setOffline((isOffline = offline));
  }

  async function reload(url = page.url()) {
    shop.note('The user reloads');
    await page.goto(url);
    await page.getByRole('heading').first().waitFor();
  }

  /** Each gives false where the screen does not allow it. */
  const moves: [weight: number, move: (dice: Dice) => Promise<unknown>][] = [
    [20, (dice) => tap(dice)],
    [14, (dice) => tap(dice, new RegExp(`^(${CLIENTS.join('|')}),`))],
    [10, (dice) => tap(dice, /^No reply needed$/)],
    [8, (dice) => tap(dice, /^Cancel sending$/)],
    [3, (dice) => tapAt(dice.between(1, screen.width - 1), dice.between(1, screen.height - 1))],
    [4, () => type('Message', 'T')],
    [10, async (dice) => (await type('Message', 'T')) && tap(dice, /^Send$/)],
    [6, (dice) => tap(dice, /^Remind me$/)],
    [6, (dice) => tap(dice, /^(Send now|Retry|Undo|Done|Later)$|not (sent|saved)$/)],
    [2, (dice) => tap(dice, /^(Back|Next)$/)],
    [60, async (dice) => (await type('Note (optional)', 'N')) && tap(dice, /^(In \d hour|Tomorrow)/)],
    [
      4,
      async (dice) => {
        const distance = dice.between(-900, 900);
        shop.note(`The user scrolls by ${distance}`);
        await page.mouse.move(screen.width / 2, screen.height / 2);
        await page.mouse.wheel(0, distance);
      },
    ],
    [5, () => pause(650)],
    [5, (dice) => setOffline(!isOffline, dice.chance(0.15))],
    [1, () => reload()],
    [
      2,
      async () => {
        if (otherTab || !isOffline) return false;
        shop.note('The user opens a second tab, and goes back to the first');
        otherTab = await context.newPage();
        await otherTab.goto(new URL(page.url()).origin);
        await otherTab.getByRole('heading').first().waitFor();
        await page.bringToFront();
      },
    ],
    [
      1,
      async () => {
        shop.note('The response to the next reply will be lost');
        await page.route(
          /\/messages$/,
          async (route) => {
            if (route.request().method() !== 'POST' || isOffline) return route.fallback();
            // A reload can take the request away first.
            await route.fetch().catch(() => undefined);
            await route.abort().catch(() => undefined);
          },
          { times: 1 },
        );
      },
    ],
  ];
  const chooseMove = withHabits(moves, cast);

  return {
    setOffline,
    reload,
    openClient: async () => (await look()).client,
    async move(dice: Dice) {
      while ((await chooseMove(dice)(dice)) === false);
      await pause(dice.oneOf([0, 30, 80, 200]));
    },
  };
}
