import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { formatYen } from '@i18n/format';

/** The amount at the end of a row. Its scaling is capped to leave room for the row's title. */
export function AmountText({ amountYen }: { amountYen: number }): ReactNode {
  return (
    <AppText variant="bodyStrong" maxFontSizeMultiplier={1.4} style={styles.amount}>
      {formatYen(amountYen)}
    </AppText>
  );
}

const styles = StyleSheet.create({ amount: { fontVariant: ['tabular-nums'] } });
