import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RateButton } from "@/components/ratings/rate-button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Loaded } from "@/components/ui/loaded";
import { Section } from "@/components/ui/section";
import { Stars } from "@/components/ui/stars";
import { Text } from "@/components/ui/text";
import { useOnline } from "@/hooks/connection";
import { useAllocationRatings } from "@/hooks/history";
import type { Allocation } from "@/shared/contracts/allocations";
import { ratingTargets } from "@/shared/rules/rating";

export function RecordRatings({ allocation }: { allocation: Allocation }): ReactElement | null {
  const { t } = useTranslation();
  const query = useAllocationRatings(allocation.id);
  const online = useOnline();
  if (!online && !query.data) return null;
  return (
    <Section title={t("earnings.record.ratings")}>
      <Loaded query={query} skeletons={1}>
        {({ ratings }) =>
          ratingTargets.map((target) => {
            const rating = ratings.find(({ targetType }) => targetType === target);
            return (
              <Card key={target}>
                <CardHeading
                  title={t(`earnings.record.ratingBy.${target}`)}
                  subtitle={rating ? undefined : t("earnings.record.notRated")}
                  aside={rating && <Stars value={rating.stars} />}
                />
                {rating?.comment ? <Text>{rating.comment}</Text> : null}
              </Card>
            );
          })
        }
      </Loaded>
      <RateButton allocation={allocation} />
    </Section>
  );
}
