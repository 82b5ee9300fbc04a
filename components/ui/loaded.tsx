import type { ReactElement, ReactNode } from "react";
import { LoadFailure, type Loadable } from "./load-failure";
import { Skeleton } from "./skeleton";

type Props<Data> = {
  query: Loadable & { data: Data | undefined };
  children: (data: Data) => ReactNode;
  skeletons?: number;
};

/** One record's loading and failed states. */
export function Loaded<Data>({ query, children, skeletons = 2 }: Props<Data>): ReactElement {
  if (query.data === undefined) return query.error ? <LoadFailure query={query} /> : <Skeleton count={skeletons} />;
  return (
    <>
      {query.error && <LoadFailure query={query} stale />}
      {children(query.data)}
    </>
  );
}
