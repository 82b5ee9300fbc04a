import Building from "lucide-react-native/icons/building";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Eraser from "lucide-react-native/icons/eraser";
import LogOut from "lucide-react-native/icons/log-out";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { Fact } from "@/components/ui/fact";
import { Section } from "@/components/ui/section";
import { useMe } from "@/hooks/accounts";
import type { DeletionPreview } from "@/shared/contracts/accounts";

export function DeletionEffects({ preview }: { preview: DeletionPreview }): ReactElement {
  const { t } = useTranslation();
  const { professional, organisation } = useMe();
  const { owedCents, closesOrganisation } = preview;
  const cancelled = [
    ["allocations", preview.allocationsCancelled],
    ["applications", preview.applicationsWithdrawn],
    ["shifts", preview.shiftsCancelled],
  ] as const;
  return (
    <Section title={t("accounts.deletion.whatHappens")}>
      <Card>
        {organisation && (
          <Fact
            tone="ink"
            icon={Building}
            text={t(`accounts.deletion.${closesOrganisation ? "organisationCloses" : "organisationStays"}`)}
          />
        )}
        {cancelled
          .filter(([, count]) => count > 0)
          .map(([what, count]) => (
            <Fact key={what} tone="ink" icon={CalendarX} text={t(`accounts.deletion.${what}`, { count })} />
          ))}
        {professional && owedCents > 0 && (
          <Fact tone="ink" icon={Wallet} text={t("accounts.deletion.owed", { owedCents })} />
        )}
        <Fact
          tone="ink"
          icon={Eraser}
          text={t(`accounts.deletion.${professional || organisation ? "erased" : "erasedName"}`)}
        />
        {professional && <Fact tone="ink" icon={Eraser} text={t("accounts.deletion.erasedProfessional")} />}
        {(professional || organisation) && (
          <Fact tone="ink" icon={ShieldCheck} text={t("accounts.deletion.evidence")} />
        )}
        {professional && <Fact tone="ink" icon={ShieldCheck} text={t("accounts.deletion.records")} />}
        {preview.keepsCpfHash && <Fact tone="ink" icon={ShieldCheck} text={t("accounts.deletion.suspension")} />}
        <Fact tone="ink" icon={LogOut} text={t("accounts.deletion.signedOut")} />
      </Card>
    </Section>
  );
}
