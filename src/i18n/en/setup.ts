export const setup = {
  recoveryTitle: 'The records did not open',
  recoveryIntro:
    'Nothing has been deleted. Restart the phone and try again. If that does not help, restore a backup. The file that would not open is then set aside and kept.',
  setAside: 'Set aside and restore',
  pinTitle: 'Choose a manager PIN',
  pinIntro:
    'The records are back. A backup holds no PIN, so this phone needs its own.',
  create: 'Create reserve',
  welcome: 'Welcome to Tuskline',
  intro: 'Your reserve’s records, kept on this phone and nowhere else.',
  reserveName: 'Reserve name',
  opening: 'Opening the records',
} as const;
