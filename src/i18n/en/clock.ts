export const clock = {
  title: 'Is the date right?',
  ahead:
    'This phone says {{date}}, over 35 days after Tuskline was last used. If that is right, the feedings and doses in between are recorded as missed. If not, correct the date in the phone’s settings.',
  behind:
    'This phone says {{date}}, which is before the latest record. If that is wrong, correct the date in the phone’s settings.',
  confirm: 'The date is right',
  reject: 'No, I will correct it',
  banner:
    'The phone’s date looks wrong. No feedings fall due until it is corrected or confirmed.',
  check: 'Check the date',
} as const;
