import type { ComponentProps, ReactElement } from "react";
import { LoadFailure, type Loadable } from "./load-failure";
import { Screen } from "./screen";
import { Skeleton } from "./skeleton";

type Props = Omit<ComponentProps<typeof Screen>, "children"> & { query: Loadable };

/** Stands in for a screen that cannot be drawn until its record has come. */
export function PendingScreen({ query, ...screen }: Props): ReactElement {
  return <Screen {...screen}>{query.error ? <LoadFailure query={query} /> : <Skeleton />}</Screen>;
}
