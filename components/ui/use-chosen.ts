import { useState } from "react";
import { useIsWide } from "./use-is-wide";

type Chosen<Item> = { isWide: boolean; chosen: Item | undefined; choose: (id: string) => void };

/**
 * The item that a desk shows beside its list: the first, until another is chosen. When that one leaves the list,
 * the one that takes its place. A phone has none.
 */
export function useChosen<Item extends { id: string }>(items: readonly Item[]): Chosen<Item> {
  const isWide = useIsWide();
  const [last, setLast] = useState<{ id?: string; index: number }>({ index: 0 });
  const found = items.findIndex(({ id }) => id === last.id);
  const index = found >= 0 ? found : Math.min(last.index, items.length - 1);
  const chosen = isWide ? items[index] : undefined;
  // Held by id from now on, so that an item arriving above it does not change what is being read.
  if (chosen && (chosen.id !== last.id || index !== last.index)) setLast({ id: chosen.id, index });
  return { isWide, chosen, choose: (id) => setLast({ id, index: last.index }) };
}
