import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import type { ImportPreview } from '../../rules/import/types';
import { joinDetails } from '../../utils/text';

const INITIAL_COUNT = 5;
const PAGE_SIZE = 50;

interface Props {
  section: 'refusals' | 'warnings' | 'differences' | 'samples';
  preview: ImportPreview;
}

/** One section of the preview. An empty one is left out. */
export function RowMessages({ section, preview }: Props): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  const messages = preview[section];
  const title = t(`importing.sections.${section}`);
  if (messages.length === 0) {
    return null;
  }
  return (
    <Card title={title}>
      {messages
        .slice(0, visibleCount)
        .map(({ rowNumber, subject, message }, index) => (
          <View key={index}>
            <Text variant="detail" isBold>
              {joinDetails(t('importing.rowNumber', { rowNumber }), subject)}
            </Text>
            <Text variant="detail">{message}</Text>
          </View>
        ))}
      {messages.length > visibleCount && (
        <>
          <Text variant="detail" isMuted>
            {t('common.andMore', { count: messages.length - visibleCount })}
          </Text>
          <Button
            icon="chevron-down"
            label={t('common.showMore')}
            accessibleName={t('common.showMoreOf', { title })}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        </>
      )}
    </Card>
  );
}
