import { FlashList } from '@shopify/flash-list';
import { hashKey } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Divider } from '../../components/ui/Layout';
import { Column } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { QueryFallback } from '../../components/ui/QueryView';
import { useRefreshControl } from '../../components/ui/use-refresh-control';
import { isOfflineError } from '../../lib/errors';
import { SPACING } from '../../lib/tokens';
import { useNow } from '../../lib/use-now';
import { FacilityRow } from '../facilities/FacilityRow';
import { useFindStore } from './find-store';
import { HoursAlternatives } from './HoursAlternatives';
import type { FindResults } from './queries';
import { ResultListHeader } from './ResultListHeader';
import type { ResultViewProps } from './ResultSummary';
import { getLastViewedSearch } from './viewed-results';

// About a screen of rows is drawn ahead, so that a fast fling shows no blank cells.
const DRAW_DISTANCE = 800;

function ResultListFooter({ results }: { results: FindResults }) {
  const { t } = useTranslation('find');
  const now = useNow();
  const { data, error } = results;
  if (data) {
    return (
      <Column style={styles.footer}>
        {data.isTruncated && (
          <Notice message={t('results.truncated', { max: data.items.length })} />
        )}
        {data.items.length > 0 && <HoursAlternatives results={results} />}
      </Column>
    );
  }

  const lastSearch = isOfflineError(error) && getLastViewedSearch(now);
  return (
    <>
      {lastSearch && (
        <Button
          variant="tinted"
          icon="time"
          label={t('results.showLast')}
          onPress={() => useFindStore.setState(lastSearch)}
          style={styles.footer}
        />
      )}
      <QueryFallback query={results} />
    </>
  );
}

export function ResultList(props: ResultViewProps) {
  const { data, search, rowContext, refetch } = props.results;
  const refreshControl = useRefreshControl(refetch);
  return (
    <FlashList
      // A new search starts at the top.
      key={hashKey([search])}
      data={data?.items.length ? data.items : data?.fartherItems}
      keyExtractor={(facility) => facility.id}
      renderItem={({ item }) => (
        <FacilityRow facility={item} distanceM={item.distanceM} {...rowContext} />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<ResultListHeader {...props} />}
      ListFooterComponent={<ResultListFooter results={props.results} />}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.section * 2 },
  footer: { marginTop: SPACING.md },
});
