import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { SectionTitle } from '@components/ui/SectionTitle';
import { HStack } from '@components/ui/Stack';
import { useConfirm } from '@context/ConfirmProvider';
import { createRecordId } from '@domain/records';
import type { VisitDetails } from '@domain/visits';
import { useCurrentDate } from '@hooks/useNow';
import { createCostFormValues } from '@screens/costs/costForm';
import { createSemenAnalysisRow } from '../resultSchemas';
import { getCostDateAndCycle } from '../visitChanges';
import type { VisitFormControl } from '../visitForm';
import type { VisitHistory } from '../visitHistory';
import { SemenAnalysisCard } from './SemenAnalysisCard';
import { VisitCostFields } from './VisitCostFields';

interface OptionalSectionsProps {
  control: VisitFormControl;
  history: VisitHistory;
  stored: VisitDetails | undefined;
  canAddSemenAnalysis: boolean;
}

/** The semen analysis and the costs, each of which is a button until it has a row. */
export function OptionalSections({
  control,
  history,
  stored,
  canAddSemenAnalysis,
}: OptionalSectionsProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const currentDate = useCurrentDate();
  const analyses = useFieldArray({ control, name: 'semenAnalyses', keyName: 'key' });
  const costs = useFieldArray({ control, name: 'costs', keyName: 'key' });
  const storedIds = [...(stored?.semenAnalyses ?? []), ...(stored?.costs ?? [])].map(
    ({ id }) => id,
  );

  function addAnalysis(): void {
    analyses.append(createSemenAnalysisRow(createRecordId()), { shouldFocus: false });
  }

  function addCost(): void {
    // Saving replaces this date and cycle with those of the visit.
    const row = { id: createRecordId(), fields: createCostFormValues(currentDate, null) };
    costs.append(row, { shouldFocus: false });
  }

  /** Asks first when saving would delete the stored record `id`. */
  async function removeRow(id: string, title: string, remove: () => void): Promise<void> {
    const confirmation = {
      title,
      message: t('visits.removeMessage'),
      confirmLabel: t('visits.remove'),
      isDestructive: true,
    };
    if (!storedIds.includes(id) || (await confirm(confirmation))) {
      remove();
    }
  }

  return (
    <>
      {analyses.fields.map(({ id }, index) => (
        <SemenAnalysisCard
          key={id}
          control={control}
          index={index}
          history={history}
          onRemove={() =>
            void removeRow(id, t('visits.semen.removeTitle'), () => analyses.remove(index))
          }
        />
      ))}
      {costs.fields.length > 0 && (
        <Card>
          <SectionTitle isInCard title={t('visits.costs.title')} />
          {costs.fields.map(({ id }, index) => (
            <VisitCostFields
              key={id}
              control={control}
              index={index}
              paymentDate={getCostDateAndCycle(id, stored, history.position).date}
              isNew={!storedIds.includes(id)}
              showsRecipientField={analyses.fields.length > 0}
              onRemove={() =>
                void removeRow(id, t('visits.costs.removeTitle'), () => costs.remove(index))
              }
            />
          ))}
        </Card>
      )}
      <HStack gap="sm" wrap>
        {canAddSemenAnalysis && analyses.fields.length === 0 && (
          <Button
            variant="tinted"
            icon={Plus}
            label={t('visits.semen.title')}
            onPress={addAnalysis}
            style={styles.button}
          />
        )}
        <Button
          variant="tinted"
          icon={Plus}
          label={t(costs.fields.length === 0 ? 'visits.costs.title' : 'visits.costs.add')}
          onPress={addCost}
          style={styles.button}
        />
      </HStack>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
