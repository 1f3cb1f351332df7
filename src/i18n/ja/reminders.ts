import type { reminders as english } from '../en/reminders';
import type { Translation } from '../Translation';

export const reminders: Translation<typeof english> = {
  channelName: 'お薬のリマインダー',
  banner: {
    undetermined: 'アプリを閉じていてもリマインダーが届くよう、通知を許可してください。',
    denied: '通知がオフのため、リマインダーはアプリ内にのみ表示されます。設定を開いてください。',
    inexact:
      'リマインダーが遅れることがあります。設定で「アラームとリマインダー」を許可してください。',
    failed:
      'この端末でリマインダーを設定できませんでした。再試行しますが、念のためアラームも設定してください。',
  },
  titles: {
    ahead: '{{time}}にお薬の予定があります',
    due: '{{time}}のお薬の時間です',
    late: '{{time}}のお薬は済みましたか？',
  },
  bodies: {
    ahead: '時間厳守のお薬です。',
    due: 'Tomoniで内容を確認して、記録しましょう。',
    late: '記録済みかどうか、Tomoniで確認してください。',
  },
  refill: {
    title: 'リマインダーを続けるにはTomoniを開いてください',
    body: '次のお薬を確認してください。アプリを開くまで、この先のリマインダーは届きません。',
  },
};
