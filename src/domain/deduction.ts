import { findClaimGap, sortClaims, type ClaimGap } from './claims';
import { groupBy, sortBy, sumBy } from './collections';
import { sortCosts, sumCosts } from './costs';
import type { Claim, Cost } from './records';
import { allocateReimbursements } from './reimbursements';

export const MAX_DEDUCTION_YEN = 2_000_000;
const STANDARD_THRESHOLD_YEN = 100_000;
const INCOME_THRESHOLD_PERCENT = 5;

/** Returns for a year are filed until mid-March of the next. */
const LAST_FILING_MONTH = '03';

export interface DeductionRow {
  id: string;
  cost: Cost;
  reimbursedYen: number;
  /** `reimbursedYen` includes a claim that is not paid yet. */
  isEstimate: boolean;
}

export interface DeductionYear {
  year: string;
  /** Every cost of the year, deductible or not, the earliest first. */
  rows: DeductionRow[];
  totalYen: number;
  deductibleYen: number;
  reimbursedYen: number;
  isEstimate: boolean;
  /** The claims that the estimate waits for. */
  incompleteClaims: { claim: Claim; gap: ClaimGap }[];
}

export interface DeductionEstimate {
  thresholdYen: number;
  /** Null while a claim is incomplete. */
  deductionYen: number | null;
}

/** Reads the year from the `YYYY-MM-DD` text, so no time zone can shift it. */
export function getYear(date: string): string {
  return date.slice(0, 4);
}

/** The years that have costs, and the current year, the latest first. */
export function listDeductionYears(costs: readonly Cost[], currentDate: string): string[] {
  const years = new Set(costs.map((cost) => getYear(cost.date))).add(getYear(currentDate));
  return sortBy([...years], (year) => year, 'descending');
}

/** The previous year if it has costs and is being filed, or if the current year has none. */
export function getDefaultDeductionYear(costs: readonly Cost[], currentDate: string): string {
  const currentYear = getYear(currentDate);
  const isFilingSeason = currentDate.slice(5, 7) <= LAST_FILING_MONTH;
  const years = new Set(costs.map((cost) => getYear(cost.date)));
  const previousYear = String(Number(currentYear) - 1);
  const prefersPreviousYear = isFilingSeason || !years.has(currentYear);
  return prefersPreviousYear && years.has(previousYear) ? previousYear : currentYear;
}

/** `costs` and `claims` are those of all years, because one claim can span several. */
export function buildDeductionYear(
  year: string,
  costs: readonly Cost[],
  claims: readonly Claim[],
): DeductionYear {
  const yearCosts = sortCosts(
    costs.filter((cost) => getYear(cost.date) === year),
    'ascending',
  );
  const deductibleCosts = yearCosts.filter((cost) => cost.isDeductible);
  const reimbursementsByCostId = groupBy(
    allocateReimbursements(costs, claims),
    (reimbursement) => reimbursement.costId,
  );
  const rows = yearCosts.map((cost) => {
    const reimbursements = reimbursementsByCostId.get(cost.id) ?? [];
    return {
      id: cost.id,
      cost,
      reimbursedYen: sumBy(reimbursements, (reimbursement) => reimbursement.amountYen),
      isEstimate: reimbursements.some((reimbursement) => reimbursement.isEstimate),
    };
  });
  return {
    year,
    rows,
    totalYen: sumCosts(yearCosts),
    deductibleYen: sumCosts(deductibleCosts),
    reimbursedYen: sumBy(rows, (row) => row.reimbursedYen),
    isEstimate: rows.some((row) => row.isEstimate),
    incompleteClaims: listIncompleteClaims(claims, deductibleCosts),
  };
}

/** `incomeYen` is null when it was not given. */
export function estimateDeduction(
  { deductibleYen, reimbursedYen, incompleteClaims }: DeductionYear,
  incomeYen: number | null,
): DeductionEstimate {
  const incomeThresholdYen = Math.floor(((incomeYen ?? Infinity) * INCOME_THRESHOLD_PERCENT) / 100);
  const thresholdYen = Math.min(STANDARD_THRESHOLD_YEN, incomeThresholdYen);
  const excessYen = Math.max(0, deductibleYen - reimbursedYen - thresholdYen);
  return {
    thresholdYen,
    deductionYen: incompleteClaims.length > 0 ? null : Math.min(MAX_DEDUCTION_YEN, excessYen),
  };
}

/** A claim without costs could belong to any year; one without an amount, only to its costs'. */
function listIncompleteClaims(
  claims: readonly Claim[],
  deductibleCosts: readonly Cost[],
): DeductionYear['incompleteClaims'] {
  const costIds = new Set(deductibleCosts.map((cost) => cost.id));
  return sortClaims(claims).flatMap((claim) => {
    const gap = findClaimGap(claim);
    const affectsYear = gap === 'costs' || claim.costIds.some((id) => costIds.has(id));
    return gap && affectsYear ? [{ claim, gap }] : [];
  });
}
