import { type ReactElement, useState } from 'react';
import { t } from '../../i18n';
import { isValidAnswer } from '../../rules/questions';
import type { Question } from '../../types/questions';
import { Button } from '../Button';
import { Input } from '../Input';
import { Text } from '../Text';
import { DialogBody } from './DialogBody';

interface Props {
  question: Question;
  onAnswer(answer: string | null): void;
}

export function QuestionPrompt({ question, onAnswer }: Props): ReactElement {
  const { message, choices, requiredText, isDestructive, cancelLabel } =
    question;
  const [typedText, setTypedText] = useState('');
  const typingLabel =
    requiredText && t('common.typeToConfirm', { text: requiredText });
  const emphasis = choices.length > 1 ? 'plain' : 'primary';
  return (
    <DialogBody
      footer={
        <Button
          label={
            cancelLabel ??
            (choices.length > 0 ? t('common.cancel') : t('common.ok'))
          }
          onPress={() => onAnswer(null)}
        />
      }
    >
      <Text>{message}</Text>
      {typingLabel !== undefined && (
        <>
          <Text isBold>{typingLabel}</Text>
          <Input
            aria-label={typingLabel}
            value={typedText}
            autoCorrect={false}
            onChangeText={setTypedText}
          />
        </>
      )}
      {choices.map(({ value, label }) => {
        const answer = requiredText === undefined ? value : typedText;
        return (
          <Button
            key={value}
            label={label}
            variant={isDestructive ? 'danger' : emphasis}
            isDisabled={!isValidAnswer(question, answer)}
            onPress={() => onAnswer(answer)}
          />
        );
      })}
    </DialogBody>
  );
}
