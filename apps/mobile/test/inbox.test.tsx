import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as followUps from '@/stores/conversation/followUps';
import { knownRow, useInbox } from '@/stores/inbox/inbox';
import { cutNetwork, findRow, launchAs, press, world } from './support/app';

async function headWithClients(...names: string[]) {
  const { company } = world;
  const clients = [];
  for (const name of names) clients.push(await company.client(name));
  const phone = await launchAs(company.head);
  await waitFor(() => expect(phone.push.tray.size).toBe(names.length));
  return { ...phone, clients, head: company.head };
}

test('rows tell a reply from "No reply needed" and from a reply that was not delivered', async () => {
  const { company } = world;
  const [carla, dora, emil] = [
    await company.client('Carla'),
    await company.client('Dora'),
    await company.client('Emil'),
  ];
  await company.head.reply(carla.id, 'Hi');
  await company.head.dismiss(dora.id);
  await company.standIn.script(company.messenger, ['permanent']);
  await company.head.reply(emil.id, 'Hi');

  await launchAs(company.head);

  expect(await findRow('Carla', 'Answered')).not.toHaveTextContent(/Unanswered|No reply needed/);
  expect(await findRow('Dora')).toHaveTextContent(/No reply needed/);
  expect(await findRow('Emil', 'Unanswered for less than a minute')).toHaveTextContent(/Not delivered/);
});

test('one event renders one row', async () => {
  const { socket, clients, head } = await headWithClients('Carla', 'Dora', 'Emil');
  await findRow('Emil');
  await clients[1].write('Still there?');
  const row = await head.row(clients[1].id);
  const rowRenders = jest.spyOn(followUps, 'useFollowUp');

  socket.emit('conversation:updated', row);

  await findRow('Dora', 'Still there');
  expect(rowRenders.mock.calls.map(([{ contact }]) => contact.name)).toEqual(['Dora']);
  rowRenders.mockRestore();
});

test('neither a late event nor a slow page puts an older row back', async () => {
  const { socket, clients, head } = await headWithClients('Carla');
  const [carla] = clients;
  await head.dismiss(carla.id);
  const dismissed = await head.row(carla.id);
  world.intercept = async (call, pass) => {
    const slowAnswer = await pass();
    if (call === 'GET /conversations') {
      await carla.write('Wait, one more thing');
      socket.emit('conversation:updated', await head.row(carla.id));
    }
    return slowAnswer;
  };

  await press('Refresh');
  await findRow('Carla', 'one more thing');
  await screen.findByRole('button', { name: 'Refresh', disabled: false });
  socket.emit('conversation:updated', dismissed);

  expect(await findRow('Carla')).toHaveTextContent(/Unanswered/);
});

test('the count follows the highest count version, onto the app icon too', async () => {
  const { socket, push } = await headWithClients('Carla');

  socket.emit('inbox:count', { unansweredCount: 7, countVersion: 1001 });
  socket.emit('inbox:count', { unansweredCount: 6, countVersion: 1000 });

  expect(await screen.findByText('7 unanswered')).toBeOnTheScreen();
  expect(push.state.badge).toBe(7);
});

test('a list that could not be fetched says so, and is never shown as empty', async () => {
  await world.company.client('Carla');
  world.intercept = (call, pass) =>
    call === 'GET /conversations' ? Promise.reject(new Error('Lost')) : pass();
  await launchAs(world.company.head);

  await screen.findByText(/The server did not answer/);
  expect(screen.queryByText(/No conversations yet/)).toBeNull();

  world.intercept = (_call, pass) => pass();
  expect(await findRow('Carla')).toBeOnTheScreen();
});

test('a handover of thousands of clients redraws the list a few times, and loses none', async () => {
  const { socket, clients, head } = await headWithClients('Carla');
  const row = await head.row(clients[0].id);
  const ids = Array.from({ length: 4760 }, (_, index) => `client-${index}`);
  // The server would refuse these invented clients' histories.
  cutNetwork();
  let redraws = 0;
  const stop = useInbox.subscribe(({ data }, before) => void (redraws += Number(data !== before.data)));

  act(() => {
    for (const id of ids) socket.emit('conversation:updated', { ...row, id });
    socket.emit('conversation:removed', { conversationId: ids[4000], version: row.version + 1 });
    socket.emit('conversation:updated', { ...row, id: ids[4000] });
    expect([knownRow(ids[4759])?.id, knownRow(ids[4000])]).toEqual([ids[4759], undefined]);
  });

  await waitFor(() => expect(useInbox.getState().ids).toHaveLength(4760));
  stop();
  expect(redraws).toBeLessThan(20);
});

test('a keystroke in the search field renders no row, and a word is searched for once', async () => {
  await headWithClients('Carla', 'Dora');
  await findRow('Dora');
  const calls = [];
  world.intercept = (call, pass) => (calls.push(call), pass());
  const rowRenders = jest.spyOn(followUps, 'useFollowUp');

  for (const typed of ['c', 'ca', 'car']) fireEvent.changeText(screen.getByLabelText('Search'), typed);

  expect(rowRenders).not.toHaveBeenCalled();
  rowRenders.mockRestore();
  await findRow('Carla', '\\+\\d+');
  expect(calls.filter((call) => call === 'GET /search')).toHaveLength(1);
});
