import { z } from 'zod';
import {
  dateSchema,
  optionalTextSchema,
  requiredNumberSchema,
  type NumberRules,
} from '@components/form/fieldSchemas';
import { EMBRYO_STAGES, EMBRYO_STATUSES } from '@domain/embryos';
import { normalizeWidth } from '@domain/numberInput';
import { createRecordId } from '@domain/records';
import { i18n } from '@i18n/i18n';

const BLASTOCYST_GRADE = /^[1-6][ABC][ABC]$/;

export const EMBRYO_DAY_RULES: NumberRules = { min: 2, max: 7, isInteger: true };

export function normalizeGrade(text: string): string {
  return normalizeWidth(text).toUpperCase();
}

export const embryoFormSchema = z
  .object({
    id: z.string(),
    day: requiredNumberSchema(EMBRYO_DAY_RULES),
    stage: z.enum(EMBRYO_STAGES),
    grade: z.string().transform(normalizeGrade).pipe(optionalTextSchema(10)),
    status: z.enum(EMBRYO_STATUSES),
    // Only the transfer editor changes these two.
    transferDate: dateSchema.nullable(),
    transferCycleId: z.string().nullable(),
  })
  .refine(({ stage, grade }) => stage !== 'blastocyst' || !grade || BLASTOCYST_GRADE.test(grade), {
    path: ['grade'],
    error: () => i18n.t('embryos.embryo.gradeError'),
  })
  // A status chosen here while the partner transfers the embryo must not keep that transfer's date.
  .transform((embryo) =>
    embryo.status === 'transferred'
      ? embryo
      : { ...embryo, transferDate: null, transferCycleId: null },
  );

export type EmbryoFormValues = z.input<typeof embryoFormSchema>;
export type EmbryoFormOutput = z.output<typeof embryoFormSchema>;

/** A lab reports embryos in batches, so a new one takes the day and stage of `previousEmbryo`. */
export function createEmbryoFormValues(previousEmbryo?: EmbryoFormValues): EmbryoFormValues {
  return {
    id: createRecordId(),
    day: previousEmbryo?.day ?? '5',
    stage: previousEmbryo?.stage ?? 'blastocyst',
    grade: '',
    status: 'frozen',
    transferDate: null,
    transferCycleId: null,
  };
}

export function toEmbryoFormValues(embryo: EmbryoFormOutput): EmbryoFormValues {
  const { id, day, stage, grade, status, transferDate, transferCycleId } = embryo;
  return { id, day: String(day), stage, grade: grade ?? '', status, transferDate, transferCycleId };
}
