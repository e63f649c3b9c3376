export const whosOn = {
  avatar: "Who's On: {{name}}",
  current: 'On now',
  title: "Who's On",
  needsPin: 'Needs the PIN',
  lock: 'Lock now',
} as const;
