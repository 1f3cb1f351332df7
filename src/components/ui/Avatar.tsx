import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@theme/createStylesHook';
import { radius } from '@theme/tokens';
import { AppText } from './AppText';

/** The first character of `name` in a circle. */
export function Avatar({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  const [initial = ''] = name;
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="metric" color="primary" maxFontSizeMultiplier={1.3}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
}));
