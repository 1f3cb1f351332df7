import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { Sheet } from '@components/ui/Sheet';
import type { EventKind } from '@domain/calendar';
import { getExpectedOvulation, getExpectedPeriod } from '@domain/cycles';
import { buildUpdateChanges } from '@domain/recordChanges';
import type { Cycle } from '@domain/records';
import { useTrySaveChanges } from '@hooks/useTrySaveChanges';
import { formatDate } from '@i18n/format';
import { EVENT_ICONS, getKindTone } from '../eventAppearance';

const PREDICTIONS = [
  { name: 'expectedOvulation', kind: 'ovulation', getDate: getExpectedOvulation },
  { name: 'expectedPeriod', kind: 'period', getDate: getExpectedPeriod },
] as const;

interface AddToDaySheetProps {
  date: string;
  /** The cycle that `date` belongs to. */
  cycle: Cycle | undefined;
  onClose: () => void;
}

export function AddToDaySheet({ date, cycle, onClose }: AddToDaySheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trySaveChanges = useTrySaveChanges();
  const params = { date, cycleId: cycle?.id };
  const isIvf = cycle?.step === 'ivf';
  const canMovePredictions = cycle?.status === 'active' && date > cycle.startDate;

  function renderAction(
    kind: EventKind,
    content: { title: string; detail?: string; icon?: LucideIcon },
    runAction: () => unknown,
  ): ReactNode {
    return (
      <Row
        key={content.title}
        icon={EVENT_ICONS[kind]}
        tone={getKindTone(kind)}
        {...content}
        onPress={() => {
          onClose();
          runAction();
        }}
      />
    );
  }

  return (
    <Sheet
      isVisible
      title={t('calendar.add.title', { date: formatDate(date, 'weekday') })}
      onClose={onClose}>
      <RowGroup>
        {renderAction(
          'visit',
          { title: t('calendar.add.visit'), detail: t('calendar.add.visitDetail') },
          () => navigation.navigate('VisitEditor', params),
        )}
        {isIvf &&
          renderAction('retrieval', { title: t('calendar.eggRetrieval') }, () =>
            navigation.navigate('IvfRecordEditor', params),
          )}
        {isIvf &&
          renderAction('transfer', { title: t('embryos.transfer.title') }, () =>
            navigation.navigate('TransferEditor', params),
          )}
        {cycle &&
          renderAction('visit', { title: t('pregnancyTests.title'), icon: TestTube }, () =>
            navigation.navigate('PregnancyTestEditor', params),
          )}
        {renderAction(
          'other',
          { title: t('calendar.add.event'), detail: t('calendar.add.eventDetail') },
          () => navigation.navigate('CalendarEventEditor', { date }),
        )}
      </RowGroup>
      {canMovePredictions && (
        <RowGroup>
          {PREDICTIONS.filter(({ getDate }) => getDate(cycle) !== date).map(
            ({ name, kind, getDate }) =>
              renderAction(
                kind,
                {
                  title: t(`calendar.add.${name}`),
                  detail: t('calendar.add.predictionDetail', {
                    date: formatDate(getDate(cycle), 'weekday'),
                  }),
                },
                () => trySaveChanges(buildUpdateChanges('cycle', cycle, { [name]: date })),
              ),
          )}
        </RowGroup>
      )}
    </Sheet>
  );
}
