import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/ui/AppText';
import { Notice } from '@components/ui/Notice';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { sumCosts } from '@domain/costs';
import { listDescendants } from '@domain/listDescendants';
import type { Cycle, RecordType } from '@domain/records';
import { useRecordsGetter } from '@hooks/queries/useRecords';
import { formatYen, joinDetails } from '@i18n/format';
import { useRunningCyclePlans } from '../useRunningCyclePlans';

const LISTED_TYPES = [
  'embryo',
  'medicationPlan',
  'visit',
  'ivfRecord',
  'pregnancyTest',
  'calendarEvent',
  'cost',
] as const;

/** Lists what deleting `cycle` also deletes. */
export function CycleContents({ cycle }: { cycle: Cycle }): ReactNode {
  const { t } = useTranslation();
  const getRecords = useRecordsGetter();
  const records = listDescendants(cycle, getRecords);
  const names = joinDetails(useRunningCyclePlans(cycle.id).map((plan) => plan.name));
  const embryos = records.filter((record) => record.recordType === 'embryo');
  const frozenCount = embryos.filter(({ status }) => status === 'frozen').length;
  const transferredElsewhereCount = embryos.filter(
    ({ status, transferCycleId }) => status === 'transferred' && transferCycleId !== cycle.id,
  ).length;
  const details: Partial<Record<RecordType, string>> = {
    cost: formatYen(sumCosts(records.filter((record) => record.recordType === 'cost'))),
    medicationPlan: names && t('cycles.deletion.running', { names }),
    embryo: joinDetails([
      frozenCount > 0 && t('cycles.deletion.frozen', { count: frozenCount }),
      transferredElsewhereCount > 0 &&
        t('cycles.deletion.transferredElsewhere', { count: transferredElsewhereCount }),
    ]),
  };

  const keepsTransfer = getRecords('embryo').some(
    (embryo) => embryo.transferCycleId === cycle.id && !embryos.includes(embryo),
  );
  const transferNotice = keepsTransfer && <Notice message={t('cycles.deletion.keepsTransfer')} />;

  if (records.length === 0) {
    return transferNotice;
  }
  return (
    <>
      {transferNotice}
      <AppText variant="captionStrong" color="textSecondary">
        {t('cycles.deletion.contents')}
      </AppText>
      <RowGroup>
        {LISTED_TYPES.map((recordType) => {
          const count = records.filter((record) => record.recordType === recordType).length;
          const title = t(`cycles.deletion.${recordType}`, { count });
          return count > 0 && <Row key={recordType} title={title} detail={details[recordType]} />;
        })}
      </RowGroup>
    </>
  );
}
