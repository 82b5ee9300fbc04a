import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LocationHelp } from "@/components/places/location-help";
import { PretendPosition } from "@/components/places/pretend-position";
import { Button } from "@/components/ui/button";
import { Chips } from "@/components/ui/chips";
import { Note } from "@/components/ui/note";
import { Sheet } from "@/components/ui/sheet";
import { Slider } from "@/components/ui/slider";
import { useOnline } from "@/hooks/connection";
import type { Feed } from "@/hooks/feed";
import { useUpdateProfile } from "@/hooks/professional-profile";
import { radiusLimitsKm } from "@/shared/contracts/professional-profile";

const usualRadiiKm = [5, 10, 25, 50];

export function RadiusSheet({ feed, onClose }: { feed: Feed; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const save = useUpdateProfile();
  const [radiusKm, setRadiusKm] = useState(feed.radiusKm);
  const inKm = (value: number): string => t("feed.radius.km", { radiusKm: value });
  const footer = (
    <>
      {save.error && <Note tone="error" text={save.error.message} />}
      <Button
        label={t("feed.radius.save")}
        busy={save.isPending}
        disabled={!online}
        disabledReason={t("feed.radius.offline")}
        onPress={() => save.mutate({ body: { radiusKm } }, { onSuccess: onClose })}
      />
    </>
  );
  return (
    <Sheet visible title={t("feed.radius.title")} onClose={onClose} footer={footer}>
      <Slider
        {...radiusLimitsKm}
        label={t("feed.radius.label")}
        hint={t("feed.radius.hint")}
        value={radiusKm}
        onChange={setRadiusKm}
        format={inKm}
      />
      <Chips
        label={t("feed.radius.usual")}
        options={usualRadiiKm.map((value) => ({ value, label: inKm(value) }))}
        value={radiusKm}
        onChange={setRadiusKm}
      />
      <PretendPosition />
      {feed.locationProblem && (
        <LocationHelp problem={feed.locationProblem} text={t("feed.radius.fromHome")} onRetry={feed.refresh} />
      )}
    </Sheet>
  );
}
