import { t } from '../i18n';
import type { IconName } from '../theme/statusStyles';
import type { Destination, HubName } from '../types/routes';

export interface HubEntry {
  icon: IconName;
  title: string;
  hint: string;
  destination: Destination;
}

interface Hub {
  icon: IconName;
  title: string;
  entries: HubEntry[];
}

export const HUBS: Record<HubName, Hub> = {
  care: {
    icon: 'heart-pulse',
    title: t('hubs.care'),
    entries: [
      {
        icon: 'elephant',
        title: t('elephants.title'),
        hint: t('hubs.elephants'),
        destination: ['Elephants', {}],
      },
      {
        icon: 'barley',
        title: t('care.feeding.title'),
        hint: t('hubs.feedings'),
        destination: ['Rounds', { kind: 'feeding' }],
      },
      {
        icon: 'pill',
        title: t('care.dose.title'),
        hint: t('hubs.doses'),
        destination: ['Rounds', { kind: 'dose' }],
      },
      {
        icon: 'package-variant-closed',
        title: t('inventory.title'),
        hint: t('hubs.inventory'),
        destination: ['Inventory', {}],
      },
      {
        icon: 'chart-timeline-variant',
        title: t('outlook.title'),
        hint: t('hubs.outlook'),
        destination: ['StockOutlook'],
      },
    ],
  },
  patrol: {
    icon: 'shield-outline',
    title: t('hubs.patrol'),
    entries: [
      {
        icon: 'magnify-scan',
        title: t('identify.title'),
        hint: t('hubs.identify'),
        destination: ['Identify'],
      },
      {
        icon: 'binoculars',
        title: t('sightings.notSeen'),
        hint: t('hubs.notSeen'),
        destination: ['NotSeen'],
      },
      {
        icon: 'family-tree',
        title: t('family.herds'),
        hint: t('hubs.herds'),
        destination: ['Herds'],
      },
      {
        icon: 'alert-outline',
        title: t('incidents.title'),
        hint: t('hubs.incidents'),
        destination: ['Incidents', {}],
      },
      {
        icon: 'fence',
        title: t('fences.title'),
        hint: t('hubs.fences'),
        destination: ['Fences', {}],
      },
    ],
  },
  team: {
    icon: 'account-group-outline',
    title: t('hubs.team'),
    entries: [
      {
        icon: 'swap-horizontal',
        title: t('handover.title'),
        hint: t('hubs.handover'),
        destination: ['Handover'],
      },
      {
        icon: 'clipboard-check-outline',
        title: t('tasks.title'),
        hint: t('hubs.tasks'),
        destination: ['Tasks'],
      },
      {
        icon: 'calendar-week-outline',
        title: t('schedule.title'),
        hint: t('hubs.schedule'),
        destination: ['Schedule'],
      },
      {
        icon: 'account-multiple-outline',
        title: t('staff.title'),
        hint: t('hubs.staff'),
        destination: ['StaffList'],
      },
    ],
  },
};
