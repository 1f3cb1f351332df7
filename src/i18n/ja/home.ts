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
  cycleDay: '周期の日数',
  daysToStart: '開始まで',
  cycleCosts: 'この周期の費用',
  cyclesDetail: '新しく始める・切り替える・振り返る',
  empty: {
    title: '今の周期から記録を',
    nextTitle: '次はご自身のペースで',
    message: '治療ステップと生理の初日を選ぶだけ。ほかはあとからでも大丈夫です。',
  },
  join: {
    title: 'パートナーと連携する',
    detail: '受け取った招待コードを入力',
  },
  unlinked:
    '連携が解除されました。記録は通院する人のもとに残るため、このアプリは空の状態から始まります。',
};
