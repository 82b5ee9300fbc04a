import type { ReactElement } from "react";
import { Card } from "@/components/ui/card";
import { Stars } from "@/components/ui/stars";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/format";
import type { PublicRating } from "@/shared/contracts/ratings";

/** Dated by month only: the day would point to its author. */
export function RatingCard({ rating }: { rating: PublicRating }): ReactElement {
  const format = useFormat();
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Stars value={rating.stars} />
        <Text variant="detail" tone="quiet">
          {format.month(rating.createdAt.slice(0, 7))}
        </Text>
      </View>
      {rating.comment && <Text>{rating.comment}</Text>}
    </Card>
  );
}
