import { act, screen, waitFor } from '@testing-library/react-native';
import { alertsApi } from '@/services/api/alerts';
import { sessionApi } from '@/services/api/session';
import { setMe } from '@/stores/session/profile';
import { findRow, kill, launch, launchAs, press, world } from './support/app';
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
  expect(push.tray.get(client.id)).toMatchObject({ title: 'Carla', body: 'Any news?', silent: false });

  socket.emit('alert:cleared', { conversationId: client.id });
  expect(push.tray.size).toBe(0);
});

test('with a relay the app gives the server its token and raises nothing itself', async () => {
  pretendServerHasRelay();
  const putPushToken = jest.spyOn(alertsApi, 'putPushToken');
  const { client, push, raise } = await managerWithAlert();
  push.push({ kind: 'clear', conversationId: client.id });

  raise();

  expect(push.tray.size).toBe(0);
  expect(putPushToken).toHaveBeenCalledWith({ token: 'scripted-device-token', platform: 'android' });
});

test('a reconnect makes the tray match the server', async () => {
  const { ann, client, push, socket } = await managerWithAlert();
  socket.setUp(false);
  await ann.reply(client.id, 'From another phone');
  const dora = await world.company.client('Dora', { assignee: ann });

  socket.setUp(true);

  await waitFor(() => expect([...push.tray.keys()]).toEqual([dora.id]));
  expect(push.state.badge).toBe(1);
});

test('the notification switch stops alerts, and nothing else', async () => {
  const { push, raise } = await managerWithAlert();

  await act(async () => setMe(await sessionApi.updateMe({ notificationsOn: false })));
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
