import { sortBy, sumBy } from './collections';
import { MAX_DATE } from './dates';
import type { Claim } from './records';

export type ClaimKind = Claim['kind'];
export type ClaimStatus = Claim['status'];

/** What a claim lacks before it can enter the tax estimate. */
export type ClaimGap = 'costs' | 'amount';

export const CLAIM_KINDS = [
  'public_subsidy',
  'private_insurance',
  'health_insurance',
] as const satisfies ClaimKind[];

export const CLAIM_STATUSES = [
  'planned',
  'applied',
  'approved',
  'paid',
  'rejected',
] as const satisfies ClaimStatus[];

export const MAX_COVERED_COST_COUNT = 1000;

export function sumReceived(claims: readonly Claim[]): number {
  return sumBy(claims, (claim) => (claim.status === 'paid' ? claim.amountReceivedYen : 0));
}

/** The amount that `claim` offsets on a tax return, or null while it is unknown. */
export function getCountedAmount(claim: Claim): number | null {
  if (claim.status === 'rejected') {
    return 0;
  }
  // `amountReceivedYen` is not nullable: 0 means that it was not entered.
  return claim.status === 'paid' ? claim.amountReceivedYen || null : claim.amountExpectedYen;
}

export function findClaimGap(claim: Claim): ClaimGap | null {
  if (claim.status === 'rejected') {
    return null;
  }
  if (claim.costIds.length === 0) {
    return 'costs';
  }
  return getCountedAmount(claim) === null ? 'amount' : null;
}

export function isClaimSettled(status: ClaimStatus): boolean {
  return status === 'paid' || status === 'rejected';
}

/** Claims in progress first, then paid and rejected ones; each by `appliedOn`, the latest first. */
export function sortClaims(claims: readonly Claim[]): Claim[] {
  return sortBy(
    claims,
    ({ status, appliedOn, updatedAt, id }) => {
      const isSettled = isClaimSettled(status);
      return `${isSettled ? 0 : 1}${appliedOn ?? (isSettled ? updatedAt : MAX_DATE)}${id}`;
    },
    'descending',
  );
}
