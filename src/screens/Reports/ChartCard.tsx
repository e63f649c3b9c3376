import type { PropsWithChildren, ReactElement } from 'react';
import { Card } from '../../components/Card';
import type { BarRow } from '../../components/charts/BarList';
import { Inline } from '../../components/layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import type { Report } from '../../services/reports/queries';
import type { Tone } from '../../theme/palette';

export interface ChartProps {
  report: Report;
}

interface Props {
  title: string;
  /** The headline number, with what it is made of. */
  figure?: string;
  caption?: string;
  isEmpty: boolean;
}

export function ChartCard({
  title,
  figure,
  caption,
  isEmpty,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <Card title={title}>
      <Inline isWrapping>
        {figure !== undefined && (
          <Text variant="figure" isBold>
            {figure}
          </Text>
        )}
        <Text isMuted>{isEmpty ? t('reports.noData') : caption}</Text>
      </Inline>
      {!isEmpty && children}
    </Card>
  );
}

export function toCountBar(
  { label, tone }: { label: string; tone: Tone },
  value: number,
): BarRow {
  return { label, valueText: formatNumber(value), segments: [{ tone, value }] };
}
