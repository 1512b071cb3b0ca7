// People's text is only ever set as text, never as HTML.
/** @import { ChatMessage } from '../simulation.ts' */
/** @import { AccountKey } from '../webhooks.ts' */

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

/** @type {(id: string) => HTMLElement} */
const part = (id) => /** @type {HTMLElement} */ (document.getElementById(id));
/** @type {(id: string) => HTMLInputElement} */
const field = (id) => /** @type {HTMLInputElement} */ (part(id));
/** @type {() => AccountKey} */
const chosenAccount = () => JSON.parse(field('account').value);

/** @type {(path: string, body?: object) => Promise<any>} */
async function api(path, body) {
  const post = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(`api/${path}`, body && post).catch(() => {
    throw new Error('The server cannot be reached. Is it still running?');
  });
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.error.message);
  return answer;
}

/** @type {Map<string, string>} */
const drawn = new Map();

/**
 * Only what changed is drawn again, as drawing closes an open list and moves the chat.
 * @type {(id: string, data: unknown) => boolean}
 */
function hasChanged(id, data) {
  const before = drawn.get(id);
  drawn.set(id, JSON.stringify(data));
  return drawn.get(id) !== before;
}

/** @type {(id: string, choices: { text: string, id: string }[], chosen: string | null) => void} */
function drawChoices(id, choices, chosen) {
  part(id).replaceChildren(...choices.map(({ text, id }) => new Option(text, id, false, id === chosen)));
}

/** @type {(message: ChatMessage) => HTMLElement} */
function bubble({ from, text, photoId, document: file, failed }) {
  /** @type {(tag: string, properties: object) => HTMLElement} */
  const element = (tag, properties) => Object.assign(document.createElement(tag), properties);
  const item = element('li', { className: from, dir: 'auto' });
  if (photoId) item.append(element('img', { src: `files/${photoId}`, alt: 'Photo' }));
  if (file) item.append(element('a', { href: `files/${file.id}`, download: file.name, text: file.name }));
  item.append(text);
  if (failed) item.append(element('p', { className: 'problem', textContent: 'Reported as not delivered' }));
  return item;
}

/** Counts refreshes and actions, so that a slow answer never undoes a newer one. */
let latestTurn = 0;

async function refresh() {
  const turn = ++latestTurn;
  /** @type {{ items: (AccountKey & { displayName: string })[] }} */
  const { items } = await api('accounts');
  const accounts = items.map(({ type, accountRef, displayName }) => ({
    id: JSON.stringify({ type, accountRef }),
    text: `${type === 'messenger' ? 'Messenger' : 'Social DM'}: ${displayName}`,
  }));
  if (hasChanged('account', accounts)) drawChoices('account', accounts, sessionStorage.getItem('account'));
  part('no-accounts').hidden = accounts.length > 0;
  part('workspace').hidden = accounts.length === 0;
  if (accounts.length === 0) return;

  const account = chosenAccount();
  const query = new URLSearchParams({ ...account, name: field('name').value });
  /** @type {{ scripts: { send?: string[] }, held: number, messages: ChatMessage[] }} */
  const { scripts, held, messages } = await api(`state?${query}`);
  if (turn !== latestTurn) return;
  part('workspace').className = account.type;
  part('release').hidden = held === 0;
  if (hasChanged('outcome', [account, scripts.send?.[0]])) field('outcome').value = scripts.send?.[0] ?? '';
  if (!hasChanged('chat', messages)) return;
  part('chat').replaceChildren(...messages.map(bubble));
  part('chat').scrollTop = part('chat').scrollHeight;
  const quotable = messages.slice(-20).map(({ id, text }) => ({ id, text: text.slice(0, 60) || 'A file' }));
  drawChoices('quotes', [{ id: '', text: 'Nothing' }, ...quotable], field('quotes').value);
}

/** @type {(id: string, task: () => Promise<unknown>) => Promise<void>} */
async function showErrorIn(id, task) {
  try {
    await task();
    part(id).textContent = '';
  } catch (error) {
    part(id).textContent = /** @type {Error} */ (error).message;
  }
}

/** @type {(id: string, event: 'click' | 'change', task: () => Promise<unknown>) => void} */
function onAction(id, event, task) {
  part(id).addEventListener(event, async () => {
    latestTurn++;
    // So that a double click writes once.
    field(id).disabled = event === 'click';
    await showErrorIn('problem', () => task().then(refresh));
    field(id).disabled = false;
  });
}

/** @type {(file: File) => Promise<{ mime: string, base64: string }>} */
async function encoded(file) {
  if (file.size > MAX_PHOTO_BYTES) throw new Error('Choose a photo of 10 MB or less.');
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { mime: file.type, base64: btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')) };
}

/** @type {(content: object) => Promise<void>} */
async function write(content) {
  const name = field('name').value;
  if (!name.trim()) throw new Error('Enter a name to write as.');
  const quotes = field('quotes').value || undefined;
  const minutesAgo = Number(field('when').value);
  await api('messages', { ...chosenAccount(), name, quotes, minutesAgo, ...content });
  field('quotes').value = '';
}

onAction('send', 'click', async () => {
  const [text, file] = [field('text').value, field('photo').files?.[0]];
  await write({ text, photo: file && (await encoded(file)) });
  if (field('text').value === text) field('text').value = '';
  field('photo').value = '';
});
onAction('voice', 'click', () => write({ kind: 'voice' }));
onAction('call', 'click', () => write({ kind: 'missed_call' }));
onAction('release', 'click', () => api('release', chosenAccount()));
onAction('crowd', 'click', async () => {
  const { names } = await api('crowd', chosenAccount());
  const advice = `Enter a name below to read their chat: ${names.join(', ')}.`;
  part('crowd-help').textContent = `${names.length} clients have written. ${advice}`;
});
onAction('outcome', 'change', async () => {
  const outcome = field('outcome').value;
  const outcomes = outcome ? Array(outcome === 'retry_later' ? 3 : 1).fill(outcome) : [];
  await api('script', { ...chosenAccount(), outcomes });
  drawn.delete('outcome');
});

part('text').onkeydown = (event) => {
  if (event.key !== 'Enter' || event.shiftKey || event.isComposing) return;
  event.preventDefault();
  part('send').click();
};

field('name').value = sessionStorage.getItem('name') ?? '';
for (const id of ['name', 'account']) part(id).oninput = () => sessionStorage.setItem(id, field(id).value);

for (;;) {
  await showErrorIn('offline', refresh);
  await new Promise((resolve) => setTimeout(resolve, 500));
}
