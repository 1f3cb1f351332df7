import { buildClaim, buildCost } from '@test/factories';
import {
  buildDeductionYear,
  estimateDeduction,
  getDefaultDeductionYear,
  listDeductionYears,
} from './deduction';
import type { Claim, Cost } from './records';

function estimateFor2025(costs: Cost[], claims: Claim[] = [], incomeYen: number | null = null) {
  return estimateDeduction(buildDeductionYear('2025', costs, claims), incomeYen);
}

function build2025Cost(amountYen: number): Cost {
  return buildCost({ date: '2025-06-01', amountYen });
}

it.each([
  ['2025', 400_000],
  ['2026', 100_000],
])('gives %s its share of a benefit that spans December and January', (year, expectedYen) => {
  const costs = [
    buildCost({ id: 'december', date: '2025-12-20', amountYen: 800_000 }),
    buildCost({ id: 'january', date: '2026-01-10', amountYen: 200_000 }),
  ];
  const costIds = ['december', 'january'];
  const claim = buildClaim({ status: 'paid', amountReceivedYen: 500_000, costIds });

  expect(buildDeductionYear(year, costs, [claim]).reimbursedYen).toBe(expectedYen);
});

it('does not offset the surplus of a benefit against an unrelated cost', () => {
  const cost = build2025Cost(150_000);
  const claim = buildClaim({ status: 'paid', amountReceivedYen: 250_000, costIds: [cost.id] });

  expect(estimateFor2025([cost, build2025Cost(150_000)], [claim]).deductionYen).toBe(50_000);
});

it('lists the costs from 1 January to 31 December in date order', () => {
  const dates = ['2026-01-01', '2025-12-31', '2025-01-01', '2024-12-31'];
  const costs = dates.map((date) => buildCost({ date }));

  const { rows } = buildDeductionYear('2025', costs, []);

  expect(rows.map((row) => row.cost.date)).toEqual(['2025-01-01', '2025-12-31']);
});

it('counts a cost that is not deductible in the total only', () => {
  const costs = [build2025Cost(5000), { ...build2025Cost(300), isDeductible: false }];

  expect(buildDeductionYear('2025', costs, [])).toMatchObject({
    totalYen: 5300,
    deductibleYen: 5000,
  });
});

it.each([
  [99_999, 0],
  [100_001, 1],
  [2_100_001, 2_000_000],
])('estimates costs of %i yen as a deduction of %i yen', (amountYen, expectedYen) => {
  expect(estimateFor2025([build2025Cost(amountYen)]).deductionYen).toBe(expectedYen);
});

it.each([
  [null, 100_000],
  [5_000_000, 100_000],
  [2_000_000, 100_000],
  [1_999_999, 99_999],
  [0, 0],
])('sets the threshold for an income of %s to %i yen', (incomeYen, expectedYen) => {
  expect(estimateFor2025([], [], incomeYen).thresholdYen).toBe(expectedYen);
});

describe('an incomplete claim', () => {
  const cost = build2025Cost(300_000);

  it('suspends the estimate when it has no costs', () => {
    const claim = buildClaim({ amountExpectedYen: 1000 });

    expect(estimateFor2025([cost], [claim]).deductionYen).toBeNull();
  });

  it('suspends the estimate when it has no amount', () => {
    const claim = buildClaim({ costIds: [cost.id] });

    expect(estimateFor2025([cost], [claim]).deductionYen).toBeNull();
  });

  it('does not affect a year in which it covers no cost', () => {
    const laterCost = buildCost({ date: '2026-02-01' });
    const claim = buildClaim({ costIds: [laterCost.id] });

    expect(estimateFor2025([cost, laterCost], [claim]).deductionYen).toBe(200_000);
  });
});

it('offers the years that have costs and the current year', () => {
  const costs = [buildCost({ date: '2024-03-01' }), buildCost({ date: '2025-03-01' })];

  expect(listDeductionYears(costs, '2027-01-11')).toEqual(['2027', '2025', '2024']);
});

it.each([
  ['2027-03-15', ['2026-05-01', '2027-01-05'], '2026'],
  ['2027-04-01', ['2026-05-01', '2027-01-05'], '2027'],
  ['2027-04-01', ['2026-05-01'], '2026'],
  ['2027-01-11', ['2027-01-05'], '2027'],
])('on %s with costs on %j, defaults to %s', (currentDate, dates, expectedYear) => {
  const costs = dates.map((date) => buildCost({ date }));

  expect(getDefaultDeductionYear(costs, currentDate)).toBe(expectedYear);
});
