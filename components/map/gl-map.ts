export interface GlEvent {
  lngLat: { lat: number; lng: number };
}

/** The part of mapbox-gl's map that we call. Version 2 ships no types. */
export interface GlMap {
  on(event: "click" | "error" | "load", listener: (event: GlEvent) => void): GlMap;
  off(event: "click", listener: (event: GlEvent) => void): GlMap;
  jumpTo(camera: { center: [number, number]; zoom: number }): void;
  resize(): void;
  remove(): void;
  getSource(id: string): { setData(data: GeoJSON.Feature): void } | undefined;
  addSource(id: string, source: { type: "geojson"; data: GeoJSON.Feature }): void;
  addLayer(layer: { id: string; type: "fill" | "line"; source: string; paint: object }): void;
}
