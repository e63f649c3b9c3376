import { useEffect, useState } from 'react';
import { t } from '../i18n';
import type { PinCheck } from '../services/reserve/PinGate';
import { useAppStores } from './useAppStores';

const COUNTDOWN_INTERVAL_MS = 250;

interface PinGateState {
  /** The countdown, or null while entry is allowed. */
  lockoutMessage: string | null;
  /**
   * Pass each check's result here, so that a new lockout starts the countdown.
   */
  recordCheck(check: PinCheck): void;
}

export function usePinGate(): PinGateState {
  const { services, dialogs } = useAppStores();
  const [secondsLeft, setSecondsLeft] = useState(0);
  const [lastCheck, recordCheck] = useState<PinCheck>();

  useEffect(() => {
    function updateCountdown(): void {
      services.pinGate.getRemainingLockoutMs().then(
        (remainingMs) => {
          setSecondsLeft(Math.ceil(remainingMs / 1000));
          if (remainingMs === 0) {
            clearInterval(timer);
          }
        },
        (error: unknown) => {
          clearInterval(timer);
          return dialogs.showError(error);
        },
      );
    }
    const timer = setInterval(updateCountdown, COUNTDOWN_INTERVAL_MS);
    updateCountdown();
    return () => clearInterval(timer);
  }, [dialogs, lastCheck, services]);

  const lockoutMessage =
    secondsLeft > 0 ? t('pin.lockedOut', { count: secondsLeft }) : null;
  return { lockoutMessage, recordCheck };
}
