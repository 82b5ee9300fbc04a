import {
  dehydrate,
  hydrate,
  QueryClient,
  type DehydratedState,
  type InfiniteData,
  type QueryState,
} from "@tanstack/react-query";
import { Unreachable } from "@/lib/api/errors";
import { readStored, writeStored } from "@/lib/offline/stored";

/** Raise it when an answer that is read with `offline` changes shape. What an older app stored is then dropped. */
const cacheVersion = 2;

const keptForEachRoute = 20;
const pagesKept = 5;
const saveDelayMs = 100;

export const queryClient = new QueryClient({
  defaultOptions: {
    // "always": a phone that claims to be offline is often wrong, so every request is tried.
    queries: {
      networkMode: "always",
      staleTime: 5_000,
      retry: (failures, error) => failures === 0 && error instanceof Unreachable,
      retryDelay: 500,
    },
    mutations: { networkMode: "always" },
  },
});

const storageKey = (userId: string): string => `cache:${userId}`;

/** Whatever is stored is written again at each page, and read again from the server at each opening. */
function firstPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams ? { pages: pages.slice(0, pagesKept), pageParams: pageParams.slice(0, pagesKept) } : data;
}

function addedUnkeptPage({ fetchMeta, data }: QueryState): boolean {
  return fetchMeta?.fetchMore !== undefined && (data as InfiniteData<unknown>).pages.length > pagesKept;
}

/** The reads marked `offline`, each with its last good answer even if a later refresh failed. */
function snapshot(): DehydratedState {
  const { queries } = dehydrate(queryClient, {
    serializeData: firstPages,
    shouldDehydrateQuery: (query) => query.meta?.offline === true && query.state.data !== undefined,
  });
  const seen = new Map<unknown, number>();
  const newest = queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey: [, path] }) => {
      const count = (seen.get(path) ?? 0) + 1;
      seen.set(path, count);
      return count <= keptForEachRoute;
    });
  const settled = { status: "success", error: null, fetchFailureReason: null, isInvalidated: true } as const;
  return { mutations: [], queries: newest.map((query) => ({ ...query, state: { ...query.state, ...settled } })) };
}

let stopSaving: (() => void) | undefined;
let waitingSave: { userId: string; timer: ReturnType<typeof setTimeout> } | undefined;

function dropWaitingSave(): void {
  clearTimeout(waitingSave?.timer);
  waitingSave = undefined;
}

/** Stores at once what would be stored in a moment. Background work ends too soon to wait for that. */
export async function saveQueryCache(): Promise<void> {
  if (!waitingSave) return;
  const { userId } = waitingSave;
  dropWaitingSave();
  await writeStored(storageKey(userId), { version: cacheVersion, ...snapshot() });
}

/** Restores one user's cached reads, and keeps them stored from then on. */
export async function openQueryCache(userId: string): Promise<void> {
  stopSaving?.();
  const stored = await readStored<DehydratedState & { version?: number }>(storageKey(userId));
  if (stored?.version === cacheVersion)
    hydrate(queryClient, stored, { defaultOptions: { queries: { gcTime: Infinity } } });
  else if (stored) await writeStored(storageKey(userId), undefined);
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type !== "success" || !event.query.meta?.offline) return;
    if (addedUnkeptPage(event.query.state)) return;
    waitingSave ??= { userId, timer: setTimeout(() => void saveQueryCache(), saveDelayMs) };
  });
  stopSaving = () => {
    unsubscribe();
    dropWaitingSave();
  };
}

export async function eraseQueryCache(userId: string): Promise<void> {
  stopSaving?.();
  queryClient.clear();
  await writeStored(storageKey(userId), undefined);
}
