import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRatedSide } from "@/components/ratings/rated-side";
import { RatingForm } from "@/components/ratings/rating-form";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Loaded } from "@/components/ui/loaded";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { useAllocation } from "@/hooks/allocations";
import { useFormat } from "@/hooks/format";
import type { Allocation } from "@/shared/contracts/allocations";
import { ratingRefusal } from "@/shared/rules/rating";

function RateOtherSide({ allocation }: { allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const side = useRatedSide(allocation);
  if (!side) return <Note text={t("ratings.nobodyToRate")} />;
  const { shift } = allocation;
  const refusal = ratingRefusal(allocation);
  return (
    <>
      <Card stripe="brand">
        <CardHeading
          title={side.name}
          subtitle={`${shift.site.name}\n${format.schedule(shift, shift.site.timeZone)}`}
        />
      </Card>
      {refusal ? (
        <Note
          tone={allocation.rated ? "good" : "waiting"}
          text={t(`refusals.${refusal.code}`, { ...refusal.details })}
          action={{ label: t("ratings.seeRatings"), onPress: () => router.push(`/ratings/${side.target}/${side.id}`) }}
        />
      ) : (
        <RatingForm allocationId={allocation.id} side={side} />
      )}
    </>
  );
}

export default function RateScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAllocation(id);
  return (
    <Screen back title={t("ratings.rate")}>
      <Loaded query={query}>{(allocation) => <RateOtherSide allocation={allocation} />}</Loaded>
    </Screen>
  );
}
