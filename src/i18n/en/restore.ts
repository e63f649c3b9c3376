export const restore = {
  problems: {
    notDatabase:
      'This is another kind of file, or it was cut short while being copied.',
    wrongPassphrase: 'The passphrase is wrong, or the file is damaged.',
    otherApp: 'This database belongs to another app.',
    newerSchema:
      'It was made by a newer version of Tuskline. Update the app first.',
    altered: 'Its tables were changed outside Tuskline.',
    damaged: 'The file is damaged. Try another copy.',
  },
  items: 'Inventory items',
  fences: 'Fence sections',
  confirmTitle: 'Replace all data?',
  confirmMessage:
    'Everything on this phone is replaced by the backup. Records made since the backup are lost. The PIN stays as it is.',
  confirm: 'Replace all data',
  finished: 'The backup is restored.',
  createdAt: 'Backup made',
  restore: 'Restore this backup',
  failed: 'The backup could not be read',
  cancelled: 'Cancelled. Nothing was changed.',
  title: 'Restore',
  intro:
    'Choose a Tuskline backup. You see what it holds before anything on this phone changes.',
  choose: 'Choose backup file',
  file: 'File',
  open: 'Open backup',
  progress: 'Checking the backup',
  invalid: 'Not a valid backup',
  fromBackup: 'Restore from a backup',
} as const;
