export const sightings = {
  deleteTitle: 'Delete this sighting?',
  elephantRequired: 'Choose at least one elephant',
  notSeen: 'Not seen lately',
  logHerd: 'Log a herd sighting',
  saved_one: 'Sighting saved for {{count}} elephant',
  saved_other: 'Sighting saved for {{count}} elephants',
  edit: 'Edit sighting',
  new: 'New sighting',
  save: 'Save sighting',
  daysAgo_one: '{{count}} day ago',
  daysAgo_other: '{{count}} days ago',
  notSeenIntro:
    'Longest first. A sighting, medical record, feeding, dose or incident counts as seen.',
  lastSeen: 'Last seen',
  never: 'Never seen',
  empty: 'No sightings yet – add one',
  add: 'Add sighting',
} as const;
