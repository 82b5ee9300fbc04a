import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Stars } from "@/components/ui/stars";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { RatingTarget } from "@/shared/rules/rating";

type Props = { target: RatingTarget; id: string; ratingAvg: number | null; ratingCount: number };

/** Someone's stars, which open what was said of them. */
export function RatingsLink({ target, id, ratingAvg, ratingCount }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      className="-my-1.5 min-h-12 max-w-full flex-row flex-wrap content-center items-center gap-x-2 self-start rounded-field"
      onPress={() => router.push(`/ratings/${target}/${id}`)}
    >
      <Stars value={ratingAvg} count={ratingCount} />
      <Text variant="label" tone="accent">
        {t("ratings.seeRatings")}
      </Text>
    </Touchable>
  );
}
