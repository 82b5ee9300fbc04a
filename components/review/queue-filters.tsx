import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "@/components/review/search-field";
import { Chips } from "@/components/ui/chips";
import { Select } from "@/components/ui/select";
import { useIsCramped } from "@/components/ui/use-is-cramped";
import { View } from "@/components/ui/view";
import { useQueueCounts } from "@/hooks/credential-review";
import type { QueueFilters } from "@/shared/contracts/credential-review";
import { councilTypes, ufs } from "@/shared/rules/vocabulary";

interface Props {
  filters: QueueFilters;
  onChange: (change: QueueFilters) => void;
  typed: string;
  onType: (typed: string) => void;
}

export function QueueFilterFields({ filters, onChange, typed, onType }: Props): ReactElement {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  const counts = useQueueCounts(filters).data;
  const counted = (label: string, count = 0): string => (counts ? `${label} · ${count}` : label);
  return (
    <>
      <View className={cramped ? "gap-2" : "flex-row gap-2"}>
        <View className={cramped ? undefined : "flex-1"}>
          <SearchField placeholder={t("review.searchPeople")} value={typed} onChangeText={onType} />
        </View>
        <View className={cramped ? undefined : "min-w-28"}>
          <Select
            label={t("review.state")}
            options={[{ value: "all", label: t("review.allStates") }, ...ufs.map((uf) => ({ value: uf, label: uf }))]}
            value={filters.councilUf ?? "all"}
            onChange={(chosen) => onChange({ councilUf: ufs.find((uf) => uf === chosen) })}
          />
        </View>
      </View>
      <Chips
        label={t("credentials.form.council")}
        options={[
          { value: "all", label: counted(t("review.all"), counts?.total) },
          ...councilTypes
            .filter((value) => counts?.byCouncil[value] ?? value === filters.councilType)
            .map((value) => ({ value, label: counted(t(`credentials.council.${value}`), counts?.byCouncil[value]) })),
        ]}
        value={filters.councilType ?? "all"}
        onChange={(chosen) => onChange({ councilType: councilTypes.find((each) => each === chosen) })}
      />
    </>
  );
}
