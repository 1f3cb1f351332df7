import { useNavigation } from '@react-navigation/native';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactNode } from 'react';
import { Row } from '@components/ui/Row';
import { UnsentLabel } from '@components/UnsentLabel';
import type { CalendarItem } from '@domain/calendar';
import { getCalendarItemTitle } from '@i18n/calendarText';
import { EVENT_ICONS, getKindTone } from '../eventAppearance';

interface CalendarItemRowProps {
  item: CalendarItem;
  detail: string;
}

/** Opens the editor of the record that `item` is derived from. */
export function CalendarItemRow({ item, detail }: CalendarItemRowProps): ReactNode {
  const navigation = useNavigation();
  const { recordType, id } = item.source;

  function openEditor(): void {
    switch (recordType) {
      case 'visit':
        return navigation.navigate('VisitEditor', { visitId: id });
      case 'ivfRecord':
        return navigation.navigate('IvfRecordEditor', { ivfRecordId: id });
      case 'embryo':
        return navigation.navigate('TransferEditor', { embryoId: id });
      case 'pregnancyTest':
        return navigation.navigate('PregnancyTestEditor', { pregnancyTestId: id });
      case 'cycle':
        return navigation.navigate('CycleEditor', { cycleId: id });
      case 'calendarEvent':
        return navigation.navigate(
          item.kind === 'transfer' ? 'TransferEditor' : 'CalendarEventEditor',
          { calendarEventId: id },
        );
    }
  }

  return (
    <Row
      icon={recordType === 'pregnancyTest' ? TestTube : EVENT_ICONS[item.kind]}
      tone={getKindTone(item.kind)}
      title={getCalendarItemTitle(item)}
      detail={detail}
      footnote={<UnsentLabel recordType={recordType} id={id} />}
      onPress={openEditor}
    />
  );
}
