import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type Frame, frameFor, groupPins, placedSize, pointOf, scaleBarM, spotOf } from "@/components/map/geometry";
import type { Ring, SizedMapProps } from "@/components/map/map-types";
import { PinMarker } from "@/components/map/pin-marker";
import { barText } from "@/components/ui/bar-text";
import { classes } from "@/components/ui/classes";
import { Circle, G, Line, Path, Svg } from "@/components/ui/svg";
import { Text } from "@/components/ui/text";
import { useColors } from "@/components/ui/theme";
import { View } from "@/components/ui/view";
import { formatDistance } from "@/shared/locales/format";

const scaleBarMaxWidth = 72;
/** Each marker is centred in a box of this size, whatever its own. */
const markerBox = { width: 160, height: 48 };

/** Range circles one scale bar apart, the four bearings, and the ring. */
function Ground({ frame, stepWidth, ring }: { frame: Frame; stepWidth: number; ring?: Ring }): ReactElement {
  const colors = useColors();
  const { width, height } = frame;
  const ranges = Array.from(
    { length: Math.ceil(Math.hypot(width, height) / 2 / stepWidth) },
    (_, i) => (i + 1) * stepWidth,
  );
  const ringAt = spotOf(frame, ring?.center ?? frame.center);
  return (
    <Svg width={width} height={height} aria-hidden>
      <G stroke={colors.hairline} fill="none">
        {ranges.map((radius) => (
          <Circle key={radius} cx={width / 2} cy={height / 2} r={radius} />
        ))}
        <Line x1={0} x2={width} y1={height / 2} y2={height / 2} />
        <Line x1={width / 2} x2={width / 2} y1={0} y2={height} />
      </G>
      {ring && (
        <Circle
          cx={ringAt.x}
          cy={ringAt.y}
          r={ring.radiusM / frame.metresPerPoint}
          fill={colors.accent}
          fillOpacity={0.1}
          stroke={colors.accent}
          strokeWidth={1.5}
          strokeDasharray="6 5"
        />
      )}
      <Path d={`M${width - 22} 12l6 16l-6 -4l-6 4z`} fill={colors.quiet} />
      <Path d={`M12 ${height - 17}v5h${stepWidth}v-5`} fill="none" stroke={colors.quiet} strokeWidth={1.5} />
    </Svg>
  );
}

function PlaceName({ name }: { name: string }): ReactElement {
  return (
    <View pointerEvents="none" className="absolute top-[38px] items-center" style={{ width: placedSize.width }}>
      <Text
        variant="detail"
        center
        numberOfLines={2}
        {...barText}
        className={classes(barText.className, "font-semibold")}
      >
        {name}
      </Text>
    </View>
  );
}

/** The same pins as the street map, by bearing and distance, for when there is no token or no tiles. */
export function DrawnMap({ size, ...content }: SizedMapProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { pins, ring, selectedId, onPinPress, onPick } = content;
  const frame = frameFor(content, size);
  const stepM = scaleBarM(frame, scaleBarMaxWidth);
  return (
    <View className="flex-1">
      <Ground frame={frame} stepWidth={stepM / frame.metresPerPoint} ring={ring} />
      <Text
        variant="detail"
        tone="quiet"
        aria-hidden
        {...barText}
        className={classes(barText.className, "absolute right-3 top-7 w-5 text-center font-bold")}
      >
        {t("places.map.north")}
      </Text>
      <Text variant="detail" tone="quiet" className="absolute bottom-5 left-3">
        {formatDistance(stepM, i18n.language)}
      </Text>
      {groupPins(frame, pins).map(({ spot, pins: here }) => (
        <View
          key={here[0].id}
          pointerEvents="box-none"
          className="absolute items-center justify-center"
          style={{ ...markerBox, left: spot.x - markerBox.width / 2, top: spot.y - markerBox.height / 2 }}
        >
          {here[0].place ? <PlaceName name={here[0].place} /> : null}
          <PinMarker pins={here} selectedId={selectedId} onPinPress={onPinPress} />
        </View>
      ))}
      {onPick && (
        <View
          className="absolute inset-0 web:cursor-crosshair"
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) =>
            onPick(pointOf(frame, { x: nativeEvent.locationX, y: nativeEvent.locationY }))
          }
        />
      )}
    </View>
  );
}
