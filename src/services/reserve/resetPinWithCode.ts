import { VERIFIED_MANAGER } from '../../types/staff';
import { getSavedValue } from '../command';
import type { Services } from '../createServices';
import { resetPin } from './commands';
import type { PinCheck } from './PinGate';

/**
 * The recovery code stands in for the PIN, whoever is on. `pin` must be valid.
 */
export async function resetPinWithCode(
  { pinGate, runner }: Services,
  recoveryCode: string,
  pin: string,
): Promise<PinCheck> {
  const check = await pinGate.checkRecoveryCode(recoveryCode);
  if (check.status === 'accepted') {
    getSavedValue(
      await runner.runCommand(VERIFIED_MANAGER, resetPin, {
        pin,
        repeatedPin: pin,
      }),
    );
  }
  return check;
}
