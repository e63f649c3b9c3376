import { expect } from '@playwright/test';
import { toInstant } from '../../../src/utils/dates';

export const PIN = '0042';

/** A Friday. */
export const TODAY = '2027-01-08';

/** Drives the app as a user would, by roles and names, and counts the taps. */
export class AppDriver {
  tapCount = 0;

  constructor(page) {
    this.page = page;
    this.dialog = page.getByRole('dialog');
  }

  /** A string must match the whole name. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async expectText(text) {
    await expect(this.getText(text).first()).toBeVisible();
  }

  async tapControl(name, role) {
    this.tapCount += 1;
    await this.getControl(name, role).first().click();
  }

  async tapButtons(...names) {
    for (const name of names) {
      await this.tapControl(name);
    }
  }

  async tapInDialog(name, role = 'button') {
    this.tapCount += 1;
    await this.dialog.getByRole(role, { name, exact: true }).first().click();
  }

  getField(label) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea'))
      .filter({ visible: true });
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  async pickRecord(label, name) {
    await this.tapControl(new RegExp(`^${label}: `));
    await this.tapInDialog(new RegExp(`^${name}`), 'radio');
  }

  async pickTime(controlName, time) {
    await this.tapControl(controlName);
    await this.tapInDialog(time.slice(0, 2), 'radio');
    await this.tapInDialog(time, 'radio');
  }

  async enterPin(pin = PIN) {
    await this.fillFields({ PIN: pin });
    await this.tapInDialog('Unlock');
  }

  async chooseFile(controlName, file) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tapControl(controlName);
    await (await chooser).setFiles(file);
  }

  /**
   * Taps a button that asks for the PIN and then saves a file. Resolves to the
   * file's path.
   */
  async downloadFile(controlName) {
    const download = this.page.waitForEvent('download', { timeout: 60_000 });
    await this.tapControl(controlName);
    await this.enterPin();
    return (await download).path();
  }

  async openAt(time) {
    await this.page.clock.install({ time: toInstant(TODAY, time) });
    await this.page.goto('/');
  }

  async reopenAt(time, date = TODAY) {
    await this.page.clock.setSystemTime(toInstant(date, time));
    await this.page.reload();
  }

  async completeFirstRun() {
    await this.openAt('06:00');
    await this.fillFields({
      'Reserve name': 'Marula Bend',
      'Manager PIN': PIN,
      'Confirm PIN': PIN,
    });
    await this.tapControl('Create reserve');
    await this.expectText('Open incidents');
  }

  async restoreOnNewPhone(backupPath) {
    await this.tapControl('Restore from a backup');
    await this.chooseFile('Choose backup file', backupPath);
    await this.getControl('Restore this backup').click({ timeout: 60_000 });
    await this.expectText('Choose a manager PIN');
  }

  async completePinSetup() {
    await this.fillFields({ 'Manager PIN': PIN, 'Confirm PIN': PIN });
    await this.tapControl('Save PIN');
    await this.expectText('Open incidents');
  }

  async openFromHub(hub, entry) {
    await this.tapButtons('Home', hub, new RegExp(`^${entry} `));
  }

  async switchToRanger(name) {
    await this.tapControl(/^Who's On/);
    await this.fillFields({ 'Search staff': name });
    await this.tapControl(new RegExp(`^${name} `));
    await expect(this.getControl(`Who's On: ${name}`)).toBeVisible();
  }
}
