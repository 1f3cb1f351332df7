import type { validation as english } from '../en/validation';
import type { Translation } from '../Translation';

export const validation: Translation<typeof english> = {
  required: '入力してください。',
  choiceRequired: '選択してください。',
  tooLong: '{{max}}文字以内で入力してください。',
  unsupportedCharacter: '保存できない文字が含まれています。入力し直してください。',
  notNumber: '数字で入力してください。',
  ambiguousNumber: '小数はピリオド（1.5）、カンマは3桁区切り（1,500）で入力してください。',
  notInteger: '整数で入力してください。',
  outOfRange: '{{min}}〜{{max}}の範囲で入力してください。',
  dateOutOfRange: '1990年〜2100年の日付を選んでください。',
  invalidTime: '時刻を選んでください。',
};
