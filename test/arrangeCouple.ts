import type { User } from '@api/types';
import type { SyncRecord } from '@domain/records';
import type { Clock } from '@services/AppServices';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { signInPhone } from './fakes/signInPhone';
import { InMemoryServer } from './server/InMemoryServer';
import { SyncPhone } from './SyncPhone';

interface ArrangedCouple {
  server: InMemoryServer;
  patient: User;
  partner: User;
}

/** A linked couple whose `records` the patient wrote a minute ago. */
export function arrangeCouple(records: SyncRecord[] = []): ArrangedCouple {
  const server = new InMemoryServer({ now: '2027-01-11T09:40:00+09:00' });
  const patient = server.createUser({ displayName: 'Aoi', email: 'aoi@example.com' });
  const partner = server.createUser({ displayName: 'Ren', email: 'ren@example.com' });
  server.linkUsers(patient, partner);
  server.writeRecords(patient, records);
  server.clock.advance(60_000);
  return { server, patient, partner };
}

export async function createSyncedPhone(
  server: InMemoryServer,
  user: User,
  clock: Clock = server.clock,
): Promise<SyncPhone> {
  const phone = new SyncPhone(server.createNetwork(), server.createSession(user), clock);
  await phone.sync();
  return phone;
}

/** `phone` is the patient's. Both phones follow the server's clock. */
export async function arrangeSyncedPhones(
  records: SyncRecord[] = [],
): Promise<ArrangedCouple & { phone: SyncPhone; partnerPhone: SyncPhone }> {
  const couple = arrangeCouple(records);
  const phone = await createSyncedPhone(couple.server, couple.patient);
  const partnerPhone = await createSyncedPhone(couple.server, couple.partner);
  return { ...couple, phone, partnerPhone };
}

export async function createSignedInServices(
  server: InMemoryServer,
  user: User,
): Promise<FakeServices> {
  const services = createFakeServices({ server });
  await signInPhone(services, server, user);
  return services;
}
