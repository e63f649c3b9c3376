export const errors = {
  notFound: 'This record no longer exists.',
  forbidden: 'Only a manager can do this.',
  newerSchema:
    'The records were saved by a newer version of Tuskline. Update the app.',
  diskFull: 'The phone’s storage is full. Free some space, then try again.',
  unknown: 'Try again. If it keeps happening, report this: {{detail}}',
  notSaved: 'Nothing was saved',
  title: 'That did not work',
  readFailed: 'This could not be shown. {{reason}}',
  unavailable: 'Not available',
  crashTitle: 'Something went wrong',
  crashMessage: 'Everything that was saved is still on this phone.',
} as const;
