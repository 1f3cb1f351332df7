import { CommonActions, useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Egg from 'lucide-react-native/icons/egg';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TestTube from 'lucide-react-native/icons/test-tube';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { Sheet } from '@components/ui/Sheet';
import type { Cycle } from '@domain/records';
import { useRecords } from '@hooks/queries/useRecords';
import { useNewRecordDate } from '../useNewRecordDate';

const OPTIONS = [
  { key: 'visit', editor: 'VisitEditor', icon: Stethoscope, tone: 'visit' },
  { key: 'ivfRecord', editor: 'IvfRecordEditor', icon: Egg, tone: 'retrieval' },
  { key: 'transfer', editor: 'TransferEditor', icon: CircleDot, tone: 'transfer' },
  { key: 'pregnancyTest', editor: 'PregnancyTestEditor', icon: TestTube, tone: 'visit' },
  { key: 'medicine', editor: 'MedicationPlanEditor', icon: Pill, tone: 'medication' },
  { key: 'cost', editor: 'CostEditor', icon: Wallet, tone: 'paid' },
  { key: 'event', editor: 'CalendarEventEditor', icon: CalendarPlus, tone: 'primary' },
] as const;

type EditorName = (typeof OPTIONS)[number]['editor'];

const IVF_EDITORS: EditorName[] = ['IvfRecordEditor', 'TransferEditor'];

interface AddRecordSheetProps {
  cycle: Cycle;
  onClose: () => void;
}

export function AddRecordSheet({ cycle, onClose }: AddRecordSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = useNewRecordDate(cycle);
  // The counts of one retrieval arrive over a week, so its record opens again until they are complete.
  const incompleteIvfRecord = useRecords('ivfRecord').find(
    ({ cycleId, frozen }) => cycleId === cycle.id && frozen === null,
  );
  const options = OPTIONS.filter(
    ({ editor }) => cycle.step === 'ivf' || !IVF_EDITORS.includes(editor),
  );

  function openEditor(editor: EditorName): void {
    onClose();
    if (editor === 'IvfRecordEditor' && incompleteIvfRecord) {
      navigation.navigate(editor, { ivfRecordId: incompleteIvfRecord.id });
    } else {
      navigation.dispatch(CommonActions.navigate(editor, { cycleId: cycle.id, date }));
    }
  }

  return (
    <Sheet isVisible title={t('records.add.title')} onClose={onClose}>
      <RowGroup>
        {options.map(({ key, editor, icon, tone }) => (
          <Row
            key={key}
            icon={icon}
            tone={tone}
            title={t(`records.add.${key}`)}
            detail={t(`records.add.${key}Detail`)}
            onPress={() => openEditor(editor)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
