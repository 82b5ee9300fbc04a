import type { ReactElement, ReactNode } from "react";
import { Text } from "./text";
import type { Tone } from "./tone";
import { View } from "./view";

type Props = { label: string; description?: string; strong?: boolean; tone?: Tone; children?: ReactNode };

/** The middle of a row that can be pressed: its name over a quiet line. */
export function RowWords({ label, description, strong, tone, children }: Props): ReactElement {
  return (
    <View className="flex-1 gap-0.5">
      <Text variant={strong ? "strong" : "label"} tone={tone}>
        {label}
      </Text>
      {description ? (
        <Text variant="detail" tone="quiet">
          {description}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
