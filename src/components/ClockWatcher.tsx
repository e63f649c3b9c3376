import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useAppStores } from '../hooks/useAppStores';
import { useClockTicks } from '../hooks/useClockTicks';
import { confirmClock } from '../services/reserve/commands';

/** Drives the minute tick, and asks about the date when it comes into doubt. */
export const ClockWatcher = observer(function Watcher() {
  const { changes, commands } = useAppStores();
  const { clockProblem } = changes;
  useClockTicks();

  useEffect(() => {
    if (clockProblem) {
      void commands.run(confirmClock, {});
    }
  }, [clockProblem, commands]);

  return null;
});
