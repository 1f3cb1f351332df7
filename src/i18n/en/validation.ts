export const validation = {
  required: 'Fill this in.',
  choiceRequired: 'Choose one.',
  tooLong: 'Use {{max}} characters or fewer.',
  unsupportedCharacter: 'This has a character that can’t be saved. Please retype it.',
  notNumber: 'Enter a number.',
  ambiguousNumber: 'Use a period for decimals (1.5), and commas only for thousands (1,500).',
  notInteger: 'Enter a whole number.',
  outOfRange: 'Enter a number from {{min}} to {{max}}.',
  dateOutOfRange: 'Choose a date from 1990 to 2100.',
  invalidTime: 'Choose a time.',
} as const;
