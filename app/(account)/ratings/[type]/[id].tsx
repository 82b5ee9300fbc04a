import { useLocalSearchParams } from "expo-router";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RatingCard } from "@/components/ratings/rating-card";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { ListScreen } from "@/components/ui/list-screen";
import { Stars } from "@/components/ui/stars";
import { usePublicRatings } from "@/hooks/ratings";

export default function RatingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { type, id } = useLocalSearchParams<{ type: string; id: string }>();
  const query = usePublicRatings(type === "professional" ? "professional" : "organisation", id);
  const rated = query.data?.pages[0];
  return (
    <ListScreen
      back
      title={t("ratings.title")}
      header={
        rated && (
          <Card stripe="brand">
            <CardHeading
              title={rated.name ?? t("common.role.professional")}
              subtitle={t("ratings.source")}
              aside={<Stars value={rated.ratingAvg} count={rated.ratingCount} />}
            />
          </Card>
        )
      }
      query={query}
      renderItem={(rating) => <RatingCard rating={rating} />}
      empty={{ icon: Star, title: t("ratings.empty.title"), text: t("ratings.empty.text") }}
    />
  );
}
