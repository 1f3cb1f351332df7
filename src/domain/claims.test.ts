import { buildClaim } from '@test/factories';
import { CLAIM_STATUSES, findClaimGap, getCountedAmount, sortClaims, sumReceived } from './claims';

it('sums the received amounts of paid claims only', () => {
  const claims = CLAIM_STATUSES.map((status) => buildClaim({ status, amountReceivedYen: 1000 }));

  expect(sumReceived(claims)).toBe(1000);
});

it.each([
  ['planned', 500],
  ['applied', 500],
  ['approved', 500],
  ['paid', 300],
  ['rejected', 0],
] as const)('counts a claim with the status %s as %i yen', (status, expectedYen) => {
  const claim = buildClaim({ status, amountExpectedYen: 500, amountReceivedYen: 300 });

  expect(getCountedAmount(claim)).toBe(expectedYen);
});

it.each([
  ['costs', buildClaim({ amountExpectedYen: 500 })],
  ['amount', buildClaim({ costIds: ['cost-1'] })],
  ['amount', buildClaim({ status: 'paid', amountExpectedYen: 500, costIds: ['cost-1'] })],
  [null, buildClaim({ amountExpectedYen: 500, costIds: ['cost-1'] })],
  [null, buildClaim({ status: 'rejected' })],
])('finds the gap %s in case %#', (expectedGap, claim) => {
  expect(findClaimGap(claim)).toBe(expectedGap);
});

it('sorts claims in progress before settled ones', () => {
  const claims = [
    buildClaim({ status: 'paid', appliedOn: '2026-12-01' }),
    buildClaim({ status: 'applied', appliedOn: '2026-10-01' }),
    buildClaim({ status: 'planned' }),
  ];

  expect(sortClaims(claims).map((claim) => claim.status)).toEqual(['planned', 'applied', 'paid']);
});
