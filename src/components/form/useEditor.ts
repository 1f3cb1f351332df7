import { zodResolver } from '@hookform/resolvers/zod';
import { startTransition, useRef, useState } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import type { RecordChange, SyncRecord } from '@domain/records';
import { useTrySaveChanges } from '@hooks/useTrySaveChanges';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useRemoteChanges } from './useRemoteChanges';

/** Returns null to stay in the form, as when the user cancels a confirmation. */
type ChangeBuilder<Output> = (
  output: Output,
) => RecordChange[] | null | Promise<RecordChange[] | null>;

interface EditorOptions<Values, Output> {
  schema: z.ZodType<Output, Values>;
  /** The stored records as form values, or the defaults of a new record. */
  values: Values;
  /** The stored records that `values` come from; empty for a new record. */
  records: readonly SyncRecord[];
  buildChanges: ChangeBuilder<Output>;
  /** Input that the form's values do not hold yet, which leaving would also discard. */
  hasPendingInput?: boolean;
}

export interface EditorState {
  submitCount: number;
  hasPartnerChange: boolean;
  /** True from the start of a save until it fails or the screen closes. */
  isSaving: boolean;
  submit: () => void;
  /** Saves `changes` without validating the form, as for a deletion. */
  saveAndClose: (changes: RecordChange[]) => Promise<void>;
}

export interface Editor<Values extends FieldValues, Output> extends EditorState {
  form: UseFormReturn<Values, unknown, Output>;
  /** Like `submit`, for an action that saves the form together with other changes. */
  submitWith: (buildChanges: ChangeBuilder<Output>) => void;
}

/** The behaviour of every record editor: validate, merge remote changes, save, close. */
export function useEditor<Values extends FieldValues, Output>({
  schema,
  values,
  records,
  buildChanges,
  hasPendingInput = false,
}: EditorOptions<Values, Output>): Editor<Values, Output> {
  const trySaveChanges = useTrySaveChanges();
  const [initialValues] = useState(values);
  const [isSaving, setIsSaving] = useState(false);
  const isSubmittingRef = useRef(false);
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    values: initialValues,
    shouldFocusError: false,
  });
  const { isDirty, submitCount } = form.formState;
  const hasPartnerChange = useRemoteChanges(form, { values, records }, isSaving);
  const closeScreen = useDiscardConfirmation(isDirty || hasPendingInput);

  async function saveAndClose(changes: RecordChange[]): Promise<void> {
    // A save usually ends before this transition, so the form closes without rendering again.
    startTransition(() => setIsSaving(true));
    if (await trySaveChanges(changes)) {
      closeScreen();
    } else {
      setIsSaving(false);
    }
  }

  function submitWith(getChanges: ChangeBuilder<Output>): void {
    // Without this guard, a double tap would create the record twice.
    if (isSubmittingRef.current || isSaving) {
      return;
    }
    isSubmittingRef.current = true;
    void form
      .handleSubmit(async (output) => {
        const changes = await getChanges(output);
        if (changes) {
          await saveAndClose(changes);
        }
      })()
      .finally(() => (isSubmittingRef.current = false));
  }

  const submit = (): void => submitWith(buildChanges);

  return { form, submitCount, hasPartnerChange, isSaving, submit, submitWith, saveAndClose };
}
