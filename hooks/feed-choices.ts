import { router, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { useDraft } from "@/hooks/draft";
import { calendarDate } from "@/shared/contracts/fields";
import type { FeedChoices } from "@/shared/rules/feed";

export interface ChosenFeed {
  /** What is not chosen is absent, the default sort too, so that equal searches share one saved list. */
  choices: FeedChoices;
  isFiltered: boolean;
  change: (changes: FeedChoices) => void;
  clearFilters: () => void;
}

/** The feed's sort and filters, remembered on the phone. The date is in the address instead, as it would soon be past. */
export function useFeedChoices(): ChosenFeed {
  const [remembered, remember] = useDraft<FeedChoices>("feed-choices", {});
  const date = calendarDate.optional().safeParse(useLocalSearchParams().date).data;
  return useMemo(() => {
    const choices = { ...remembered, date };
    const { sort, ...filters } = choices;
    const choose = ({ date: chosenDate, ...lasting }: FeedChoices): void => {
      remember(lasting);
      if (chosenDate !== date) router.setParams({ date: chosenDate });
    };
    return {
      choices,
      isFiltered: Object.values(filters).some(Boolean),
      change: (changes) => choose({ ...choices, ...changes }),
      clearFilters: () => choose({ sort }),
    };
  }, [remembered, remember, date]);
}
