import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRotaView } from "@/components/rota/use-rota-view";
import { Button } from "@/components/ui/button";
import { ChipsField } from "@/components/ui/chips-field";
import { Sheet } from "@/components/ui/sheet";
import type { Rota } from "@/shared/contracts/rota";
import { specialties, type Specialty } from "@/shared/rules/vocabulary";

export function FilterSheet({
  sites,
  shown,
  onClose,
}: Pick<Rota, "sites"> & { shown: number; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [{ siteId = "", specialty = "" }, change] = useRotaView();
  const footer = <Button label={t("rota.filter.show", { count: shown })} onPress={onClose} />;
  return (
    <Sheet visible title={t("rota.filter.title")} onClose={onClose} footer={footer}>
      <ChipsField
        label={t("shifts.editor.site")}
        options={[
          { value: "", label: t("rota.allSites") },
          ...sites.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={siteId}
        onChange={(chosen) => change({ siteId: chosen || undefined })}
      />
      <ChipsField<Specialty | "">
        label={t("shifts.editor.specialty")}
        options={[
          { value: "", label: t("rota.allSpecialties") },
          ...specialties.map((value) => ({ value, label: t(`common.specialty.${value}`) })),
        ]}
        value={specialty}
        onChange={(chosen) => change({ specialty: chosen || undefined })}
      />
    </Sheet>
  );
}
