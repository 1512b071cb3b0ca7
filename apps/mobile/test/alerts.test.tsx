import { MINUTE } from '@sales-chat/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as api from '@/services/api/client';
import { alertsFeature } from '@/stores/alerts/feature';
import { matchTrayToServer } from '@/stores/alerts/matching';
import { setInboxFilters } from '@/stores/inbox/inbox';
import { useQueue } from '@/stores/conversation/queue';
import { saveProfile } from '@/stores/session/profile';
import { UnreachableError } from '@/utils/errors';
import { cutNetwork, findRow, kill, launch, launchAs, open, press, send, world } from './support/app';
import { scriptedGateway } from './support/scriptedGateway';

async function managerWithAlert(push = scriptedGateway()) {
  const ann = await world.company.hire('Ann');
  const client = await world.company.client('Carla', { text: 'Any news?', assignee: ann });
  const { socket } = await launchAs(ann, { push });
  await waitFor(() => expect(push.tray.has(client.id)).toBe(true));
  const raise = () => socket.emit('alert:raised', { conversationId: client.id, reason: 'message' });
  return { ann, client, push, socket, raise };
}

function pretendServerHasRelay() {
  world.intercept = async (_call, pass) => {
    const response = await pass();
    return new Response(
      (await response.text()).replace('"pushRelay":false', '"pushRelay":true') || null,
      response,
    );
  };
}

test('with no relay the app raises the alert, and clears it when the server says so', async () => {
  const { client, push, socket, raise } = await managerWithAlert();

  raise();
  await waitFor(() =>
    expect(push.tray.get(client.id)).toMatchObject({ title: 'Carla', body: 'Any news?', silent: false }),
  );

  socket.emit('alert:cleared', { conversationId: client.id });
  await waitFor(() => expect(push.tray.size).toBe(0));
});

test('an alert that sounds while the tray is being matched is not replaced by a silent one', async () => {
  const ann = await world.company.hire('Ann');
  await world.company.client('Waited longer', { assignee: ann });
  const { id } = await world.company.client('Carla', { text: 'Any news?', assignee: ann });
  const { push, socket } = await launchAs(ann);
  await waitFor(() => expect(push.tray.size).toBe(2));
  const { present } = push.gateway;
  jest.spyOn(push.gateway, 'present').mockImplementationOnce((alert) => {
    socket.emit('alert:raised', { conversationId: id, reason: 'message' });
    return present(alert);
  });
  push.tray.clear();

  await act(matchTrayToServer);

  expect(push.tray.get(id)).toMatchObject({ body: 'Any news?', silent: false });
});

test('a client who writes once the Inbox is on screen sounds, even before the socket is up', async () => {
  const ann = await world.company.hire('Ann');
  const waiting = await world.company.client('Dora', { assignee: ann });
  const carla = await world.company.client('Carla', { assignee: ann, at: Date.now() - MINUTE });
  await ann.reply(carla.id, 'Hi');
  let written: Promise<unknown> | undefined;
  world.intercept = async (call, pass) => {
    if (call.endsWith('/me/alerts')) await (written ??= carla.write('One more thing'));
    return pass();
  };

  const { push } = await launchAs(ann);

  await waitFor(() => expect(push.tray.size).toBe(2));
  expect(push.tray.get(carla.id)).toMatchObject({ body: 'One more thing', silent: false });
  expect(push.tray.get(waiting.id)).toMatchObject({ silent: true });
  expect(push.sounded).toEqual([carla.id]);
});

test('a name and a deletion that follow an alert at once both reword it, quietly', async () => {
  const { ann, client, push, socket, raise } = await managerWithAlert();
  const row = await ann.row(client.id);
  const renamed = { ...row, version: row.version + 1, contact: { ...row.contact, name: 'Carla Ruiz' } };

  raise();
  socket.emit('conversation:updated', renamed);
  socket.emit('conversation:updated', {
    ...renamed,
    version: row.version + 2,
    lastPreviewKind: 'deleted',
    lastPreview: '',
  });

  await waitFor(() =>
    expect(push.tray.get(client.id)).toMatchObject({
      title: 'Carla Ruiz',
      body: 'Message deleted',
      silent: true,
    }),
  );
  expect(push.sounded).toEqual([client.id]);
});

const realRequest = api.request;
afterEach(() => jest.mocked(api.request).mockRestore?.());

/** Sees each of the app's requests to `path`, and passes on those that the test does not answer. */
function spyOnCall(path: string) {
  const spy = jest.fn(realRequest);
  jest.spyOn(api, 'request').mockImplementation((...args) => (args[1] === path ? spy : realRequest)(...args));
  return spy;
}

test('with a relay the app sends its token at each resync, and raises its own alerts only once that fails', async () => {
  pretendServerHasRelay();
  const putPushToken = spyOnCall('/me/push-token');
  const { client, push, socket, raise } = await managerWithAlert();
  expect(putPushToken).toHaveBeenCalledWith('PUT', '/me/push-token', {
    body: { token: 'scripted-device-token', platform: 'android' },
  });

  raise();
  await press('Settings');
  await screen.findByText('Send a test alert');
  expect(push.sounded).toEqual([]);

  putPushToken.mockRejectedValueOnce(new UnreachableError());
  socket.emit('inbox:stale', {});
  expect(await screen.findByText('Pushes are not working')).toBeOnTheScreen();
  raise();
  await waitFor(() => expect(push.sounded).toEqual([client.id]));
});

test('a test alert says that it arrived, or where it stopped', async () => {
  pretendServerHasRelay();
  const { push } = await managerWithAlert();
  spyOnCall('/me/test-alert')
    .mockResolvedValueOnce({ stoppedAt: 'relay', detail: 'The push relay answered 503' })
    .mockImplementationOnce(async () => {
      push.push({ tag: 'test', kind: 'test', version: 1 });
      return { stoppedAt: null, detail: null };
    });
  await press('Settings');

  await press(/Send a test alert/);
  expect(await screen.findByText(/stopped at the push relay.*503/s)).toBeOnTheScreen();
  await press(/Send a test alert/);
  expect(await screen.findByText(/It arrived/)).toBeOnTheScreen();
});

test('with no relay, a handover in several batches sounds once, as a summary', async () => {
  const { ann, push, socket } = await managerWithAlert();
  const rows = [];
  for (const name of ['Dora', 'Eve', 'Fay', 'Gus'])
    rows.push(await ann.row((await world.company.client(name, { assignee: ann })).id));

  for (const row of rows) {
    socket.emit('conversation:updated', row);
    socket.emit('alert:raised', { conversationId: row.id, reason: 'waiting' });
  }

  await waitFor(() =>
    expect(push.tray.get('summary')?.body).toMatch(/^5 clients are waiting, the longest for/),
  );
  expect(push.tray.size).toBe(2);
  for (const { id } of await ann.allRows()) {
    socket.emit('conversation:updated', await ann.dismiss(id).then(() => ann.row(id)));
    socket.emit('alert:cleared', { conversationId: id });
  }
  await waitFor(() => expect(push.tray.size).toBe(0));
});

test('a reply that is queued when the phone locks gets "Not sent yet", until the server has it', async () => {
  const { client, push, socket } = await managerWithAlert();
  await open('Carla');
  push.tray.clear();
  const mendNetwork = cutNetwork();
  socket.setUp(false);
  await send('On its way');
  await waitFor(() => expect(useQueue.getState().actions).toHaveLength(1));

  alertsFeature.onBackground!();

  await waitFor(() =>
    expect(push.scheduled.get('unsent')).toMatchObject({ title: 'Not sent yet', conversationId: client.id }),
  );
  expect(push.tray.size).toBe(0);
  mendNetwork();
  socket.setUp(true);
  await waitFor(() => expect(push.scheduled.size).toBe(0));
});

test('a reconnect makes the tray match the server, and with no relay what was missed sounds', async () => {
  const { ann, client, push, socket } = await managerWithAlert();
  socket.setUp(false);
  await ann.reply(client.id, 'From another phone');
  const dora = await world.company.client('Dora', { assignee: ann });

  socket.setUp(true);

  await waitFor(() => expect([...push.tray.keys()]).toEqual([dora.id]));
  expect(push.state.badge).toBe(1);
  expect(push.sounded).toEqual([dora.id]);
});

test('the notification switch stops alerts, and nothing else', async () => {
  const { push, raise } = await managerWithAlert();

  await act(() => saveProfile({ notificationsOn: false }));
  raise();

  await waitFor(() => expect(push.tray.size).toBe(0));
  expect(await findRow('Carla')).toHaveTextContent(/Unanswered/);
});

test('a denied permission shows in Settings, and the badges still work', async () => {
  await managerWithAlert(scriptedGateway('denied'));
  expect(await findRow('Carla')).toHaveTextContent(/Unanswered/);

  await press('Settings');

  expect(await screen.findByText(/system settings/i)).toBeOnTheScreen();
});

test('the tap that launches the app opens the conversation, and leaving puts the alert back', async () => {
  const { client, push } = await managerWithAlert();
  kill();
  push.tray.clear();
  push.state.launchTap = client.id;

  await launch({ push });
  await screen.findByRole('button', { name: 'No reply needed', disabled: false });
  push.tray.clear();
  await press('Back');

  await waitFor(() => expect(push.tray.get(client.id)).toMatchObject({ silent: true }));
});

test('a tap on the alert of a reassigned client opens the Inbox with a toast', async () => {
  const { client, push } = await managerWithAlert();
  await world.company.head.assign(client.id, null);

  act(() => push.tap(client.id));

  expect(await screen.findByText('Conversation reassigned')).toBeOnTheScreen();
  expect(await screen.findByText(/No conversations yet/)).toBeOnTheScreen();
  expect(screen.queryByText('Any news?')).toBeNull();
});

test('a tapped summary shows the waiting clients, whatever search or filter was left on', async () => {
  const { push } = await managerWithAlert();
  act(() => setInboxFilters({ filter: 'follow_up' }));
  fireEvent.changeText(screen.getByLabelText('Search'), 'nobody');
  await screen.findByText('Nothing found');

  act(push.tapSummary);

  expect(await findRow('Carla', 'Unanswered')).toBeOnTheScreen();
});

test('a clear from before a restore of the server holds back no alert after it', async () => {
  const { client, push, socket } = await managerWithAlert();
  push.push({ tag: client.id, kind: 'clear', conversationId: client.id, version: 99 });
  await waitFor(() => expect(push.tray.size).toBe(0));

  api.apiSession.setState({ dataEpoch: 'before the restore' });
  act(() => socket.setUp(true));

  await waitFor(() => expect(push.tray.has(client.id)).toBe(true));
});
