import { MarkerView } from "@rnmapbox/maps";
import type { ReactElement } from "react";
import { type Frame, groupPins, lngLat } from "@/components/map/geometry";
import type { MapContent } from "@/components/map/map-types";
import { PinMarker } from "@/components/map/pin-marker";

/** A street map can be zoomed, so only pins on the very same point are joined. */
export function StreetMarkers({ frame, content }: { frame: Frame; content: MapContent }): ReactElement[] {
  return groupPins(frame, content.pins, false).map(({ pins }) => (
    <MarkerView key={pins[0].id} coordinate={lngLat(pins[0].point)} allowOverlap>
      <PinMarker pins={pins} selectedId={content.selectedId} onPinPress={content.onPinPress} />
    </MarkerView>
  ));
}
