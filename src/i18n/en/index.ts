import { alerts } from './alerts';
import { backup } from './backup';
import { carcasses } from './carcasses';
import { care } from './care';
import { charts } from './charts';
import { clock } from './clock';
import { common } from './common';
import { dashboard } from './dashboard';
import { dates } from './dates';
import { drafts } from './drafts';
import { elephants } from './elephants';
import { enums } from './enums';
import { errors } from './errors';
import { exporting } from './exporting';
import { family } from './family';
import { fences } from './fences';
import { handover } from './handover';
import { help } from './help';
import { hubs } from './hubs';
import { identify } from './identify';
import { importing } from './importing';
import { incidents } from './incidents';
import { inventory } from './inventory';
import { medical } from './medical';
import { outlook } from './outlook';
import { photos } from './photos';
import { pin } from './pin';
import { reports } from './reports';
import { restore } from './restore';
import { schedule } from './schedule';
import { search } from './search';
import { settings } from './settings';
import { setup } from './setup';
import { sightings } from './sightings';
import { staff } from './staff';
import { tasks } from './tasks';
import { units } from './units';
import { validation } from './validation';
import { whosOn } from './whosOn';

export const en = {
  alerts,
  backup,
  carcasses,
  care,
  charts,
  clock,
  common,
  dashboard,
  dates,
  drafts,
  elephants,
  enums,
  errors,
  exporting,
  family,
  fences,
  handover,
  help,
  hubs,
  identify,
  importing,
  incidents,
  inventory,
  medical,
  outlook,
  photos,
  pin,
  reports,
  restore,
  schedule,
  search,
  settings,
  setup,
  sightings,
  staff,
  tasks,
  units,
  validation,
  whosOn,
};
