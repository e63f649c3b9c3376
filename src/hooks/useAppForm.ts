import { zodResolver } from '@hookform/resolvers/zod';
import { type RefObject, useRef } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import type { FieldErrors } from '../rules/fields';
import type { Command } from '../services/command';
import { closeScreen, useAppNavigation } from './useAppNavigation';
import { useAppStores } from './useAppStores';

export interface AppForm<
  Values extends FieldValues,
> extends UseFormReturn<Values> {
  submit(): Promise<void>;
  /**
   * Set once the form has saved. It then ignores Save and closes without a
   * question.
   */
  isSaved: RefObject<boolean>;
  markSaved(): void;
}

/** Validates with `schema`, and hands on the values as they were typed. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<unknown, Values>,
  defaultValues: NoInfer<Values>,
): UseFormReturn<Values> {
  return useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: zodResolver(schema, undefined, { raw: true }) as Resolver<Values>,
  });
}

/** A form that submits once at a time. `onSubmit` may return field errors. */
export function useAppForm<Values extends FieldValues>(
  schema: z.ZodType<unknown, Values>,
  defaultValues: NoInfer<Values>,
  onSubmit: (values: Values) => Promise<FieldErrors | void>,
): AppForm<Values> {
  const form = useSchemaForm(schema, defaultValues);
  const isSaved = useRef(false);
  const isSubmitting = useRef(false);

  async function submit(): Promise<void> {
    if (isSaved.current || isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    try {
      await form.handleSubmit(async (values) => {
        const fieldErrors = (await onSubmit(values)) ?? {};
        for (const [field, message] of Object.entries(fieldErrors)) {
          form.setError(field as Path<Values>, { message });
        }
      })();
    } finally {
      isSubmitting.current = false;
    }
  }

  function markSaved(): void {
    isSaved.current = true;
  }

  return { ...form, submit, isSaved, markSaved };
}

/**
 * A form that saves through `command`, then goes back unless `onSaved` is
 * given.
 */
export function useCommandForm<Values extends FieldValues, Value>(
  command: Command<Values, Value>,
  defaultValues: NoInfer<Values>,
  onSaved?: (values: Values, result: Value) => unknown,
): AppForm<Values> {
  const { commands } = useAppStores();
  const navigation = useAppNavigation();
  const form = useAppForm(command.schema, defaultValues, async (values) => {
    const result = await commands.submit(command, values);
    if (result.status === 'saved') {
      form.markSaved();
      await (onSaved ? onSaved(values, result.value) : closeScreen(navigation));
    }
    return result.status === 'invalid' ? result.fieldErrors : undefined;
  });
  return form;
}
