export interface Choice {
  value: string;
  label: string;
}

/** A question for a dialog. Without choices it is a message. */
export interface Question {
  title: string;
  message: string;
  choices: Choice[];
  isDestructive?: boolean;
  cancelLabel?: string;
  /** Text that the user must type. The typed text is then the answer. */
  requiredText?: string;
}
