import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { MapView } from "@/components/map/map-view";
import { IconButton } from "@/components/ui/icon-button";
import { View } from "@/components/ui/view";
import { roundPoint, samePoint } from "@/shared/rules/coordinates";
import type { Point } from "@/shared/rules/vocabulary";

const usualReachM = { site: 400, home: 3000 };
const zoomLimits = { nearest: 2, farthest: -4 };

interface PointMapProps {
  point: Point;
  fenceM?: number;
  onPick: (point: Point) => void;
}

/** A tap moves the pin while the ground stays still. A zoom, or a point chosen any other way, centres on the pin. */
export function PointMap({ point, fenceM, onPick }: PointMapProps): ReactElement {
  const { t } = useTranslation();
  const [zoom, setZoom] = useState(0);
  const [lastTap, setLastTap] = useState<{ point: Point; center: Point }>();
  const center = lastTap && samePoint(lastTap.point, point) ? lastTap.center : point;
  const reachM = (fenceM ? Math.max(usualReachM.site, fenceM) : usualReachM.home) / 2 ** zoom;

  function tap(tapped: Point): void {
    setLastTap({ point: roundPoint(tapped), center });
    onPick(tapped);
  }

  function zoomBy(steps: number): void {
    setLastTap(undefined);
    setZoom(zoom + steps);
  }

  return (
    <View>
      <MapView
        label={t("places.picker.map")}
        size="compact"
        center={center}
        reachM={reachM}
        pins={[{ id: "chosen", point, label: t("places.picker.chosen") }]}
        ring={fenceM ? { center: point, radiusM: fenceM } : undefined}
        onPick={tap}
      />
      <View className="absolute left-2 top-2 gap-1">
        <IconButton
          icon={Plus}
          label={t("places.picker.zoomIn")}
          disabled={zoom >= zoomLimits.nearest}
          onPress={() => zoomBy(1)}
        />
        <IconButton
          icon={Minus}
          label={t("places.picker.zoomOut")}
          disabled={zoom <= zoomLimits.farthest}
          onPress={() => zoomBy(-1)}
        />
      </View>
    </View>
  );
}
