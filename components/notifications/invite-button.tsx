import Send from "lucide-react-native/icons/send";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ShiftChoices } from "@/components/notifications/shift-choices";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useInvite } from "@/hooks/professional-search";
import type { FoundProfessional } from "@/shared/contracts/professional-search";

interface Props {
  professional: Pick<FoundProfessional, "id" | "name" | "specialties">;
  shiftId?: string;
  preConfirmed: boolean;
}

/** Invites to the given shift at once. Without one, it asks which. */
export function InviteButton({ professional, shiftId, preConfirmed }: Props): ReactElement {
  const { t } = useTranslation();
  const invite = useInvite();
  const [choosing, setChoosing] = useState(false);
  const { name } = professional;
  const failure = invite.error && <Note tone="error" text={invite.error.message} />;

  function inviteTo(id: string): void {
    invite.mutate(
      { params: { id }, body: { professionalId: professional.id, preConfirmed } },
      {
        onSuccess({ outcome }) {
          setChoosing(false);
          showToast(t(`alerts.outcome.${outcome}`, { name }));
        },
      },
    );
  }

  return (
    <>
      {!choosing && failure}
      <Button
        variant="secondary"
        small
        icon={Send}
        label={t(preConfirmed ? "alerts.offer" : "alerts.invite")}
        spokenLabel={t(preConfirmed ? "alerts.offerNamed" : "alerts.inviteNamed", { name })}
        busy={invite.isPending}
        onPress={() => (shiftId ? inviteTo(shiftId) : setChoosing(true))}
      />
      <Sheet visible={choosing} title={t("alerts.chooseShift", { name })} onClose={() => setChoosing(false)}>
        {preConfirmed && <Text tone="quiet">{t("alerts.preConfirmHint")}</Text>}
        {failure}
        <ShiftChoices specialties={professional.specialties} onChoose={inviteTo} onLeave={() => setChoosing(false)} />
      </Sheet>
    </>
  );
}
