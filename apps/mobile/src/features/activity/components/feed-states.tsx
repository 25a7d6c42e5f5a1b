import type { FeedQuery } from '../use-event-feed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, ErrorState, ErrorText, RowGroupSkeleton, Text } from '@/components/ui';

type FeedPlaceholderProps = { query: FeedQuery; isFiltered: boolean; onClearFilter: () => void };

export function FeedPlaceholder({ query, isFiltered, onClearFilter }: FeedPlaceholderProps) {
  const { t } = useTranslation('activity');
  if (query.isPending) {
    return (
      <View accessible role="progressbar" aria-label={t('loading')}>
        <RowGroupSkeleton rowCount={5} />
      </View>
    );
  }
  if (query.isError)
    return <ErrorState title={t('loadFailed')} onRetry={() => void query.refetch()} />;
  if (!isFiltered)
    return <EmptyState icon="timeline-text-outline" title={t('empty.title')} hint={t('empty.hint')} />;
  return (
    <EmptyState icon="filter-variant" tone="neutral" title={t('empty.filteredTitle')} hint={t('empty.filteredHint')}>
      <Button variant="secondary" label={t('filter.clear')} onPress={onClearFilter} />
    </EmptyState>
  );
}

export function FeedFooter({ query }: { query: FeedQuery }) {
  const { t } = useTranslation('activity');
  if (!query.hasNextPage)
    return <Text variant="secondary" className="text-center">{t('end')}</Text>;
  return (
    <View className="items-center gap-2">
      {query.isFetchNextPageError && <ErrorText message={t('loadOlderFailed')} />}
      <Button compact variant="secondary" label={t('loadOlder')} loading={query.isFetching} onPress={() => void query.fetchNextPage()} />
    </View>
  );
}
