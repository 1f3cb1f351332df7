import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import Pill from 'lucide-react-native/icons/pill';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Touchable } from '@components/ui/Touchable';
import { createStylesHook } from '@theme/createStylesHook';
import { sizes, spacing } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';

const TABS = [
  { name: 'Home', icon: House },
  { name: 'Calendar', icon: CalendarDays },
  { name: 'Records', icon: ClipboardList },
  { name: 'Medicines', icon: Pill },
  { name: 'Money', icon: Wallet },
] as const;

/** Has no top border: `Screen` draws it, above the add action when there is one. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={state.routes[state.index]?.name === tab.name}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  isSelected: boolean;
}

const TabButton = memo(function TabButton({
  tab: { name, icon: Icon },
  isSelected,
  navigation,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textTertiary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}>
      <Icon size={sizes.tabIcon} color={colors[color]} />
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={isSelected && styles.selectedLabel}>
        {t(`common.tabs.${name}`)}
      </AppText>
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.card },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  selectedLabel: { fontWeight: '700' },
}));
