/** A string, so that it stays whole when the server is bundled. People's text is only ever set as text. */
export const PAGE_SCRIPT = String.raw`
const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const $ = (id) => document.getElementById(id);
const address = (path) => new URL(path, import.meta.url);
const chosenAccount = () => JSON.parse($('account').value);
const lastDrawn = {};
let latestRefresh = 0;
let isUnreachable = false;

async function api(path, body) {
  const post = { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
  const response = await fetch(address('api/' + path), body && post).catch(() => {
    throw new Error('The server cannot be reached. Is it still running?');
  });
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.error.message);
  return answer;
}

function element(tag, properties, ...children) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children.filter(Boolean));
  return node;
}

function hasChanged(part, data) {
  const before = lastDrawn[part];
  lastDrawn[part] = JSON.stringify(data);
  return lastDrawn[part] !== before;
}

function showProblem(text) {
  $('problem').textContent = text;
  $('problem').hidden = !text;
}

const action = (task) => async (event) => {
  event.preventDefault();
  latestRefresh++;
  try {
    await task();
    showProblem('');
    await refresh();
  } catch (error) {
    showProblem(error.message);
    $('problem').scrollIntoView({ block: 'nearest' });
  }
};

function bubble({ from, text, photoId, document: file, failed }) {
  return element(
    'li',
    { className: from },
    photoId && element('img', { src: address('files/' + photoId), alt: 'Photo' }),
    file && element('a', { href: address('files/' + file.id), download: file.name }, file.name),
    element('span', { dir: 'auto' }, text),
    failed && element('p', { className: 'problem' }, 'Reported as not delivered'),
  );
}

function drawAccounts(accounts) {
  const chosen = $('account').value || sessionStorage.getItem('account');
  const options = accounts.map(({ type, accountRef, displayName }) => {
    const value = JSON.stringify({ type, accountRef });
    const label = (type === 'messenger' ? 'Messenger' : 'Social DM') + ': ' + displayName;
    return element('option', { value, selected: value === chosen }, label);
  });
  $('account').replaceChildren(...options);
  $('no-accounts').hidden = accounts.length > 0;
  $('workspace').hidden = accounts.length === 0;
}

async function refresh() {
  const turn = ++latestRefresh;
  const { items: accounts } = await api('accounts');
  if (hasChanged('accounts', accounts)) drawAccounts(accounts);
  if (accounts.length === 0) return;
  const account = chosenAccount();
  const name = $('name').value.trim();
  const state = await api('state?' + new URLSearchParams(account));
  const { items } = name ? await api('messages?' + new URLSearchParams({ ...account, name })) : { items: [] };
  if (turn !== latestRefresh) return;

  const next = state.scripts.send?.[0] ?? '';
  if (hasChanged('outcome', [account, next])) $('outcome').value = next;
  for (const only of document.querySelectorAll('.messenger, .social_dm')) only.disabled = !only.matches('.' + account.type);
  $('release').hidden = state.held === 0;
  if (hasChanged('chat', items)) {
    $('chat').replaceChildren(...items.map(bubble));
    $('chat').scrollTop = $('chat').scrollHeight;
    const quoted = $('quotes').value;
    const choices = [{ id: '', text: 'Nothing' }, ...items.slice(-20)].map(({ id, text }) =>
      element('option', { value: id, selected: id === quoted }, text.slice(0, 60) || 'Photo or file'),
    );
    $('quotes').replaceChildren(...choices);
  }
}

function encoded(file) {
  if (file.size > MAX_PHOTO_BYTES) throw new Error('Choose a photo of 10 MB or less.');
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve({ mime: file.type, base64: reader.result.split(',').pop() });
    reader.onerror = () => reject(new Error('That photo could not be read.'));
    reader.readAsDataURL(file);
  });
}

async function write(content) {
  const name = $('name').value;
  if (!name.trim()) throw new Error('Enter a name to write as.');
  const quotes = $('quotes').value || undefined;
  await api('messages', { ...chosenAccount(), name, quotes, minutesAgo: Number($('when').value), ...content });
  $('quotes').value = '';
}

/** One at a time, so that a double click writes once. */
const whileDisabled = (id, task) =>
  action(async () => {
    if ($(id).disabled) return;
    $(id).disabled = true;
    await task().finally(() => ($(id).disabled = false));
  });

$('composer').onsubmit = whileDisabled('send', async () => {
  const [text, file] = [$('text').value, $('photo').files[0]];
  await write({ text, photo: file && (await encoded(file)) });
  if ($('text').value === text) $('text').value = '';
  $('photo').value = '';
});
$('voice').onclick = action(() => write({ kind: 'voice' }));
$('call').onclick = action(() => write({ kind: 'missed_call' }));
$('crowd').onclick = whileDisabled('crowd', async () => {
  const { names } = await api('crowd', chosenAccount());
  $('crowd-help').textContent = names.length + ' clients have written. Enter a name below to read their chat: ' + names.join(', ') + '.';
});

$('text').onkeydown = (event) => {
  if (event.key !== 'Enter' || event.shiftKey || event.isComposing) return;
  event.preventDefault();
  $('composer').requestSubmit();
};

$('outcome').onchange = action(async () => {
  const outcome = $('outcome').value;
  const outcomes = outcome ? Array(outcome === 'retry_later' ? 3 : 1).fill(outcome) : [];
  await api('script', { ...chosenAccount(), outcomes });
  delete lastDrawn.outcome;
});

$('release').onclick = action(() => api('release', chosenAccount()));
$('name').value = sessionStorage.getItem('name') ?? '';
for (const id of ['name', 'account']) $(id).oninput = action(() => sessionStorage.setItem(id, $(id).value));

async function poll() {
  try {
    await refresh();
    if (isUnreachable) showProblem('');
    isUnreachable = false;
  } catch (error) {
    isUnreachable = true;
    showProblem(error.message);
  }
  setTimeout(poll, 1000);
}
poll();
`;
