import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { Notice } from '@components/ui/Notice';
import { HStack, VStack } from '@components/ui/Stack';
import { useServices } from '@context/ServicesContext';
import type { RejectedMutation } from '@hooks/queries/useRejectedMutations';
import { describeFields, describeRecord } from '../describeChange';
import { UnsavedChangeActions } from './UnsavedChangeActions';

const REASON_KEYS: Partial<Record<RejectedMutation['code'], 'deleted' | 'invalid' | 'limit'>> = {
  record_deleted: 'deleted',
  parent_not_found: 'deleted',
  validation_failed: 'invalid',
  record_limit_reached: 'limit',
};

export function UnsavedChangeCard({ mutation }: { mutation: RejectedMutation }): ReactNode {
  const { t } = useTranslation();
  const timeZone = useServices().locale.getTimeZone();
  const { change, record, code } = mutation;
  const recordDescription = record && describeRecord(record, timeZone);
  const reason =
    code === 'stale_write'
      ? t('common.sync.partnerChanged')
      : t(`unsavedChanges.reasons.${REASON_KEYS[code] ?? 'server'}`);

  return (
    <Card>
      <VStack>
        <AppText role="heading" variant="heading">
          {t(`unsavedChanges.operations.${change.operation}`, {
            type: t(`unsavedChanges.recordTypes.${change.recordType}`),
          })}
        </AppText>
        {recordDescription ? (
          <AppText variant="caption" color="textTertiary">
            {recordDescription}
          </AppText>
        ) : null}
      </VStack>
      <Notice tone="warning" message={reason} />
      {describeFields(mutation, timeZone).map(({ label, value }) => (
        <HStack key={label} gap="md" align="flex-start">
          <VStack grow>
            <AppText color="textSecondary">{label}</AppText>
          </VStack>
          <VStack grow>
            <AppText selectable variant="bodyStrong" align="right">
              {value}
            </AppText>
          </VStack>
        </HStack>
      ))}
      <UnsavedChangeActions mutation={mutation} />
    </Card>
  );
}
