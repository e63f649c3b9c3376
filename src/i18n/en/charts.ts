export const charts = {
  lineSummary:
    '{{title}}: latest {{latest}}, lowest {{lowest}}, highest {{highest}}',
} as const;
