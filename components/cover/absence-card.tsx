import { router } from "expo-router";
import Calendar from "lucide-react-native/icons/calendar";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ContactButtons } from "@/components/cover/contact-buttons";
import { ReleaseSheet } from "@/components/cover/release-sheet";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Fact } from "@/components/ui/fact";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useOnline } from "@/hooks/connection";
import { useAbsences, useRelease } from "@/hooks/cover";
import { useFormat } from "@/hooks/format";
import { useShiftReach } from "@/hooks/offers";
import type { Allocation } from "@/shared/contracts/allocations";

interface Props {
  allocation: Allocation;
  onReleased?: () => void;
}

/** A professional's "I can't come", with the one tap that answers it. */
export function AbsenceCard({ allocation, onReleased }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const release = useRelease();
  const [choosing, setChoosing] = useState(false);
  const { id, shift, professional, absence } = allocation;
  const team = useShiftReach(shift.id).data?.team;
  if (!absence) return null;
  const name = professional.name ?? t("common.deletedPerson");
  const { timeZone } = shift.site;
  const offerToTeam = team?.free !== 0;

  function answer(): void {
    const body = { reason: t("cover.absence.releaseReason"), offerToTeam, answersAbsence: true };
    const onSuccess = (): void => {
      showToast(t(offerToTeam ? "cover.release.doneAndOffered" : "cover.release.done", { name }));
      onReleased?.();
    };
    // If she has taken her notice back, this card is gone by the time the refusal comes.
    release.mutate({ params: { id }, body }, { onSuccess, onError: (error) => showToast(error.message, "error") });
  }

  return (
    <Card stripe="bad" testID="absence">
      <CardHeading
        title={t("cover.absence.title", { name })}
        subtitle={`${t(`common.specialty.${shift.specialty}`)} · ${shift.site.name}`}
      />
      <Fact icon={Calendar} tone="ink" text={format.schedule(shift, timeZone)} />
      <Fact
        icon={MessageSquareText}
        text={t("cover.absence.said", { reason: absence.reason, moment: format.moment(absence.at, timeZone) })}
      />
      <Button
        className="mt-1"
        label={t(offerToTeam ? "cover.release.andOffer" : "cover.release.action")}
        busy={release.isPending}
        disabled={!online}
        onPress={answer}
      />
      {team && (
        <Text variant="detail" tone="quiet" center>
          {team.free > 0 ? t("cover.teamFree", { count: team.free }) : t("cover.nobodyFree")}
        </Text>
      )}
      <ContactButtons {...professional} />
      <Button
        small
        variant="link"
        className="-mb-2"
        label={t("cover.absence.more")}
        onPress={() => setChoosing(true)}
      />
      {choosing && <ReleaseSheet allocationId={id} name={name} onClose={() => setChoosing(false)} />}
    </Card>
  );
}

/** Every notice that waits for a manager, for the top of a screen. Answering one leads to its shift. */
export function Absences(): ReactElement {
  return (
    <>
      {useAbsences().items.map((allocation) => (
        <AbsenceCard
          key={allocation.id}
          allocation={allocation}
          onReleased={() => router.push(`/org/shifts/${allocation.shiftId}`)}
        />
      ))}
    </>
  );
}
