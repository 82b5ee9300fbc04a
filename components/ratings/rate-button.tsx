import { router } from "expo-router";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRatedSide } from "@/components/ratings/rated-side";
import { Button } from "@/components/ui/button";
import { useFormat } from "@/hooks/format";
import type { Allocation } from "@/shared/contracts/allocations";
import { ratingRefusal } from "@/shared/rules/rating";

/** Nothing unless the viewer's side can rate this allocation now. */
export function RateButton({ allocation }: { allocation: Allocation }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const side = useRatedSide(allocation);
  if (!side || ratingRefusal(allocation)) return null;
  const { startsAt, site } = allocation.shift;
  return (
    <Button
      small
      variant="secondary"
      icon={Star}
      label={t("ratings.rate")}
      spokenLabel={t("ratings.rateSpoken", { name: side.name, day: format.day(startsAt, site.timeZone) })}
      onPress={() => router.push(`/rate/${allocation.id}`)}
    />
  );
}
