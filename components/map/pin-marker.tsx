import { clsx } from "clsx";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PinGroup } from "@/components/map/geometry";
import type { MapContent } from "@/components/map/map-types";
import { barText } from "@/components/ui/bar-text";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";

const fills = { brand: "bg-brand", urgent: "bg-bad", underway: "bg-underway" };

interface PinMarkerProps extends Pick<MapContent, "selectedId" | "onPinPress"> {
  pins: PinGroup["pins"];
}

/** One pin, or several that share a spot. Its middle marks the point. */
export function PinMarker({ pins, selectedId, onPinPress }: PinMarkerProps): ReactElement {
  const { t } = useTranslation();
  const selectedAt = pins.findIndex((pin) => pin.id === selectedId);
  const pressing = pins[selectedAt] ?? pins.find((pin) => pin.tone === "urgent") ?? pins[0];
  // The group keeps an urgent member's colour, even where it shows another's higher value.
  const shown = pins[0].value === undefined ? pressing : pins[0];
  const { tone = "brand", icon } = pressing;
  const { tag } = shown;

  if (tone === "self") {
    return (
      <View
        accessible
        role="img"
        aria-label={shown.label}
        className="size-7 items-center justify-center rounded-full bg-underway-tint"
      >
        <View className="size-4 rounded-full border-2 border-page bg-underway" />
      </View>
    );
  }

  const more = pins.length - 1;
  const label = more > 0 ? t("places.map.several", { label: shown.label, more }) : shown.label;
  const caption = tag ? `${tag}${more > 0 ? ` +${more}` : ""}` : more > 0 && String(pins.length);
  const ink = tone === "brand" ? "white" : "inverse";
  const body = (
    <View
      className={clsx(
        "min-h-7 min-w-7 flex-row items-center justify-center gap-1 rounded-full border-2",
        fills[tone],
        selectedAt >= 0 ? "border-ink" : "border-page",
        tag && "px-2",
      )}
    >
      {icon && <Icon icon={icon} size={16} tone={ink} />}
      {caption ? (
        <Text variant="badge" tone={ink} numberOfLines={1} {...barText}>
          {caption}
        </Text>
      ) : (
        <View className="size-2 rounded-full bg-white" />
      )}
    </View>
  );

  if (!onPinPress) {
    return (
      <View accessible role="img" aria-label={label}>
        {body}
      </View>
    );
  }
  const next = selectedAt >= 0 ? (pins[selectedAt + 1] ?? pins[0]) : shown;
  return (
    <Touchable
      // Someone who steers by voice says the words that they see.
      aria-label={caption ? `${caption}, ${label}` : label}
      onPress={() =>
        onPinPress(
          next.id,
          pins.map((pin) => pin.id),
        )
      }
      className="min-h-12 min-w-12 items-center justify-center rounded-full"
    >
      {body}
    </Touchable>
  );
}
