// The app's own map on a page by itself, since a token is fixed when the app is built and the journeys' build has none.
// @ts-expect-error -- Version 2 ships no types.
import mapboxgl from "mapbox-gl";
import { useState } from "react";
import { createRoot } from "react-dom/client";
import { I18nextProvider } from "react-i18next";
import { MapView } from "@/components/map/map-view";
import english from "@/shared/locales/en";
import { createTranslator } from "@/shared/locales/translator";
import { pointAt } from "@/shared/rules/distance";

// Styles, tiles and sessions are then asked of the page's own server, and Mapbox sends no telemetry.
mapboxgl.baseApiUrl = location.origin;

const center = { lat: -23.5572, lng: -46.6692 };
const pins = [{ id: "aurora", label: "Hospital Aurora", tag: "R$ 500", point: pointAt(center, 500, 90) }];
const ring = { radiusM: 1000 };

function Page() {
  const [tapped, setTapped] = useState<unknown>();
  return (
    <>
      <MapView
        label="Map"
        center={center}
        pins={pins}
        ring={ring}
        onPinPress={setTapped}
        onPick={location.hash ? setTapped : undefined}
      />
      <output>{JSON.stringify(tapped)}</output>
    </>
  );
}

createRoot(document.querySelector("main")).render(
  <I18nextProvider i18n={createTranslator({ en: { translation: english } }, "en")}>
    <Page />
  </I18nextProvider>,
);
