import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactElement } from "react";
import { Chips } from "./chips";
import { ChoiceGroup } from "./choice-group";
import { ChoiceRow } from "./choice-row";
import type { FieldProps, Option } from "./field";
import { PickerBox } from "./picker-box";
import { Sheet } from "./sheet";
import { View } from "./view";

type Props<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
};

const LONGEST_CODE = 3;

export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  // As chips, all 27 states fit on a phone without scrolling.
  const areCodes = options.every(({ label }) => label.length <= LONGEST_CODE);

  function choose(chosen: Value): void {
    setOpen(false);
    onChange(chosen);
  }

  return (
    <View>
      <PickerBox
        {...field}
        icon={ChevronDown}
        shown={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        {areCodes ? (
          <Chips label={field.label} options={options} value={value} onChange={choose} />
        ) : (
          <ChoiceGroup role="radiogroup" label={field.label} className="gap-2">
            {options.map(({ value: own, ...words }) => (
              <ChoiceRow key={own} {...words} role="radio" checked={own === value} onPress={() => choose(own)} />
            ))}
          </ChoiceGroup>
        )}
      </Sheet>
    </View>
  );
}
