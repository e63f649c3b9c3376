import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Job } from '../hooks/useJob';
import { t } from '../i18n';
import { Button } from './Button';
import { Card } from './Card';
import { SegmentBar } from './charts/SegmentBar';
import { Text } from './Text';

/** Shows nothing while the job is idle. */
export function JobProgress({
  job: { percent, cancel },
  label,
}: {
  job: Job;
  label: string;
}): ReactElement | null {
  if (percent === null) {
    return null;
  }
  return (
    <Card>
      <Text isBold>{`${label} ${percent}%`}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <SegmentBar segments={[{ tone: 'green', value: percent }]} max={100} />
      </View>
      <Button label={t('common.cancel')} onPress={cancel} />
    </Card>
  );
}
