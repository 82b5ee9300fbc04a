import NativeSlider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { useColors } from "./theme";

export type SliderTrackProps = {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
};

const target = { height: 48 };

export function SliderTrack({ label, value, valueText, min, max, step, onChange }: SliderTrackProps): ReactElement {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      style={target}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={colors.brand}
      maximumTrackTintColor={colors.edge}
      thumbTintColor={colors.brand}
    />
  );
}
