import type { Device } from '../device/ports';
import { createServices, type Services } from '../services/createServices';
import { ChangeStore } from './ChangeStore';
import { CommandDispatcher } from './CommandDispatcher';
import { DialogStore } from './DialogStore';
import { LifecycleStore } from './LifecycleStore';
import { NoticeStore } from './NoticeStore';
import { PreferenceStore } from './PreferenceStore';
import { SessionStore } from './SessionStore';

export interface AppStores {
  services: Services;
  changes: ChangeStore;
  commands: CommandDispatcher;
  dialogs: DialogStore;
  lifecycle: LifecycleStore;
  notices: NoticeStore;
  preferences: PreferenceStore;
  session: SessionStore;
}

export function createAppStores(device: Device): AppStores {
  const changes = new ChangeStore();
  const services = createServices(device, changes);
  const dialogs = new DialogStore();
  const preferences = new PreferenceStore(device.settings);
  const session = new SessionStore(services);
  return {
    services,
    changes,
    commands: new CommandDispatcher(services.runner, session, dialogs),
    dialogs,
    lifecycle: new LifecycleStore({ services, session, preferences, changes }),
    notices: new NoticeStore(),
    preferences,
    session,
  };
}
