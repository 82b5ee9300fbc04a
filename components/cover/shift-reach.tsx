import BellRing from "lucide-react-native/icons/bell-ring";
import Share2 from "lucide-react-native/icons/share-2";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InviteeRows } from "@/components/cover/invitee-rows";
import { ShareMessage } from "@/components/cover/share-message";
import { Button } from "@/components/ui/button";
import { Fact } from "@/components/ui/fact";
import { Note } from "@/components/ui/note";
import { Section } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useFormat } from "@/hooks/format";
import { useNow } from "@/hooks/now";
import { useOfferToTeam, useShiftReach } from "@/hooks/offers";
import { sharedLink } from "@/hooks/shared-links";
import type { ShiftSummary } from "@/shared/contracts/shift-summary";
import { scheduleOf } from "@/shared/rules/schedule";
import { isHiring } from "@/shared/rules/vacancy";

/** `site` is the name that anyone may read, which for a home is only its neighbourhood. */
function ShareShift({ shift, site }: { shift: ShiftSummary; site: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [sharing, setSharing] = useState(false);
  const message = t("cover.share.shiftMessage", {
    specialty: t(`common.specialty.${shift.specialty}`),
    site,
    schedule: format.schedule(shift, shift.site.timeZone),
    payCents: shift.payCents,
    link: sharedLink("shift", shift.id),
  });
  return (
    <>
      <Button small variant="secondary" icon={Share2} label={t("cover.share.shift")} onPress={() => setSharing(true)} />
      <Sheet visible={sharing} title={t("cover.share.shift")} onClose={() => setSharing(false)}>
        <Text tone="quiet">{t("cover.share.shiftEffect")}</Text>
        <ShareMessage message={message} />
      </Sheet>
    </>
  );
}

/** For the manager: the ways to fill a shift, and who was told, who opened it and who said no. */
export function ShiftReach({ shift }: { shift: ShiftSummary }): ReactElement | null {
  const { t } = useTranslation();
  const hiring = isHiring({ ...shift, ...scheduleOf(shift) }, useNow());
  const reach = useShiftReach(shift.id).data;
  const offer = useOfferToTeam();
  if (!reach) return null;
  const { invitees, alerts, team, publicSite } = reach;
  if (!hiring && invitees.length === 0) return null;

  const offerToTeam = (): void =>
    offer.mutate(
      { params: { id: shift.id } },
      { onSuccess: ({ sent }) => showToast(t("cover.reach.offered", { count: sent })) },
    );
  return (
    <Section title={t(hiring ? "cover.reach.title" : "cover.reach.invited")}>
      {hiring && offer.error && <Note tone="error" text={offer.error.message} />}
      {hiring && team.uninvited > 0 && (
        <>
          <Button icon={Users} label={t("cover.reach.offer")} busy={offer.isPending} onPress={offerToTeam} />
          <Text variant="detail" tone="quiet" center>
            {t("cover.teamFree", { count: team.uninvited })}
          </Text>
        </>
      )}
      {hiring && team.members > 0 && team.free === 0 && <Fact icon={Users} text={t("cover.nobodyFree")} />}
      {invitees.length > 0 && <InviteeRows shift={shift} invitees={invitees} />}
      {hiring && alerts.told > 0 && (
        <Fact icon={BellRing} text={t("cover.reach.alerted", { count: alerts.told, opened: alerts.opened })} />
      )}
      {hiring && <ShareShift shift={shift} site={publicSite} />}
    </Section>
  );
}
