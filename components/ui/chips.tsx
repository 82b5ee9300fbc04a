import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";
import { Chip } from "./chip";
import { ChoiceGroup } from "./choice-group";
import type { Option } from "./field";
import { useIsWide } from "./use-is-wide";

type RowProps = {
  label: string;
  /** One line that slides sideways, where wrapping would push content down. */ scroll?: boolean;
};

export function ChipRow({
  label,
  scroll,
  role = "group",
  children,
}: RowProps & { role?: "group" | "radiogroup"; children: ReactNode }): ReactElement {
  // A mouse cannot slide a row sideways.
  const slides = !useIsWide() && scroll;
  const row = (
    <ChoiceGroup role={role} label={label} className={slides ? "flex-row gap-2 px-4 py-1" : "flex-row flex-wrap gap-2"}>
      {children}
    </ChoiceGroup>
  );
  if (!slides) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1 grow-0"
    >
      {row}
    </ScrollView>
  );
}

type Props<Value> = RowProps & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

/** One choice among a few short words. */
export function Chips<Value extends string | number>({ options, value, onChange, ...row }: Props<Value>): ReactElement {
  return (
    <ChipRow {...row} role="radiogroup">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
