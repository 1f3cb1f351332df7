import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@theme/tokens';
import type { Tone } from '@theme/tones';
import { useTheme } from '@theme/useTheme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { VStack } from './Stack';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** Replaces the icon's tile. */
  leading?: ReactNode;
  /** The tile's colour. `error` also colours the title, for a destructive row. */
  tone?: Tone;
  /** Shown under the detail line. */
  footnote?: ReactNode;
  /** Replaces the chevron. It must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  detail,
  icon,
  leading,
  tone,
  footnote,
  trailing,
  onPress,
}: RowProps): ReactNode {
  const { colors } = useTheme();
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <VStack grow>
        <AppText variant="bodyStrong" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="textTertiary">
            {detail}
          </AppText>
        ) : null}
        {footnote}
      </VStack>
      {trailing ?? (onPress && <ChevronRight size={sizes.icon} color={colors.textTertiary} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
