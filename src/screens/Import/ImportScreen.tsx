import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyPrompt } from '../../components/EmptyPrompt';
import { JobProgress } from '../../components/JobProgress';
import { Stack } from '../../components/layout';
import { PageFrame } from '../../components/page/PageFrame';
import { PageHeader } from '../../components/page/PageHeader';
import { ScrollBody } from '../../components/page/ScrollBody';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import {
  findSheetProblem,
  findUnansweredQuestion,
} from '../../rules/import/request';
import type { ImportRequest } from '../../rules/import/types';
import type { ImportListName, RouteParams } from '../../types/routes';
import { ColumnMatches } from './ColumnMatches';
import { ImportReview } from './ImportReview';
import { SourceCard } from './SourceCard';
import { TemplateList } from './TemplateList';
import { useImport } from './useImport';

const LIST_ROUTES: Record<ImportListName, keyof RouteParams> = {
  elephants: 'Elephants',
  staff: 'StaffList',
  items: 'Inventory',
  fences: 'Fences',
};

export function ImportScreen({
  navigation,
  route: { params },
}: ScreenProps<'Import'>): ReactElement {
  const {
    file,
    request,
    preview,
    job,
    step,
    chooseFile,
    changeRequest,
    saveRows,
  } = useImport(params.list);
  const isBusy = job.percent !== null;
  const problem = file?.problem ?? (request && findSheetProblem(request));

  async function handleChange(nextRequest: ImportRequest): Promise<void> {
    if (!isBusy) {
      await changeRequest(nextRequest);
    }
  }

  async function submitImport(finalRequest: ImportRequest): Promise<void> {
    if ((await saveRows(finalRequest)) && navigation.isFocused()) {
      navigation.dispatch(
        StackActions.popTo(LIST_ROUTES[finalRequest.listName], {}),
      );
    }
  }

  function renderFooter(): ReactElement {
    if (isBusy) {
      return <JobProgress job={job} label={t(`importing.${step}`)} />;
    }
    if (!request || problem) {
      return (
        <Button
          variant="primary"
          icon="folder-open-outline"
          label={t(file ? 'importing.chooseAnother' : 'importing.choose')}
          onPress={chooseFile}
        />
      );
    }
    if (!preview) {
      return (
        <Button
          variant="primary"
          label={t('importing.checkAgain')}
          onPress={() => changeRequest(request)}
        />
      );
    }
    if (findUnansweredQuestion(request, preview)) {
      return (
        <Text isBold isCentered>
          {t('importing.answerFirst')}
        </Text>
      );
    }
    const total = preview.newCount + preview.updatedCount;
    return (
      <Button
        variant="primary"
        icon="check"
        label={
          total > 0
            ? t('importing.submit', { total: formatNumber(total) })
            : t('importing.nothingToImport')
        }
        isDisabled={total === 0}
        onPress={() => submitImport(request)}
      />
    );
  }

  return (
    <PageFrame
      header={<PageHeader title={t('importing.title')} />}
      footer={renderFooter()}
    >
      <ScrollBody key={file?.name}>
        <Stack aria-busy={isBusy} style={isBusy && styles.busy}>
          {file ? (
            <SourceCard
              file={file}
              request={request}
              defaultList={params.list}
              isBusy={isBusy}
              onChooseFile={chooseFile}
              onChange={handleChange}
            />
          ) : (
            <>
              <EmptyPrompt
                icon="file-import-outline"
                message={t('importing.intro')}
              />
              <TemplateList listName={params.list} />
            </>
          )}
          {problem ? (
            <Banner tone="red" icon="file-alert-outline" message={problem} />
          ) : null}
          {request && preview && (
            <ImportReview
              request={request}
              preview={preview}
              onChange={handleChange}
            />
          )}
          {request && (
            <ColumnMatches request={request} onChange={handleChange} />
          )}
        </Stack>
      </ScrollBody>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  busy: { opacity: 0.5, pointerEvents: 'none' },
});
