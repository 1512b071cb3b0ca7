import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchAs, press, world } from './support/app';
import { scriptedGateway } from './support/scriptedGateway';

test('on a phone, the denied-permission banner opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await launchAs(world.company.head, { push: scriptedGateway('denied') });
  await press('Settings');
  await press(/^Notifications are blocked/);
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a tapped alert closes the sheet that was open, which keeps what was typed', async () => {
  const carla = await world.company.client('Carla');
  const { push } = await launchAs(world.company.head);
  await press('Team');
  await press('Invite');
  fireEvent.changeText(await screen.findByLabelText('Email'), 'ann@');

  push.tap(carla.id);
  await screen.findByLabelText('Message');
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Email', { includeHiddenElements: true }).length).toBe(0),
  );
  await press('Back');
  await press('Team');
  await press('Invite');
  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('ann@');
});

test('a burst of events makes an open dashboard fetch once', async () => {
  const { head } = world.company;
  const carla = await world.company.client('Carla');
  let fetches = 0;
  world.intercept = (call, pass) => {
    if (call === 'GET /stats') fetches++;
    return pass();
  };
  const { socket } = await launchAs(head);
  await press('Dashboard');
  await screen.findByRole('button', { name: /^Unassigned\. Unanswered now: 1/ });

  const row = await head.dismiss(carla.id);
  fetches = 0;
  for (let event = 0; event < 100; event++) socket.emit('conversation:updated', row);
  await screen.findByRole('button', { name: /^Unassigned\. Unanswered now: 0/ });
  expect(fetches).toBe(1);
});

test('the Inbox tab carries the server’s count, however few rows are loaded', async () => {
  const { socket } = await launchAs(world.company.head);
  await screen.findByText(/^No conversations yet\.$/);
  socket.emit('inbox:count', { unansweredCount: 1234, countVersion: Number.MAX_SAFE_INTEGER });
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Inbox, 1234 unanswered' })).toHaveTextContent(/999\+/),
  );
});
