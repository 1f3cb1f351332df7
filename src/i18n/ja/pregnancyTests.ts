import type { pregnancyTests as english } from '../en/pregnancyTests';
import type { Translation } from '../Translation';

export const pregnancyTests: Translation<typeof english> = {
  title: '妊娠判定',
  save: '判定を保存',
  kind: '検査の種類',
  kinds: {
    urine: '尿検査',
    blood: '血中hCG',
    ultrasound: 'エコー',
  },
  titles: {
    urine: '尿検査',
    blood: '血中hCG検査',
    ultrasound: '妊娠確認のエコー',
  },
  result: '結果',
  results: {
    positive: '陽性',
    negative: '陰性',
    unclear: '判定できない',
  },
  noResult: '結果は未入力',
  hcg: 'hCG',
  hcgValue: 'hCG {{value}} mIU/mL',
  hcgSavedAs: '{{value}}として保存されます。',
  hiddenResult:
    'ほかの種類で入力した結果は保存されません。両方残すには、判定を分けて追加してください。',
  sac: '胎嚢の大きさ',
  sacValue: '胎嚢 {{value}} mm',
  previous: '前回：{{value}}（{{date}}）',
  heartbeat: '心拍',
  heartbeats: {
    yes: '確認できた',
    no: '確認できず',
    unchecked: '未検査',
  },
  heartbeatSummaries: {
    yes: '心拍を確認',
    no: '心拍は確認できず',
  },
  gestationalAge: '{{weeks}}週{{days}}日',
  gestationalAgeTitle: '妊娠週数',
  delete: 'この判定を削除',
  deleteTitle: 'この判定を削除しますか？',
};
