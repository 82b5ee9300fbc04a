import type { ReactElement } from "react";
import { View } from "react-native";
import { Button, type ButtonProps } from "./button";

type Half = Omit<ButtonProps, "variant" | "small" | "className">;

/** The objection is always at left and the approval at right. While one is busy the other waits. */
export function DecisionPair({ objection, approval }: { objection: Half; approval: Half }): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      <Button
        {...objection}
        variant="objection"
        small
        className="flex-1"
        disabled={objection.disabled || approval.busy}
      />
      <Button {...approval} small className="flex-1" disabled={approval.disabled || objection.busy} />
    </View>
  );
}
