import type { ReactElement } from "react";
import type { SliderTrackProps } from "./slider-track";

/** The slider package cannot be worked by keyboard on the web; the browser's own control can. */
export function SliderTrack({ label, valueText, onChange, ...range }: SliderTrackProps): ReactElement {
  return (
    <input
      {...range}
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      className="h-12 w-full cursor-pointer rounded-field bg-transparent accent-accent"
    />
  );
}
