import type { money as english } from '../en/money';
import type { Translation } from '../Translation';

export const money: Translation<typeof english> = {
  add: '費用・申請を追加',
  addFirstCost: '最初の費用を追加',
  addSheet: {
    title: '追加するもの',
    cost: '費用',
    costDetail: '診療、お薬、交通費など',
    claim: '申請',
    claimDetail: '助成金、保険の給付金、高額療養費など',
  },
  summary: {
    net: '実質の自己負担（全周期）',
    spent: '支払い',
    received: '受け取り',
    activeCycle: 'この周期',
    negativeNote:
      '受け取った金額が、記録した費用を上回っています。未記録の費用がないかご確認ください。',
  },
  chart: {
    title: '周期別',
    month: '{{year}}/{{month}}',
  },
  emptyTitle: '実際の負担がわかる',
  emptyMessage:
    '費用と助成金・給付金を記録すると、実質の自己負担がわかり、医療費控除の一覧も作れます。',
  deduction: {
    title: '医療費控除の一覧',
    year: '{{year}}年',
    total: '{{year}}年の合計',
    emptyTitle: '{{year}}年の費用はありません',
    emptyMessage: '費用は、支払った年の一覧に表示されます。',
    reimbursed: '補填 {{amount}}',
    reimbursedEstimate: '補填 {{amount}}（見込み）',
  },
  tax: {
    title: '医療費控除の目安',
    paid: '対象の医療費',
    reimbursed: '補填される金額',
    reimbursedEstimate: '補填額（見込み）',
    threshold: '基準額',
    deduction: '控除額の目安',
    waiting: '保留中',
    capped: '控除額の上限は年{{amount}}です。',
    income: '総所得金額等（任意）',
    incomeHint: '200万円未満なら、基準額は所得の5%になります。保存はされません。',
    disclaimer:
      '治療の費用だけから計算した目安です。ご家族のほかの医療費も合算できます。控除額は所得から引かれる金額で、還付される金額ではありません。',
    gaps: {
      costs: '「{{name}}」の対象の費用を選ぶと、目安を計算できます。',
      amount: '「{{name}}」の金額を入力すると、目安を計算できます。',
    },
  },
  csv: {
    date: '支払日',
    payee: '支払先',
    amount: '金額（円）',
    category: '種類',
    recipient: '医療を受けた人',
    deductible: '控除の対象',
    note: 'メモ',
    yes: '対象',
    no: '対象外',
    total: '合計',
  },
  export: {
    open: 'CSVで共有',
    title: '{{year}}年分をCSVで共有',
    names: { patient: '通院する人の氏名', partner: 'サポートする人の氏名' },
    namesHint: '確定申告には本名が必要です。ファイルにだけ使われます。',
    list: 'すべての明細',
    listDetail: 'その年のすべての費用と合計',
    form: '医療費集計フォーム用',
    formDetail: '国税庁の様式に貼り付け',
    incomplete:
      '対象の費用や金額が未入力の申請があるため、補填される金額が実際より少ない可能性があります。',
    missingPayees_other:
      '支払先が未入力の費用が{{count}}件あります。国税庁の様式には支払先が必要です。',
    estimated: '補填される金額には、まだ入金されていない見込み額が含まれます。',
    failed: 'ファイルを共有できませんでした。空き容量を確認して、もう一度お試しください。',
  },
};
