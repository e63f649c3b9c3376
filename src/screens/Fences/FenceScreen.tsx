import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Legend } from '../../components/charts/Legend';
import { LineChart } from '../../components/charts/LineChart';
import { StatusChip } from '../../components/Chip';
import { CommandButton } from '../../components/CommandButton';
import { DeletedBanner } from '../../components/DeletedBanner';
import { EmptyPrompt } from '../../components/EmptyPrompt';
import { Heading } from '../../components/Heading';
import { LabeledValue } from '../../components/LabeledValue';
import { Inline, layoutStyles } from '../../components/layout';
import { Page } from '../../components/page/Page';
import { RecordLoader } from '../../components/page/RecordLoader';
import { PagedList } from '../../components/PagedList';
import { RecordActions } from '../../components/RecordActions';
import { Text } from '../../components/Text';
import {
  type ScreenProps,
  useAppNavigation,
} from '../../hooks/useAppNavigation';
import { useActor, useNow } from '../../hooks/useAppStores';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import { isRoleAllowed } from '../../rules/permissions';
import {
  deleteFence,
  deleteInspection,
  saveInspection,
} from '../../services/fences/commands';
import {
  findFence,
  listInspections,
  listVoltages,
} from '../../services/fences/queries';
import type { FenceSection } from '../../types/fences';
import {
  describeLastInspection,
  formatLength,
  formatVoltage,
} from './FenceListRow';
import { InspectionListRow } from './InspectionListRow';

function VoltageChart({
  fence: { id, minVoltageKv },
}: {
  fence: FenceSection;
}): ReactElement | null {
  const { data: points = [] } = useLiveQuery(listVoltages, id);
  if (points.length === 0) {
    return null;
  }
  return (
    <Card title={t('fences.voltage')}>
      <LineChart
        title={t('fences.voltage')}
        points={points}
        unit={` ${t('units.kv')}`}
        range={[0, minVoltageKv]}
        threshold={minVoltageKv}
      />
      <Legend
        entries={[
          {
            tone: 'red',
            label: t('fences.threshold', {
              voltage: formatVoltage(minVoltageKv),
            }),
          },
        ]}
      />
    </Card>
  );
}

function FencePage({ fence }: { fence: FenceSection }): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const { id, inspectionDueAt } = fence;
  const canEditInspections =
    isRoleAllowed(useActor(), deleteInspection.access) && !fence.deleted;
  const inspections = usePagedQuery(listInspections, id);
  return (
    <Page title={fence.name}>
      <PagedList
        state={inspections}
        header={
          <>
            <Card>
              <Inline isWrapping>
                <Text variant="figure" isBold style={layoutStyles.grow}>
                  {formatLength(fence.lengthKm)}
                </Text>
                <StatusChip of="fenceStatus" value={fence.currentStatus} />
              </Inline>
              <LabeledValue
                label={t('fences.lastInspection')}
                value={describeLastInspection(fence, now)}
              />
              <LabeledValue
                label={t('fences.nextInspection')}
                value={inspectionDueAt && formatDateTime(inspectionDueAt, now)}
              />
              <LabeledValue label={t('common.notes')} value={fence.notes} />
            </Card>
            {fence.deleted ? (
              <DeletedBanner />
            ) : (
              <>
                <CommandButton
                  command={saveInspection}
                  variant="primary"
                  icon="clipboard-search-outline"
                  label={t('fences.logInspection')}
                  onPress={() =>
                    navigation.navigate('InspectionForm', { fenceId: id })
                  }
                />
                <RecordActions
                  id={id}
                  deleteCommand={deleteFence}
                  onEdit={() => navigation.navigate('FenceForm', { id })}
                />
              </>
            )}
            <VoltageChart fence={fence} />
            <Heading title={t('fences.inspections')} />
          </>
        }
        empty={
          <EmptyPrompt
            icon="clipboard-search-outline"
            message={t('fences.noInspections')}
          />
        }
        renderRow={(inspection) => (
          <InspectionListRow
            inspection={inspection}
            onPress={
              canEditInspections
                ? () =>
                    navigation.navigate('InspectionForm', {
                      id: inspection.id,
                      fenceId: id,
                    })
                : undefined
            }
          />
        )}
      />
    </Page>
  );
}

export function FenceScreen({ route }: ScreenProps<'Fence'>): ReactElement {
  return (
    <RecordLoader query={findFence} id={route.params.id}>
      {(fence) => <FencePage fence={fence} />}
    </RecordLoader>
  );
}
