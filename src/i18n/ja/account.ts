import type { account as english } from '../en/account';
import type { Translation } from '../Translation';

export const account: Translation<typeof english> = {
  title: 'アカウント',
  signOut: {
    label: 'ログアウト',
    title: 'ログアウトしますか？',
    message: '記録はクラウドに残ります。この端末のコピーは消去され、リマインダーも止まります。',
    unsent_other:
      'この端末にしかない変更が{{count}}件あり、失われます。この端末のリマインダーも止まります。',
    anyway: 'それでもログアウト',
  },
  others: {
    label: '他端末をログアウト',
    title: 'ほかの端末をログアウトさせますか？',
    message:
      'あなたのほかの端末は同期が止まり、ログイン画面に戻ります。この端末やパートナーには影響しません。',
    confirm: 'ログアウトする',
    done: 'ほかの端末からログアウトしました',
  },
  deletion: {
    label: 'アカウントを削除',
    title: 'アカウントを削除しますか？',
    confirm: '削除する',
    done: 'アカウントを削除しました',
    unlinkFirst: '先に連携を解除する',
    message: {
      solo: 'アカウントとすべての記録が削除され、元に戻せません。必要なら、先に記録を書き出してください。',
      patient:
        'あなたの治療歴を含め、記録はすべて{{name}}さんのもとに残ります。すべて消去するには、先に連携を解除してからアカウントを削除してください。元に戻すことはできません。',
      partner:
        'アカウントは削除され、記録はすべて{{name}}さんのもとに残ります。元に戻すことはできません。',
    },
  },
};
