import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActor, useAppStores } from '../../hooks/useAppStores';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import type { OptionSource } from '../../services/optionSources';
import { SPACE } from '../../theme/metrics';
import { listIds, listUnique, toggleItem } from '../../utils/collections';
import { Button } from '../Button';
import { EmptyPrompt } from '../EmptyPrompt';
import { Inline, layoutStyles } from '../layout';
import { PagedList } from '../PagedList';
import { SearchBar } from '../SearchBar';
import { OptionRow } from './OptionRow';

const SELECT_ALL_LIMIT = 100_000;

interface Props {
  source: OptionSource;
  initialIds: readonly string[];
  /** A single choice ends at the first tap. */
  isMultiple?: boolean;
  onDone(ids: string[]): void;
  onCreate?: () => void;
}

export function RecordPicker({
  source,
  initialIds,
  isMultiple,
  onDone,
  onCreate,
}: Props): ReactElement {
  const { runner } = useAppStores().services;
  const actor = useActor();
  const [search, setSearch] = useState('');
  const [ids, setIds] = useState([...initialIds]);
  const options = usePagedQuery(source.listOptions, search);

  async function selectAllMatches(): Promise<void> {
    const { value } = await runner.runQuery(actor, (context) =>
      source.listOptions(context, { limit: SELECT_ALL_LIMIT }, search),
    );
    setIds(listUnique([...ids, ...listIds(value.rows)]));
  }

  return (
    <>
      <View style={styles.list}>
        <PagedList
          state={options}
          header={
            <SearchBar
              label={t('search.title')}
              value={search}
              onChange={setSearch}
            >
              {onCreate && (
                <Button
                  icon="plus"
                  label={t('common.new')}
                  onPress={onCreate}
                />
              )}
            </SearchBar>
          }
          empty={
            <EmptyPrompt
              icon="magnify"
              message={search ? t('common.noMatches') : source.emptyMessage}
            />
          }
          renderRow={({ id, name, detail }) => (
            <OptionRow
              role={isMultiple ? 'checkbox' : 'radio'}
              label={name}
              detail={detail}
              isSelected={ids.includes(id)}
              onPress={() =>
                isMultiple ? setIds(toggleItem(ids, id)) : onDone([id])
              }
            />
          )}
        />
      </View>
      {isMultiple && (
        <Inline isWrapping style={styles.footer}>
          <Button label={t('common.selectAll')} onPress={selectAllMatches} />
          <Button label={t('common.none')} onPress={() => setIds([])} />
          <Button
            variant="primary"
            label={t('common.doneCount', { count: ids.length })}
            style={layoutStyles.grow}
            onPress={() => onDone(ids)}
          />
        </Inline>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, height: 460 },
  footer: { padding: SPACE.md },
});
