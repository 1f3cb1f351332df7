import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '@theme/useTheme';

/** Two interlocked rings. */
export function Logo({ width }: { width: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={(width * 48) / 70} viewBox="0 0 70 48" aria-hidden>
      <G fill="none" strokeWidth={7}>
        <Circle cx={24} cy={24} r={20} stroke={colors.primary} />
        <Circle cx={46} cy={24} r={20} stroke={colors.primarySoft} />
        <Path d="M44 24a20 20 0 0 1-20 20" stroke={colors.primary} />
      </G>
    </Svg>
  );
}
