import type { Question } from '../types/questions';
import { normalizeText } from '../utils/text';

export interface Confirmation extends Omit<Question, 'choices'> {
  confirmLabel: string;
}

export function toQuestion({
  confirmLabel,
  ...question
}: Confirmation): Question {
  return { ...question, choices: [{ value: 'confirm', label: confirmLabel }] };
}

export function isValidAnswer(
  { choices, requiredText }: Question,
  answer: string,
): boolean {
  return requiredText === undefined
    ? choices.some((choice) => choice.value === answer)
    : normalizeText(answer) === normalizeText(requiredText);
}
