import { apportionAmount } from './apportionAmount';
import { getCountedAmount } from './claims';
import { sortBy, sumBy } from './collections';
import { MAX_DATE } from './dates';
import type { Claim, Cost } from './records';

/** The part of one claim that offsets one cost. */
export interface Reimbursement {
  claimId: string;
  costId: string;
  amountYen: number;
  /** The claim is not paid yet, so `amountYen` comes from its expected amount. */
  isEstimate: boolean;
}

interface CostBalance {
  cost: Cost;
  /** The part of the cost that no claim offsets. */
  remainingYen: number;
}

interface Allocation {
  claim: Claim;
  /** The claim's share of each deductible cost that it covers, in date order. */
  shares: Map<CostBalance, number>;
}

/**
 * Spreads each claim over its deductible costs in proportion to their amounts, in whole yen.
 *
 * When several claims fill one cost, the excess moves to the other costs of those claims. Money is
 * left unallocated only if no assignment could use it, so the deduction is never overstated. The
 * result does not depend on the order of `costs`, `claims` or `costIds`.
 *
 * Example: costs A and B are 100 each. A claim of 100 on both takes 50 of each. A later claim of 80
 * on A finds only 50 left, so the first claim moves 30 from A to B.
 */
export function allocateReimbursements(
  costs: readonly Cost[],
  claims: readonly Claim[],
): Reimbursement[] {
  const allocations = createAllocations(costs, claims);
  let movable = new Set<Allocation>();
  for (const allocation of allocations) {
    movable = allocateClaim(allocation, movable);
  }
  return allocations.flatMap(({ claim, shares }) =>
    [...shares]
      .filter(([, amountYen]) => amountYen > 0)
      .map(([{ cost }, amountYen]) => ({
        claimId: claim.id,
        costId: cost.id,
        amountYen,
        isEstimate: claim.status !== 'paid',
      })),
  );
}

/**
 * Allocates as much of the claim as fits, moving the shares of the earlier `movable` allocations
 * where that makes room. Returns the allocations that a later claim can still move.
 */
function allocateClaim(allocation: Allocation, movable: Set<Allocation>): Set<Allocation> {
  let unallocatedYen = getCountedAmount(allocation.claim) ?? 0;
  unallocatedYen -= spreadAmount(allocation, unallocatedYen);
  while (unallocatedYen > 0) {
    const unvisited = new Set(movable);
    const allocatedYen = allocateAmount(allocation, unallocatedYen, unvisited);
    if (allocatedYen === 0) {
      // Every cost of the visited allocations is full, and stays full.
      return unvisited;
    }
    unallocatedYen -= allocatedYen;
  }
  return movable.add(allocation);
}

/** Empty allocations in their processing order: paid claims first, then by `appliedOn`. */
function createAllocations(costs: readonly Cost[], claims: readonly Claim[]): Allocation[] {
  const balancesByCostId = new Map(
    costs
      .filter((cost) => cost.isDeductible)
      .map((cost) => [cost.id, { cost, remainingYen: cost.amountYen }]),
  );
  const orderedClaims = sortBy(
    claims,
    ({ status, appliedOn, id }) => `${status === 'paid' ? 0 : 1}${appliedOn ?? MAX_DATE}${id}`,
  );
  return orderedClaims.map((claim) => {
    const balances = sortBy(
      claim.costIds.flatMap((id) => balancesByCostId.get(id) ?? []),
      ({ cost }) => cost.date + cost.id,
    );
    return { claim, shares: new Map(balances.map((balance) => [balance, 0])) };
  });
}

/**
 * Adds up to `amountYen` to `allocation`, and returns the amount added. Once its costs are full,
 * it takes over the shares that an `unvisited` allocation can move to other costs. This is the
 * augmenting-path search of a maximum flow.
 */
function allocateAmount(
  allocation: Allocation,
  amountYen: number,
  unvisited: Set<Allocation>,
): number {
  unvisited.delete(allocation);
  let allocatedYen = spreadAmount(allocation, amountYen);
  for (const other of unvisited) {
    if (allocatedYen === amountYen) {
      break;
    }
    const overlapYen = sumBy([...allocation.shares.keys()], (balance) => getShare(other, balance));
    if (overlapYen > 0) {
      const requestedYen = Math.min(overlapYen, amountYen - allocatedYen);
      const movedYen = allocateAmount(other, requestedYen, unvisited);
      transferShares(other, allocation, movedYen);
      allocatedYen += movedYen;
    }
  }
  return allocatedYen;
}

/** Spreads up to `amountYen` over the costs that are not full, and returns the amount spread. */
function spreadAmount(allocation: Allocation, amountYen: number): number {
  const balances = [...allocation.shares.keys()];
  let unspreadYen = amountYen;
  while (unspreadYen > 0 && balances.some(isOpen)) {
    const parts = apportionAmount(
      unspreadYen,
      balances.filter(isOpen),
      ({ cost }) => cost.amountYen,
    );
    for (const { item: balance, share } of parts) {
      const addedYen = Math.min(share, balance.remainingYen);
      addShare(allocation, balance, addedYen);
      unspreadYen -= addedYen;
    }
  }
  return amountYen - unspreadYen;
}

/** Reassigns `amountYen` from `source` to `target`, on the costs that both cover. */
function transferShares(source: Allocation, target: Allocation, amountYen: number): void {
  let pendingYen = amountYen;
  for (const balance of target.shares.keys()) {
    const transferredYen = Math.min(pendingYen, getShare(source, balance));
    if (transferredYen > 0) {
      addShare(source, balance, -transferredYen);
      addShare(target, balance, transferredYen);
      pendingYen -= transferredYen;
    }
  }
}

function isOpen(balance: CostBalance): boolean {
  return balance.remainingYen > 0;
}

function getShare(allocation: Allocation, balance: CostBalance): number {
  return allocation.shares.get(balance) ?? 0;
}

function addShare(allocation: Allocation, balance: CostBalance, amountYen: number): void {
  allocation.shares.set(balance, getShare(allocation, balance) + amountYen);
  balance.remainingYen -= amountYen;
}
