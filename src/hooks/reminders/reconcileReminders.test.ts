import type { DoseLog, MedicationPlan, MedicationSchedule } from '@domain/records';
import { buildDoseLog, buildMedicationPlan, buildMedicationSchedule } from '@test/factories';
import { FakeLocale } from '@test/fakes/deviceFakes';
import { FakeClock } from '@test/fakes/FakeClock';
import { FakeNotifications } from '@test/fakes/FakeNotifications';
import { reconcileReminders } from './reconcileReminders';

const THREE_TIMES = ['08:00', '14:00', '20:00'].map((time, index) => ({ id: `t${index}`, time }));
const EIGHT_WEEKS = { times: THREE_TIMES, endDate: '2027-03-07' };
const ONCE = { endDate: '2027-01-11' };

interface Arrangement {
  plan?: Partial<MedicationPlan>;
  schedules?: Partial<MedicationSchedule>[];
  logs?: DoseLog[];
  showsMedicineNames?: boolean;
  isAccountErased?: () => boolean;
}

let clock: FakeClock;
let locale: FakeLocale;
let notifications: FakeNotifications;

beforeEach(() => {
  clock = new FakeClock('2027-01-11T09:41:00+09:00');
  locale = new FakeLocale();
  notifications = new FakeNotifications();
});

/** By default the plan has one dose, today at 21:00. */
function reconcile({
  plan,
  schedules = [ONCE],
  logs = [],
  showsMedicineNames = false,
  isAccountErased = () => false,
}: Arrangement = {}): Promise<void> {
  const plans = [buildMedicationPlan({ id: 'plan-1', ...plan })];
  const records = { plans, schedules: schedules.map(buildMedicationSchedule), logs };
  return reconcileReminders(
    { clock, locale, notifications },
    { records, ownPlans: plans, showsMedicineNames, isAccountErased },
  );
}

/** The trigger times in Tokyo, as `MM-DD HH:mm`. */
function listTriggerTimes(): string[] {
  return notifications.scheduled
    .map(({ triggerAt }) => new Date(triggerAt + 9 * 3_600_000).toISOString())
    .map((text) => `${text.slice(5, 10)} ${text.slice(11, 16)}`)
    .sort();
}

/** Moves the clock, and displays the notifications that fire until then. */
function advanceTo(instant: string): void {
  clock.setNow(instant);
  const hasFired = ({ triggerAt }: { triggerAt: number }) => triggerAt <= Date.parse(instant);
  notifications.displayed.push(...notifications.scheduled.filter(hasFired));
  notifications.scheduled = notifications.scheduled.filter((entry) => !hasFired(entry));
}

describe('content', () => {
  it('names no medicine by default', async () => {
    await reconcile();

    expect(notifications.scheduled).toMatchObject([
      {
        title: 'Time for your 21:00 medicine',
        body: 'Open Tomoni to see the dose and check it off.',
        doseId: 'plan-1:2027-01-11:time-1',
        triggerAt: Date.parse('2027-01-11T21:00:00+09:00'),
      },
    ]);
  });

  it('names the medicine once the user turns that on', async () => {
    await reconcile();

    await reconcile({ showsMedicineNames: true });

    expect(notifications.scheduled.map(({ body }) => body)).toEqual([
      'Gonal-f 150 IU\nOpen Tomoni to see the dose and check it off.',
    ]);
  });

  it('keeps the instant of a Tokyo plan on a phone in Honolulu', async () => {
    locale.timeZone = 'Pacific/Honolulu';

    await reconcile();

    expect(notifications.scheduled).toMatchObject([
      {
        title: 'Time for your 21:00 Japan time (2:00 here) medicine',
        triggerAt: Date.parse('2027-01-11T12:00:00Z'),
      },
    ]);
  });
});

describe('times', () => {
  it('leaves one alarm, at 17:50, after a move from 16:00', async () => {
    const original = { ...ONCE, times: [{ id: 'time-1', time: '16:00' }] };
    const effectiveAt = clock.getNow().toISOString();
    const moved = { ...ONCE, effectiveAt, times: [{ id: 'time-1', time: '17:50' }] };
    await reconcile({ schedules: [original] });

    await reconcile({ schedules: [original, moved] });

    expect(listTriggerTimes()).toEqual(['01-11 17:50']);
  });

  it('reminds of a time-critical dose twice before and twice after', async () => {
    await reconcile({ plan: { isTimeCritical: true } });

    expect(listTriggerTimes()).toEqual([
      '01-11 20:00',
      '01-11 20:50',
      '01-11 21:00',
      '01-11 21:10',
      '01-11 21:20',
    ]);
  });

  it('asks, and does not order, after a time-critical dose was due', async () => {
    clock.setNow('2027-01-11T21:15:00+09:00');

    await reconcile({ plan: { isTimeCritical: true } });

    expect(notifications.scheduled).toMatchObject([
      { title: 'Did you take your 21:00 medicine?', isTimeSensitive: true },
    ]);
  });

  it('schedules a dose that is a year away', async () => {
    await reconcile({ schedules: [{ startDate: '2028-01-20', endDate: '2028-01-20' }] });

    expect(listTriggerTimes()).toEqual(['01-20 21:00']);
  });

  it('does not repeat a reminder that has fired', async () => {
    await reconcile();
    advanceTo('2027-01-11T21:00:00+09:00');

    await reconcile();

    expect(notifications.scheduled).toEqual([]);
  });

  it('keeps a reminder that the system has yet to deliver', async () => {
    await reconcile();
    clock.setNow('2027-01-11T21:05:00+09:00');

    await reconcile();

    expect(listTriggerTimes()).toEqual(['01-11 21:00']);
  });
});

describe('window', () => {
  it('schedules 50 notifications for three doses a day over eight weeks', async () => {
    await reconcile({ schedules: [EIGHT_WEEKS] });

    expect(notifications.scheduled).toHaveLength(50);
  });

  it('asks to open the app at the time of the first dose that does not fit', async () => {
    await reconcile({ schedules: [EIGHT_WEEKS] });

    expect(notifications.scheduled.at(-1)).toMatchObject({
      title: 'Open Tomoni to keep your reminders going',
      triggerAt: Date.parse('2027-01-27T20:00:00+09:00'),
    });
  });

  it('refills as reminders fire', async () => {
    await reconcile({ schedules: [EIGHT_WEEKS] });
    advanceTo('2027-01-21T09:41:00+09:00');

    await reconcile({ schedules: [EIGHT_WEEKS] });

    const times = listTriggerTimes();
    expect([times.length, times[0], times.at(-1)]).toEqual([50, '01-21 14:00', '02-06 20:00']);
  });

  it('uses the last slot for a dose when exactly 50 remain', async () => {
    await reconcile({ schedules: [{ endDate: '2027-03-01' }] });

    expect(notifications.scheduled.filter(({ doseId }) => doseId !== null)).toHaveLength(50);
  });

  it('fills the window for an open-ended plan with a long interval', async () => {
    await reconcile({ schedules: [{ intervalDays: 90 }] });

    expect(notifications.scheduled).toHaveLength(50);
  });
});

describe('displayed notifications', () => {
  const push = {
    id: 'push:plan-1:2027-01-11:time-1',
    title: 'Push',
    body: '',
    doseId: 'plan-1:2027-01-11:time-1',
    isTimeSensitive: false,
  };

  beforeEach(async () => {
    await reconcile();
    advanceTo('2027-01-11T21:05:00+09:00');
    await notifications.display(push);
  });

  it('stay while their dose is pending', async () => {
    await reconcile();

    expect(notifications.displayed).toHaveLength(2);
  });

  it('are cancelled once their dose is logged', async () => {
    await reconcile({ logs: [buildDoseLog()] });

    expect(notifications.displayed).toEqual([]);
  });
});

describe('writes', () => {
  it('writes nothing when nothing differs', async () => {
    await reconcile({ schedules: [EIGHT_WEEKS] });
    const writes = [jest.spyOn(notifications, 'schedule'), jest.spyOn(notifications, 'cancel')];

    await reconcile({ schedules: [EIGHT_WEEKS] });

    expect(writes.flatMap((write): unknown[] => write.mock.calls)).toEqual([]);
  });

  it('applies overlapping calls in order', async () => {
    await Promise.all([reconcile(), reconcile({ logs: [buildDoseLog()] })]);

    expect(notifications.scheduled).toEqual([]);
  });

  it('schedules the other reminders when one write fails', async () => {
    jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Write failed.'));

    await expect(reconcile({ schedules: [{ endDate: '2027-01-12' }] })).rejects.toThrow();

    expect(listTriggerTimes()).toEqual(['01-12 21:00']);
  });

  it('leaves nothing scheduled when a sign-out happens during the call', async () => {
    let isErased = false;
    jest.spyOn(notifications, 'getScheduled').mockImplementation(() => {
      isErased = true;
      return Promise.resolve([]);
    });

    await reconcile({ isAccountErased: () => isErased });

    expect(notifications.scheduled).toEqual([]);
  });
});
