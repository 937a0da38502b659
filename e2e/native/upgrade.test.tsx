/** Opens what release 0.1.0 really stored. Its ids are exchanged for this server's, and no more. */
import { openApp } from './support/app';
import { openFirm, type Customer } from './support/firm';
import { phone } from './support/phone';
import { cement } from './support/steps';
import { field, press, see, seeIn, until } from './support/user';
import type { ApiUser } from '../support/apiUser';
import consultant from './releases/0.1.0/consultant.json';
import customer from './releases/0.1.0/customer.json';

const firm = openFirm();

const frozen = {
  closedChat: '01a2e556-5e63-7536-a3e3-5dfed78f6893',
  openChat: '01a2e556-6b45-70a9-953c-c8a4d1d98abb',
  address: '416d0d2f-d8d7-48db-86e0-65c96821958d',
  mason: '67f0175b-5fb5-4027-884d-3ef966f038b1',
  cement: '5ad3504b-45ce-4d1a-a098-c433cd678593',
  brick: '29b0abe3-01c2-419a-8eb1-ff13043dfafd',
};

async function idOf(list: 'listTrades' | 'listMaterials', q: string): Promise<string> {
  return (await firm.operator.call(list, { query: { q } })).items[0]!.id;
}

/** Fills the phone from a fixture, and gives the two chats that it speaks of. */
async function install(fixture: Record<string, string>, owner: ApiUser, her: Customer) {
  const ids: typeof frozen = {
    closedChat: await firm.chatWith(her, 'A leaking roof'),
    openChat: await firm.chatWith(her),
    address: her.addressId,
    mason: await idOf('listTrades', 'Tukang Bangunan'),
    cement: await idOf('listMaterials', 'Semen 40 kg'),
    brick: await idOf('listMaterials', 'Bata merah'),
  };
  await firm.say(firm.consultant, ids.openChat, 'How long is it?');
  const params = { id: ids.closedChat };
  await firm.consultant.call('actOnConsultation', { params, body: { action: 'close' } });

  const { token, user } = JSON.parse(fixture['signedIn:1']!);
  let text = JSON.stringify(fixture).replace(token, owner.token).replaceAll(user.id, owner.user.id);
  for (const name of Object.keys(frozen) as (keyof typeof frozen)[]) {
    text = text.replaceAll(frozen[name], ids[name]);
  }
  for (const [key, value] of Object.entries<string>(JSON.parse(text))) {
    phone.storage.entries.set(key, value);
  }
  return ids;
}

const seeTyped = (label: string, text: string) =>
  until(() => expect(field(label)).toHaveDisplayValue(text));

test("a customer's session, draft, outbox and typed text open whole", async () => {
  const her = await firm.newCustomer();
  const { openChat, closedChat } = await install(customer, her, her);

  await openApp(`chats/${openChat}`);
  await seeTyped('Message', 'And two high');
  await until(async () => {
    expect(await firm.textsIn(openChat)).toEqual(['About nine metres', 'How long is it?']);
  });

  // By now today's release has written its own form, which must hold the same.
  await openApp(`chats/${closedChat}`);
  await seeIn('message', 'Too late for this one');
  await see(/^Not sent\. /);

  await openApp();
  await seeIn('draft-card', 'Mason');
  await press('Continue order');
  await seeTyped('Workers', '2');
  await seeTyped('Days', '3');
  await seeTyped('Job description', 'A leaning wall');
  await see(/^Home · /);
  await see(/6 Jan/);
  phone.system.openLink('renovasi://book/materials');
  await seeTyped(cement, '10');
  // It becomes the order's id, so a submit that 0.1.0 never heard back from is not made twice.
  const { state } = JSON.parse(phone.storage.entries.get(`user:${her.user.id}:draft`)!);
  expect(state.id).toBe('445de92f-a6bb-4c96-9326-2d8e1e3eda35');
});

test("a consultant's unsent plan and typed text open whole", async () => {
  const { openChat } = await install(consultant, firm.consultant, await firm.newCustomer());

  await openApp(`chats/${openChat}`);
  await seeTyped('Message', 'A plan is coming');
  phone.system.openLink(`renovasi://chats/${openChat}/plan`);
  await seeTyped('Days', '12');
  await seeTyped('Red brick', '1,500');
  // Estimated from both measurements.
  await seeTyped(cement, '12');
});
