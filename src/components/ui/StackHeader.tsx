import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { HStack, VStack } from './Stack';

export interface StackHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function StackHeader({ title, subtitle, action }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HStack gap="xs" style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        variant="plain"
        accessibilityLabel={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <VStack grow>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textTertiary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </VStack>
      {action}
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.xs, paddingRight: spacing.lg, paddingVertical: spacing.sm },
});
