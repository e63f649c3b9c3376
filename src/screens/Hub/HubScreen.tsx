import type { ReactElement } from 'react';
import { Page } from '../../components/page/Page';
import { ScrollBody } from '../../components/page/ScrollBody';
import { Tile } from '../../components/Tile';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { HUBS } from '../../modules/hubs';

export function HubScreen({
  route,
  navigation,
}: ScreenProps<'Hub'>): ReactElement {
  const { title, entries } = HUBS[route.params.hub];
  return (
    <Page title={title}>
      <ScrollBody>
        {entries.map(({ destination, ...entry }) => (
          <Tile
            key={entry.title}
            {...entry}
            onPress={() => navigation.navigate(...destination)}
          />
        ))}
      </ScrollBody>
    </Page>
  );
}
