import type { DeductionYear } from '@domain/deduction';
import type { Role } from '@domain/records';
import { i18n } from '@i18n/i18n';
import type { SharedFile } from '@services/AppServices';
import { escapeCellText, formatCsv } from './formatCsv';

export type FileBuilder = (deduction: DeductionYear, roleNames: Record<Role, string>) => SharedFile;

const MIME_TYPE = 'text/csv';

const LIST_COLUMNS = [
  'date',
  'payee',
  'amount',
  'category',
  'recipient',
  'deductible',
  'note',
] as const;

// The National Tax Agency's 医療費集計フォーム defines these values, so they are not translated.
const FORM_HEADER = [
  '医療を受けた人',
  '病院・薬局などの名称',
  '診療・治療',
  '医薬品購入',
  '介護保険サービス',
  'その他の医療費',
  '支払った医療費の金額',
  '左のうち、補填される金額',
  '支払年月日',
];
const FORM_CHECK_MARK = '該当する';
const FORM_RECIPIENT_LENGTH = 10;
const FORM_PAYEE_LENGTH = 20;

/** Every cost of the year and a total row, in the app's language. */
export const buildListFile: FileBuilder = ({ year, rows, totalYen }, roleNames) => {
  const header = LIST_COLUMNS.map((column) => i18n.t(`money.csv.${column}`));
  const costRows = rows.map(({ cost }) => [
    cost.date,
    escapeCellText(cost.payee),
    cost.amountYen,
    i18n.t(`costs.categories.${cost.category}`),
    escapeCellText(roleNames[cost.recipientRole]),
    i18n.t(cost.isDeductible ? 'money.csv.yes' : 'money.csv.no'),
    escapeCellText(cost.note ?? ''),
  ]);
  const totalRow = [i18n.t('money.csv.total'), '', totalYen, '', '', '', ''];
  return {
    fileName: `tomoni-costs-${year}.csv`,
    mimeType: MIME_TYPE,
    content: formatCsv([header, ...costRows, totalRow]),
  };
};

/** The deductible costs in the column order of the tax agency's form, with no total row. */
export const buildTaxFormFile: FileBuilder = ({ year, rows }, roleNames) => {
  const costRows = rows
    .filter(({ cost }) => cost.isDeductible)
    .map(({ cost, reimbursedYen }) => [
      formatFormText(roleNames[cost.recipientRole], FORM_RECIPIENT_LENGTH),
      formatFormText(cost.payee, FORM_PAYEE_LENGTH),
      formatCheckMark(cost.category === 'consultation'),
      formatCheckMark(cost.category === 'medication'),
      formatCheckMark(false),
      formatCheckMark(cost.category === 'transport' || cost.category === 'other'),
      cost.amountYen,
      reimbursedYen,
      cost.date.replaceAll('-', '/'),
    ]);
  return {
    fileName: `tomoni-tax-form-${year}.csv`,
    mimeType: MIME_TYPE,
    content: formatCsv([FORM_HEADER, ...costRows]),
  };
};

/** `maxLength` counts code points, and includes any escape prefix. */
function formatFormText(text: string, maxLength: number): string {
  return [...escapeCellText(text)].slice(0, maxLength).join('');
}

function formatCheckMark(isChecked: boolean): string {
  return isChecked ? FORM_CHECK_MARK : '';
}
