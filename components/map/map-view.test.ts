import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import { createElement } from "react";
import { act, create } from "react-test-renderer";
import { afterEach, expect, test, vi } from "vitest";
import { MapView } from "@/components/map/map-view";
import WebStreetMap from "@/components/map/street-map.web";

const { hostElements } = vi.hoisted(() => ({
  hostElements: (...names) => Object.fromEntries(names.map((name) => [name, name])),
}));

vi.mock("@rnmapbox/maps", () => {
  const mapbox = {
    ...hostElements("MapView", "Camera", "MarkerView", "ShapeSource", "FillLayer", "LineLayer"),
    setAccessToken: vi.fn(async () => null),
    setTelemetryEnabled: vi.fn(),
  };
  return { ...mapbox, default: mapbox };
});
vi.mock("react-native", () => ({ ...hostElements("View", "Pressable"), Platform: { OS: "ios" } }));
vi.mock("react-native-svg", () => hostElements("Svg", "Circle", "G", "Line", "Path"));
vi.mock("react-i18next", () => ({ useTranslation: () => ({ t: (key) => key, i18n: { language: "en" } }) }));
vi.mock("@/components/ui/text", () => hostElements("Text"));
vi.mock("@/components/ui/theme", () => ({ useColors: () => ({ accent: "green" }), useScheme: () => "dark" }));
vi.stubGlobal("IS_REACT_ACT_ENVIRONMENT", true);
vi.stubGlobal("IS_REACT_NATIVE_TEST_ENVIRONMENT", true);

const center = { lat: -23.55, lng: -46.66 };
const size = { width: 360, height: 300 };
const pins = [
  { id: "day", label: "Day shift", point: { lat: -23.56, lng: -46.67 } },
  { id: "night", label: "Night shift", point: { lat: -23.56, lng: -46.67 } },
];

async function show(props = {}) {
  const map = await act(() =>
    create(createElement(MapView, { label: "Map", center, pins, ring: { radiusM: 3000 }, ...props })),
  );
  await act(async () => map.root.findByProps({ testID: "map-area" }).props.onLayout({ nativeEvent: { layout: size } }));
  await act(() => vi.dynamicImportSettled());
  return map.root;
}

afterEach(() => {
  vi.unstubAllEnvs();
  vi.clearAllMocks();
});

test("with no token, Mapbox is left alone and taps step through pins that share a spot", async () => {
  const onPinPress = vi.fn();
  const map = await show({ onPinPress, selectedId: "day" });
  map.findByType("Pressable").props.onPress();
  expect(onPinPress).toHaveBeenCalledWith("night", ["day", "night"]);
  expect(setAccessToken).not.toHaveBeenCalled();
});

test("joined pins show the best pay and its neighbourhood, also beside an urgent one", async () => {
  const low = { ...pins[0], tag: "R$ 200", value: 200, place: "Sumaré", tone: "urgent" };
  const high = { ...pins[1], tag: "R$ 500", value: 500, place: "Pinheiros" };
  const words = (await show({ pins: [low, high] })).findAllByType("Text").map(({ props }) => props.children);
  expect(words).toEqual(expect.arrayContaining(["R$ 500 +1", "Pinheiros"]));
});

test("Mapbox gets the token, no telemetry, the camera, the ring and the pins", async () => {
  vi.stubEnv("EXPO_PUBLIC_MAPBOX_TOKEN", "pk.test");
  const onPick = vi.fn();
  const map = await show({ onPick });
  expect(setAccessToken).toHaveBeenCalledWith("pk.test");
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(map.findByType("Camera").props.centerCoordinate).toEqual([-46.66, -23.55]);
  expect(map.findByType("ShapeSource").props.shape.type).toBe("Polygon");
  expect(map.findByType("MarkerView").props.coordinate).toEqual([-46.67, -23.56]);
  map.findByType("MapView").props.onPress({ geometry: { coordinates: [-46.7, -23.6] } });
  expect(onPick).toHaveBeenCalledWith({ lat: -23.6, lng: -46.7 });
});

test("when tiles fail, the drawing takes over and says so", async () => {
  vi.stubEnv("EXPO_PUBLIC_MAPBOX_TOKEN", "pk.test");
  const map = await show();
  await act(async () => map.findByType("MapView").props.onMapLoadingError());
  expect(map.findAllByType("MapView")).toEqual([]);
  expect(map.findAllByType("Svg")).toHaveLength(1);
  expect(map.findAllByProps({ children: "places.map.unavailable" })).toHaveLength(1);
});

test("in a browser, the camera, the ring and failures go through the inner map, which is freed", async () => {
  const listeners = {};
  const inner = Object.fromEntries(
    ["off", "jumpTo", "resize", "remove", "getSource", "addSource", "addLayer"].map((name) => [name, vi.fn()]),
  );
  inner.on = vi.fn((event, listener) => Object.assign(listeners, { [event]: listener }) && inner);
  const onFailure = vi.fn();
  const props = { token: "pk.test", size, center, pins, ring: { radiusM: 200 }, onFailure };
  const map = await act(() => create(createElement(WebStreetMap, props), { createNodeMock: () => ({ map: inner }) }));

  expect(inner.jumpTo).toHaveBeenCalledWith({ center: [-46.66, -23.55], zoom: expect.any(Number) });
  expect(inner.addSource).not.toHaveBeenCalled();
  await act(async () => listeners.load());
  expect(inner.addSource).toHaveBeenCalledOnce();
  listeners.error();
  expect(onFailure).toHaveBeenCalledOnce();
  await act(async () => map.unmount());
  expect(inner.remove).toHaveBeenCalledOnce();
});
