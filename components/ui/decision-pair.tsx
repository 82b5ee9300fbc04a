import type { ReactElement } from "react";
import { Button, type ButtonProps } from "./button";
import { Pair } from "./pair";

type Half = Omit<ButtonProps, "variant" | "small" | "className">;

/** The objection is always at left and the approval at right. While one is busy the other waits. */
export function DecisionPair({ objection, approval }: { objection: Half; approval: Half }): ReactElement {
  return (
    <Pair>
      <Button
        {...objection}
        variant="objection"
        small
        className="grow"
        disabled={objection.disabled || approval.busy}
      />
      <Button {...approval} small className="grow" disabled={approval.disabled || objection.busy} />
    </Pair>
  );
}
