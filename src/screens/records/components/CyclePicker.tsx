import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Chip } from '@components/ui/Chip';
import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import { Sheet } from '@components/ui/Sheet';
import type { Cycle } from '@domain/records';
import { useCycles } from '@hooks/queries/useCycles';
import { getCycleOption, getCycleTitle } from '@i18n/cycleText';

interface CyclePickerProps {
  cycle: Cycle;
  onChange: (cycleId: string) => void;
}

export function CyclePicker({ cycle, onChange }: CyclePickerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cycles = useCycles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = getCycleTitle(cycle);

  function selectCycle(cycleId: string): void {
    setIsSheetVisible(false);
    onChange(cycleId);
  }

  function openCycleList(): void {
    setIsSheetVisible(false);
    navigation.navigate('CycleList');
  }

  return (
    <View style={styles.picker}>
      <Chip
        label={title}
        icon={ChevronDown}
        accessibilityLabel={t('records.picker.label', { title })}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <Sheet
          isVisible
          title={t('records.picker.title')}
          onClose={() => setIsSheetVisible(false)}
          footer={
            <Button variant="tinted" label={t('records.picker.manage')} onPress={openCycleList} />
          }>
          <AppText color="textSecondary">{t('records.picker.message')}</AppText>
          <ChoiceGroup
            accessibilityLabel={t('cycles.cycle')}
            options={cycles.map(getCycleOption)}
            value={cycle.id}
            onChange={selectCycle}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { maxWidth: '58%' } });
