import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { SiteDetailFields, SitePointFields } from "@/components/organisations/site-fields";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { useContractForm } from "@/hooks/contract-form";
import { useUpdateSite } from "@/hooks/organisations";
import { createSite, type Site } from "@/shared/contracts/organisations";
import { formatPhone } from "@/shared/rules/phone";

export function SiteEditor({ site, onSaved }: { site: Site; onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateSite();
  const { id, name, address, point, geofenceM, uf } = site;
  const contactPhone = site.hasOwnPhone && site.contactPhone ? formatPhone(site.contactPhone) : "";
  const form = useContractForm(createSite.body, {
    defaultValues: { name, address, point, geofenceM, uf, contactName: site.contactName ?? "", contactPhone },
    draft: `site-${id}`,
  });
  const save = form.submit(async (body) => {
    await update.mutateAsync({ params: { id }, body });
    onSaved();
  });

  return (
    <>
      {!site.pointConfirmed && (
        <Note
          tone="waiting"
          icon={MapPin}
          title={t("organisations.site.unconfirmed")}
          text={t("organisations.site.unconfirmedText")}
        />
      )}
      <SiteDetailFields form={form} />
      <SitePointFields form={form} />
      <FormError form={form} />
      <Button label={t("organisations.sites.save")} busy={update.isPending} onPress={save} />
    </>
  );
}
