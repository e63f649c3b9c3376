import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { MINUTE_MS } from '../../src/utils/dates';
import { PIN } from '../support/TestReserve';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs pending queries, animations and autosaves. */
export async function flushUpdates() {
  for (let step = 0; step < 5; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(250));
  }
}

/** Mounts the whole app, as a launch does. */
export async function renderApp(device) {
  render(<App device={device} />);
  await flushUpdates();
}

export async function restartApp(device) {
  screen.unmount();
  await renderApp(device);
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushUpdates();
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function enterPin(pin = PIN) {
  await fillField('PIN', pin);
  await pressControl('Unlock');
}

/** Advances the device's clock, then lets the minute timer fire. */
export async function advanceMinutes(device, minuteCount) {
  device.clock.advance(minuteCount * MINUTE_MS);
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
  await flushUpdates();
}

export async function openElephantForm() {
  await pressControl(/\d+ elephants?/);
  await pressControl('Add elephant');
  await enterPin();
  await fillField('Name', 'Nalumbe');
  await fillField('ID tag', 'E-07');
}
