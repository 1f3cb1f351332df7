import { sortBy } from './collections';
import { normalizeWidth } from './numberInput';
import type { LabValue } from './records';

export type Comparator = NonNullable<LabValue['comparator']>;

export type LabResult = Pick<LabValue, 'comparator' | 'value'>;

export interface LabTest {
  name: string;
  unit: string;
}

export const E2: LabTest = { name: 'E2', unit: 'pg/mL' };
export const HCG: LabTest = { name: 'hCG', unit: 'mIU/mL' };

/** In display order. */
export const LAB_PRESETS: readonly LabTest[] = [
  E2,
  { name: 'LH', unit: 'mIU/mL' },
  { name: 'P4', unit: 'ng/mL' },
  { name: 'FSH', unit: 'mIU/mL' },
  { name: 'AMH', unit: 'ng/mL' },
  HCG,
];

/** Equal for names, or units, that differ only in character width or case. */
export function getLabKey(nameOrUnit: string): string {
  return normalizeWidth(nameOrUnit).toLowerCase();
}

const PRESET_KEYS = LAB_PRESETS.map((preset) => getLabKey(preset.name));

export function findLabPreset(name: string): LabTest | undefined {
  return LAB_PRESETS[PRESET_KEYS.indexOf(getLabKey(name))];
}

/** Presets in their display order, then the other tests by name. */
export function sortLabTests<Test extends LabTest>(tests: readonly Test[]): Test[] {
  return sortBy(tests, ({ name, unit }) => {
    const presetIndex = PRESET_KEYS.indexOf(getLabKey(name));
    return `${presetIndex < 0 ? PRESET_KEYS.length : presetIndex} ${name} ${unit}`;
  });
}

/** Splits text such as `<0.5` or `0.5未満` into its comparator and the rest. */
export function splitComparator(text: string): {
  comparator: Comparator | null;
  numberText: string;
} {
  const normalizedText = normalizeWidth(text);
  const firstCharacter = normalizedText[0];
  if (firstCharacter === '<' || firstCharacter === '>') {
    return { comparator: firstCharacter, numberText: normalizedText.slice(1) };
  }
  if (normalizedText.endsWith('未満')) {
    return { comparator: '<', numberText: normalizedText.replace(/未満$/, '') };
  }
  return { comparator: null, numberText: normalizedText };
}
