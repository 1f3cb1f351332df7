import type { calendar as english } from '../en/calendar';
import type { Translation } from '../Translation';

export const calendar: Translation<typeof english> = {
  previousMonth: '前の月',
  nextMonth: '次の月',
  weekdayInitials: '日月火水木金土',
  kinds: {
    visit: '通院',
    ovulation: '排卵',
    retrieval: '採卵',
    transfer: '移植',
    period: '生理',
    medication: 'お薬',
    other: 'その他',
  },
  expected: '予測',
  expectedKind: '{{kind}}（予測）',
  cycleDay: '周期{{day}}日目',
  periodStart: '生理開始',
  eggRetrieval: '採卵',
  embryosNotPicked: '胚は未選択',
  emptyDay: {
    title: '予定はありません',
    detail: '通院や予定を追加',
  },
  add: {
    label: 'この日に追加',
    title: '{{date}}に追加',
    visit: '通院',
    visitDetail: '予約や検査の結果',
    event: '予定',
    eventDetail: 'そのほかの予定やメモ',
    expectedOvulation: '排卵の予測日にする',
    expectedPeriod: '生理の予測日にする',
    predictionDetail: '{{date}}から変更',
  },
  next: {
    today: '次の予定・今日',
    tomorrow: '次の予定・明日',
    later: '次の予定・{{count}}日後',
  },
  event: {
    newTitle: '予定を追加',
    title: '予定を編集',
    save: '予定を保存',
    name: 'タイトル',
    namePlaceholder: '例：カウンセリング',
    kind: '種類',
    expectedHint: '日付がまだ確定していない',
    delete: 'この予定を削除',
    deleteTitle: 'この予定を削除しますか？',
  },
};
