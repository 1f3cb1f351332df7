import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Landmark from 'lucide-react-native/icons/landmark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/form/TextField';
import { Notice } from '@components/ui/Notice';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { Sheet } from '@components/ui/Sheet';
import { useServices } from '@context/ServicesContext';
import { useShowToast } from '@context/ToastProvider';
import type { DeductionYear } from '@domain/deduction';
import { useRoleNames } from '@hooks/queries/useMembers';
import { buildListFile, buildTaxFormFile, type FileBuilder } from '../deductionFiles';

const ROLES = ['patient', 'partner'] as const;

interface ExportSheetProps {
  deduction: DeductionYear;
  isVisible: boolean;
  onClose: () => void;
}

export function ExportSheet({ deduction, isVisible, onClose }: ExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  // A display name can be a nickname, and the member who held a role can have left.
  const { control, getValues } = useForm({ defaultValues: useRoleNames() });
  const roles = ROLES.filter((role) =>
    deduction.rows.some(({ cost }) => cost.recipientRole === role),
  );
  const missingPayeeCount = deduction.rows.filter(
    ({ cost }) => cost.isDeductible && cost.payee === '',
  ).length;
  const showToast = useShowToast();

  function shareFile(buildFile: FileBuilder): void {
    onClose();
    sharing
      .shareFile(buildFile(deduction, getValues()))
      .catch(() => showToast({ tone: 'error', message: t('money.export.failed') }));
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('money.export.title', { year: deduction.year })}
      onClose={onClose}>
      {roles.map((role) => (
        <TextField
          key={role}
          control={control}
          name={role}
          label={t(`money.export.names.${role}`)}
          hint={role === roles.at(-1) ? t('money.export.namesHint') : undefined}
          autoCapitalize="words"
          autoCorrect={false}
        />
      ))}
      <RowGroup>
        <Row
          icon={FileSpreadsheet}
          title={t('money.export.list')}
          detail={t('money.export.listDetail')}
          onPress={() => shareFile(buildListFile)}
        />
        <Row
          icon={Landmark}
          title={t('money.export.form')}
          detail={t('money.export.formDetail')}
          onPress={() => shareFile(buildTaxFormFile)}
        />
      </RowGroup>
      {deduction.incompleteClaims.length > 0 && (
        <Notice tone="warning" icon={TriangleAlert} message={t('money.export.incomplete')} />
      )}
      {missingPayeeCount > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message={t('money.export.missingPayees', { count: missingPayeeCount })}
        />
      )}
      {deduction.isEstimate && <Notice message={t('money.export.estimated')} />}
    </Sheet>
  );
}
