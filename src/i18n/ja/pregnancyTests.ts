import type { pregnancyTests as english } from '../en/pregnancyTests';
import type { Translation } from '../Translation';

export const pregnancyTests: Translation<typeof english> = {
  title: '妊娠判定',
  save: '判定を保存',
  kind: '検査の種類',
  kinds: {
    urine: '尿検査',
    blood: '血中hCG',
    ultrasound: '超音波',
  },
  titles: {
    urine: '尿検査',
    blood: '血中hCG検査',
    ultrasound: '超音波検査',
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
  hcgBelowLimit: '「<0.5」のような結果は、0と入力してください。',
  sac: '胎嚢の大きさ',
  sacValue: '胎嚢 {{value}} mm',
  previous: '前回：{{value}}（{{date}}）',
  heartbeat: '心拍',
  heartbeats: {
    yes: 'あり',
    no: 'なし',
    unchecked: '未確認',
  },
  heartbeatSummaries: {
    yes: '心拍あり',
    no: '心拍なし',
  },
  gestationalAge: '{{weeks}}週{{days}}日',
  gestationalAgeTitle: '妊娠週数',
  delete: 'この判定を削除',
  deleteTitle: 'この判定を削除しますか？',
};
