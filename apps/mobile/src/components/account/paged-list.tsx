import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { pageContent } from '@/components/common/page';
import { PillButton } from '@/components/common/pill-button';
import { QueryFallback } from '@/components/common/states';
import { useTranslation } from '@/hooks/use-translation';
import { queryClient, rideDataKey } from '@/services/queries';

interface Props<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  keyOf: (item: Item) => string;
  draw: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
}

export function PagedList<Item>({ query, keyOf, draw, empty, header }: Props<Item>): ReactElement {
  const t = useTranslation();
  const [pulled, setPulled] = useState(false);
  const loadMore = (): void => void query.fetchNextPage({ cancelRefetch: false });
  return (
    <FlatList
      tabIndex={0}
      data={query.data?.pages.flatMap((page) => page.items)}
      keyExtractor={keyOf}
      renderItem={({ item }) => draw(item)}
      contentContainerStyle={pageContent}
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        // A header may have figures of its own.
        void queryClient.invalidateQueries({ queryKey: [rideDataKey] }).then(() => setPulled(false));
      }}
      onEndReached={() => query.hasNextPage && !query.isError && loadMore()}
      ListHeaderComponent={header}
      ListEmptyComponent={query.data ? empty : <QueryFallback query={query} />}
      ListFooterComponent={
        query.hasNextPage ? (
          <PillButton
            kind="link"
            label={t('account.trips.more')}
            busy={query.isFetchingNextPage}
            onPress={loadMore}
          />
        ) : null
      }
    />
  );
}
