import { render, screen } from '@testing-library/react-native';
import { AccountStore } from '@sync/AccountStore';
import { App } from '../../src/App';
import { createFakeServices } from '../fakes/createFakeServices';
import { InMemoryServer } from '../server/InMemoryServer';
import version1 from './version1.json';

// Each file is a phone's storage as that format version wrote it. Never regenerate one.
describe.each([['version 1', version1]])('storage written in format %s', (_name, entries) => {
  async function createOfflinePhone() {
    const services = createFakeServices({ server: new InMemoryServer() });
    services.connectivity.setOnline(false);
    await services.tokenStorage.setToken('stored-token');
    await services.storage.setMany(entries);
    return services;
  }

  it('shows the queued edit on Home, in the stored appearance', async () => {
    render(<App services={await createOfflinePhone()} />);

    expect(await screen.findByText('Queued label')).toHaveStyle({ color: '#E6E8EA' });
  });

  it('keeps the rejected edit', async () => {
    const store = new AccountStore(await createOfflinePhone());

    await store.load();

    expect(store.queue.getRejected()).toMatchObject([{ record: { amountYen: 6000 } }]);
  });

  it.each([
    'cycle',
    'visit',
    'cost',
    'follicle',
    'labValue',
    'semenAnalysis',
    'ivfRecord',
    'embryo',
    'pregnancyTest',
    'calendarEvent',
    'medicationPlan',
    'medicationSchedule',
    'doseLog',
    'claim',
  ] as const)('keeps the %s record', async (recordType) => {
    const store = new AccountStore(await createOfflinePhone());

    await store.load();

    expect(store.getRecords(recordType)).toHaveLength(1);
  });
});
