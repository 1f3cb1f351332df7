import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { FullScreenSheet } from '@components/ui/FullScreenSheet';
import { Input } from '@components/ui/Input';
import { Screen } from '@components/ui/Screen';
import { VStack } from '@components/ui/Stack';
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
  const header = (
    <VStack gap="sm" style={styles.header}>
      <AppText role="heading" variant="metric">
        {t('claims.coveredCosts.label')}
      </AppText>
      <Input
        aria-label={t('claims.coveredCosts.search')}
        placeholder={t('claims.coveredCosts.search')}
        returnKeyType="search"
        autoCorrect={false}
        onChangeText={setQuery}
      />
    </VStack>
  );
  const footer = (
    <>
      <AppText aria-live="polite" variant="bodyStrong" align="center">
        {summary ?? t('claims.coveredCosts.none')}
      </AppText>
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <FullScreenSheet accessibilityLabel={t('claims.coveredCosts.label')} onClose={onClose}>
      <Screen header={header} footer={footer} isScrollable={false}>
        <CostPickerList {...selectionProps} query={deferredQuery} />
      </Screen>
    </FullScreenSheet>
  );
}

const styles = StyleSheet.create({ header: { padding: spacing.lg, paddingBottom: spacing.sm } });
