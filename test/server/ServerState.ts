import type { Couple, Invite, InvitePreview, JoinRequest, User } from '@api/types';
import { isActiveCycle } from '@domain/recordEffects';
import type { Role } from '@domain/records';
import type { Clock } from '@services/AppServices';
import { CoupleRecords } from './CoupleRecords';
import { HttpError } from './HttpError';

interface CoupleRow extends Omit<Couple, 'members' | 'invite'> {
  records: CoupleRecords;
  openInvite: InviteRow | null;
}

interface InviteRow extends Invite {
  inviter: User;
  isUsed: boolean;
}

const INVITE_LIFETIME_MS = 72 * 60 * 60 * 1000;

/** Users, couples and invites. A `User` object is the row itself, so it stays current. */
export class ServerState {
  readonly users = new Map<string, User>();
  readonly userByToken = new Map<string, User>();
  readonly signInCodeByEmail = new Map<string, string>();
  private readonly couples = new Map<string, CoupleRow>();
  private readonly invites = new Map<string, InviteRow>();
  private sequence = 0;

  constructor(readonly clock: Clock) {}

  createUser(fields: Partial<User>): User {
    const id = this.createId('user');
    const user: User = {
      id,
      email: `${id}@example.com`,
      displayName: null,
      coupleId: '',
      language: 'en',
      notifyEnabled: true,
      showsMedicineNames: false,
      ...fields,
    };
    this.users.set(user.id, user);
    this.startSoloCouple(user, 'sign_up');
    return user;
  }

  createSession(user: User): string {
    const token = this.createId('token');
    this.userByToken.set(token, user);
    return token;
  }

  revokeSessions(user: User, keptToken?: string): void {
    [...this.userByToken]
      .filter(([token, { id }]) => id === user.id && token !== keptToken)
      .forEach(([token]) => this.userByToken.delete(token));
  }

  getCoupleRow({ coupleId }: Pick<User, 'coupleId'>): CoupleRow {
    const couple = this.couples.get(coupleId);
    if (!couple) {
      throw new Error(`Couple ${coupleId} does not exist.`);
    }
    return couple;
  }

  getCouple(user: User): Couple {
    const { records, openInvite, ...couple } = this.getCoupleRow(user);
    const members = this.listMembers(user).map(({ id, displayName }) => ({ id, displayName }));
    if (!openInvite || this.isExpired(openInvite)) {
      return { ...couple, members, invite: null };
    }
    const { inviter, isUsed, ...invite } = openInvite;
    return { ...couple, members, invite };
  }

  createInvite(inviter: User, inviterRole: Role): Invite {
    if (this.findPartner(inviter)) {
      throw new HttpError('already_linked');
    }
    this.cancelInvite(inviter);
    this.sequence += 1;
    const suffix = String(this.sequence).padStart(4, '0');
    const code = `TEST${suffix.replaceAll('0', 'A').replaceAll('1', 'B')}`;
    const expiresAt = new Date(this.clock.getNow().getTime() + INVITE_LIFETIME_MS).toISOString();
    const invite = { code, url: `https://tomoni.test/join/${code}`, expiresAt, inviterRole };
    const row = { ...invite, inviter, isUsed: false };
    this.invites.set(code, row);
    this.getCoupleRow(inviter).openInvite = row;
    return invite;
  }

  cancelInvite(user: User): void {
    const couple = this.getCoupleRow(user);
    this.invites.delete(couple.openInvite?.code ?? '');
    couple.openInvite = null;
  }

  previewInvite(user: User, code: string): InvitePreview {
    const { inviter, inviterRole, expiresAt } = this.getUsableInvite(user, code);
    const inviteeRole = inviterRole === 'patient' ? 'partner' : 'patient';
    return { inviterName: inviter.displayName, inviteeRole, expiresAt };
  }

  joinCouple(user: User, code: string, soloData: JoinRequest['soloData']): void {
    const invite = this.getUsableInvite(user, code);
    const couple = this.getCoupleRow(invite.inviter);
    const soloCouple = this.getCoupleRow(user);
    const soloRecords = soloCouple.records.listAll();
    if (soloRecords.length > 0 && soloData === null) {
      throw new HttpError('solo_data_choice_required');
    }
    const hasActiveCycle = couple.records.listAll().some(isActiveCycle);
    for (const record of soloData === 'bring' ? soloRecords : []) {
      const mustClose = hasActiveCycle && record.recordType === 'cycle' && isActiveCycle(record);
      couple.records.setRecord(
        mustClose ? { ...record, status: 'closed', outcome: 'unknown' } : record,
      );
    }
    if (soloCouple.proActive && (soloCouple.proUntil ?? '') >= (couple.proUntil ?? '')) {
      Object.assign(couple, { proActive: true, proUntil: soloCouple.proUntil });
    }
    this.cancelInvite(user);
    invite.isUsed = true;
    couple.openInvite = null;
    couple.patientId = invite.inviterRole === 'patient' ? invite.inviter.id : user.id;
    user.coupleId = couple.id;
  }

  unlinkCouple(user: User): void {
    const partner = this.getPartner(user);
    this.startSoloCouple(this.getCoupleRow(user).patientId === user.id ? partner : user, 'unlink');
  }

  handOverPatientRole(user: User): void {
    const partner = this.getPartner(user);
    const couple = this.getCoupleRow(user);
    if (couple.patientId !== user.id) {
      throw new HttpError('not_patient');
    }
    couple.patientId = partner.id;
  }

  deleteUser(user: User): void {
    this.getCoupleRow(user).patientId = this.findPartner(user)?.id ?? user.id;
    this.cancelInvite(user);
    this.revokeSessions(user);
    this.users.delete(user.id);
  }

  private getUsableInvite(user: User, code: string): InviteRow {
    const invite = this.invites.get(code);
    if (!invite) {
      throw new HttpError('invite_not_found');
    }
    const failedCheck = (
      [
        ['own_invite', invite.inviter.id === user.id],
        ['already_linked', this.findPartner(user)],
        ['couple_full', this.findPartner(invite.inviter)],
        ['invite_used', invite.isUsed],
        ['invite_expired', this.isExpired(invite)],
      ] as const
    ).find(([, hasFailed]) => hasFailed);
    if (failedCheck) {
      throw new HttpError(failedCheck[0]);
    }
    return invite;
  }

  private isExpired({ expiresAt }: Invite): boolean {
    return new Date(expiresAt) <= this.clock.getNow();
  }

  private listMembers({ coupleId }: User): User[] {
    return [...this.users.values()].filter((user) => user.coupleId === coupleId);
  }

  private findPartner(user: User): User | undefined {
    return this.listMembers(user).find(({ id }) => id !== user.id);
  }

  private getPartner(user: User): User {
    const partner = this.findPartner(user);
    if (!partner) {
      throw new HttpError('not_linked');
    }
    return partner;
  }

  private startSoloCouple(user: User, origin: Couple['origin']): void {
    user.coupleId = this.createId('couple');
    this.couples.set(user.coupleId, {
      id: user.coupleId,
      patientId: user.id,
      proActive: false,
      proUntil: null,
      origin,
      records: new CoupleRecords(),
      openInvite: null,
    });
  }

  private createId(prefix: string): string {
    this.sequence += 1;
    return `${prefix}-${this.sequence}`;
  }
}
