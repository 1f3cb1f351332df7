import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DoseRow } from '@components/doses/DoseRow';
import { OverdueDoses } from '@components/doses/OverdueDoses';
import { useDoseAgenda } from '@components/doses/useDoseAgenda';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionTitle } from '@components/ui/SectionTitle';
import { UpcomingDoses } from './UpcomingDoses';

export function DosesView(): ReactNode {
  const { t } = useTranslation();
  const { older, overdue, today, doneCount, totalCount, endAt } = useDoseAgenda();
  const hasDoses = totalCount > 0;
  return (
    <>
      <OverdueDoses older={older} overdue={overdue} />
      <SectionTitle
        title={t('common.today')}
        caption={hasDoses ? t('medicines.agenda.progress', { doneCount, totalCount }) : undefined}
      />
      <RowGroup>
        {today.map((dose) => (
          <DoseRow key={dose.id} dose={dose} list="agenda" />
        ))}
        {today.length === 0 && (
          <Row
            icon={CalendarCheck}
            tone="neutral"
            title={t(`medicines.agenda.${hasDoses ? 'nothingElseToday' : 'nothingToday'}`)}
          />
        )}
      </RowGroup>
      <UpcomingDoses fromInstant={endAt} />
    </>
  );
}
