import type { home as english } from '../en/home';
import type { Translation } from '../Translation';

export const home: Translation<typeof english> = {
  greetings: {
    morning: 'おはよう、{{name}}さん',
    afternoon: 'こんにちは、{{name}}さん',
    evening: 'こんばんは、{{name}}さん',
  },
  partner: 'パートナー',
  settings: '設定',
  cycleDay: '日目',
  daysToStart: '日後に開始',
  gaugeLabel: '{{value}}{{label}}',
  cycleCosts: 'この周期の費用',
  cyclesDetail: '新しく始める・切り替える・振り返る',
  closed: {
    title: 'ご自身のペースで',
    message: '進行中の周期はありません。記録はすべて残っています。',
  },
  empty: {
    title: '記録を始めましょう',
    message: '治療ステップと生理の初日を選ぶだけ。ほかはあとからでも大丈夫です。',
  },
  invite: { title: 'パートナーを招待する', detail: 'ふたりで同じ記録を使えます' },
  join: {
    title: 'パートナーと連携する',
    detail: '受け取った招待コードを入力',
  },
  unlinked:
    '連携が解除されました。記録は通院する人のもとに残るため、この端末には記録がありません。',
};
