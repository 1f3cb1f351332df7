import type { costs as english } from '../en/costs';
import type { Translation } from '../Translation';

export const costs: Translation<typeof english> = {
  title: '費用',
  newTitle: '費用を追加',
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
  payee: '支払先',
  payeePlaceholder: '病院、薬局、交通機関など',
  date: '支払日',
  recipient: '医療を受けた人',
  delete: 'この費用を削除',
  deleteTitle: 'この費用を削除しますか？',
};
