import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes } from '@theme/tokens';
import type { Tone } from '@theme/tones';
import { useTheme } from '@theme/useTheme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function IconTile({ icon: Icon, tone = 'primary' }: IconTileProps): ReactNode {
  const { accent, fill } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Icon size={sizes.icon} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
