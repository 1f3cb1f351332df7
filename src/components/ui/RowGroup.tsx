import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, spacing } from '@theme/tokens';

/** A card of rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} index={index} rowCount={rows.length}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

interface RowGroupItemProps extends PropsWithChildren {
  index: number;
  rowCount: number;
}

/** One row's part of the card, for virtualised lists, which cannot wrap their rows. */
export function RowGroupItem({ index, rowCount, children }: RowGroupItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  item: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
