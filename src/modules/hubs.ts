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
        destination: { name: 'Elephants', params: {} },
      },
      {
        icon: 'barley',
        title: t('care.feeding.title'),
        hint: t('hubs.feedings'),
        destination: { name: 'Rounds', params: { kind: 'feeding' } },
      },
      {
        icon: 'pill',
        title: t('care.dose.title'),
        hint: t('hubs.doses'),
        destination: { name: 'Rounds', params: { kind: 'dose' } },
      },
      {
        icon: 'package-variant-closed',
        title: t('inventory.title'),
        hint: t('hubs.inventory'),
        destination: { name: 'Inventory', params: {} },
      },
      {
        icon: 'chart-timeline-variant',
        title: t('outlook.title'),
        hint: t('hubs.outlook'),
        destination: { name: 'StockOutlook', params: undefined },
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
        destination: { name: 'Identify', params: undefined },
      },
      {
        icon: 'binoculars',
        title: t('sightings.notSeen'),
        hint: t('hubs.notSeen'),
        destination: { name: 'NotSeen', params: undefined },
      },
      {
        icon: 'family-tree',
        title: t('family.herds'),
        hint: t('hubs.herds'),
        destination: { name: 'Herds', params: undefined },
      },
      {
        icon: 'alert-outline',
        title: t('incidents.title'),
        hint: t('hubs.incidents'),
        destination: { name: 'Incidents', params: {} },
      },
      {
        icon: 'fence',
        title: t('fences.title'),
        hint: t('hubs.fences'),
        destination: { name: 'Fences', params: {} },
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
        destination: { name: 'Handover', params: undefined },
      },
      {
        icon: 'clipboard-check-outline',
        title: t('tasks.title'),
        hint: t('hubs.tasks'),
        destination: { name: 'Tasks', params: undefined },
      },
      {
        icon: 'calendar-week-outline',
        title: t('schedule.title'),
        hint: t('hubs.schedule'),
        destination: { name: 'Schedule', params: undefined },
      },
      {
        icon: 'account-multiple-outline',
        title: t('staff.title'),
        hint: t('hubs.staff'),
        destination: { name: 'StaffList', params: undefined },
      },
    ],
  },
};
