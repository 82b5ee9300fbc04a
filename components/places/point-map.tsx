import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MapView } from "@/components/map/map-view";
import { IconButton } from "@/components/ui/icon-button";
import { distanceM } from "@/shared/rules/distance";
import type { Point } from "@/shared/rules/vocabulary";

const reachLimitsM = { least: 150, most: 40_000 };

interface PointMapProps {
  point: Point;
  fenceM?: number;
  onPick: (point: Point) => void;
}

/** A tap moves the pin while the ground stays still. The view follows only a zoom, or a pin that has left it. */
export function PointMap({ point, fenceM, onPick }: PointMapProps): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState({ center: point, reachM: fenceM ? 400 : 3000 });
  const center = distanceM(view.center, point) > view.reachM * 2 ? point : view.center;
  const zoom = (factor: number): void =>
    setView({ center: point, reachM: Math.min(reachLimitsM.most, Math.max(reachLimitsM.least, view.reachM * factor)) });

  return (
    <View>
      <MapView
        label={t("places.picker.map")}
        size="compact"
        center={center}
        reachM={view.reachM}
        pins={[{ id: "chosen", point, label: t("places.picker.chosen") }]}
        ring={fenceM ? { center: point, radiusM: fenceM } : undefined}
        onPick={onPick}
      />
      <View className="absolute left-2 top-2 gap-1">
        <IconButton icon={Plus} label={t("places.picker.zoomIn")} onPress={() => zoom(1 / 2)} />
        <IconButton icon={Minus} label={t("places.picker.zoomOut")} onPress={() => zoom(2)} />
      </View>
    </View>
  );
}
