export const settings = {
  display: 'Display',
  theme: 'Theme',
  textSize: 'Text size',
  managerOnly:
    'Backups, import and the PIN are a manager’s. Switch user from the badge at the top right.',
  rename: 'Rename the reserve',
  eraseTitle: 'Erase all data?',
  eraseMessage:
    'Every record, photo and setting on this phone is removed for good.\n\n{{lastBackup}}.',
  eraseConfirm: 'Erase everything',
  data: 'Data',
  erase: 'Erase all data',
  saveName: 'Save name',
  title: 'Settings',
} as const;
