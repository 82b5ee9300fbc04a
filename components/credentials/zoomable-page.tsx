import { useState, type ReactElement } from "react";
import { Image, Platform, ScrollView } from "react-native";
import { View } from "@/components/ui/view";
import type { DocumentPage } from "@/hooks/credentials";

interface Props {
  page: DocumentPage;
  label: string;
  zoom: number;
  quarterTurns: number;
  tallest: number;
}

const edgeWidth = 1;

/** The page fits its frame at zoom 1, and scrolls both ways inside it beyond that. */
export function ZoomablePage({ page, label, zoom, quarterTurns, tallest }: Props): ReactElement {
  const [frameWidth, setFrameWidth] = useState(0);
  const sideways = quarterTurns % 2 === 1;
  const [across, down] = sideways ? [page.height, page.width] : [page.width, page.height];
  const fit = Math.min(frameWidth / across, tallest / down);
  const scale = fit * zoom;
  const picture = (
    <View
      className="items-center justify-center self-center overflow-hidden"
      style={{ width: across * scale, height: down * scale }}
    >
      <Image
        accessibilityLabel={label}
        source={{ uri: page.dataUri }}
        style={{
          width: page.width * scale,
          height: page.height * scale,
          transform: [{ rotate: `${quarterTurns * 90}deg` }],
        }}
      />
    </View>
  );
  const frame = { height: Math.min(down * scale, tallest) };

  return (
    <View
      className="overflow-hidden rounded-field border border-edge bg-hairline"
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width - 2 * edgeWidth)}
    >
      {Platform.OS === "web" ? (
        <View role="group" aria-label={label} tabIndex={0} className="overflow-auto" style={frame}>
          <View className="mx-auto">{picture}</View>
        </View>
      ) : (
        <ScrollView nestedScrollEnabled style={frame}>
          <ScrollView horizontal contentContainerClassName="grow justify-center">
            {picture}
          </ScrollView>
        </ScrollView>
      )}
    </View>
  );
}
