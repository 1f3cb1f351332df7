import { useMemo, useState, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/ui/Card';
import { Chip } from '@components/ui/Chip';
import { ChipRow } from '@components/ui/ChipRow';
import { SectionTitle } from '@components/ui/SectionTitle';
import { getLabKey, LAB_PRESETS, sortLabTests, type LabTest } from '@domain/labValues';
import { createRecordId } from '@domain/records';
import { collectSuggestions } from '@domain/suggestions';
import { useRecords } from '@hooks/queries/useRecords';
import type { VisitFormControl } from '../visitForm';
import type { VisitHistory } from '../visitHistory';
import { LabValueField } from './LabValueField';

/** The tests of this many earlier visits are offered beside the presets. */
const RECENT_VISIT_COUNT = 5;

interface LabValuesCardProps {
  control: VisitFormControl;
  history: VisitHistory;
}

export function LabValuesCard({ control, history }: LabValuesCardProps): ReactNode {
  const { t } = useTranslation();
  const {
    fields: rows,
    append,
    remove,
  } = useFieldArray({ control, name: 'labValues', keyName: 'key' });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const labValues = useRecords('labValue');
  const units = useMemo(() => collectSuggestions(labValues, ({ unit }) => unit), [labValues]);
  const addableTests = listKnownTests(history).filter(
    (test) => !rows.some((row) => getLabKey(row.name) === getLabKey(test.name)),
  );

  function addRow({ name, unit }: LabTest): void {
    const id = createRecordId();
    append({ id, name, value: '', unit }, { shouldFocus: false });
    setSelectedId(id);
  }

  return (
    <Card>
      <SectionTitle isInCard title={t('visits.lab.title')} />
      {rows.map(({ id }, index) => (
        <LabValueField
          key={id}
          control={control}
          index={index}
          history={history}
          unitSuggestions={units}
          isSelected={id === selectedId}
          onSelect={() => setSelectedId(id)}
          onRemove={() => remove(index)}
        />
      ))}
      <ChipRow>
        {addableTests.map((test) => (
          <Chip
            key={test.name}
            variant="dashed"
            label={test.name}
            accessibilityLabel={t('visits.addNamed', { name: test.name })}
            onPress={() => addRow(test)}
          />
        ))}
        <Chip
          variant="dashed"
          label={t('visits.lab.other')}
          accessibilityLabel={t('visits.lab.addOther')}
          onPress={() => addRow({ name: '', unit: '' })}
        />
      </ChipRow>
    </Card>
  );
}

/** The presets and the recent tests, each in the unit that it was last recorded in. */
function listKnownTests({ earlierVisits }: VisitHistory): LabTest[] {
  const recentTests = earlierVisits
    .filter(({ labValues }) => labValues.length > 0)
    .slice(0, RECENT_VISIT_COUNT)
    .reverse()
    .flatMap(({ labValues }) => labValues);
  const testsByKey = new Map(
    [...LAB_PRESETS, ...recentTests].map((test) => [getLabKey(test.name), test]),
  );
  return sortLabTests([...testsByKey.values()]);
}
