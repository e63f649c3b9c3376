import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { CommandButton } from '../../components/CommandButton';
import { LabeledValue } from '../../components/LabeledValue';
import { Columns } from '../../components/layout';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { getEnumLabel } from '../../i18n/enumLabels';
import { formatDate } from '../../i18n/format';
import { markElephantDeceased } from '../../services/elephants/commands';
import { deleteCarcass, saveCarcass } from '../../services/incidents/commands';
import type { IncidentDetail } from '../../services/incidents/queries';
import type { Carcass } from '../../types/incidents';
import { toLocalDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

function CarcassDetails({ carcass }: { carcass: Carcass }): ReactElement {
  return (
    <>
      <Columns>
        <LabeledValue
          label={t('carcasses.foundOn')}
          value={joinDetails(formatDate(carcass.foundOn), carcass.location)}
        />
        <LabeledValue
          label={t('carcasses.decay')}
          value={getEnumLabel('decay', carcass.decay)}
        />
      </Columns>
      <Columns>
        <LabeledValue
          label={t('elephants.sex')}
          value={getEnumLabel('sex', carcass.sex)}
        />
        <LabeledValue
          label={t('carcasses.ageClass')}
          value={getEnumLabel('ageClass', carcass.ageClass)}
        />
      </Columns>
      <Columns>
        <LabeledValue
          label={t('carcasses.deathType')}
          value={getEnumLabel('deathType', carcass.deathType)}
        />
        <LabeledValue
          label={t('carcasses.ivory')}
          value={getEnumLabel('ivory', carcass.ivory)}
        />
      </Columns>
      <LabeledValue label={t('carcasses.cause')} value={carcass.cause} />
    </>
  );
}

export function CarcassCard({
  incident: { id, carcass, elephant, occurredAt },
}: {
  incident: IncidentDetail;
}): ReactElement {
  const { commands } = useAppStores();
  const navigation = useAppNavigation();
  const openForm = (): void =>
    navigation.navigate('CarcassForm', { incidentId: id });
  return (
    <Card title={t('carcasses.title')}>
      {carcass ? (
        <>
          <CarcassDetails carcass={carcass} />
          <CommandButton
            command={deleteCarcass}
            icon="pencil-outline"
            label={t('carcasses.edit')}
            onPress={openForm}
          />
        </>
      ) : (
        <CommandButton
          command={saveCarcass}
          variant="primary"
          icon="plus"
          label={t('carcasses.add')}
          onPress={openForm}
        />
      )}
      {elephant && elephant.lifeStatus !== 'deceased' && (
        <Banner
          tone="amber"
          icon="alert-circle-outline"
          message={t('carcasses.stillListed', { name: elephant.name })}
        >
          <CommandButton
            command={markElephantDeceased}
            label={t('elephants.markDeceased')}
            onPress={() =>
              commands.run(markElephantDeceased, {
                id: elephant.id,
                deceasedOn: carcass?.foundOn ?? toLocalDate(occurredAt),
              })
            }
          />
        </Banner>
      )}
    </Card>
  );
}
