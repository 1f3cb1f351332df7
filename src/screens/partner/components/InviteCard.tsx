import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Invite } from '@api/types';
import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { HStack } from '@components/ui/Stack';
import { useServices } from '@context/ServicesContext';
import { useShowToast } from '@context/ToastProvider';
import { getDateInZone, getTimeInZone } from '@domain/dates';
import { formatInviteCode } from '@domain/inviteCode';
import { formatDate, formatTime } from '@i18n/format';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, spacing } from '@theme/tokens';

export function InviteCard({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useShowToast();
  const { clipboard, locale, sharing } = useServices();
  const code = formatInviteCode(invite.code);
  const expiresAt = new Date(invite.expiresAt);

  function copyCode(): void {
    clipboard.setText(invite.code);
    showToast({ message: t('partner.invite.copied') });
  }

  function sendLink(): void {
    sharing
      .shareText(t('partner.invite.message', { url: invite.url, code }))
      .catch(() => showToast({ tone: 'error', message: t('common.shareFailed') }));
  }

  return (
    <Card isProminent>
      <AppText variant="captionStrong" color="textSecondary" align="center">
        {t('partner.invite.code')}
      </AppText>
      <View style={styles.codeBox}>
        <AppText
          selectable
          variant="title"
          color="primary"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.code}>
          {code}
        </AppText>
      </View>
      <AppText variant="caption" color="textTertiary" align="center">
        {t('partner.invite.expiry', {
          date: formatDate(getDateInZone(expiresAt, locale.getTimeZone()), 'weekday'),
          time: formatTime(getTimeInZone(expiresAt, locale.getTimeZone())),
        })}
      </AppText>
      <HStack gap="sm" wrap>
        <Button
          variant="tinted"
          icon={Copy}
          label={t('partner.invite.copy')}
          onPress={copyCode}
          style={styles.button}
        />
        <Button
          icon={Share}
          label={t('partner.invite.send')}
          onPress={sendLink}
          style={styles.button}
        />
      </HStack>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  codeBox: {
    paddingVertical: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.primaryTint,
  },
  code: { fontWeight: '800', letterSpacing: 4 },
  button: { flexGrow: 1, flexBasis: 140 },
}));
