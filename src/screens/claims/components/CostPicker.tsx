import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Input } from '@components/ui/Input';
import { Sheet } from '@components/ui/Sheet';
import { spacing } from '@theme/tokens';
import { CostPickerList, type CostSelectionProps } from './CostPickerList';

interface CostPickerProps extends CostSelectionProps {
  /** The count and total of the selected costs, or null if there are none. */
  summary: string | null;
  onClose: () => void;
}

export function CostPicker({ summary, onClose, ...selectionProps }: CostPickerProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const footer = (
    <>
      <AppText accessibilityLiveRegion="polite" variant="bodyStrong" align="center">
        {summary ?? t('claims.coveredCosts.none')}
      </AppText>
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet
      isVisible
      isScrollable={false}
      title={t('claims.coveredCosts.label')}
      footer={footer}
      onClose={onClose}>
      <View style={styles.search}>
        <Input
          aria-label={t('claims.coveredCosts.search')}
          placeholder={t('claims.coveredCosts.search')}
          returnKeyType="search"
          autoCorrect={false}
          onChangeText={setQuery}
        />
      </View>
      <CostPickerList {...selectionProps} query={deferredQuery} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
