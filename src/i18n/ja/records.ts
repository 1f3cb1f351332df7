import type { records as english } from '../en/records';
import type { Translation } from '../Translation';

export const records: Translation<typeof english> = {
  views: {
    timeline: '経過',
    trends: 'グラフ',
    embryos: '胚',
  },
  noCycle: {
    title: 'まず周期を始めましょう',
    message: '通院や検査結果、お薬は、周期ごとに日を追って記録されます。',
  },
  dateBeforeCycle: 'この周期の開始日（{{date}}）より前の日付です。',
  dateInOtherCycle: '「{{title}}」の期間の日付です。タップするとその周期に切り替えます。',
  picker: {
    label: '周期：{{title}}',
    title: '表示する周期',
    message: 'ホームの表示は変わりません。',
    manage: '周期の一覧・編集',
  },
  add: {
    title: '記録を追加',
    visit: '通院',
    visitDetail: '検査結果や次回の予約',
    ivfRecord: '採卵・培養の記録',
    ivfRecordDetail: '採卵数、受精、胚のグレード',
    transfer: '胚移植',
    transferDetail: '新鮮胚・凍結胚の移植',
    pregnancyTest: '妊娠判定',
    pregnancyTestDetail: '尿検査、血中hCG、エコー',
    medicine: 'お薬',
    medicineDetail: '量と時刻、リマインダー',
    cost: '費用',
    costDetail: '薬局や交通費など',
    event: '予定',
    eventDetail: 'カレンダーに残したいこと',
  },
  timeline: {
    day: 'Day',
    beforeStart: '開始前',
    periodStarted: '生理開始',
    outcome: 'この周期の結果',
    retrieval: '採卵',
    transfer: '胚移植',
    scheduled: '予定',
    expected: '予測',
    medicine: {
      past: {
        start: '{{name}} 開始',
        change: '{{name}} 変更',
        stop: '{{name}} 終了',
        once: '{{name}}',
      },
      future: {
        start: '{{name}} 開始予定',
        change: '{{name}} 変更予定',
        stop: '{{name}} 終了予定',
        once: '{{name}}',
      },
    },
    follicles: '卵胞の数',
    largest: '最大 mm',
    endometrium: '内膜 mm',
    editedBy: '{{name}}さんが編集',
    emptyTitle: 'まだ記録がありません',
    emptyMessage: '通院を記録すると、周期の日数に沿ってここに並びます。',
  },
};
