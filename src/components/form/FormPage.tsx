import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { AppForm } from '../../hooks/useAppForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { type DraftHandle, useDraft } from '../../hooks/useDraft';
import { t } from '../../i18n';
import { Button } from '../Button';
import { Inline, layoutStyles } from '../layout';
import { PageFrame } from '../page/PageFrame';
import { PageHeader } from '../page/PageHeader';
import { FormBody } from './FormBody';

export const DraftContext = createContext<DraftHandle | null>(null);

interface Props<Values extends FieldValues> {
  form: AppForm<Values>;
  title: string;
  saveLabel: string;
  /** A form that holds a PIN keeps no draft. */
  isSecret?: boolean;
  /** The child is a list that scrolls by itself. */
  isList?: boolean;
}

/**
 * A form screen: docked Cancel and Save, a draft, and a question before losing
 * changes.
 */
export function FormPage<Values extends FieldValues>({
  form,
  title,
  saveLabel,
  isSecret,
  isList,
  children,
}: PropsWithChildren<Props<Values>>): ReactElement {
  const navigation = useAppNavigation();
  const draft = useDraft(form, title, !isSecret);
  useDiscardGuard(form, draft);

  const footer = (
    <Inline gap="md">
      <Button
        label={t('common.cancel')}
        style={layoutStyles.grow}
        onPress={() => navigation.goBack()}
      />
      <Button
        variant="primary"
        icon="check"
        label={saveLabel}
        style={styles.save}
        onPress={form.submit}
      />
    </Inline>
  );
  return (
    <PageFrame header={<PageHeader title={title} />} footer={footer}>
      <DraftContext value={draft}>
        {isList ? (
          children
        ) : (
          <FormBody control={form.control}>{children}</FormBody>
        )}
      </DraftContext>
    </PageFrame>
  );
}

const styles = StyleSheet.create({ save: { flexGrow: 2, flexShrink: 1 } });
