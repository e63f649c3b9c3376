/** A PNG of one pixel. */
export const PHOTO_FILE = {
  name: 'photo.png',
  mimeType: 'image/png',
  buffer: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
};

export async function addElephant(
  app,
  name = 'Tembeli',
  idTag = 'E-01',
  fields = {},
) {
  await app.openFromHub('Care', 'Elephants');
  await app.tapControl('Add elephant');
  await app.fillFields({ Name: name, 'ID tag': idTag, ...fields });
  await app.tapControl('Save elephant');
}

export async function openProfile(app, name, tab = 'Overview') {
  await app.openFromHub('Care', 'Elephants');
  await app.fillFields({ 'Search elephants': name });
  await app.tapControl(new RegExp(`^${name} `));
  await app.tapControl(tab, 'tab');
}

export async function addItem(app, fields = {}, category = 'Food') {
  await app.openFromHub('Care', 'Inventory');
  await app.tapControl('Add item');
  await app.fillFields({
    Name: 'Hay',
    Unit: 'kg',
    Quantity: '5',
    'Reorder level': '2',
    ...fields,
  });
  await app.tapControl(category, 'radio');
  await app.tapControl('Save item');
}

/** 4 kg of hay for Tembeli at 07:00 each day. */
export async function addHaySchedule(app) {
  await addElephant(app);
  await addItem(app);
  await openProfile(app, 'Tembeli', 'Feeding');
  await app.tapControl('Add feeding schedule');
  await app.pickRecord('Food item', 'Hay');
  await app.fillFields({ Quantity: '4' });
  await app.pickTime('Add time', '07:00');
  await app.tapControl('Save schedule');
  await app.expectText('4 kg · Every day · 07:00');
}

export async function addRanger(app, name = 'Kilo 1') {
  await app.openFromHub('Team', 'Staff');
  await app.tapControl('Add staff');
  await app.fillFields({ Name: name });
  await app.tapControl('Save staff');
}

export async function addFence(app) {
  await app.openFromHub('Patrol', 'Fences');
  await app.tapControl('Add fence section');
  await app.fillFields({ Name: 'North Ridge', Length: '2,5' });
  await app.tapControl('Save section');
}

export async function addTask(app, assignee = 'Kilo 1') {
  await app.openFromHub('Team', 'Tasks');
  await app.tapControl('Add task');
  await app.fillFields({ Title: 'Sweep for snares' });
  await app.pickRecord('Assignee', assignee);
  await app.tapControl('Save task');
}

/** 06:00 to 14:00 on `day`, such as "8 Jan". */
export async function addShift(app, ranger, day) {
  await app.openFromHub('Team', 'Schedule');
  await app.tapButtons(`New shift: ${ranger}, ${day}`, 'Save shift');
}

export async function startIncident(app, type = 'Poaching sign') {
  await app.tapControl('Report incident');
  await app.tapControl(type, 'radio');
}

/** 15 ml of amoxicillin for Tembeli at 07:00 for three days. */
export async function addCourse(app) {
  await addElephant(app);
  await addItem(
    app,
    { Name: 'Amoxicillin', Unit: 'ml', Quantity: '100' },
    'Medical',
  );
  await openProfile(app, 'Tembeli', 'Health');
  await app.tapButtons(
    'Add medical record',
    'Save record',
    /^Checkup/,
    'Start a treatment course',
  );
  await app.pickRecord('Medicine', 'Amoxicillin');
  await app.fillFields({ Dose: '15', Length: '3' });
  await app.pickTime('Add time', '07:00');
  await app.tapControl('Save course');
}
