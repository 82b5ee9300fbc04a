import type { ReactElement } from "react";
import { formatMoney } from "@/shared/locales/format";
import { Text } from "./text";
import { View } from "./view";

export function PayTag({ cents }: { cents: number }): ReactElement {
  return (
    <View className="self-start rounded-tag bg-brand px-3 py-1.5">
      <Text variant="strong" tone="white">
        {formatMoney(cents)}
      </Text>
    </View>
  );
}
