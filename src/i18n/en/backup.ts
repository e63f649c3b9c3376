export const backup = {
  passphraseTooShort: 'Use at least {{length}} characters',
  passphraseMismatch: 'The passphrases do not match',
  last: 'Last backup: {{time}}',
  never: 'No backup has been made yet',
  reminder: 'No backup for 7 days or more. This phone holds the only copy.',
  title: 'Back up',
  failed: 'No backup was made',
  cancelled: 'Cancelled. No backup was made.',
  sharedTitle: 'Did the file arrive?',
  sharedMessage:
    'It counts as a backup only once it is stored away from this phone.',
  sharedConfirm: 'Yes, it arrived',
  finished: 'Backed up to {{name}}',
  intro:
    'One file with every record and photo. Keep it away from this phone: on a memory card, a computer or another phone.',
  protect: 'Protect with a passphrase',
  protectHint: 'Write it down. Without it nobody can open the backup.',
  passphrase: 'Passphrase',
  repeatPassphrase: 'Confirm passphrase',
  unprotected: 'Anyone who gets this file can read every record.',
  progress: 'Copying and checking',
} as const;
