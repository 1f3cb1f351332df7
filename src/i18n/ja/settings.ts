import type { settings as english } from '../en/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof english> = {
  title: '設定',
  version: 'Tomoni {{version}}',
  changeName: '表示名を変更',
  subscription: 'プラン',
  freeTier: '無料プラン',
  notifications: {
    title: '通知',
    permission: '通知の許可',
    granted: 'この端末で許可されています',
    denied: '許可されていません。タップして端末の設定を開きます。',
    undetermined: '未設定です。タップして許可できます。',
    notifyEnabled: 'お薬のリマインダー',
    notifyEnabledDetail: 'お薬の時間に通知します',
    showsMedicineNames: 'お薬の名前を表示',
    showsMedicineNamesDetail: 'ロック画面でほかの人に見えることがあります',
  },
  display: {
    title: '表示',
    language: '言語',
    appearance: '外観',
    options: {
      system: '端末の設定に合わせる',
      en: 'English',
      ja: '日本語',
      light: 'ライト',
      dark: 'ダーク',
    },
  },
  data: {
    title: 'データ',
    export: 'すべての記録を書き出す',
    exportDetail: 'JSON 形式・オフライン可',
    crashReports: '不具合の自動報告',
    crashReportsDetail: '記録や名前は送りません',
  },
  privacy: {
    title: 'プライバシー',
    heading: '記録はおふたりのもの',
    server: {
      title: 'サーバーに保存するもの',
      detail:
        'メールアドレス、表示名、設定、ご利用プラン、記録と、ログイン中の端末のランダムな識別子を保存します。通信は暗号化され、記録を開ける利用者はあなたと連携中のパートナーだけです。',
    },
    phone: {
      title: 'この端末に保存するもの',
      detail:
        'オフラインでも使えるよう記録のコピーを保存します。端末のバックアップには含まれず、この端末でログアウトすると消去されます。',
    },
    tracking: {
      title: 'トラッキングなし',
      detail: '広告や利用状況の解析はありません。',
    },
    crashes: {
      title: '不具合の自動報告',
      detail:
        'オンにしたときだけ、端末の機種、OS のバージョン、ランダムな識別子を添えて Firebase Crashlytics に送信します。記録、名前、メールアドレスは含まれません。',
    },
    deletion: {
      title: 'アカウントの削除',
      detail:
        'サーバーからアカウントを削除します。連携中のパートナーがいなければ記録も削除されます。サーバーのバックアップには保存期間が終わるまで残ります。',
    },
  },
};
