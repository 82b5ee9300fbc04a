import Archive from "lucide-react-native/icons/archive";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SiteFacts } from "@/components/organisations/site-card";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Note } from "@/components/ui/note";
import { useUpdateSite } from "@/hooks/organisations";
import type { Site } from "@/shared/contracts/organisations";

export function ArchiveSiteButton({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateSite();
  const [asking, setAsking] = useState(false);

  function close(): void {
    setAsking(false);
    update.reset();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={Archive}
        label={t("organisations.archive.action")}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={t("organisations.archive.title", { name: site.name })}
        text={t("organisations.archive.text")}
        confirmLabel={t("organisations.archive.confirm")}
        busy={update.isPending}
        error={update.error?.message}
        onConfirm={() => update.mutate({ params: { id: site.id }, body: { archived: true } })}
        onClose={close}
      />
    </>
  );
}

export function ArchivedSite({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateSite();
  return (
    <>
      <Note outcome icon={Archive} title={t("organisations.archive.done")} text={t("organisations.archive.text")} />
      <Card>
        <SiteFacts site={site} />
      </Card>
      {update.error && <Note tone="error" text={update.error.message} />}
      <Button
        label={t("organisations.archive.reopen")}
        busy={update.isPending}
        onPress={() => update.mutate({ params: { id: site.id }, body: { archived: false } })}
      />
    </>
  );
}
