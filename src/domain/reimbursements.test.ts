import fc from 'fast-check';
import { buildClaim, buildCost } from '@test/factories';
import { CLAIM_STATUSES, getCountedAmount } from './claims';
import { sumBy } from './collections';
import { sumCosts } from './costs';
import type { Claim, Cost } from './records';
import { allocateReimbursements, type Reimbursement } from './reimbursements';

/** The costs get the ids `a`, `b`, `c` and so on. */
function buildCosts(amounts: number[]): Cost[] {
  return amounts.map((amountYen, index) => buildCost({ id: 'abcdefgh'[index], amountYen }));
}

function buildPaidClaim(id: string, amountReceivedYen: number, costIds: string[]): Claim {
  return buildClaim({ id, status: 'paid', amountReceivedYen, costIds });
}

function sumWhere(reimbursements: Reimbursement[], field: 'costId' | 'claimId', id: string) {
  return sumBy(reimbursements, (entry) => (entry[field] === id ? entry.amountYen : 0));
}

function getAmountsByCost(costs: Cost[], claims: Claim[]): number[] {
  const reimbursements = allocateReimbursements(costs, claims);
  return costs.map((cost) => sumWhere(reimbursements, 'costId', cost.id));
}

describe('one claim', () => {
  it('is spread in proportion to the amounts of its costs', () => {
    const claims = [buildPaidClaim('x', 500, ['a', 'b'])];

    expect(getAmountsByCost(buildCosts([800, 200]), claims)).toEqual([400, 100]);
  });

  it('keeps every yen when the shares are not whole', () => {
    const claims = [buildPaidClaim('x', 100, ['a', 'b', 'c'])];

    expect(getAmountsByCost(buildCosts([500, 500, 500]), claims)).toEqual([34, 33, 33]);
  });

  it('does not offset a cost that it does not cover', () => {
    const claims = [buildPaidClaim('x', 250, ['a'])];

    expect(getAmountsByCost(buildCosts([150, 150]), claims)).toEqual([150, 0]);
  });

  it('skips a cost that is not deductible', () => {
    const costs = [buildCost({ id: 'a' }), buildCost({ id: 'b', isDeductible: false })];

    expect(getAmountsByCost(costs, [buildPaidClaim('x', 100, ['a', 'b'])])).toEqual([100, 0]);
  });

  it('is an estimate until it is paid', () => {
    const claim = buildClaim({ id: 'x', status: 'applied', amountExpectedYen: 40, costIds: ['a'] });

    expect(allocateReimbursements(buildCosts([100]), [claim])).toEqual([
      { claimId: 'x', costId: 'a', amountYen: 40, isEstimate: true },
    ]);
  });
});

describe('several claims on one cost', () => {
  it('adds their proportional shares while the cost is not full', () => {
    const claims = [buildPaidClaim('x', 10, ['a']), buildPaidClaim('y', 100, ['a', 'b'])];

    expect(getAmountsByCost(buildCosts([100, 100]), claims)).toEqual([60, 50]);
  });

  it('stops at the amount of the cost', () => {
    const claims = [buildPaidClaim('x', 80, ['a']), buildPaidClaim('y', 80, ['a'])];

    expect(getAmountsByCost(buildCosts([100]), claims)).toEqual([100]);
  });

  it.each([
    ['x', 'y'],
    ['y', 'x'],
  ])('moves the excess of claim %s to its other cost', (wideId, narrowId) => {
    const claims = [buildPaidClaim(wideId, 100, ['a', 'b']), buildPaidClaim(narrowId, 80, ['a'])];

    expect(getAmountsByCost(buildCosts([100, 100]), claims)).toEqual([100, 80]);
  });

  it('prefers a paid claim to an expected one', () => {
    const claims = [
      buildClaim({ id: 'x', amountExpectedYen: 100, costIds: ['a'] }),
      buildPaidClaim('y', 100, ['a']),
    ];

    expect(allocateReimbursements(buildCosts([100]), claims)).toMatchObject([{ claimId: 'y' }]);
  });
});

describe('any costs and claims', () => {
  const PARAMETERS = { seed: 20270111, numRuns: 500 };
  const COST_IDS = [...'abcdef'];
  const amountArbitrary = fc.oneof(fc.nat(12), fc.nat(10_000_000));
  const costArbitrary = fc.record({
    amountYen: amountArbitrary,
    date: fc.constantFrom('2025-12-31', '2026-01-01'),
    isDeductible: fc.constantFrom(true, true, true, false),
  });
  const claimArbitrary = fc.record({
    status: fc.constantFrom(...CLAIM_STATUSES),
    amountExpectedYen: fc.option(amountArbitrary),
    amountReceivedYen: amountArbitrary,
    costIds: fc.subarray(COST_IDS),
  });
  const recordsArbitrary = fc.record({
    costs: fc
      .array(costArbitrary, { minLength: 4, maxLength: COST_IDS.length })
      .map((list) => list.map((fields, index) => buildCost({ ...fields, id: COST_IDS[index] }))),
    claims: fc
      .array(claimArbitrary, { maxLength: 6 })
      .map((list) => list.map((fields, index) => buildClaim({ ...fields, id: `claim-${index}` }))),
  });

  function assertProperty(
    check: (costs: Cost[], claims: Claim[], result: Reimbursement[]) => void,
  ) {
    const property = fc.property(recordsArbitrary, ({ costs, claims }) =>
      check(costs, claims, allocateReimbursements(costs, claims)),
    );
    fc.assert(property, PARAMETERS);
  }

  it('allocates whole yen', () => {
    assertProperty((_costs, _claims, result) => {
      expect(result.filter(({ amountYen }) => !Number.isInteger(amountYen))).toEqual([]);
    });
  });

  it('never exceeds a cost', () => {
    assertProperty((costs, _claims, result) => {
      for (const cost of costs) {
        expect(sumWhere(result, 'costId', cost.id)).toBeLessThanOrEqual(cost.amountYen);
      }
    });
  });

  it('never exceeds a claim', () => {
    assertProperty((_costs, claims, result) => {
      for (const claim of claims) {
        const countedYen = getCountedAmount(claim) ?? 0;
        expect(sumWhere(result, 'claimId', claim.id)).toBeLessThanOrEqual(countedYen);
      }
    });
  });

  it('offsets only the costs that a claim covers', () => {
    assertProperty((_costs, claims, result) => {
      for (const { claimId, costId } of result) {
        expect(claims.find((claim) => claim.id === claimId)?.costIds).toContain(costId);
      }
    });
  });

  it('allocates the largest possible total', () => {
    assertProperty((costs, claims, result) => {
      expect(sumBy(result, (entry) => entry.amountYen)).toBe(findMinimumCut(costs, claims));
    });
  });

  it('does not depend on record order', () => {
    const property = fc.property(recordsArbitrary, fc.gen(), ({ costs, claims }, generate) => {
      const shuffle = <Item>(items: Item[]) =>
        generate(fc.shuffledSubarray<Item>, items, { minLength: items.length });
      const shuffledClaims = shuffle(claims).map((claim) => ({
        ...claim,
        costIds: shuffle(claim.costIds),
      }));

      expect(allocateReimbursements(shuffle(costs), shuffledClaims)).toEqual(
        allocateReimbursements(costs, claims),
      );
    });
    fc.assert(property, PARAMETERS);
  });
});

/** The maximum flow from `claims` to `costs`, by brute force over every subset of `claims`. */
function findMinimumCut(costs: Cost[], claims: Claim[]): number {
  const cuts = Array.from({ length: 2 ** claims.length }, (_, mask) => {
    const subset = claims.filter((_claim, index) => (mask >> index) & 1);
    const coveredCosts = costs.filter(
      (cost) => cost.isDeductible && subset.some((claim) => claim.costIds.includes(cost.id)),
    );
    const otherClaims = claims.filter((claim) => !subset.includes(claim));
    return sumCosts(coveredCosts) + sumBy(otherClaims, (claim) => getCountedAmount(claim) ?? 0);
  });
  return Math.min(...cuts);
}
