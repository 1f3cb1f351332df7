import { createApiClient } from '@api/client';
import { accountService } from '@api/services/accountService';
import { authService } from '@api/services/authService';
import { coupleService } from '@api/services/coupleService';
import { inviteService } from '@api/services/inviteService';
import { syncService } from '@api/services/syncService';
import {
  createEmail,
  createInMemoryBackend,
  realBackend,
  requestSignInCode,
  signUp,
  signUpCouple,
  type TestUser,
} from './backends';

function createInvite({ client }: TestUser) {
  return inviteService.createInvite(client, { inviterRole: 'patient' });
}

function joinCouple({ client }: TestUser, code: string) {
  return inviteService.joinCouple(client, code, { soloData: null });
}

describe.each([createInMemoryBackend(), realBackend])('$name', (backend) => {
  const anonymousClient = createApiClient(backend.network, () => null);

  describe('sessions', () => {
    test('the emailed code signs a new user up', async () => {
      const email = createEmail();
      const code = await requestSignInCode(backend, email);

      const { user } = await authService.verifySignInCode(anonymousClient, { email, code });

      expect(user).toMatchObject({ email, displayName: null, showsMedicineNames: false });
    });

    test('a code works once', async () => {
      const email = createEmail();
      const request = { email, code: await requestSignInCode(backend, email) };
      await authService.verifySignInCode(anonymousClient, request);

      await expect(authService.verifySignInCode(anonymousClient, request)).rejects.toMatchObject({
        code: 'invalid_code',
        status: 400,
      });
    });

    test('a signed-out token is refused', async () => {
      const { client } = await signUp(backend);

      await authService.signOut(client);

      await expect(accountService.getAccount(client)).rejects.toMatchObject({
        code: 'unauthorized',
        status: 401,
      });
    });

    test('an account update changes only the given fields', async () => {
      const { client, user } = await signUp(backend);

      const updatedUser = await accountService.updateAccount(client, { language: 'ja' });

      expect(updatedUser).toEqual({ ...user, language: 'ja' });
    });
  });

  describe('invites', () => {
    test('the couple holds the open invite', async () => {
      const inviter = await signUp(backend);

      const invite = await createInvite(inviter);

      expect((await coupleService.getCouple(inviter.client)).invite).toEqual(invite);
    });

    test("a preview has the inviter's name and the invitee's role", async () => {
      const { code, expiresAt } = await createInvite(await signUp(backend));

      const preview = await inviteService.getInvitePreview((await signUp(backend)).client, code);

      expect(preview).toEqual({ inviterName: 'Aoi', inviteeRole: 'partner', expiresAt });
    });

    test('a cancelled invite is not found', async () => {
      const inviter = await signUp(backend);
      const { code } = await createInvite(inviter);

      await inviteService.cancelInvite(inviter.client);

      await expect(joinCouple(await signUp(backend), code)).rejects.toMatchObject({
        code: 'invite_not_found',
        status: 404,
      });
    });

    test('the inviter cannot join', async () => {
      const inviter = await signUp(backend);
      const { code } = await createInvite(inviter);

      await expect(joinCouple(inviter, code)).rejects.toMatchObject({ code: 'own_invite' });
    });

    test('a third user cannot join', async () => {
      const { code } = await createInvite(await signUp(backend));
      await joinCouple(await signUp(backend), code);

      await expect(joinCouple(await signUp(backend), code)).rejects.toMatchObject({
        code: 'couple_full',
      });
    });
  });

  describe('couples', () => {
    test("the patient's unlink moves the partner to a new couple", async () => {
      const { patient, partner } = await signUpCouple(backend);
      const { cursor } = await syncService.getSyncPage(partner.client, null);

      await coupleService.unlinkCouple(patient.client);

      expect(await syncService.getSyncPage(partner.client, cursor)).toMatchObject({
        isCursorReset: true,
        couple: { origin: 'unlink', patientId: partner.user.id, members: [{ displayName: 'Aoi' }] },
      });
    });

    test('the patient hands the role over', async () => {
      const { patient, partner } = await signUpCouple(backend);

      const couple = await coupleService.handOverPatientRole(patient.client);

      expect(couple.patientId).toBe(partner.user.id);
    });

    test('the partner cannot take the role', async () => {
      const { partner } = await signUpCouple(backend);

      await expect(coupleService.handOverPatientRole(partner.client)).rejects.toMatchObject({
        code: 'not_patient',
      });
    });

    test("deleting the patient's account makes the partner the patient", async () => {
      const { patient, partner } = await signUpCouple(backend);

      await accountService.deleteAccount(patient.client);

      expect(await coupleService.getCouple(partner.client)).toMatchObject({
        id: patient.user.coupleId,
        patientId: partner.user.id,
      });
    });
  });
});
