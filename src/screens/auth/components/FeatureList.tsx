import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Syringe from 'lucide-react-native/icons/syringe';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/ui/AppText';
import { IconTile } from '@components/ui/IconTile';
import { HStack, VStack } from '@components/ui/Stack';

const FEATURES = [
  { key: 'results', icon: Stethoscope },
  { key: 'doses', icon: Syringe },
  { key: 'costs', icon: Wallet },
] as const;

export function FeatureList(): ReactNode {
  const { t } = useTranslation();
  return (
    <VStack gap="lg">
      {FEATURES.map(({ key, icon }) => (
        <HStack key={key} gap="md">
          <IconTile icon={icon} />
          <VStack grow>
            <AppText variant="bodyStrong">{t(`auth.features.${key}.title`)}</AppText>
            <AppText variant="caption" color="textTertiary">
              {t(`auth.features.${key}.detail`)}
            </AppText>
          </VStack>
        </HStack>
      ))}
    </VStack>
  );
}
