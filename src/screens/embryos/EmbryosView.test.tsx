import { screen } from '@testing-library/react-native';
import type { SyncRecord } from '@domain/records';
import { buildCycle, buildEmbryo, buildIvfRecord } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton, pressTab } from '@test/userActions';

async function openEmbryos(records: SyncRecord[] = []) {
  await renderApp({ records: [buildCycle({ id: 'cycle-1' }), ...records] });
  await pressTab('Records');
  await pressTab('Embryos');
}

it('offers a retrieval while there are no embryos', async () => {
  await openEmbryos();

  await pressButton('Add an egg retrieval');

  expect(screen.getByText('IVF lab record')).toBeOnTheScreen();
});

it('shows the counts from retrieved to frozen, with a dash for an unknown one', async () => {
  await openEmbryos([buildIvfRecord({ retrieved: 8, mature: 6, fertilised: 5 })]);

  expect(screen.getByRole('button', { name: /^From egg to embryo/ })).toHaveTextContent(
    /Retrieved8Mature6Fertilised5Frozen–/,
  );
});

it('lists the embryos of other cycles too', async () => {
  await openEmbryos([
    buildCycle({ id: 'cycle-0', startDate: '2026-10-05', status: 'closed', outcome: 'freeze_all' }),
    buildIvfRecord({ id: 'ivfRecord-1', cycleId: 'cycle-0', retrievalDate: '2026-10-18' }),
    buildEmbryo({ grade: '4AB' }),
  ]);

  expect(screen.getByRole('button', { name: /^4AB/ })).toHaveTextContent(/Retrieved Oct 18, 2026/);
});

it('shows the latest retrieval in a cycle that has none', async () => {
  await openEmbryos([
    buildCycle({ id: 'cycle-0', startDate: '2026-10-05', status: 'closed', outcome: 'freeze_all' }),
    buildIvfRecord({ cycleId: 'cycle-0', retrievalDate: '2026-10-18' }),
  ]);

  expect(screen.getByText('Oct 18, 2026')).toBeOnTheScreen();
});
