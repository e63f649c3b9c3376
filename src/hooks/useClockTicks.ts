import { useEffect } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../utils/dates';
import { useAppStores } from './useAppStores';

/**
 * Ticks as each minute turns in the foreground, and on return to the
 * foreground.
 */
export function useClockTicks(): void {
  const { lifecycle, services } = useAppStores();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleTick(): void {
      const elapsedInMinuteMs =
        Date.parse(services.device.clock.getNow()) % MINUTE_MS;
      timer = setTimeout(runTick, MINUTE_MS - elapsedInMinuteMs);
    }

    function runTick(): void {
      void lifecycle.handleClockTick();
      scheduleTick();
    }

    scheduleTick();
    const subscription = AppState.addEventListener('change', (state) => {
      clearTimeout(timer);
      if (state === 'active') {
        runTick();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [lifecycle, services]);
}
