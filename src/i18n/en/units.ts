export const units = {
  days: 'days',
  kv: 'kV',
  km: 'km',
  kg: 'kg',
  dayCount_one: '{{count}} day',
  dayCount_other: '{{count}} days',
} as const;
