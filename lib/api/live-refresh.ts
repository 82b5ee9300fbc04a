import type { Query } from "@tanstack/react-query";
import { queryClient } from "@/lib/offline/query-cache";
import type { Topic } from "@/shared/rules/vocabulary";

const gatherMs = 150;

const due = new Set<Query>();

/** A read already on its way may have left the server before the change, so it is let finish and then repeated. */
async function readAgain(query: Query): Promise<void> {
  if (query.state.fetchStatus === "fetching") await query.promise;
  await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
}

function flush(): void {
  // A read that fails says so on its own screen.
  for (const query of due) readAgain(query).catch(() => undefined);
  due.clear();
}

function refreshSoon(predicate: (query: Query) => boolean): void {
  const idle = due.size === 0;
  for (const query of queryClient.getQueryCache().findAll({ predicate })) due.add(query);
  if (idle && due.size > 0) setTimeout(flush, gatherMs);
}

/** A burst of changes costs one read of each screen. */
export function refreshChanged(topics: readonly Topic[]): void {
  refreshSoon(({ queryKey: [first] }) => topics.some((topic) => topic === first));
}

export function refreshEverything(): void {
  refreshSoon(({ state }) => state.status !== "error");
}
