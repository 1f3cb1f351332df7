import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { RecordType, SyncRecord } from '@domain/records';
import {
  buildCost,
  buildCycle,
  buildFollicle,
  buildLabValue,
  buildSemenAnalysis,
  buildVisit,
} from '@test/factories';
import { openScreen, renderApp, type TestApp } from '@test/renderApp';
import { chooseOption, fillField, pickDateTime, pressButton, runAndFlush } from '@test/userActions';

const cycle = buildCycle({ id: 'cycle-1' });
const visit = buildVisit({ id: 'visit-1', clinic: 'Sakura Clinic', endometriumMm: 6.8 });
const follicle = buildFollicle({ side: 'left', sizeMm: 14 });

async function openNewVisit(records: SyncRecord[] = []) {
  const app = await renderApp({ records: [cycle, ...records] });
  openScreen('VisitEditor', {});
  return app;
}

async function openStoredVisit(children: SyncRecord[] = []) {
  const app = await renderApp({ records: [cycle, visit, ...children] });
  openScreen('VisitEditor', { visitId: visit.id });
  return app;
}

async function expectRecords(
  { server, user }: TestApp,
  recordType: RecordType,
  expected: object[],
) {
  await waitFor(() => expect(server.getRecords(user, recordType)).toMatchObject(expected));
}

it('saves a new visit in the active cycle, dated today', async () => {
  const app = await openNewVisit();

  await fillField('Lining', '８．４');
  await pressButton('Save visit');

  await expectRecords(app, 'visit', [
    { cycleId: 'cycle-1', date: '2027-01-11', endometriumMm: 8.4 },
  ]);
});

it('starts with the clinic of the latest visit', async () => {
  await openNewVisit([visit]);

  expect(await screen.findByLabelText('Clinic')).toHaveDisplayValue('Sakura Clinic');
});

it('offers to open the visit that the date already has', async () => {
  await openNewVisit([{ ...visit, date: '2027-01-11' }]);

  await pressButton(/^This day already has “Sakura Clinic”/);

  expect(await screen.findByLabelText('Lining')).toHaveDisplayValue('6.8');
});

it('asks to check the unit of a concentration in the thousands', async () => {
  await openNewVisit();
  await pressButton('Semen analysis');

  await fillField('Concentration', '4500');

  expect(screen.getByText(/^Check the unit/)).toBeOnTheScreen();
});

it('shows a full-width follicle size as a plain number', async () => {
  await openNewVisit();
  await pressButton('Add a right follicle');

  await fillField('Right follicle', '１８．５');

  expect(screen.getByText('18.5')).toBeOnTheScreen();
});

it('treats a future date as an appointment, with no results', async () => {
  await openNewVisit();

  await pickDateTime('Date', '2027-01-13');

  expect(screen.getByRole('button', { name: 'Save appointment' })).toBeOnTheScreen();
  expect(screen.queryByText('Ultrasound')).not.toBeOnTheScreen();
});

it('warns about a date before the start of the cycle', async () => {
  await openNewVisit();

  await pickDateTime('Date', '2027-01-02');

  expect(screen.getByText('This is before the cycle started on Jan 4, 2027.')).toBeOnTheScreen();
});

it('asks for a cycle when there is none', async () => {
  await renderApp();

  openScreen('VisitEditor', {});

  expect(await screen.findByText('Start a cycle first')).toBeOnTheScreen();
});

it('explains that a visit no longer exists', async () => {
  await renderApp({ records: [cycle] });

  openScreen('VisitEditor', { visitId: 'deleted-visit' });

  expect(await screen.findByText('This record is gone')).toBeOnTheScreen();
});

describe('follicles', () => {
  async function typeRightFollicle(size: string) {
    const app = await openNewVisit();
    await pressButton('Add a right follicle');
    await fillField('Right follicle', size);
    return app;
  }

  it('saves a size that was typed and not confirmed', async () => {
    const app = await typeRightFollicle('16');

    await pressButton('Save visit');

    await expectRecords(app, 'follicle', [{ side: 'right', sizeMm: 16 }]);
  });

  it('takes the next size after the Next button', async () => {
    const app = await typeRightFollicle('16');

    await pressButton('Next');
    await fillField('Right follicle', '14.5');
    await pressButton('Save visit');

    await expectRecords(app, 'follicle', [{ sizeMm: 16 }, { sizeMm: 14.5 }]);
  });

  it('empties the input after the return key', async () => {
    await typeRightFollicle('16');

    await runAndFlush(() => fireEvent(screen.getByLabelText('Right follicle'), 'submitEditing'));

    expect(screen.getByLabelText('Right follicle')).toHaveDisplayValue('');
  });

  it('keeps an invalid size in the input, with its error', async () => {
    await typeRightFollicle('145');

    await pressButton('Next');

    expect(screen.getByLabelText('Right follicle')).toHaveDisplayValue('145');
    expect(screen.getByText('145: Enter a number from 0 to 100.')).toBeOnTheScreen();
  });

  it('asks before discarding a typed size', async () => {
    await typeRightFollicle('16');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('corrects a stored size in place', async () => {
    const app = await openStoredVisit([follicle]);

    await pressButton('Left follicle, 14 mm');
    await fillField('Left follicle', '15');
    await pressButton('Save visit');

    await expectRecords(app, 'follicle', [{ id: follicle.id, sizeMm: 15 }]);
  });

  it('removes a stored follicle', async () => {
    const app = await openStoredVisit([follicle]);

    await pressButton('Left follicle, 14 mm');
    await pressButton('Remove this follicle');
    await pressButton('Save visit');

    await expectRecords(app, 'follicle', []);
  });

  it('keeps a typed size when the partner adds a follicle', async () => {
    const app = await openStoredVisit();
    await pressButton('Add a right follicle');
    await fillField('Right follicle', '16');

    await runAndFlush(() => app.server.writeRecords(app.partner, [follicle]));
    await screen.findByText('Your partner just changed this');
    await pressButton('Save visit');

    await expectRecords(app, 'follicle', [{ sizeMm: 14 }, { sizeMm: 16 }]);
  });
});

describe('lab values', () => {
  it('saves a typed <0.5 with the unit of its preset', async () => {
    const app = await openNewVisit();

    await pressButton('Add P4');
    await fillField('P4', '<0.5');
    await pressButton('Save visit');

    await expectRecords(app, 'labValue', [
      { name: 'P4', comparator: '<', value: 0.5, unit: 'ng/mL' },
    ]);
  });

  it('offers the comparator that a decimal pad lacks', async () => {
    await openNewVisit();
    await pressButton('Add P4');
    await fillField('P4', '0.5');

    await pressButton('Less than');

    expect(screen.getByLabelText('P4')).toHaveDisplayValue('<0.5');
  });

  it('saves a test that has no preset', async () => {
    const app = await openNewVisit();

    await pressButton('Add another test');
    await fillField('Test name', 'TSH');
    await fillField('Unit', 'µIU/mL');
    await fillField('Result', '1.8');
    await pressButton('Save visit');

    await expectRecords(app, 'labValue', [{ name: 'TSH', value: 1.8, unit: 'µIU/mL' }]);
  });

  it('keeps the next row intact when a row is removed', async () => {
    const app = await openStoredVisit([buildLabValue(), buildLabValue({ name: 'LH', value: 3.4 })]);

    await runAndFlush(() => fireEvent(screen.getByLabelText('E2'), 'focus'));
    await pressButton('Remove E2');
    await pressButton('Save visit');

    await expectRecords(app, 'labValue', [{ name: 'LH', value: 3.4 }]);
  });

  it('keeps a typed result when the partner adds another test', async () => {
    const app = await openStoredVisit();
    await pressButton('Add LH');
    await fillField('LH', '3.4');

    await runAndFlush(() => app.server.writeRecords(app.partner, [buildLabValue()]));

    expect(await screen.findByLabelText('E2')).toHaveDisplayValue('250');
    expect(screen.getByLabelText('LH')).toHaveDisplayValue('3.4');
  });
});

describe('previous values', () => {
  it.each([
    ['the endometrium', 'Last: 6.8'],
    ['the follicles', 'Last: 14'],
    ['a lab value', 'Last: 395'],
  ])('shows the previous value of %s', async (_, expectedHint) => {
    await openNewVisit([visit, follicle, buildLabValue({ value: 395 })]);

    await pressButton('Add E2');

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  it('dates a value from another cycle', async () => {
    const earlierCycle = buildCycle({
      startDate: '2026-12-01',
      status: 'closed',
      outcome: 'unknown',
    });

    await openNewVisit([earlierCycle, { ...visit, cycleId: earlierCycle.id, date: '2026-12-10' }]);

    expect(await screen.findByText('Last: 6.8 Dec 10, 2026')).toBeOnTheScreen();
  });

  it('ignores a later visit', async () => {
    await openNewVisit([visit]);

    await pickDateTime('Date', '2027-01-06');

    expect(screen.queryByText(/^Last:/)).not.toBeOnTheScreen();
  });
});

describe('semen analysis', () => {
  it('saves an empty field as null', async () => {
    const app = await openNewVisit();

    await pressButton('Semen analysis');
    await fillField('Motility', '52%');
    await pressButton('Save visit');

    await expectRecords(app, 'semenAnalysis', [{ motilityPct: 52, volumeMl: null }]);
  });

  it('shows the error of a percentage over 100', async () => {
    await openNewVisit();

    await pressButton('Semen analysis');
    await fillField('Motility', '101');
    await pressButton('Save visit');

    expect(await screen.findByText('Enter a number from 0 to 100.')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    const app = await openStoredVisit([buildSemenAnalysis({ motilityPct: 52 })]);

    await pressButton('Remove Semen analysis');
    await pressButton('Remove');
    await pressButton('Save visit');

    await expectRecords(app, 'semenAnalysis', []);
  });
});

describe('costs', () => {
  it('saves a cost with the date, cycle and clinic of the visit', async () => {
    const app = await openStoredVisit();

    await pressButton('Costs');
    await fillField('Amount', '6,840');
    await pressButton('Save visit');

    await expectRecords(app, 'cost', [
      {
        amountYen: 6840,
        visitId: 'visit-1',
        cycleId: 'cycle-1',
        date: '2027-01-08',
        payee: 'Sakura Clinic',
      },
    ]);
  });

  it('does not name the clinic as the payee of transport', async () => {
    const app = await openStoredVisit();

    await pressButton('Costs');
    await fillField('Amount', '880');
    await chooseOption('Transport');
    await pressButton('Save visit');

    await expectRecords(app, 'cost', [{ category: 'transport', payee: '' }]);
  });

  it('keeps the costs of a deleted visit', async () => {
    const app = await openStoredVisit([buildCost({ visitId: visit.id, cycleId: cycle.id })]);

    await pressButton('Delete this visit');
    await screen.findByText(/Its costs \(¥5,000\) stay in Money/);
    await pressButton('Delete');

    await expectRecords(app, 'cost', [{ amountYen: 5000, visitId: null }]);
  });
});
