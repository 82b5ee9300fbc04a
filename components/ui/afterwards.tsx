import { useDeferredValue, type ReactNode } from "react";

/** For what is out of sight at first. It is drawn just after the rest of the screen, which does not wait for it. */
export function Afterwards({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
