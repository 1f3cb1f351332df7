import { buildLogChange } from '@domain/doses/doseLogs';
import type { DoseRecords } from '@domain/doses/listDoses';
import { buildStopChanges } from '@domain/doses/scheduleChanges';
import { listPlanSchedules } from '@domain/doses/schedules';
import { arrangeSyncedPhones } from '@test/arrangeCouple';
import { buildPlanRecords, formatDoseTimes, listJanuaryDoses, plan } from '@test/doseFixtures';
import type { SyncPhone } from '@test/SyncPhone';
import { buildPlanChanges } from './planChanges';
import { createPlanFormSchema, toPlanFormValues, type PlanFormValues } from './planForm';
import type { ScheduleFormValues } from './scheduleForm';

function getDoseRecords({ store }: SyncPhone): DoseRecords {
  return {
    plans: store.getRecords('medicationPlan'),
    schedules: store.getRecords('medicationSchedule'),
    logs: store.getRecords('doseLog'),
  };
}

/** Saves the plan editor's form with `fields` and `scheduleFields` changed. */
function submitPlanForm(
  phone: SyncPhone,
  fields: Partial<PlanFormValues>,
  scheduleFields: Partial<ScheduleFormValues> = {},
): Promise<void> {
  const now = phone.clock.getNow();
  const planSchedules = listPlanSchedules(plan, getDoseRecords(phone).schedules);
  const values = toPlanFormValues(plan, planSchedules, now);
  const output = createPlanFormSchema({ currentDate: '2027-01-11', isNewPlan: false }).parse({
    ...values,
    ...fields,
    schedule: { ...values.schedule, ...scheduleFields },
  });
  const state = { plan, planSchedules, loggedDoseIds: new Set<string>() };
  return phone.saveChanges(buildPlanChanges(output, { storedPlan: plan, state, userId: '', now }));
}

/** Runs two edits a minute apart while neither phone syncs, then syncs both. */
async function editOffline(
  firstEdit: (phone: SyncPhone) => Promise<void>,
  secondEdit: (phone: SyncPhone) => Promise<void>,
): Promise<DoseRecords[]> {
  const { server, phone, partnerPhone } = await arrangeSyncedPhones(buildPlanRecords());
  await firstEdit(phone);
  server.clock.advance(60_000);
  await secondEdit(partnerPhone);
  await partnerPhone.sync();
  await phone.sync();
  await partnerPhone.sync();
  return [getDoseRecords(phone), getDoseRecords(partnerPhone)];
}

function moveTime(time: string, fields: Partial<ScheduleFormValues> = {}) {
  return (phone: SyncPhone) =>
    submitPlanForm(phone, {}, { times: [{ id: 'row', time }], ...fields });
}

function stopPlan(phone: SyncPhone): Promise<void> {
  const { schedules } = getDoseRecords(phone);
  return phone.saveChanges(buildStopChanges(plan, schedules, phone.clock.getNow()));
}

function logFirstDose(phone: SyncPhone): Promise<void> {
  const author = { doneBy: 'user-1', doneAt: '2027-01-11T00:41:00.000Z' };
  const doses = listJanuaryDoses(getDoseRecords(phone), 11, 11).slice(0, 1);
  return phone.saveChanges(doses.map((dose) => buildLogChange(dose, 'done', author)));
}

function renamePlan(phone: SyncPhone): Promise<void> {
  return submitPlanForm(phone, { name: 'Gonal-f pen' });
}

it('resolves two offline changes of the time to one schedule', async () => {
  const phones = await editOffline(moveTime('20:00'), moveTime('22:00'));

  expect(phones.map((records) => formatDoseTimes(listJanuaryDoses(records, 11, 12)))).toEqual([
    ['11 22:00', '12 22:00'],
    ['11 22:00', '12 22:00'],
  ]);
});

it('lets the later of two offline changes from one date win', async () => {
  const fromTomorrow = { effective: 'date', effectiveDate: '2027-01-12' } as const;

  const phones = await editOffline(
    moveTime('20:00', fromTomorrow),
    moveTime('22:00', fromTomorrow),
  );

  expect(phones.map((records) => formatDoseTimes(listJanuaryDoses(records, 12, 12)))).toEqual([
    ['12 22:00'],
    ['12 22:00'],
  ]);
});

it('keeps a log that was made while the partner edited the plan', async () => {
  const phones = await editOffline(logFirstDose, moveTime('22:00', { dose: '75 IU' }));

  const expectedDoses = [{ state: 'done', time: '21:00', dose: '150 IU' }];
  expect(phones.map((records) => listJanuaryDoses(records, 11, 11))).toMatchObject([
    expectedDoses,
    expectedDoses,
  ]);
});

it("keeps the partner's dose change when the plan is renamed offline", async () => {
  const phones = await editOffline(
    (phone) => submitPlanForm(phone, {}, { dose: '75 IU' }),
    renamePlan,
  );

  const expectedDoses = [{ dose: '75 IU', plan: { name: 'Gonal-f pen' } }];
  expect(phones.map((records) => listJanuaryDoses(records, 11, 11))).toMatchObject([
    expectedDoses,
    expectedDoses,
  ]);
});

it("keeps the partner's stop when the plan is renamed offline", async () => {
  const phones = await editOffline(stopPlan, renamePlan);

  expect(phones.map((records) => listJanuaryDoses(records, 11, 20))).toEqual([[], []]);
});

it('stays stopped although the other phone had planned a later change', async () => {
  const planChange = moveTime('20:00', { effective: 'date', effectiveDate: '2027-01-15' });

  const phones = await editOffline(planChange, stopPlan);

  expect(phones.map((records) => listJanuaryDoses(records, 11, 20))).toEqual([[], []]);
});

it('does not double a logged dose whose time both partners added', async () => {
  const times = ['21:00', '11:00'].map((time) => ({ id: time, time }));
  const addTime = (phone: SyncPhone) => submitPlanForm(phone, {}, { times });
  const addTimeAndLog = async (phone: SyncPhone) => {
    await addTime(phone);
    await logFirstDose(phone);
  };

  const phones = await editOffline(addTimeAndLog, addTime);

  const expectedDoses = [
    { time: '11:00', state: 'done' },
    { time: '21:00', state: 'pending' },
  ];
  expect(phones.map((records) => listJanuaryDoses(records, 11, 11))).toMatchObject([
    expectedDoses,
    expectedDoses,
  ]);
});
