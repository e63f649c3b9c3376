export const search = {
  title: 'Search',
  label: 'Search everything',
  kind: 'Kind of record',
  limited: 'These are the first {{count}}. Type more to narrow them down.',
  prompt:
    'Find elephants, incidents, tasks, stock, fences, staff and sightings.',
  open: 'Search {{reserveName}}',
} as const;
