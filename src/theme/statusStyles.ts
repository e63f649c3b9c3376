import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { Tone } from './palette';

export type IconName = MaterialDesignIconsIconName;

export interface StatusStyle {
  tone: Tone;
  icon: IconName;
}

/**
 * Status is never colour alone. The words are in `enums`, under the same keys.
 */
export const STATUS_STYLES = {
  health: {
    healthy: { tone: 'green', icon: 'check-circle-outline' },
    monitor: { tone: 'blue', icon: 'eye-outline' },
    sick: { tone: 'amber', icon: 'thermometer' },
    injured: { tone: 'orange', icon: 'bandage' },
    critical: { tone: 'red', icon: 'alert-octagon-outline' },
  },
  lifeStatus: {
    active: { tone: 'green', icon: 'check-circle-outline' },
    deceased: { tone: 'stone', icon: 'flower-outline' },
    relocated: { tone: 'stone', icon: 'truck-outline' },
  },
  occurrenceStatus: {
    upcoming: { tone: 'stone', icon: 'clock-outline' },
    due: { tone: 'amber', icon: 'bell-outline' },
    overdue: { tone: 'red', icon: 'clock-alert-outline' },
    done: { tone: 'green', icon: 'check-circle-outline' },
    skipped: { tone: 'stone', icon: 'debug-step-over' },
  },
  planStatus: {
    running: { tone: 'green', icon: 'play-circle-outline' },
    paused: { tone: 'stone', icon: 'pause-circle-outline' },
    finished: { tone: 'blue', icon: 'check-circle-outline' },
    stopped: { tone: 'stone', icon: 'stop-circle-outline' },
  },
  stockWarning: {
    low: { tone: 'orange', icon: 'arrow-down-circle-outline' },
    expiring: { tone: 'amber', icon: 'timer-sand' },
    expired: { tone: 'red', icon: 'calendar-remove-outline' },
  },
  severity: {
    low: { tone: 'stone', icon: 'chevron-down' },
    medium: { tone: 'amber', icon: 'equal' },
    high: { tone: 'orange', icon: 'chevron-double-up' },
    critical: { tone: 'red', icon: 'alert-octagon-outline' },
  },
  incidentStatus: {
    open: { tone: 'amber', icon: 'circle-outline' },
    investigating: { tone: 'blue', icon: 'magnify' },
    resolved: { tone: 'green', icon: 'check-circle-outline' },
  },
  incidentType: {
    poaching_sign: { tone: 'red', icon: 'target' },
    injury: { tone: 'orange', icon: 'bandage' },
    human_wildlife_conflict: { tone: 'amber', icon: 'home-alert-outline' },
    fence_breach: { tone: 'orange', icon: 'fence' },
    death: { tone: 'stone', icon: 'flower-outline' },
    other: { tone: 'blue', icon: 'dots-horizontal-circle-outline' },
  },
  fenceStatus: {
    ok: { tone: 'green', icon: 'check-circle-outline' },
    damaged: { tone: 'orange', icon: 'wrench-outline' },
    breached: { tone: 'red', icon: 'alert-octagon-outline' },
    electrified_off: { tone: 'amber', icon: 'flash-off-outline' },
  },
  taskStatus: {
    open: { tone: 'amber', icon: 'circle-outline' },
    in_progress: { tone: 'blue', icon: 'progress-clock' },
    done: { tone: 'green', icon: 'check-circle-outline' },
    cancelled: { tone: 'stone', icon: 'cancel' },
  },
} as const satisfies Record<string, Record<string, StatusStyle>>;
