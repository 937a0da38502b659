import { randomUUID } from 'node:crypto';

import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import { App } from '../../App';
import * as bubbles from '../../src/components/chat/Bubble';
import { demoPhones, signInToDemo, type ApiUser } from '../support/apiUser';
import { createDataDir, startServerProcess, type ServerProcess } from '../support/serverProcess';
import { phone } from './support/phone';

configure({ asyncUtilTimeout: 30_000 });

let data: Awaited<ReturnType<typeof createDataDir>>;
let server: ServerProcess;
let customer: ApiUser;
let consultant: ApiUser;
let id: string;

beforeAll(async () => {
  data = await createDataDir();
  server = await startServerProcess('demo', { DATA_DIR: data.path });
  phone.network.connectTo(server.url);
  customer = await signInToDemo(server.url, '+6281200000010');
  consultant = await signInToDemo(server.url, demoPhones.consultant);
});

beforeEach(async () => {
  ({ id } = await customer.call('createConsultation', { body: { topic: 'A garden wall' } }));
  await consultant.call('actOnConsultation', { params: { id }, body: { action: 'claim' } });
});

afterAll(async () => {
  await server.stop();
  await data.remove();
});

async function launch({ token, user }: ApiUser, path: string) {
  phone.storage.entries.set('signedIn:1', JSON.stringify({ token, user }));
  phone.system.launchUrl = `renovasi://${path}`;
  await render(<App />);
}

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function consultantSays(...texts: string[]) {
  const socket = await consultant.connect();
  for (const text of texts) {
    await socket.call('message:send', { clientId: randomUUID(), consultationId: id, text });
  }
  socket.close();
}

async function storedMessages() {
  return (await customer.call('listMessages', { params: { id }, query: { afterSeq: 0 } })).items;
}

test('a message written offline outlives a restart, and is sent once on reconnecting', async () => {
  await launch(customer, `chats/${id}`);
  await screen.findByText('No messages yet');
  await act(async () => phone.network.goOffline());
  await type('Message', 'Written in a tunnel');
  await press('Send');
  await screen.findByLabelText('Pending');
  await waitFor(() =>
    expect([...phone.storage.entries.values()].join()).toContain('A garden wall'),
  );

  await screen.unmount();
  await launch(customer, `chats/${id}`);
  await screen.findByLabelText('Pending');
  await act(async () => phone.network.goOnline());

  await screen.findByLabelText('Sent');
  expect(await storedMessages()).toMatchObject([{ text: 'Written in a tunnel' }]);
});

test('typing redraws no bubble, and a new message only its own', async () => {
  const Bubble = jest.spyOn(bubbles, 'Bubble');
  const drawn = () => new Set(Bubble.mock.calls.map(([{ message }]) => message.text));
  await consultantSays('One', 'Two', 'Three');
  await launch(customer, `chats/${id}`);
  await screen.findByText('Three');
  expect(drawn()).toEqual(new Set(['One', 'Two', 'Three']));

  Bubble.mockClear();
  await type('Message', 'Four');
  expect(drawn()).toEqual(new Set());

  await press('Send');
  await screen.findByLabelText('Sent');
  await act(() => consultantSays('Five'));
  await screen.findByText('Five');
  expect(drawn()).toEqual(new Set(['Four', 'Five']));
  Bubble.mockRestore();
});

test('measurements outlive a restart, and are sent as a priced plan', async () => {
  const jobs = { 'Half-brick red-brick wall': '20', 'Plaster 1:4, 15 mm (one face)': '40' };
  await launch(consultant, `chats/${id}`);
  await press('Write a plan');
  await press('Add jobs');
  for (const name of Object.keys(jobs))
    await fireEvent.press(screen.getByRole('checkbox', { name }));
  await press('Add 2 jobs');
  for (const [job, area] of Object.entries(jobs)) {
    await fireEvent.changeText(within(screen.getByLabelText(job)).getByLabelText('Area'), area);
  }

  await screen.unmount();
  await launch(consultant, `chats/${id}`);
  await press('Continue the unsent plan');
  expect(await screen.findByTestId('running-total')).toHaveTextContent('Rp5,703,200');
  await press('Send plan');
  await press('Share plan');

  const materials = [{ quantity: 1_439 }, { quantity: 12 }, { quantity: 2 }];
  expect(await storedMessages()).toMatchObject([{ plan: { workerCount: 2, days: 10, materials } }]);
  expect(phone.system.shared).toEqual([expect.stringContaining('Estimated total: Rp5,703,200')]);
});
