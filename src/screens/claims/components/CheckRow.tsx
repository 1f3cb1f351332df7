import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@components/ui/Row';
import { HStack, VStack } from '@components/ui/Stack';
import { Touchable } from '@components/ui/Touchable';
import { createStylesHook } from '@theme/createStylesHook';
import { useTheme } from '@theme/useTheme';
import type { SelectionState } from '../costSelection';

interface CheckRowProps {
  title: string;
  detail?: string;
  trailing?: ReactNode;
  accessibilityLabel?: string;
  state: SelectionState;
  onPress: () => void;
}

export function CheckRow({
  accessibilityLabel,
  state,
  onPress,
  ...rowProps
}: CheckRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const Icon = state === 'mixed' ? Minus : Check;
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={state}
      onPress={onPress}>
      <HStack gap="md">
        <View style={[styles.box, state && styles.checked]}>
          {state && <Icon size={16} strokeWidth={3} color={colors.onPrimary} />}
        </View>
        <VStack grow>
          <Row {...rowProps} />
        </VStack>
      </HStack>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.textTertiary,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
