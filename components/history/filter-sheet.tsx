import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { pastStatuses, type HistoryFilters } from "@/components/history/history-filters";
import { Button } from "@/components/ui/button";
import { ChipsField } from "@/components/ui/chips-field";
import { RadioRows } from "@/components/ui/choice-rows";
import { DateField } from "@/components/ui/date-field";
import { Loaded } from "@/components/ui/loaded";
import { Sheet } from "@/components/ui/sheet";
import { useMe } from "@/hooks/accounts";
import { useHistoryPlaces } from "@/hooks/history";
import { specialties } from "@/shared/rules/vocabulary";

interface Props {
  value: HistoryFilters;
  /** False on the calendar, which has its own month. */
  withPeriod: boolean;
  onChange: (value: HistoryFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ value, withPeriod, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const places = useHistoryPlaces();
  const place = useMe().user.role === "professional" ? "orgId" : "siteId";
  const any = { value: "", label: t("earnings.history.any") };
  const set = (name: keyof HistoryFilters) => (chosen: string) => onChange({ ...value, [name]: chosen || undefined });
  const choices = {
    status: pastStatuses.map((status) => ({ value: status, label: t(`common.status.${status}`) })),
    specialty: specialties.map((specialty) => ({ value: specialty, label: t(`common.specialty.${specialty}`) })),
  };
  const chips = (name: keyof typeof choices): ReactElement => (
    <ChipsField
      label={t(`earnings.column.${name}`)}
      options={[any, ...choices[name]]}
      value={value[name] ?? ""}
      onChange={set(name)}
    />
  );
  return (
    <Sheet
      visible
      title={t("earnings.history.filters")}
      onClose={onClose}
      footer={<Button label={t("earnings.history.show")} onPress={onClose} />}
    >
      {withPeriod && (
        <>
          <DateField
            label={t("earnings.history.from")}
            value={value.from ?? ""}
            max={value.to}
            onChange={set("from")}
          />
          <DateField label={t("earnings.history.to")} value={value.to ?? ""} min={value.from} onChange={set("to")} />
        </>
      )}
      {chips("status")}
      {chips("specialty")}
      <Loaded query={places} skeletons={1}>
        {(answer) => (
          <RadioRows
            label={t(place === "orgId" ? "earnings.column.organisation" : "earnings.column.site")}
            options={[any, ...answer.places.map(({ id, name }) => ({ value: id, label: name }))]}
            value={value[place] ?? ""}
            onChange={set(place)}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
