export const help = {
  whosOn: {
    title: 'Sharing the phone',
    text: 'Tap the round badge at the top right and choose your name, so that what you log is signed by you.\n\nA manager needs the PIN. Manager mode locks after 5 minutes without a touch, when someone else takes over, and when the app restarts.',
  },
  feeding: {
    title: 'Feeding rounds',
    text: 'Tap the feedings tile, then a round. It shows what to prepare. Tap any elephant that ate part, refused or was skipped, or whose dung you want to note. Then tap “Mark all fed” for the rest.\n\nFor a round kept on paper, open its day and set “Fed at” first. You can undo your own entries for 10 minutes. A manager can undo any.',
  },
  health: {
    title: 'Health and treatment',
    text: 'Open the elephant, then Health, then Add. The status you choose becomes the elephant’s status, and medicines come out of stock.\n\nA manager starts a treatment course from a medical record. Its doses then appear on the Dashboard and are logged like feedings.',
  },
  incidents: {
    title: 'Reporting an incident',
    text: 'Tap the red Incident key, choose what happened and how serious it is, and save. The time is already set to now.\n\nAfter a death, open the incident to add the carcass record. A manager then marks the elephant deceased.',
  },
  fences: {
    title: 'Fence rounds',
    text: 'Open Fences and tap “Start round”. For each section, type the voltage if you measured it, then tap its status. Each section is saved as you go.\n\nA breach can also be reported as an incident in the same entry.',
  },
  identify: {
    title: 'Identifying an elephant',
    text: 'Open Patrol, then Identify. The drawing faces you, so the elephant’s right ear is on your left. Mark only what you can see.\n\nThe likeliest animals come first. One wrong mark moves an animal down the list and never removes it. Tap “Seen” to log a sighting.',
  },
  stock: {
    title: 'Stock',
    text: 'Feedings and medicines come out of stock by themselves. For anything else, open the item and tap Adjust.\n\nStock outlook shows days left, expiry dates and what to order. A manager’s stock count records the differences.',
  },
  team: {
    title: 'Tasks, shifts and handover',
    text: 'Tap Start on a task when you begin, and Done when you finish. Schedule shows your shifts. Read Handover at the start of each shift.\n\nA manager taps a day to add a shift, and holds and drags a shift to move it.',
  },
  alerts: {
    title: 'Alerts',
    text: 'The bell counts unread alerts and shows the gravest. Tap an alert to open its record.\n\nAlerts appear only inside Tuskline. The phone does not ring or notify, so open the app to see what is due.',
  },
  backup: {
    title: 'Backups',
    text: 'This phone holds the only copy of the records. A manager should back up every week from Settings and keep the file somewhere else.\n\nWrite down the backup’s passphrase and the PIN’s recovery code. Nobody can recover them for you.',
  },
  privacy: {
    title: 'Privacy',
    text: 'Tuskline collects no personal data. It has no account, makes no network calls and does not use the phone’s location.\n\nWhat you enter is stored, encrypted, on this phone only, and leaves it only when a manager saves or shares a backup or an export. The camera is used only when you add a photo, and photos are stored without their GPS position.',
  },
  title: 'Help',
} as const;
