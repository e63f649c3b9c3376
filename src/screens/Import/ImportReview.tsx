import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { OptionRow } from '../../components/dialog/OptionRow';
import { Icon } from '../../components/Icon';
import { Inline } from '../../components/layout';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import {
  findUnansweredQuestion,
  listMissingColumns,
} from '../../rules/import/request';
import type { ImportPreview, ImportRequest } from '../../rules/import/types';
import { PreviewCounts } from './PreviewCounts';
import { RowMessages } from './RowMessages';

interface Props {
  request: ImportRequest;
  preview: ImportPreview;
  onChange(request: ImportRequest): unknown;
}

/**
 * The questions about the file and, once they are answered, what would change.
 */
export function ImportReview({
  request,
  preview,
  onChange,
}: Props): ReactElement {
  const { answers, updatesExisting } = request;
  const missingColumns =
    preview.refusedCount > 0 ? listMissingColumns(request) : [];
  return (
    <>
      {missingColumns.map((column) => (
        <Banner
          key={column}
          tone="red"
          icon="file-alert-outline"
          message={t('importing.missingColumn', { column })}
        />
      ))}
      {preview.questions.map(({ key, example, options }) => (
        <Card key={key} title={t('importing.question', { example })}>
          <Segments<string | undefined>
            label={t('importing.question', { example })}
            options={options}
            value={answers[key]}
            onChange={(answer) =>
              onChange({ ...request, answers: { ...answers, [key]: answer } })
            }
          />
          <Text variant="detail" isMuted>
            {t('importing.questionHint')}
          </Text>
        </Card>
      ))}
      {!findUnansweredQuestion(request, preview) && (
        <>
          <Card title={t('importing.preview')}>
            <PreviewCounts preview={preview} />
            {preview.notices.map((notice) => (
              <Inline key={notice}>
                <Icon name="information-outline" size={18} />
                <Text variant="detail">{notice}</Text>
              </Inline>
            ))}
            {preview.differences.length > 0 || updatesExisting ? (
              <OptionRow
                role="checkbox"
                label={t('importing.update', {
                  count: preview.differences.length,
                })}
                detail={t('importing.updateHint')}
                isSelected={updatesExisting}
                onPress={() =>
                  onChange({ ...request, updatesExisting: !updatesExisting })
                }
              />
            ) : null}
          </Card>
          <RowMessages section="refusals" preview={preview} />
          <RowMessages section="warnings" preview={preview} />
          <RowMessages section="differences" preview={preview} />
          <RowMessages section="samples" preview={preview} />
        </>
      )}
    </>
  );
}
