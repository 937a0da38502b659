import { randomUUID } from 'node:crypto';

import { dateIn, type EndpointName, type SocketCalls } from '#contract';

import { plainImage, type LooseRequest } from '.';
import type { Firm } from './firm';

/** Marks everything that the owner wrote, so that a leak shows in any answer. */
export const secret = 'RAHASIA';

export type Scene = Awaited<ReturnType<typeof setScene>>;

let serial = 0;
const nextPhone = () => `+6281355${String(++serial).padStart(6, '0')}`;

/**
 * A customer with one record of every kind, everyone who might ask for them, and for each endpoint
 * and socket call a request that succeeds when the right person sends it.
 */
export async function setScene({ server, operator, trade, cement, hire, addCustomer }: Firm) {
  const owner = await addCustomer({ name: `Ibu ${secret}` });
  const [consultant, formerConsultant, otherConsultant, deactivated] = [
    await server.signIn('consultant'),
    await server.signIn('consultant'),
    await server.signIn('consultant'),
    await server.signIn('operator'),
  ];
  const otherCustomer = await addCustomer();
  const colleague = await server.signIn('operator');
  await operator.call('updateStaff', {
    params: { id: deactivated.user.id },
    body: { active: false },
  });

  await operator.call('createMaterial', {
    body: { name: `Kran ${randomUUID()}`, unit: 'buah', priceIdr: 1, category: 'Pipa' },
  });

  const address = { label: secret, line: secret, city: 'Jakarta', lat: -6, lng: 107 };
  const addressId = (await owner.call('createAddress', { body: address })).id;
  const photoUrl = await owner.uploadPhoto();
  const order = { ...owner.input, addressId, description: secret, photoUrls: [photoUrl] };
  const unpaid = await owner.book('confirmed', order);
  const withProof = await owner.book('confirmed', order);
  const payment = await owner.sendProof(withProof);

  const finished = await owner.book('paid', order);
  const today = dateIn(finished.timeZone, server.services.clock.now());
  await operator.act(finished, { action: 'reschedule', startDate: today });
  await operator.act(finished, { action: 'start' });
  await owner.act(finished, { action: 'complete' });
  const onFinished = { params: { id: finished.id } };
  const note = () => ({ id: randomUUID(), text: secret });
  await operator.call('postReport', { ...onFinished, body: note() });
  const problem = await owner.call('reportProblem', { ...onFinished, body: note() });

  const chat = await owner.call('createConsultation', { body: { topic: 'Dapur', addressId } });
  const inChat = { params: { id: chat.id } };
  await formerConsultant.call('actOnConsultation', { ...inChat, body: { action: 'claim' } });
  await formerConsultant.call('actOnConsultation', { ...inChat, body: { action: 'release' } });
  await consultant.call('actOnConsultation', { ...inChat, body: { action: 'claim' } });
  const job = { tradeId: trade.id, workerCount: 1, days: 2, materials: order.materials };
  const planInput = { ...job, consultationId: chat.id, notes: secret };
  const plan = await consultant.call('createPlan', { body: planInput });

  const name = `Baru ${++serial}`;
  const newPackage = { name, description: name, priceIdr: 1 };
  const newCity = { name, lat: 1, lng: 100, timeZone: 'Asia/Jakarta' } as const;
  const premium = await operator.call('createPackage', {
    body: { ...newPackage, name: `${name}a` },
  });
  const city = await operator.call('createCity', { body: { ...newCity, name: `${name}a` } });
  const newCommonJob = { name, jobs: [{ tradeId: trade.id, workerCount: 1, days: 1 }] };
  const commonJob = await operator.call('createCommonJob', {
    body: { ...newCommonJob, name: `${name}a` },
  });
  const worker = await hire();
  const spell = { from: '2027-04-01', to: '2027-04-02' };
  const image = { name: 'a.jpg', bytes: await plainImage().jpeg().toBuffer() };
  const priceList = { name: 'a.csv', bytes: Buffer.from(`Nama,Satuan,Harga\n${name}b,sak,500\n`) };
  const link = new URL(photoUrl, server.url);
  const page = { query: { limit: 200 } };
  const search = { query: { limit: 200, q: 'a' } };
  const [signingIn, movingTo] = [nextPhone(), nextPhone()];
  for (const phone of [signingIn, movingTo])
    await server.anonymous.call('requestCode', { body: { phone } });

  const requests: Record<EndpointName, LooseRequest> = {
    checkHealth: {},
    getServerInfo: {},
    uploadPhoto: { file: image },
    getPhoto: {
      params: { id: link.pathname.split('/').at(-1)! },
      query: Object.fromEntries(link.searchParams),
    },
    listNotifications: page,
    markNotificationsRead: {},
    getBadges: {},
    findErasedCustomers: { query: { ids: otherCustomer.user.id } },

    requestCode: { body: { phone: nextPhone(), language: 'id' } },
    verifyCode: { body: { phone: signingIn, code: server.codes.get(signingIn) } },
    signOut: {},
    getMe: {},
    updateMe: { body: { name, pushToken: name, notificationsEnabled: true, language: 'id' } },
    previewDeletion: {},
    deleteMe: { body: { refundAccount: { bank: name, holder: name, number: '1234567' } } },
    listAddresses: page,
    createAddress: { body: { ...address, label: name, line: name, directions: name } },
    updateAddress: { params: { id: addressId }, body: { label: name, lat: 1 } },
    deleteAddress: { params: { id: addressId } },
    signOutOthers: {},
    changePhone: { body: { phone: movingTo, code: server.codes.get(movingTo) } },
    listCustomers: search,
    getCustomer: { params: { id: otherCustomer.user.id } },
    blockCustomer: { params: { id: otherCustomer.user.id }, body: { isBlocked: true } },
    moveCustomer: { params: { id: otherCustomer.user.id }, body: { phone: nextPhone() } },
    listStaff: search,
    addStaff: { body: { phone: nextPhone(), name, role: 'consultant' } },
    updateStaff: { params: { id: otherConsultant.user.id }, body: { name, active: true } },

    listTrades: search,
    createTrade: {
      body: { name, nameEn: name, dayRateIdr: 1, icon: 'wall', normTrades: ['tiler'] },
    },
    updateTrade: { params: { id: trade.id }, body: { nameEn: name } },
    listMaterials: {
      query: { ...search.query, category: 'a', linked: true, includeInactive: false },
    },
    createMaterial: {
      body: { name, unit: 'kg', priceIdr: 1, normLink: { normMaterial: 'sand', unitHolds: 1 } },
    },
    updateMaterial: { params: { id: cement.id }, body: { category: name } },
    listCommonJobs: search,
    createCommonJob: { body: newCommonJob },
    updateCommonJob: { params: { id: commonJob.id }, body: { otherWords: name } },
    listPackages: search,
    createPackage: { body: newPackage },
    updatePackage: { params: { id: premium.id }, body: { priceIdr: 2 } },
    listWorkers: search,
    createWorker: { body: { name, tradeId: trade.id, phone: nextPhone(), city: 'Jakarta' } },
    updateWorker: { params: { id: worker.id }, body: { city: name, tradeId: trade.id } },
    getSchedule: { query: { from: '2027-03-01' } },
    listTimeOff: { params: { id: worker.id } },
    previewTimeOff: { params: { id: worker.id }, query: spell },
    addTimeOff: { params: { id: worker.id }, body: { ...spell, jobs: [] } },
    removeTimeOff: { params: { id: worker.id }, query: spell },
    switchEntries: { body: { kind: 'workers', ids: [worker.id], active: true } },
    listCities: search,
    createCity: { body: newCity },
    updateCity: { params: { id: city.id }, body: { lat: 2 } },
    listCategories: {},
    listCategoryDetails: {},
    updateCategory: { body: { name: 'Pipa', nameEn: name, drawing: 'tap', tradeIds: [trade.id] } },
    arrangeTrades: { body: { ids: [trade.id] } },
    importPriceList: { query: { apply: true }, body: { priceColumn: 2 }, file: priceList },
    getSettings: {},
    updateSettings: { body: { supportPhone: nextPhone() } },
    getSetupChecklist: {},

    createBooking: {
      body: { ...order, id: randomUUID(), planId: plan.id, premiumPackageId: premium.id },
    },
    listBookings: { query: { limit: 200, status: 'confirmed', q: 'ibu' } },
    countBookings: {},
    getWorker: { params: { id: worker.id } },
    getDaysWorked: { query: { from: '2027-03-01', to: '2027-03-31', workerId: worker.id } },
    exportDaysWorked: { query: { from: '2027-03-01', to: '2027-03-31' } },
    exportDaysWorkbook: { query: { from: '2027-03-01', to: '2027-03-31' } },
    exportBookings: { query: { from: '2027-01-01', to: '2027-12-31' } },
    exportWorkbook: { query: { from: '2027-01-01', to: '2027-12-31' } },
    getBooking: { params: { id: unpaid.id } },
    getBookingDocument: { params: { id: unpaid.id } },
    actOnBooking: { params: { id: unpaid.id }, body: { action: 'cancel', reason: name } },
    listCrewOptions: { params: { id: unpaid.id }, query: { limit: 5, startDate: '2027-04-01' } },
    suggestCrews: { params: { id: unpaid.id } },
    listDeliveries: {},
    findBookingsOnDates: { query: { from: '2027-01-01', to: '2027-12-31' } },
    previewChange: { params: { id: unpaid.id }, body: { startDate: '2027-04-01' } },
    addPayment: { params: { id: unpaid.id }, body: { proofUrl: await owner.uploadPhoto() } },
    decidePayment: {
      params: { id: withProof.id, paymentId: payment.id },
      body: { status: 'rejected', note: name, receivedIdr: 1 },
    },
    postReport: { ...onFinished, body: { ...note(), jobId: finished.jobs[0]!.id } },
    listReports: { ...onFinished, ...page },
    // Without a photo, since an operator may send it too, and cannot attach hers.
    reportProblem: { ...onFinished, body: note() },
    listProblems: { ...onFinished, ...page },
    actOnProblem: {
      params: { id: finished.id, problemId: problem.id },
      body: { action: 'resolveProblem', ...note(), version: 0, creditIdr: 1 },
    },

    createConsultation: { body: { id: randomUUID(), topic: name } },
    listConsultations: page,
    getConsultation: inChat,
    actOnConsultation: { ...inChat, body: { action: 'close' } },
    listMessages: { ...inChat, query: { limit: 200, afterSeq: 0 } },
    markChatRead: { ...inChat, body: { seq: 1 } },
    createPlan: { body: { ...planInput, id: randomUUID() } },
    withdrawPlan: { params: { id: plan.id } },
    getPlan: { params: { id: plan.id } },
    getPlanDocument: { params: { id: plan.id } },
    revisePlan: { params: { id: plan.id }, body: { ...job, days: 3 } },
  };

  const socketCalls: { [Name in keyof SocketCalls]: SocketCalls[Name]['payload'] } = {
    join: chat.id,
    'message:send': { clientId: randomUUID(), consultationId: chat.id, text: secret },
  };

  return {
    people: {
      nobody: server.anonymous,
      deactivated,
      owner,
      otherCustomer,
      consultant,
      formerConsultant,
      otherConsultant,
      operator: colleague,
    },
    records: { addressId, photoUrl, unpaid, withProof, finished, payment, chat, plan },
    requests,
    socketCalls,
  };
}
