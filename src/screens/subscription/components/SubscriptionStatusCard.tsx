import BadgeCheck from 'lucide-react-native/icons/badge-check';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { useServices } from '@context/ServicesContext';
import { getDateInZone } from '@domain/dates';
import { formatDate } from '@i18n/format';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, spacing } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';

interface SubscriptionStatusCardProps {
  isActive: boolean;
  proUntil: string | null;
}

export function SubscriptionStatusCard({
  isActive,
  proUntil,
}: SubscriptionStatusCardProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { tones } = useTheme();
  const styles = useStyles();
  const Icon = isActive ? BadgeCheck : HeartHandshake;

  function getStatusText(): string {
    if (proUntil === null) {
      return t(isActive ? 'subscription.status.active' : 'subscription.status.free');
    }
    const date = formatDate(getDateInZone(new Date(proUntil), locale.getTimeZone()), 'full');
    return t(isActive ? 'subscription.status.activeUntil' : 'subscription.status.ended', { date });
  }

  return (
    <Card isProminent style={styles.card}>
      <View style={styles.circle}>
        <Icon size={32} strokeWidth={1.5} color={tones.paid.accent} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {t('subscription.productName')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t('subscription.tagline')}
      </AppText>
      <View style={styles.status}>
        <AppText
          accessibilityLiveRegion="polite"
          variant="captionStrong"
          tone={isActive ? 'success' : 'paid'}
          align="center">
          {getStatusText()}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xl,
    backgroundColor: tones.paid.fill,
  },
  circle: {
    marginBottom: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  status: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
