import { clsx } from "clsx";
import { Component, lazy, type ReactElement, type ReactNode, Suspense, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { DrawnMap } from "@/components/map/drawn-map";
import type { MapContent, Size } from "@/components/map/map-types";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";

// The only import of the street map: a second one would move Mapbox into the web's first load.
const StreetMap = lazy(() => import("@/components/map/street-map"));

const heights = { compact: "h-[200px]", regular: "h-[300px]", tall: "h-[420px]" };

interface MapViewProps extends MapContent {
  label: string;
  size?: keyof typeof heights;
}

/** Catches a street map that cannot start: its code did not load, or there is no WebGL or native module. */
class StartGuard extends Component<{ onFailure: () => void; children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(): void {
    this.props.onFailure();
  }

  override render(): ReactNode {
    return this.state.failed ? null : this.props.children;
  }
}

/** Mapbox's streets when a token is set and tiles load; otherwise a drawing of the same pins. */
export function MapView({ label, size = "regular", ...content }: MapViewProps): ReactElement {
  const { t } = useTranslation();
  const [measured, setMeasured] = useState<Size>();
  const [failed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);
  const token = failed ? undefined : process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  const drawing = measured && <DrawnMap {...content} size={measured} />;

  return (
    <View role="group" aria-label={label} className="overflow-hidden rounded-card border border-hairline bg-card">
      <View
        testID="map-area"
        className={clsx("overflow-hidden", heights[size])}
        onLayout={({ nativeEvent: { layout } }) => setMeasured({ width: layout.width, height: layout.height })}
      >
        {token && measured ? (
          <StartGuard onFailure={fail}>
            <Suspense fallback={drawing}>
              <StreetMap {...content} size={measured} token={token} onFailure={fail} />
            </Suspense>
          </StartGuard>
        ) : (
          drawing
        )}
      </View>
      {!token && (
        <Text variant="detail" tone="quiet" className="border-t border-hairline px-3 py-2">
          {t("places.map.unavailable")}
        </Text>
      )}
    </View>
  );
}
