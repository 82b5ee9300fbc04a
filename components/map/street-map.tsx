import {
  Camera,
  FillLayer,
  LineLayer,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
} from "@rnmapbox/maps";
import { type ReactElement, useEffect, useState } from "react";
import { cameraFor, frameFor, ringShape } from "@/components/map/geometry";
import type { StreetMapProps } from "@/components/map/map-types";
import { StreetMarkers } from "@/components/map/street-markers";
import { streetStyles } from "@/components/map/street-styles";
import { useColors, useScheme } from "@/components/ui/theme";

export default function StreetMap({ token, size, onFailure, ...content }: StreetMapProps): ReactElement | null {
  const { accent } = useColors();
  const scheme = useScheme();
  const [ready, setReady] = useState(false);
  const { center, ring, onPick } = content;
  const frame = frameFor(content, size);

  // Android crashes on a map, or a telemetry call, that comes before the token.
  useEffect(() => {
    setAccessToken(token)
      .then(() => {
        setTelemetryEnabled(false);
        setReady(true);
      })
      .catch(onFailure);
  }, [token, onFailure]);

  if (!ready) return null;
  return (
    <MapView
      style={size}
      styleURL={streetStyles[scheme]}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapLoadingError={onFailure}
      onPress={({
        geometry: {
          coordinates: [lng = 0, lat = 0],
        },
      }) => onPick?.({ lat, lng })}
    >
      <Camera {...cameraFor(frame)} animationDuration={0} />
      {ring && (
        <ShapeSource id="ring" shape={ringShape(ring.center ?? center, ring.radiusM)}>
          <FillLayer id="ring-fill" style={{ fillColor: accent, fillOpacity: 0.1 }} />
          <LineLayer id="ring-line" style={{ lineColor: accent, lineWidth: 1.5 }} />
        </ShapeSource>
      )}
      <StreetMarkers frame={frame} content={content} />
    </MapView>
  );
}
