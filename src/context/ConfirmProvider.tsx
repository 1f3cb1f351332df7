import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Sheet } from '@components/ui/Sheet';
import { SheetHost } from '@components/ui/SheetHost';
import { useRequiredContext } from './useRequiredContext';

export interface Confirmation {
  title: string;
  message: string;
  /** Shown under the message, such as a list of what will be deleted. */
  details?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);
ConfirmContext.displayName = 'ConfirmContext';

/** Also hosts every sheet below it, so sheets see the contexts that are above this provider. */
export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const [confirmation, setConfirmation] = useState<OpenConfirmation | null>(null);
  const confirm = useCallback<Confirm>(
    (request) => new Promise((resolve) => setConfirmation({ ...request, resolve })),
    [],
  );

  // A confirmation that another one replaces counts as declined. Resolving twice does nothing.
  useEffect(() => () => confirmation?.resolve(false), [confirmation]);

  function submitAnswer(isConfirmed: boolean): void {
    confirmation?.resolve(isConfirmed);
    setConfirmation(null);
  }

  return (
    <ConfirmContext value={confirm}>
      <SheetHost>
        {children}
        {confirmation && <ConfirmationSheet confirmation={confirmation} onAnswer={submitAnswer} />}
      </SheetHost>
    </ConfirmContext>
  );
}

interface ConfirmationSheetProps {
  confirmation: Confirmation;
  onAnswer: (isConfirmed: boolean) => void;
}

function ConfirmationSheet({ confirmation, onAnswer }: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { title, message, details, confirmLabel, cancelLabel, isDestructive } = confirmation;
  const footer = (
    <>
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        onPress={() => onAnswer(true)}
      />
      <Button
        variant="neutral"
        label={cancelLabel ?? t('common.cancel')}
        onPress={() => onAnswer(false)}
      />
    </>
  );
  return (
    <Sheet isVisible title={title} footer={footer} onClose={() => onAnswer(false)}>
      <AppText color="textSecondary">{message}</AppText>
      {details}
    </Sheet>
  );
}

/** Returns a function that opens a confirmation sheet and resolves with the user's answer. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext);
}
