import { reaction } from 'mobx';
import {
  createContext,
  useCallback,
  useContext,
  useSyncExternalStore,
} from 'react';
import type { AppStores } from '../stores/createAppStores';
import type { Instant, LocalDate } from '../types/common';
import type { Actor } from '../types/staff';
import { toLocalDate } from '../utils/dates';

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (!stores) {
    throw new Error('useAppStores was called outside AppStoresContext');
  }
  return stores;
}

/**
 * Lets a hook follow a store value. Components use `observer`. `select` must be
 * stable.
 */
function useStoreValue<Value>(select: (stores: AppStores) => Value): Value {
  const stores = useAppStores();
  const subscribe = useCallback(
    (onChange: () => void) => reaction(() => select(stores), onChange),
    [select, stores],
  );
  return useSyncExternalStore(subscribe, () => select(stores));
}

/**
 * Supplied once at the root, so that rows do not each subscribe to the session.
 */
export const ActorContext = createContext<Actor>({
  id: '',
  role: 'ranger',
  pinState: 'locked',
});

export function useActor(): Actor {
  return useContext(ActorContext);
}

function selectClockRevision({ changes }: AppStores): number {
  return changes.clockRevision;
}

/** The current time. The component renders again each minute. */
export function useNow(): Instant {
  useStoreValue(selectClockRevision);
  return useAppStores().services.device.clock.getNow();
}

export function useToday(): LocalDate {
  return toLocalDate(useNow());
}
