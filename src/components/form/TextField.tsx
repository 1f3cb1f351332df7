import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip } from '@components/ui/Chip';
import { Input, type InputProps } from '@components/ui/Input';
import { HStack } from '@components/ui/Stack';
import { matchSuggestions } from '@domain/suggestions';
import { FieldFrame, type FieldLayoutProps } from './FieldFrame';
import type { FieldProps } from './FieldProps';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, FieldLayoutProps, InputProps {
  /** Earlier values, most relevant first. Those that match the text appear as chips. */
  suggestions?: readonly string[];
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isInline,
  suggestions = [],
  onChangeText,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const matches = matchSuggestions(suggestions, field.value);

  function changeText(text: string): void {
    field.onChange(text);
    onChangeText?.(text);
  }

  return (
    <FieldFrame label={label} hint={hint} isInline={isInline} error={fieldState.error?.message}>
      <Input
        aria-label={label}
        hasError={fieldState.invalid}
        {...inputProps}
        value={field.value}
        onChangeText={changeText}
      />
      {matches.length > 0 && (
        <HStack gap="xs" wrap>
          {matches.map((match) => (
            <Chip key={match} variant="dashed" label={match} onPress={() => changeText(match)} />
          ))}
        </HStack>
      )}
    </FieldFrame>
  );
}
