import { useNavigation } from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Plus from 'lucide-react-native/icons/plus';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { GroupedList } from '@components/ui/GroupedList';
import { sortBy } from '@domain/collections';
import { EMBRYO_STATUSES, isTransferable, sortEmbryos } from '@domain/embryos';
import type { Embryo } from '@domain/records';
import { useActiveCycle } from '@hooks/queries/useCycles';
import { useRecord, useRecords } from '@hooks/queries/useRecords';
import { useRetrievals } from '@hooks/queries/useRetrievals';
import { EmbryoRow } from './components/EmbryoRow';
import { RetrievalProgressCard } from './components/RetrievalProgressCard';

interface EmbryosViewProps {
  cycleId: string;
  header?: ReactNode;
}

/** The retrievals of the cycle `cycleId`, or else the latest one, then all embryos by status. */
export function EmbryosView({ cycleId, header }: EmbryosViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cycle = useRecord('cycle', cycleId);
  const activeCycle = useActiveCycle();
  const embryos = sortEmbryos(useRecords('embryo'));
  const allRecords = sortBy(useRetrievals(), ({ retrievalDate }) => retrievalDate);
  const ivfRecords = allRecords.filter((ivfRecord) => ivfRecord.cycleId === cycleId);
  const chartedRecords = ivfRecords.length > 0 ? ivfRecords : allRecords.slice(-1);
  const transferCycleId = activeCycle?.step === 'ivf' ? activeCycle.id : cycleId;
  const groups = EMBRYO_STATUSES.map((status) => {
    const data = embryos.filter((embryo) => embryo.status === status);
    const caption = t('embryos.count', { count: data.length });
    return { key: status, title: t(`embryos.statuses.${status}`), caption, data };
  });

  function openEmbryo({ id, status, ivfRecordId }: Embryo): void {
    if (status === 'transferred') {
      navigation.navigate('TransferEditor', { embryoId: id });
    } else {
      navigation.navigate('IvfRecordEditor', { ivfRecordId });
    }
  }

  const listHeader = (
    <>
      {header}
      {chartedRecords.map((ivfRecord) => (
        <RetrievalProgressCard key={ivfRecord.id} ivfRecord={ivfRecord} />
      ))}
      {embryos.some(isTransferable) && (
        <Button
          variant="tinted"
          icon={CircleDot}
          label={t('embryos.transfer.start')}
          onPress={() => navigation.navigate('TransferEditor', { cycleId: transferCycleId })}
        />
      )}
    </>
  );
  const emptyState = (
    <EmptyState
      icon={Snowflake}
      title={t('embryos.empty.title')}
      message={t('embryos.empty.message')}>
      {cycle?.step === 'ivf' && (
        <Button
          icon={Plus}
          label={t(ivfRecords[0] ? 'embryos.embryo.add' : 'embryos.record.add')}
          onPress={() =>
            navigation.navigate('IvfRecordEditor', { cycleId, ivfRecordId: ivfRecords.at(-1)?.id })
          }
        />
      )}
    </EmptyState>
  );

  return (
    <GroupedList
      groups={groups}
      header={listHeader}
      emptyState={emptyState}
      renderRow={(embryo) => <EmbryoRow embryo={embryo} onPress={() => openEmbryo(embryo)} />}
    />
  );
}
