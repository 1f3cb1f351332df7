import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { MEDICATION_ICONS } from '@components/doses/medicationIcons';
import { FieldFrame } from '@components/form/FieldFrame';
import { AppText } from '@components/ui/AppText';
import { HStack } from '@components/ui/Stack';
import { Touchable } from '@components/ui/Touchable';
import { MEDICATION_TYPES, type MedicationType } from '@domain/doses/schedules';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, sizes, spacing } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';
import type { PlanForm } from '../planForm';

/** At the default text size. Larger text gets two columns. */
const MIN_TILE_WIDTH = 64;

interface TypeFieldProps {
  form: PlanForm;
  isNewPlan: boolean;
}

/** The six types as tiles, with the icons that the lists use. */
export function TypeField({ form, isNewPlan }: TypeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const { control, getValues, setValue } = form;
  const { field, fieldState } = useController({ control, name: 'type' });
  const label = t('medicines.editor.type');

  function selectType(type: MedicationType): void {
    if (isNewPlan && getValues('schedule.repeat') === getDefaultRepeat(field.value)) {
      setValue('schedule.repeat', getDefaultRepeat(type), { shouldDirty: true });
    }
    field.onChange(type);
  }

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <HStack role="radiogroup" aria-label={label} gap="sm" align="stretch" wrap>
        {MEDICATION_TYPES.map((type) => {
          const Icon = MEDICATION_ICONS[type];
          const isSelected = type === field.value;
          const color = isSelected ? 'onPrimary' : 'textSecondary';
          return (
            <Touchable
              key={type}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`medicines.types.${type}`)}
              onPress={() => selectType(type)}
              style={[
                styles.tile,
                { minWidth: MIN_TILE_WIDTH * fontScale },
                isSelected && styles.selected,
              ]}>
              <Icon size={sizes.tabIcon} color={colors[color]} />
              <AppText variant="captionStrong" color={color} align="center">
                {t(`medicines.types.${type}`)}
              </AppText>
            </Touchable>
          );
        })}
      </HStack>
    </FieldFrame>
  );
}

/** Patches are usually changed every 2 days, which is the form's default interval. */
function getDefaultRepeat(type: MedicationType | null): 'daily' | 'interval' {
  return type === 'patch' ? 'interval' : 'daily';
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
