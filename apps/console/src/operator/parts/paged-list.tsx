import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { operatorQuery } from '../server-data';
import { Loaded } from './loaded';
import { type Identified, SteadyRows } from './steady-rows';

interface PagedListProps<Item> {
  /** Everything that `load` depends on. */
  source: string[];
  load(cursor: string | undefined): Promise<{ items: Item[]; nextCursor: string | null }>;
  empty: string;
  children(items: Item[]): ReactNode;
}

const LIST_POLL_MS = 15_000;

const allItems = <Item,>({ pages }: { pages: { items: Item[] }[] }): Item[] =>
  pages.flatMap((page) => page.items);

export function PagedList<Item extends Identified>({
  source,
  load,
  empty,
  children,
}: PagedListProps<Item>): ReactElement {
  const list = useInfiniteQuery({
    ...operatorQuery(...source),
    queryFn: ({ pageParam }) => load(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<Item>,
    refetchInterval: LIST_POLL_MS,
  });
  return (
    <>
      <Loaded query={list}>
        {(loaded) => (
          <SteadyRows key={source.join()} items={loaded}>
            {(items) => (items.length ? children(items) : <p className="card op-empty">{empty}</p>)}
          </SteadyRows>
        )}
      </Loaded>
      {list.hasNextPage && (
        <button
          type="button"
          className="button outline"
          disabled={list.isFetchingNextPage}
          onClick={() => void list.fetchNextPage()}
        >
          Show more
        </button>
      )}
    </>
  );
}
