import type { partner as english } from '../en/partner';
import type { Translation } from '../Translation';

export const partner: Translation<typeof english> = {
  title: 'パートナー',
  linked: '連携中',
  notLinked: '未連携',
  you: 'あなた',
  intro: {
    title: 'パートナーと共有する',
    message: '記録も予定も費用も、\nふたりで見て編集できます。',
  },
  linkedWith: '{{name}}さんと連携中',
  linkedMessage: 'どちらかが記録すると、\nすぐに相手にも表示されます。',
  roleDetails: {
    patient: '通院する人',
    partner: 'サポートする人',
  },
  haveCode: '招待コードを持っている',
  haveCodeDetail: 'パートナーの記録に参加',
  invite: {
    whoAttends: '通院するのはどちらですか？',
    whoAttendsHint: '連携を解除したとき、記録は通院する人のもとに残ります。',
    me: 'わたし',
    myPartner: 'パートナー',
    create: '招待を作成',
    code: '招待コード',
    expiry: '1回のみ有効・{{date}}{{time}} まで',
    copy: 'コピー',
    copied: 'コードをコピーしました',
    send: 'リンクを送る',
    message: 'Tomoni で一緒に記録しませんか？ {{url}}\n招待コード：{{code}}',
    cancel: 'この招待を取り消す',
    cancelDetail: 'コードが使えなくなります',
  },
  join: {
    title: 'パートナーと連携',
    enterTitle: '招待コードを入力',
    enterMessage: '8文字のコードを入力するか、届いたリンクを貼り付けてください。',
    invalidCode: '招待コードは8文字の英数字です。',
    continue: '次へ',
    invitedBy: '{{name}}さんからの招待',
    attendee: {
      patient: '通院するのはあなたです',
      partner: '通院するのは{{name}}さんです',
    },
    attendeeDetail: {
      patient: '連携を解除しても、記録はあなたのもとに残ります。',
      partner:
        '連携を解除すると、記録はすべて{{name}}さんのもとに残り、あなたの手元には残りません。',
    },
    equalRights: 'ふたりで編集できます',
    equalRightsDetail: 'ログイン情報と設定は別々です。',
    soloData: 'すでに記録があります',
    bring: '記録を引き継ぐ',
    bringDetail:
      'ふたりの記録にまとめます。どちらにも進行中の周期があるときは、{{name}}さんの周期が進行中になります。',
    discard: '記録を破棄する',
    discardDetail: '{{name}}さんの記録だけで始めます。',
    discardTitle: '記録を破棄しますか？',
    discardMessage: '連携前に記録した内容はすべて削除され、元に戻せません。',
    discardConfirm: '破棄して連携する',
    confirm: '{{name}}さんと連携する',
  },
  handOver: {
    label: '通院する人を変更',
    detail: '{{name}}さんに変更します',
    title: '通院する人を変えますか？',
    message:
      'お薬・リマインダー・費用の対象者が、あなたと{{name}}さんで入れ替わります。{{name}}さんのリマインダーは次にアプリを開いたときに変わるので、ひとこと伝えてください。連携を解除すると記録は{{name}}さんのもとに残ります。元に戻せるのは{{name}}さんだけです。',
    confirm: '変更する',
  },
  unlink: {
    label: '連携を解除',
    detail: { patient: '記録はあなたに残ります', partner: '記録は{{name}}さんに残ります' },
    pending: '解除しています…',
    done: '{{name}}さんとの連携を解除しました',
    title: '連携を解除しますか？',
    message: {
      patient: '記録はすべてあなたのもとに残ります。{{name}}さんは記録を見られなくなります。',
      partner:
        'あなたが入力したものも含め、記録はすべて{{name}}さんのもとに残ります。あなたのアプリからは記録がなくなります。',
    },
  },
};
