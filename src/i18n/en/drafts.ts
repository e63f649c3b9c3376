export const drafts = {
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered here has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  failed: 'The draft was not kept. {{reason}}',
  offer: 'Not saved yet: {{title}}',
} as const;
