import type { costs as english } from '../en/costs';
import type { Translation } from '../Translation';

export const costs: Translation<typeof english> = {
  title: '費用',
  newTitle: '費用を追加',
  add: '費用を追加',
  save: '費用を保存',
  amount: '金額',
  yen: '円',
  category: '種類',
  categories: {
    consultation: '診療',
    medication: 'お薬',
    transport: '交通費',
    other: 'その他',
  },
  deductible: {
    label: '医療費控除の対象ですか？',
    hint: '診断書などの文書料や駐車場代は対象外です。',
    yes: '対象',
    no: '対象外',
  },
  transportHint: '電車やバスの運賃です。駐車場代やガソリン代は「その他」に記録してください。',
  payee: '支払先',
  payeePlaceholder: '病院、薬局、交通機関など',
  date: '支払日',
  dateHint: '医療費控除は、支払った日の年で計算します。',
  recipient: '医療を受けた人',
  cycleHint: '初期検査や凍結胚の保管料などは、周期なしで記録できます。',
  delete: 'この費用を削除',
  deleteTitle: 'この費用を削除しますか？',
  count_other: '{{count}}件',
  notDeductible: '控除の対象外',
  list: {
    title: 'すべての費用',
    cycleTitle: '周期の費用',
    total: '合計',
    byCycle: '周期別',
    byCategory: '種類別',
    emptyTitle: '費用はまだありません',
    emptyMessage: 'クリニックや薬局での支払い、通院の交通費を記録すると、自動で合計します。',
  },
};
