import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { leaveSavedSite } from "@/components/organisations/leave-saved-site";
import { NewSiteSteps } from "@/components/organisations/new-site-steps";

export default function NewSiteScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <NewSiteSteps
      title={t("organisations.sites.newTitle")}
      firstStep={1}
      totalSteps={2}
      onBack
      onSaved={() => leaveSavedSite(t)}
    />
  );
}
