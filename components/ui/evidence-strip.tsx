import type { ReactElement } from "react";
import { Divider } from "./divider";
import { Text } from "./text";
import type { Tone } from "./tone";
import { View } from "./view";

export type Evidence = { label: string; value: string; tone?: Tone };

/** The facts to weigh before a decision, side by side between two hairlines. */
export function EvidenceStrip({ items }: { items: Evidence[] }): ReactElement {
  return (
    <View className="gap-3 py-1">
      <Divider />
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {items.map(({ label, value, tone }) => (
          <View key={label} accessible className="max-w-full grow gap-0.5">
            <Text variant="caps" tone="quiet">
              {label}
            </Text>
            <Text variant="strong" tone={tone}>
              {value}
            </Text>
          </View>
        ))}
      </View>
      <Divider />
    </View>
  );
}
