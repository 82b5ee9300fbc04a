import Mapbox from "@rnmapbox/maps";
import { type ReactElement, useCallback, useEffect, useState } from "react";
import { cameraFor, frameFor, ringShape } from "@/components/map/geometry";
import type { GlEvent, GlMap } from "@/components/map/gl-map";
import type { StreetMapProps } from "@/components/map/map-types";
import { StreetMarkers } from "@/components/map/street-markers";
import { streetStyles } from "@/components/map/street-styles";
import { useColors, useScheme } from "@/components/ui/theme";

function drawRing(map: GlMap, shape: GeoJSON.Polygon, color: string): void {
  const data = { type: "Feature", properties: {}, geometry: shape } as const;
  const source = map.getSource("ring");
  if (source) return void source.setData(data);
  map.addSource("ring", { type: "geojson", data });
  map.addLayer({ id: "ring-fill", type: "fill", source: "ring", paint: { "fill-color": color, "fill-opacity": 0.1 } });
  map.addLayer({ id: "ring-line", type: "line", source: "ring", paint: { "line-color": color, "line-width": 1.5 } });
}

/** The web half of @rnmapbox/maps has only a map and markers. Events, camera and ring go to the map that it holds. */
export default function StreetMap({ token, size, onFailure, ...content }: StreetMapProps): ReactElement {
  const { accent } = useColors();
  const scheme = useScheme();
  // The map is made as its view mounts, which is before any effect here could give the token.
  useState(() => Mapbox.setAccessToken(token));
  const [map, setMap] = useState<GlMap>();
  const [loadedMap, setLoadedMap] = useState<GlMap>();
  const { ring, onPick } = content;
  const frame = frameFor(content, size);
  const {
    centerCoordinate: [lng, lat],
    zoomLevel,
  } = cameraFor(frame);

  const hold = useCallback(
    (view: unknown) => {
      const held = (view as { map: GlMap } | null)?.map;
      if (!held) return;
      held.on("error", onFailure).on("load", () => setLoadedMap(held));
      setMap(held);
    },
    [onFailure],
  );

  useEffect(() => () => map?.remove(), [map]);
  useEffect(() => void map?.resize(), [map, size.width, size.height]);
  useEffect(() => void map?.jumpTo({ center: [lng, lat], zoom: zoomLevel }), [map, lng, lat, zoomLevel]);

  useEffect(() => {
    const pick = ({ lngLat }: GlEvent): void => onPick?.({ lat: lngLat.lat, lng: lngLat.lng });
    map?.on("click", pick);
    return () => void map?.off("click", pick);
  }, [map, onPick]);

  useEffect(() => {
    if (map && map === loadedMap && ring) drawRing(map, ringShape(ring.center ?? { lat, lng }, ring.radiusM), accent);
  }, [map, loadedMap, ring, lat, lng, accent]);

  return (
    <Mapbox.MapView key={scheme} ref={hold} styleURL={streetStyles[scheme]}>
      <StreetMarkers frame={frame} content={content} />
    </Mapbox.MapView>
  );
}
