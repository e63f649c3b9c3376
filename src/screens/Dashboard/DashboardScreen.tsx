import type { ReactElement } from 'react';
import { FooterBar } from '../../components/page/FooterBar';
import { PageFrame } from '../../components/page/PageFrame';
import { ScrollBody } from '../../components/page/ScrollBody';
import { QueryError } from '../../components/QueryError';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { getDashboard } from '../../services/reserve/queries';
import { CareTiles } from './CareTiles';
import { CountTiles } from './CountTiles';
import { DashboardHeader } from './DashboardHeader';
import { HealthCard } from './HealthCard';
import { HubButtons } from './HubButtons';
import { BackupReminder, RecoveryCodeOffer } from './SafetyReminders';
import { UrgentBanners } from './UrgentBanners';

export function DashboardScreen(): ReactElement {
  const dashboard = useLiveQuery(getDashboard);
  const counts = dashboard.data;
  return (
    <PageFrame footer={<FooterBar />}>
      <ScrollBody>
        <DashboardHeader reserveName={counts?.reserveName ?? ''} />
        <QueryError state={dashboard} />
        <UrgentBanners />
        {counts && (
          <>
            <BackupReminder counts={counts} />
            <HealthCard counts={counts} />
            <CareTiles counts={counts} />
            <CountTiles counts={counts} />
            <HubButtons />
            <RecoveryCodeOffer counts={counts} />
          </>
        )}
      </ScrollBody>
    </PageFrame>
  );
}
