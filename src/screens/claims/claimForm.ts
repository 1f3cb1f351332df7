import { z } from 'zod';
import {
  dateSchema,
  optionalNumberSchema,
  requiredTextSchema,
  toNumberText,
  YEN_RULES,
} from '@components/form/fieldSchemas';
import { CLAIM_KINDS, CLAIM_STATUSES, MAX_COVERED_COST_COUNT } from '@domain/claims';
import type { Claim, RecordFields } from '@domain/records';
import { formatNumber } from '@i18n/format';
import { i18n } from '@i18n/i18n';

export const claimFormSchema = z
  .object({
    kind: z.enum(CLAIM_KINDS),
    name: requiredTextSchema(100),
    status: z.enum(CLAIM_STATUSES),
    appliedOn: dateSchema.nullable(),
    amountExpectedYen: optionalNumberSchema(YEN_RULES),
    amountReceivedYen: optionalNumberSchema(YEN_RULES),
    cycleId: z.string().nullable(),
    costIds: z.array(z.string()).max(MAX_COVERED_COST_COUNT, {
      error: () =>
        i18n.t('claims.coveredCosts.tooMany', { max: formatNumber(MAX_COVERED_COST_COUNT) }),
    }),
  })
  .refine(({ status, amountReceivedYen }) => status !== 'paid' || Boolean(amountReceivedYen), {
    path: ['amountReceivedYen'],
    error: () => i18n.t('claims.receivedRequired'),
  })
  .transform((values): RecordFields<'claim'> => ({
    ...values,
    amountReceivedYen: values.amountReceivedYen ?? 0,
  }));

export type ClaimFormValues = z.input<typeof claimFormSchema>;

export function createClaimFormValues(cycleId: string | null): ClaimFormValues {
  return {
    kind: 'public_subsidy',
    name: '',
    status: 'planned',
    appliedOn: null,
    amountExpectedYen: '',
    amountReceivedYen: '',
    cycleId,
    costIds: [],
  };
}

export function toClaimFormValues(claim: Claim): ClaimFormValues {
  return {
    kind: claim.kind,
    name: claim.name,
    status: claim.status,
    appliedOn: claim.appliedOn,
    amountExpectedYen: toNumberText(claim.amountExpectedYen),
    amountReceivedYen: toNumberText(claim.amountReceivedYen || null),
    cycleId: claim.cycleId,
    costIds: claim.costIds,
  };
}
