import type { ReactElement } from "react";
import { Field, type FieldProps } from "./field";
import { SliderTrack } from "./slider-track";
import { Text } from "./text";
import { View } from "./view";

type Props = FieldProps & {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** The value with its unit. */ format?: (value: number) => string;
};

export function Slider({ value, onChange, min, max, step = 1, format = String, ...field }: Props): ReactElement {
  return (
    <Field
      {...field}
      aside={
        <Text variant="banner" tone="accent">
          {format(value)}
        </Text>
      }
    >
      <View>
        <SliderTrack
          label={field.label}
          value={value}
          valueText={format(value)}
          min={min}
          max={max}
          step={step}
          onChange={onChange}
        />
        <View aria-hidden className="-mt-2 flex-row justify-between">
          <Text variant="detail" tone="quiet">
            {format(min)}
          </Text>
          <Text variant="detail" tone="quiet">
            {format(max)}
          </Text>
        </View>
      </View>
    </Field>
  );
}
