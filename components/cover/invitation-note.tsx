import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/ui/note";
import { showToast } from "@/components/ui/toast";
import { useNow } from "@/hooks/now";
import { useDeclineOffers, useMarkOpened, useOffers } from "@/hooks/offers";
import type { ShiftSummary } from "@/shared/contracts/shift-summary";
import { isUrgent, scheduleOf } from "@/shared/rules/schedule";

/** On a professional's shift screen: her invitation and the way to say no. It also lets the manager see that she looked. */
export function InvitationNote({ shift }: { shift: ShiftSummary }): ReactElement | null {
  const { t } = useTranslation();
  const decline = useDeclineOffers();
  const invited = useOffers().items.some(({ id }) => id === shift.id);
  const urgent = isUrgent({ ...shift, ...scheduleOf(shift) }, useNow());
  useMarkOpened(invited || urgent ? [shift.id] : []);
  if (!invited) return null;

  const sayNo = (): void =>
    decline.mutate(
      { body: { shiftIds: [shift.id] } },
      {
        onSuccess: () => showToast(t("cover.offers.declined")),
        onError: (error) => showToast(error.message, "error"),
      },
    );
  return (
    <Note
      tone="reassurance"
      icon={Mail}
      text={t("cover.offers.invitedBy", { organisation: shift.organisation.legalName })}
      action={{ label: t("cover.offers.decline"), busy: decline.isPending, onPress: sayNo }}
    />
  );
}
