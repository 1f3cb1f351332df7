import type { cycles as english } from '../en/cycles';
import type { Translation } from '../Translation';

export const cycles: Translation<typeof english> = {
  "cycle": "周期",
  "noCycle": "周期なし",
  "defaultTitle": "{{month}}の周期",
  "day": "{{day}}日目",
  "active": "進行中",
  "steps": {
    "timing": "タイミング法",
    "aih": "人工授精",
    "ivf": "体外受精"
  },
  "stepDetails": {
    "timing": "排卵日に合わせる方法",
    "aih": "AIH",
    "ivf": "採卵・顕微授精・胚移植"
  },
  "outcomes": {
    "not_pregnant": "妊娠に至らず",
    "pregnant": "妊娠",
    "freeze_all": "全胚凍結",
    "pregnancy_loss": "流産など",
    "cancelled": "中止",
    "unknown": "未定・不明"
  },
  "startNew": "新しく始める",
  "list": {
    "title": "周期の一覧",
    "count_other": "{{count}}周期",
    "emptyTitle": "周期はまだありません",
    "emptyMessage": "通院、お薬、費用を周期ごとにまとめます。"
  },
  "editor": {
    "newTitle": "新しい周期",
    "title": "周期を編集",
    "step": "治療ステップ",
    "startDate": "開始日",
    "startDateHint": "生理の初日",
    "label": "名前",
    "labelPlaceholder": "任意（例：採卵2回目）",
    "outcome": "結果",
    "predictions": "予測日",
    "predictionsHint": "日付を選ぶまでは、開始日から自動で計算します。",
    "expectedOvulation": "排卵",
    "expectedPeriod": "次の生理",
    "beforeStart": "開始日より後の日付を選んでください。",
    "start": "周期を始める",
    "save": "周期を保存",
    "allCycles": "周期の一覧",
    "close": "この周期を終える",
    "closeDetail": "結果を記録します",
    "activate": "進行中にする",
    "activateDetail": "ホームにこの周期を表示します"
  },
  "closing": {
    "title": "「{{title}}」を終えますか？",
    "message": "終えたあとも記録を追加でき、結果も変更できます。",
    "replaceMessage": "進行中にできる周期はひとつです。この周期の結果を選んでください。",
    "confirm": "周期を終える",
    "plans": "続けるお薬はどれですか？",
    "continues": "続けます（リマインダーもそのまま）",
    "stops": "ここで終了します"
  },
  "deletion": {
    "label": "この周期を削除",
    "title": "「{{title}}」を削除しますか？",
    "contents": "次の記録も削除されます",
    "visit_other": "通院 {{count}}件",
    "ivfRecord_other": "採卵・培養の記録 {{count}}件",
    "embryo_other": "胚 {{count}}個",
    "frozen": "うち{{count}}個は凍結保存中",
    "pregnancyTest_other": "妊娠判定 {{count}}件",
    "calendarEvent_other": "予定 {{count}}件",
    "medicationPlan_other": "お薬 {{count}}件と使用記録",
    "running": "使用中：{{names}}",
    "cost_other": "費用 {{count}}件"
  }
};
