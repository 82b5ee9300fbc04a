import type { ReactElement } from "react";
import { ChoiceGroup } from "./choice-group";
import { classes } from "./classes";
import type { Option } from "./field";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { useIsCramped } from "./use-is-cramped";

type Props<Value> = {
  /** Spoken, not shown. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactElement {
  return (
    <ChoiceGroup
      role="tablist"
      label={label}
      className={classes(
        "rounded-control border border-hairline bg-card p-[3px]",
        !useIsCramped() && "flex-row flex-wrap",
      )}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            className={classes("min-h-12 grow items-center justify-center rounded-field px-1", chosen && "bg-brand")}
          >
            <Text variant="strong" tone={chosen ? "white" : "quiet"} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ChoiceGroup>
  );
}
