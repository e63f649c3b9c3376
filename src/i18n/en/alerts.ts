export const alerts = {
  messages: {
    incident: {
      poaching_sign: 'Poaching sign reported',
      injury: 'Injury reported',
      human_wildlife_conflict: 'Conflict reported',
      fence_breach: 'Fence breach reported',
      death: 'Death reported',
      other: 'Serious incident reported',
    },
    critical_health: {
      default: 'Critical health',
    },
    fence: {
      damaged: 'Fence damaged',
      breached: 'Fence breached',
      electrified_off: 'Fence power off',
    },
    low_voltage: {
      default: 'Low fence voltage',
    },
    overdue_inspection: {
      default: 'Inspection overdue',
    },
    low_stock: {
      default: 'Low stock',
    },
    expiry: {
      default: 'Stock expires soon',
      expired: 'Stock expired',
    },
    overdue_feeding: {
      default: 'Overdue feeding',
    },
    overdue_dose: {
      default: 'Overdue dose',
    },
    overdue_task: {
      default: 'Overdue task',
    },
    low_intake: {
      default: 'Two poor feeds running',
    },
    weight_loss: {
      default: 'Lost 5% or more of weight',
    },
  },
  groups: {
    incident: '{{count}} serious incidents',
    critical_health: '{{count}} elephants critical',
    fence: '{{count}} fence faults',
    low_voltage: '{{count}} low fence voltages',
    overdue_inspection: '{{count}} inspections overdue',
    low_stock: '{{count}} items low on stock',
    expiry: '{{count}} items near or past expiry',
    overdue_feeding: '{{count}} overdue feedings',
    overdue_dose: '{{count}} overdue doses',
    overdue_task: '{{count}} overdue tasks',
    low_intake: '{{count}} elephants feeding poorly',
    weight_loss: '{{count}} elephants losing weight',
  },
  bell: 'Alerts, unread: {{badge}}. {{message}}. {{detail}}',
  noneUnread: 'No unread alerts',
  andOthers: '{{subject}} and others',
  markRead: 'Mark read: {{title}}',
  urgent: 'Urgent',
  unread: 'Unread',
  title: 'Alerts',
  unreadOnly: 'Unread only',
  markAllRead: 'Mark all read',
  empty: 'No alerts. They appear here when something needs attention.',
  markGroupRead: 'Mark these read',
  passFailed: 'Alerts may be out of date. {{reason}}',
  bellWithoutUnread: 'Alerts, no unread alerts',
  markReadLabel: 'Mark read',
} as const;
