import Send from "lucide-react-native/icons/send";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ShiftChoices } from "@/components/notifications/shift-choices";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Sheet } from "@/components/ui/sheet";
import { showToast } from "@/components/ui/toast";
import { useInvite } from "@/hooks/professional-search";
import type { FoundProfessional } from "@/shared/contracts/professional-search";

/** Invites to the given shift at once. Without one, it asks which. */
export function InviteButton({
  professional,
  shiftId,
}: {
  professional: FoundProfessional;
  shiftId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const invite = useInvite();
  const [choosing, setChoosing] = useState(false);
  const { name } = professional;
  const failure = invite.error && <Note tone="error" text={invite.error.message} />;

  function inviteTo(id: string): void {
    invite.mutate(
      { params: { id }, body: { professionalId: professional.id } },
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
        label={t("alerts.invite")}
        spokenLabel={t("alerts.inviteNamed", { name })}
        busy={invite.isPending}
        onPress={() => (shiftId ? inviteTo(shiftId) : setChoosing(true))}
      />
      <Sheet visible={choosing} title={t("alerts.chooseShift", { name })} onClose={() => setChoosing(false)}>
        {failure}
        <ShiftChoices specialties={professional.specialties} onChoose={inviteTo} onLeave={() => setChoosing(false)} />
      </Sheet>
    </>
  );
}
