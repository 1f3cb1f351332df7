import type { common as english } from '../en/common';
import type { Translation } from '../Translation';

export const common: Translation<typeof english> = {
  "back": "戻る",
  "cancel": "キャンセル",
  "close": "閉じる",
  "delete": "削除",
  "done": "完了",
  "retry": "もう一度試す",
  "save": "保存",
  "loading": "読み込み中",
  "optional": "任意",
  "notSet": "未設定",
  "date": "日付",
  "time": "時刻",
  "note": "メモ",
  "today": "今日",
  "tomorrow": "明日",
  "yesterday": "昨日",
  "separator": "・",
  "clearField": "{{label}}を消去",
  "increase": "{{label}}を増やす",
  "decrease": "{{label}}を減らす",
  "tabs": {
    "Home": "ホーム",
    "Calendar": "カレンダー",
    "Records": "記録",
    "Medicines": "お薬",
    "Money": "お金"
  },
  "roles": {
    "patient": "通院する人",
    "partner": "パートナー"
  },
  "datePatterns": {
    "monthDay": "M月d日",
    "weekday": "M月d日（E）",
    "long": "M月d日（E）",
    "full": "yyyy年M月d日",
    "month": "yyyy年M月",
"shortMonth": "yyyy年M月"
  },
  "sync": {
    "offline": "オフラインです。変更はこの端末に保存されます。",
    "failed": "クラウドに保存できませんでした。再試行します",
    "unreachable": "クラウドに接続できません。最新の変更が表示されていないことがあります。",
    "savedLocally": "この端末に保存済み",
    "partnerChanged": "パートナーがこの記録を変更しました",
    "rejected_other": "保存されなかった変更が{{count}}件あります。"
  },
  "editor": {
    "discardTitle": "変更を破棄しますか？",
    "discardMessage": "入力した内容はまだ保存されていません。",
    "discard": "破棄する",
    "keepEditing": "編集を続ける",
    "saveFailed": "この端末に保存できませんでした。空き容量を確認して、もう一度お試しください。",
    "deleted": "この記録は別の端末で削除されました。",
    "missingTitle": "この記録は見つかりません",
    "missingMessage": "この端末か別の端末で削除されています。",
    "deleteMessage": "すべての端末から削除され、元に戻せません。"
  },
  "crash": {
    "title": "問題が発生しました",
    "message": "保存済みの記録は失われていません。"
  },
  "loadFailed": {
    "title": "記録を読み込めませんでした",
    "message": "通信状況と端末の空き容量を確認して、もう一度お試しください。"
  },
  "errors": {
    "unknown": "サーバーで問題が発生しました。もう一度お試しください。",
    "network_error": "接続できません。通信状況を確認して、もう一度お試しください。",
    "rate_limited": "試行回数が多すぎます。しばらく待ってからお試しください。",
    "validation_failed": "入力内容を確認してください。",
    "invalid_code": "コードが違うか、有効期限が切れています。確認するか、再送信してください。",
    "mail_unavailable": "メールを送信できませんでした。少し待ってからお試しください。",
    "invite_not_found": "この招待コードは見つかりません。パートナーに確認してください。",
    "own_invite": "これはご自身の招待コードです。パートナーに送ってください。",
    "already_linked": "すでにパートナーと連携しています。",
    "couple_full": "このペアはすでに連携済みです",
    "invite_used": "この招待はすでに使われています。新しい招待を送ってもらってください。",
    "invite_expired": "この招待は有効期限が切れています。新しい招待を送ってもらってください。",
    "not_linked": "パートナーとの連携はすでに解除されています。",
    "not_patient": "この操作は通院する人だけが行えます。"
  }
};
