import { accountService } from '@api/services/accountService';
import { coupleService } from '@api/services/coupleService';
import { inviteService } from '@api/services/inviteService';
import { buildCost, buildCycle, buildVisit } from '../factories';
import { connectPhone, realBackend, signUp, signUpCouple, type TestUser } from './backends';
import { dumpDatabase, restoreDatabase } from './environment';

const cycle = buildCycle({ id: 'cycle-1', label: 'First' });

async function arrangeCouplePhones() {
  const { patient, partner } = await signUpCouple(realBackend);
  const phone = await connectPhone(patient);
  await phone.createRecords([cycle]);
  await phone.sync();
  return { patient, partner, phone, partnerPhone: await connectPhone(partner) };
}

async function readServer(user: TestUser) {
  return (await connectPhone(user)).store;
}

describe('leaving a couple', () => {
  test('edits queued before an unlink land in no couple', async () => {
    const { patient, partner, partnerPhone } = await arrangeCouplePhones();
    await partnerPhone.createRecords([buildCost()]);
    await coupleService.unlinkCouple(patient.client);

    await partnerPhone.sync();

    expect((await readServer(patient)).getRecords('cost')).toEqual([]);
    expect((await readServer(partner)).getRecords('cost')).toEqual([]);
  });

  test('edits in flight during an unlink land in no couple', async () => {
    const { patient, partner, partnerPhone } = await arrangeCouplePhones();
    await partnerPhone.createRecords([buildCost()]);
    partnerPhone.beforeNextBatch = () => coupleService.unlinkCouple(patient.client);

    await partnerPhone.sync();

    expect((await readServer(patient)).getRecords('cost')).toEqual([]);
    expect((await readServer(partner)).getRecords('cost')).toEqual([]);
  });

  test('queued edits do not land in a couple that the member joins before a sync', async () => {
    const { patient, partner, partnerPhone } = await arrangeCouplePhones();
    await partnerPhone.createRecords([buildCost()]);
    await coupleService.unlinkCouple(patient.client);
    const other = await signUp(realBackend);
    const { code } = await inviteService.createInvite(other.client, { inviterRole: 'patient' });
    await inviteService.joinCouple(partner.client, code, { soloData: null });

    await partnerPhone.sync();

    expect((await readServer(other)).getRecords('cost')).toEqual([]);
  });

  test("the departing member's phone holds no record and no reminder", async () => {
    const { patient, partnerPhone } = await arrangeCouplePhones();
    const reminder = { id: 'dose', title: '', body: '', doseId: null, isTimeSensitive: false };
    await partnerPhone.notifications.schedule({ ...reminder, triggerAt: 0 });
    await coupleService.unlinkCouple(patient.client);

    await partnerPhone.sync();

    expect([...partnerPhone.storage.values.values()].join()).not.toContain('cycle-1');
    expect(partnerPhone.notifications.scheduled).toEqual([]);
  });

  test('edits queued before an account deletion never land', async () => {
    const { patient, partner, partnerPhone } = await arrangeCouplePhones();
    await partnerPhone.createRecords([buildCost()]);
    await accountService.deleteAccount(partner.client);

    await expect(partnerPhone.sync()).rejects.toMatchObject({ code: 'account_deleted' });

    expect((await readServer(patient)).getRecords('cost')).toEqual([]);
  });

  test('a patient who joined with her records keeps them when the inviter unlinks', async () => {
    const [inviter, patient] = [await signUp(realBackend), await signUp(realBackend)];
    const phone = await connectPhone(patient);
    await phone.createRecords([cycle, buildVisit()]);
    await phone.sync();
    const { code } = await inviteService.createInvite(inviter.client, { inviterRole: 'partner' });
    await inviteService.joinCouple(patient.client, code, { soloData: 'bring' });

    await coupleService.unlinkCouple(inviter.client);
    await phone.sync();

    expect(phone.store.getRecords('visit')).toMatchObject([{ cycleId: 'cycle-1' }]);
  });
});

describe('a restore from a backup', () => {
  /** `phone` has synced a cost that the restore loses. */
  async function arrangeRestore() {
    const arranged = await arrangeCouplePhones();
    const dump = dumpDatabase();
    await arranged.phone.createRecords([buildCost({ id: 'after-dump' })]);
    await arranged.phone.sync();
    restoreDatabase(dump);
    return arranged;
  }

  test('a phone that synced after the dump converges, although revisions are reused', async () => {
    const { phone, partnerPhone } = await arrangeRestore();
    await partnerPhone.createRecords([buildCost({ id: 'after-restore' })]);
    await partnerPhone.sync();

    await phone.sync();

    expect(phone.store.getRecords('cost')).toMatchObject([{ id: 'after-restore' }]);
  });

  test('the queue is kept, and an edit of a lost record creates it again', async () => {
    const { partner, phone } = await arrangeRestore();
    await phone.updateRecord('cycle', 'cycle-1', { label: 'Queued' });
    await phone.updateRecord('cost', 'after-dump', { note: 'Queued' });

    await phone.sync();

    const server = await readServer(partner);
    expect(server.getRecords('cycle')).toMatchObject([{ label: 'Queued' }]);
    expect(server.getRecords('cost')).toMatchObject([{ id: 'after-dump', note: 'Queued' }]);
  });
});
