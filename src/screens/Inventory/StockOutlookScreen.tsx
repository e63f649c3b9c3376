import { type ReactElement, type ReactNode, useState } from 'react';
import { Chip } from '../../components/Chip';
import { EmptyListPrompt } from '../../components/EmptyListPrompt';
import { EmptyPrompt } from '../../components/EmptyPrompt';
import { FieldFrame } from '../../components/form/FieldFrame';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/page/Page';
import { PagedList } from '../../components/PagedList';
import { Segments } from '../../components/Segments';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { formatDate, formatQuantity } from '../../i18n/format';
import type { ItemOutlook } from '../../rules/stockOutlook';
import {
  listExpiringItems,
  listStockOutlook,
} from '../../services/inventory/queries';
import { joinDetails } from '../../utils/text';
import { ItemListRow } from './ItemListRow';
import { QuantityText } from './QuantityText';

const TAB_OPTIONS = [
  { value: 'daysLeft', label: t('outlook.daysLeftTab') },
  { value: 'expiry', label: t('outlook.expiryTab') },
  { value: 'order', label: t('outlook.orderTab') },
];
const HORIZON_OPTIONS = [7, 14, 30, 60].map((count) => ({
  value: count,
  label: t('units.dayCount', { count }),
}));
const SHORT_SUPPLY_DAYS = 14;

interface TabProps {
  tabs: ReactElement;
}

function OutlookListRow({
  outlook: { item, dailyQty, basis },
  badge,
}: {
  outlook: ItemOutlook;
  badge: ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  const quantity = formatQuantity(Number(dailyQty.toPrecision(3)), item.unit);
  const rate =
    basis === 'schedules'
      ? t('outlook.scheduled', { quantity })
      : t('outlook.recent', { quantity });
  return (
    <ListRow
      title={item.name}
      subtitle={joinDetails(
        t('inventory.inStock', {
          quantity: formatQuantity(item.qty, item.unit),
        }),
        dailyQty > 0 ? rate : t('outlook.unused'),
      )}
      badge={badge}
      onPress={() => navigation.navigate('Item', { id: item.id })}
    />
  );
}

function DaysLeftTab({ tabs }: TabProps): ReactElement {
  return (
    <PagedList
      state={useLiveQuery(listStockOutlook, 0)}
      header={tabs}
      empty={<EmptyListPrompt list="items" />}
      renderRow={(outlook) => (
        <OutlookListRow
          outlook={outlook}
          badge={
            outlook.daysLeft !== null && (
              <Chip
                tone={outlook.daysLeft < SHORT_SUPPLY_DAYS ? 'orange' : 'green'}
                icon="calendar-clock-outline"
                label={t('units.dayCount', { count: outlook.daysLeft })}
              />
            )
          }
        />
      )}
    />
  );
}

function ExpiryTab({ tabs }: TabProps): ReactElement {
  return (
    <PagedList
      state={usePagedQuery(listExpiringItems)}
      header={tabs}
      empty={<EmptyPrompt icon="timer-sand" message={t('outlook.noExpiry')} />}
      renderRow={(item) => (
        <ItemListRow
          item={item}
          subtitle={t('outlook.expiresOn', {
            date: formatDate(item.expiry ?? ''),
          })}
        />
      )}
    />
  );
}

function OrderTab({ tabs }: TabProps): ReactElement {
  const [horizonDays, setHorizonDays] = useState(30);
  const outlooks = useLiveQuery(listStockOutlook, horizonDays);
  const label = t('outlook.horizon');
  return (
    <PagedList
      state={{
        ...outlooks,
        data: outlooks.data?.filter(({ orderQty }) => orderQty > 0),
      }}
      header={
        <>
          {tabs}
          <FieldFrame label={label} hint={t('outlook.horizonHint')}>
            <Segments
              label={label}
              options={HORIZON_OPTIONS}
              value={horizonDays}
              onChange={setHorizonDays}
            />
          </FieldFrame>
        </>
      }
      empty={
        <EmptyPrompt icon="cart-check" message={t('outlook.nothingToOrder')} />
      }
      renderRow={(outlook) => (
        <OutlookListRow
          outlook={outlook}
          badge={
            <QuantityText
              text={t('outlook.order', {
                quantity: formatQuantity(outlook.orderQty, outlook.item.unit),
              })}
            />
          }
        />
      )}
    />
  );
}

export function StockOutlookScreen(): ReactElement {
  const [tab, setTab] = useState('daysLeft');
  const tabs = (
    <Segments
      role="tab"
      label={t('outlook.title')}
      options={TAB_OPTIONS}
      value={tab}
      onChange={setTab}
    />
  );
  return (
    <Page title={t('outlook.title')}>
      {tab === 'daysLeft' && <DaysLeftTab tabs={tabs} />}
      {tab === 'expiry' && <ExpiryTab tabs={tabs} />}
      {tab === 'order' && <OrderTab tabs={tabs} />}
    </Page>
  );
}
