import type { subscription as english } from '../en/subscription';
import type { Translation } from '../Translation';

export const subscription: Translation<typeof english> = {
  title: 'サブスクリプション',
  productName: 'Tomoni プラス',
  tagline: 'お薬の時間を、ふたりで見守る。',
  status: {
    free: '無料プランを利用中',
    active: '利用中',
    activeUntil: '{{date}}まで利用できます',
    ended: '{{date}}に終了しました',
  },
  paidTitle: 'プラスでできること',
  paidCaption: '1つの契約でふたり分',
  freeTitle: 'ずっと無料',
  features: {
    partnerReminder: {
      title: 'パートナーにもリマインダー',
      detail: 'お薬の時間になると、もうひとりにもお知らせします。',
    },
    followUp: {
      title: '30分後にもう一度お知らせ',
      detail: 'まだ記録がないときに、1回だけ届きます。',
    },
    ownReminders: {
      title: '自分のお薬のリマインダー',
      detail: '電波がなくても、この端末に届きます。',
    },
    calendar: {
      title: 'ふたりのカレンダー',
      detail: 'お薬の予定の確認も記録も、ふたりでできます。',
    },
    records: {
      title: 'すべての記録',
      detail: '通院、胚、費用の記録と書き出し。',
    },
  },
  deliveryLimit:
    'パートナーへのリマインダーは、相手の端末でTomoniを開いている間だけ届きます。自分のリマインダーは、アプリを閉じていても届きます。',
  unlinked: 'プラスを使うには、パートナーとの連携が必要です。',
  purchase: 'プラスに登録する',
  restore: '購入を復元する',
  results: {
    notFound: '復元できる購入が見つかりませんでした。',
    pending: '購入の承認を待っています。完了するとプラスが有効になります。',
    unavailable: 'このバージョンでは購入できません。料金は発生していません。',
  },
};
