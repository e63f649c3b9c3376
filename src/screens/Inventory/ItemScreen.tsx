import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { CommandButton } from '../../components/CommandButton';
import { DeletedBanner } from '../../components/DeletedBanner';
import { EmptyPrompt } from '../../components/EmptyPrompt';
import { Heading } from '../../components/Heading';
import { LabeledValue } from '../../components/LabeledValue';
import { Columns, Inline, layoutStyles } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/page/Page';
import { RecordLoader } from '../../components/page/RecordLoader';
import { PagedList } from '../../components/PagedList';
import { RecordActions } from '../../components/RecordActions';
import { Text } from '../../components/Text';
import {
  type ScreenProps,
  useAppNavigation,
} from '../../hooks/useAppNavigation';
import { useNow, useToday } from '../../hooks/useAppStores';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { getEnumLabel } from '../../i18n/enumLabels';
import { formatDate, formatDateTime, formatQuantity } from '../../i18n/format';
import { adjustStock, deleteItem } from '../../services/inventory/commands';
import { findItem, listStockMovements } from '../../services/inventory/queries';
import type { InventoryItem, StockMovementRow } from '../../types/inventory';
import { joinDetails } from '../../utils/text';
import { listItemChips } from './ItemListRow';
import { QuantityText } from './QuantityText';

function MovementListRow({
  movement,
  unit,
}: {
  movement: StockMovementRow;
  unit: string;
}): ReactElement {
  const { origin, reason, elephantName, delta, balance, at, byName, note } =
    movement;
  return (
    <ListRow
      title={joinDetails(
        origin
          ? getEnumLabel('origin', origin)
          : getEnumLabel('reason', reason),
        elephantName,
      )}
      subtitle={joinDetails(formatDateTime(at, useNow()), byName)}
      note={joinDetails(
        t('inventory.balance', { quantity: formatQuantity(balance, unit) }),
        note,
      )}
      badge={
        <QuantityText
          text={(delta > 0 ? '+' : '−') + formatQuantity(Math.abs(delta), unit)}
        />
      }
    />
  );
}

function ItemPage({ item }: { item: InventoryItem }): ReactElement {
  const navigation = useAppNavigation();
  const { id, unit, expiry } = item;
  const movements = usePagedQuery(listStockMovements, id);
  return (
    <Page title={item.name}>
      <PagedList
        state={movements}
        header={
          <>
            <Card>
              <Inline isWrapping>
                <Text variant="figure" isBold style={layoutStyles.grow}>
                  {formatQuantity(item.qty, unit)}
                </Text>
                {listItemChips(item, useToday())}
              </Inline>
              <Columns>
                <LabeledValue
                  label={t('inventory.category')}
                  value={getEnumLabel('category', item.category)}
                />
                <LabeledValue
                  label={t('inventory.reorderLevel')}
                  value={formatQuantity(item.reorderLevel, unit)}
                />
              </Columns>
              <LabeledValue
                label={t('inventory.expiry')}
                value={expiry && formatDate(expiry)}
              />
            </Card>
            {item.deleted ? (
              <DeletedBanner />
            ) : (
              <>
                <CommandButton
                  command={adjustStock}
                  variant="primary"
                  icon="plus-minus-variant"
                  label={t('inventory.adjust')}
                  onPress={() =>
                    navigation.navigate('StockAdjustment', { itemId: id })
                  }
                />
                <RecordActions
                  id={id}
                  deleteCommand={deleteItem}
                  onEdit={() => navigation.navigate('ItemForm', { id })}
                />
              </>
            )}
            <Heading
              title={
                item.category === 'medical'
                  ? t('inventory.register')
                  : t('inventory.movements')
              }
            />
          </>
        }
        empty={
          <EmptyPrompt
            icon="swap-vertical"
            message={t('inventory.noMovements')}
          />
        }
        renderRow={(movement) => (
          <MovementListRow movement={movement} unit={unit} />
        )}
      />
    </Page>
  );
}

export function ItemScreen({ route }: ScreenProps<'Item'>): ReactElement {
  return (
    <RecordLoader query={findItem} id={route.params.id}>
      {(item) => <ItemPage item={item} />}
    </RecordLoader>
  );
}
