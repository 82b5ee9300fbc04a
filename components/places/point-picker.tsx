import Building2 from "lucide-react-native/icons/building-2";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { CoordinatesSheet } from "@/components/places/coordinates-sheet";
import { LocationHelp } from "@/components/places/location-help";
import { PointMap } from "@/components/places/point-map";
import { TownSheet } from "@/components/places/town-sheet";
import { Button } from "@/components/ui/button";
import { Field, type FieldProps } from "@/components/ui/field";
import { Note } from "@/components/ui/note";
import { View } from "@/components/ui/view";
import { useLocateMe, usePlace } from "@/hooks/places";
import { formatCoordinates, roundPoint } from "@/shared/rules/coordinates";
import type { Point } from "@/shared/rules/vocabulary";

interface PointPickerProps extends FieldProps {
  value: Point | null | undefined;
  onChange: (point: Point) => void;
  /** Given for a site, whose point must be exact and is drawn with its fence. */
  fenceM?: number;
}

/** Takes a point from the device, a list of towns, a tap on the map or pasted coordinates. */
export function PointPicker({ label, hint, error, value, onChange, fenceM }: PointPickerProps): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<"town" | "coordinates">();
  const place = usePlace(value);
  const locate = useLocateMe(fenceM ? "precise" : "rough");
  const { problem, fix } = locate.data ?? {};
  const doubtM = fenceM && fix?.accuracyM && fix.accuracyM > fenceM / 2 ? fix.accuracyM : undefined;

  function pick(point: Point): void {
    setSheet(undefined);
    locate.reset();
    onChange(roundPoint(point));
  }

  function pickHere(): void {
    locate.mutate(undefined, { onSuccess: (located) => located.fix && onChange(roundPoint(located.fix.point)) });
  }

  return (
    <Field label={label} hint={hint} error={locate.error?.message ?? place.error?.message ?? error}>
      <View className="gap-2">
        {value && (
          <>
            <PointMap point={value} fenceM={fenceM} onPick={pick} />
            <Note
              icon={MapPin}
              title={place.data ? t("places.picker.near", place.data) : t("places.picker.chosen")}
              text={`${formatCoordinates(value)} · ${t("places.picker.tapToMove")}`}
            />
          </>
        )}
        <View className="flex-row flex-wrap gap-2">
          <Button
            small
            variant="secondary"
            className="grow"
            icon={LocateFixed}
            label={t("places.picker.here")}
            busy={locate.isPending}
            onPress={pickHere}
          />
          <Button
            small
            variant="secondary"
            className="grow"
            icon={Building2}
            label={t("places.picker.town")}
            onPress={() => setSheet("town")}
          />
          <Button
            small
            variant="secondary"
            className="grow"
            icon={ClipboardPaste}
            label={t("places.picker.paste")}
            onPress={() => setSheet("coordinates")}
          />
        </View>
        {problem && <LocationHelp problem={problem} text={t("places.picker.noPosition")} />}
        {doubtM ? (
          <Note tone="waiting" icon={LocateFixed} text={t("places.picker.imprecise", { accuracyM: doubtM })} />
        ) : null}
      </View>
      {sheet === "town" && <TownSheet onPick={(town) => pick(town.point)} onClose={() => setSheet(undefined)} />}
      {sheet === "coordinates" && <CoordinatesSheet onPick={pick} onClose={() => setSheet(undefined)} />}
    </Field>
  );
}
