import { useEffect, useState } from "react";
import { usePayees } from "@/hooks/transfers";
import { maxPayeesInFile } from "@/shared/contracts/bank-files";
import type { PayeeSums } from "@/shared/contracts/payments";

/** What one person's line in the file would be. */
export interface OfferedLine {
  id: string;
  payee: PayeeSums;
  payoutIds: string[];
  netCents: number;
}

interface FileChoice {
  query: ReturnType<typeof usePayees>;
  /** Some people are not listed yet. */
  loading: boolean;
  offered: OfferedLine[];
  chosen: OfferedLine[];
  full: boolean;
  toggle: (id: string) => void;
  toggleAll: () => void;
  /** Something is owed whose pay date has not come. */
  hasLater: boolean;
  early: boolean;
  setEarly: (early: boolean) => void;
}

function lineOf(payee: PayeeSums, early: boolean): OfferedLine {
  return {
    id: payee.id,
    payee,
    payoutIds: early ? [...payee.duePayoutIds, ...payee.laterPayoutIds] : payee.duePayoutIds,
    netCents: payee.dueCents + (early ? payee.laterCents : 0) - payee.withheldCents,
  };
}

/** Who goes into a new file: at first, everyone who is due. */
export function useFileChoice(): FileChoice {
  const query = usePayees({});
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [early, setEarly] = useState(false);

  // The total on the button must cover everyone, not only those scrolled into view.
  const { hasNextPage, isFetching, error, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) void fetchNextPage();
  }, [hasNextPage, isFetching, error, fetchNextPage]);

  const offered = query.items.map((payee) => lineOf(payee, early)).filter(({ payoutIds }) => payoutIds.length > 0);
  const ticked = offered.filter(({ id }) => !leftOut.includes(id));
  const full = ticked.length === offered.length;
  return {
    query,
    loading: hasNextPage,
    offered,
    chosen: ticked.slice(0, maxPayeesInFile),
    full,
    toggle: (id) => setLeftOut(leftOut.includes(id) ? leftOut.filter((other) => other !== id) : [...leftOut, id]),
    toggleAll: () => setLeftOut(full ? offered.map(({ id }) => id) : []),
    hasLater: query.items.some(({ laterCents }) => laterCents > 0),
    early,
    setEarly,
  };
}
