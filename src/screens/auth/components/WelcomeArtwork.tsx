import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Logo } from '@components/ui/Logo';
import { createStylesHook } from '@theme/createStylesHook';
import { radius } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';

const HALOS = [
  { width: 250, height: 250, opacity: 0.25 },
  { width: 180, height: 180, opacity: 0.35 },
  { width: 116, height: 116, opacity: 1 },
];

export function WelcomeArtwork(): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.artwork, { paddingTop: insets.top }]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="welcome" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primaryTint} />
            <Stop offset="1" stopColor={colors.inset} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#welcome)" />
      </Svg>
      <View style={styles.center}>
        {HALOS.map((halo) => (
          <View key={halo.width} style={[styles.halo, halo]} />
        ))}
        <View>
          <Logo width={68} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The card below overlaps the artwork by its corner radius.
  artwork: { flexGrow: 1, marginBottom: -radius.sheet, overflow: 'hidden' },
  center: {
    flexGrow: 1,
    minHeight: 148,
    marginBottom: radius.sheet,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { position: 'absolute', borderRadius: radius.pill, backgroundColor: colors.card },
}));
