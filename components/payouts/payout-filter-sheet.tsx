import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { RadioRows } from "@/components/ui/choice-rows";
import { DateField } from "@/components/ui/date-field";
import { Sheet } from "@/components/ui/sheet";
import { usePayers, type PayoutFilters } from "@/hooks/payouts";

export type Narrowing = Pick<PayoutFilters, "orgId" | "from" | "to">;

type Props = { value: Narrowing; onChange: (value: Narrowing) => void; onClose: () => void };

export function PayoutFilterSheet({ value, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const payers = usePayers().items.map(({ id, legalName }) => ({ value: id, label: legalName }));
  const set = (name: keyof Narrowing) => (chosen: string) => onChange({ ...value, [name]: chosen || undefined });
  return (
    <Sheet
      visible
      title={t("payouts.filter.more")}
      onClose={onClose}
      footer={<Button label={t("payouts.filter.show")} onPress={onClose} />}
    >
      <DateField label={t("payouts.filter.from")} value={value.from ?? ""} max={value.to} onChange={set("from")} />
      <DateField label={t("payouts.filter.to")} value={value.to ?? ""} min={value.from} onChange={set("to")} />
      <RadioRows
        label={t("payouts.filter.organisation")}
        options={[{ value: "", label: t("payouts.filter.anyOrganisation") }, ...payers]}
        value={value.orgId ?? ""}
        onChange={set("orgId")}
      />
    </Sheet>
  );
}
