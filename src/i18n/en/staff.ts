export const staff = {
  chooseSuccessor: 'Choose who takes over.',
  noSuccessor: 'Add another member of staff to take over, or cancel the tasks.',
  reassignTitle: 'Reassign open tasks first',
  reassignMessage_one:
    '{{name}} has {{count}} open task, which must be reassigned. {{advice}}',
  reassignMessage_other:
    '{{name}} has {{count}} open tasks, which must be reassigned. {{advice}}',
  reassignTo: 'Reassign to {{name}}',
  deleteMessage:
    'Their future shifts are removed. Past records keep their name.',
  notActive: 'Choose an active member of staff',
  noneToChoose:
    'No active staff to choose from. Add them under Team, then Staff.',
  title: 'Staff',
  add: 'Add staff',
  empty: 'No staff yet – add someone',
  new: 'New staff member',
  inactive: 'Inactive',
  edit: 'Edit staff member',
  save: 'Save staff',
  role: 'Role',
  callSign: 'Call sign',
  activeHint:
    'Can use the phone and take tasks and shifts. Turning this off removes future shifts.',
  shifts: 'Shifts',
  noShifts: 'No shifts coming up',
  openTasks: 'Open tasks',
  private: 'Only a manager sees another person’s shifts and tasks.',
  search: 'Search staff',
  searchHint: 'Name or call sign',
} as const;
