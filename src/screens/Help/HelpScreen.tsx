import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Disclosure } from '../../components/Disclosure';
import { Page } from '../../components/page/Page';
import { ScrollBody } from '../../components/page/ScrollBody';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

const TOPICS = [
  'whosOn',
  'feeding',
  'health',
  'incidents',
  'fences',
  'identify',
  'stock',
  'team',
  'alerts',
  'backup',
] as const;

export function HelpScreen(): ReactElement {
  return (
    <Page title={t('help.title')}>
      <ScrollBody>
        {TOPICS.map((topic) => (
          <Card key={topic}>
            <Disclosure title={t(`help.${topic}.title`)}>
              <Text>{t(`help.${topic}.text`)}</Text>
            </Disclosure>
          </Card>
        ))}
        <Card title={t('help.privacy.title')}>
          <Text>{t('help.privacy.text')}</Text>
        </Card>
      </ScrollBody>
    </Page>
  );
}
