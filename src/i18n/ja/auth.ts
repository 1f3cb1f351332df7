import type { auth as english } from '../en/auth';
import type { Translation } from '../Translation';

export const auth: Translation<typeof english> = {
  welcome: {
    tagline: 'ふたりでひとつの、治療の記録。',
    email: 'メールアドレス',
    invalidEmail: 'you@example.com の形式で入力してください。',
    sendCode: 'ログインコードを受け取る',
    privacy: '記録を第三者に渡すことはありません。',
    sessionExpired:
      'ログアウトされました。もう一度ログインすると、この端末に残っている変更が送信されます。',
  },
  features: {
    results: {
      title: '検査結果をひとまとめに',
      detail: 'エコー、ホルモン値、胚、妊娠判定',
    },
    doses: {
      title: 'お薬を時間どおりに',
      detail: 'ふたりで確認できるリマインダー',
    },
    costs: {
      title: '医療費控除の準備も',
      detail: '助成金・給付金と、実際の負担額',
    },
  },
  code: {
    signIn: 'ログイン',
    title: 'メールをご確認ください',
    message: '{{email}} に6桁のコードを送りました（10分間有効）。',
    label: 'ログインコード',
    hint: '届かないときは、迷惑メールもご確認ください。',
    incomplete: 'メールに記載の6桁の数字を入力してください。',
    resend: 'コードを再送信する',
    resent: '新しいコードを送りました',
  },
  name: {
    title: 'お名前を教えてください',
    message: '記録と一緒にパートナーに表示されます。ニックネームでもかまいません。',
    label: '表示名',
    continue: 'はじめる',
  },
};
