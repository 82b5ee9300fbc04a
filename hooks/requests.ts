import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import { call, type Answer, type CallInput } from "@/lib/api/call";
import { Refused } from "@/lib/api/errors";
import { queryClient } from "@/lib/offline/query-cache";
import type { Page } from "@/shared/contracts/fields";
import type { Contract } from "@/shared/contracts/route";
import type { Topic } from "@/shared/rules/vocabulary";

export interface ReadOptions {
  /** Stores the answer on the device, so that it shows with no network and after a restart. */
  offline?: boolean;
  enabled?: boolean;
  /** Stands for the input in the query key, for input that should not split the cache (such as the position). */
  key?: unknown;
  /** Keeps the last answer on screen while a changed input loads. */
  keepPrevious?: boolean;
  refetchInterval?: number;
  staleTime?: number;
}

export function readKey(contract: Contract, topic: Topic, input: unknown): QueryKey {
  return [topic, contract.path, input];
}

function cacheOptions({ offline, key: _, keepPrevious, ...passedOn }: ReadOptions): object {
  return {
    ...passedOn,
    ...(offline && { meta: { offline }, gcTime: Infinity }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  };
}

/** Reloads what is on screen for these topics, and marks the rest as stale. */
export async function refreshTopics(topics: readonly Topic[]): Promise<void> {
  await Promise.all(topics.map((topic) => queryClient.invalidateQueries({ queryKey: [topic] })));
}

export function useRead<C extends Contract>(
  contract: C,
  topic: Topic,
  input: CallInput<C>,
  options: ReadOptions = {},
): UseQueryResult<Answer<C>> {
  return useQuery<Answer<C>>({
    queryKey: readKey(contract, topic, options.key ?? input),
    queryFn: ({ signal }) => call(contract, input, { signal }),
    ...cacheOptions(options),
  });
}

type ItemOf<C extends Contract> = Answer<C> extends Page<infer Item> ? Item : never;

export type Pages<C extends Contract> = UseInfiniteQueryResult<InfiniteData<Answer<C>>> & {
  items: ItemOf<C>[];
  /** For a list's `onEndReached`. */
  loadMore: () => void;
};

/** A paged list, with the pages loaded so far joined in `items`. */
export function usePages<C extends Contract>(
  contract: C,
  topic: Topic,
  input: CallInput<C>,
  options: ReadOptions = {},
): Pages<C> {
  const query = useInfiniteQuery({
    queryKey: [...readKey(contract, topic, options.key ?? input), "pages"],
    queryFn: ({ signal, pageParam }) =>
      call(
        contract,
        { ...input, query: { ...(input as { query?: object }).query, cursor: pageParam ?? undefined } },
        { signal },
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
    ...cacheOptions(options),
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => (page as Page<ItemOf<C>>).items) ?? [], [query.data]);
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  return { ...query, items, loadMore };
}

export type Write<C extends Contract> = Omit<UseMutationResult<Answer<C>, Error, CallInput<C>>, "mutate"> & {
  mutate: (
    input: CallInput<C>,
    callbacks?: { onSuccess?: (answer: Answer<C>) => void; onError?: (error: Error) => void },
  ) => void;
};

/** A write that stays pending until the topics that it changes have reloaded, so no screen shows the old state. */
export function useWrite<C extends Contract>(contract: C, { refreshes }: { refreshes: readonly Topic[] }): Write<C> {
  const mutation = useMutation<Answer<C>, Error, CallInput<C>>({
    mutationFn: (input) => call(contract, input),
    onSuccess: () => refreshTopics(refreshes),
    onError: (error) => {
      // A conflict means that the screen is behind the server.
      if (error instanceof Refused && error.status === 409) void refreshTopics(refreshes);
    },
    gcTime: 0,
  });
  // React Query drops `mutate`'s callbacks if the caller has unmounted, and the reload often removes the caller's row.
  const mutate: Write<C>["mutate"] = (input, callbacks) => {
    mutation.mutateAsync(input).then(callbacks?.onSuccess, (error: Error) => callbacks?.onError?.(error));
  };
  return { ...mutation, mutate };
}
