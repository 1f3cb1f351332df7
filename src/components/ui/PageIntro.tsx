import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, spacing } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';
import { AppText } from './AppText';
import { Logo } from './Logo';
import { VStack } from './Stack';

interface PageIntroProps {
  title: string;
  message: string;
  /** Replaces the logo. */
  icon?: LucideIcon;
}

/** The centred opening of a screen that has a single purpose. */
export function PageIntro({ title, message, icon: Icon }: PageIntroProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <VStack gap="sm" style={styles.intro}>
      <View style={styles.circle}>
        {Icon ? <Icon size={40} strokeWidth={1.5} color={colors.primary} /> : <Logo width={58} />}
      </View>
      <AppText role="heading" variant="metric" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </VStack>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  intro: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  circle: {
    width: 104,
    height: 104,
    marginBottom: spacing.xs,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
