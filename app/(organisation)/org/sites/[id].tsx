import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ArchivedSite, ArchiveSiteButton } from "@/components/organisations/archive-site";
import { leaveSavedSite } from "@/components/organisations/leave-saved-site";
import { SiteEditor } from "@/components/organisations/site-editor";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { useSite } from "@/hooks/organisations";

export default function SiteScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen back title={t("organisations.sites.editTitle")}>
      <Loaded query={useSite(id)}>
        {(site) =>
          site.archivedAt ? (
            <ArchivedSite site={site} />
          ) : (
            <>
              <SiteEditor key={site.id} site={site} onSaved={() => leaveSavedSite(t)} />
              <ArchiveSiteButton site={site} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
