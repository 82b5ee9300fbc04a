import Mail from "lucide-react-native/icons/mail";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OfferRow } from "@/components/cover/offer-row";
import { TakenSummary, type Taken } from "@/components/cover/taken-summary";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ListScreen } from "@/components/ui/list-screen";
import { Note } from "@/components/ui/note";
import { Pair } from "@/components/ui/pair";
import { showToast } from "@/components/ui/toast";
import { useOnline } from "@/hooks/connection";
import { useDeclineOffers, useMarkOpened, useOffers, useTakeOffers } from "@/hooks/offers";
import { offersAtOnce, type OfferedShift } from "@/shared/contracts/offers";

const idsOf = (offers: OfferedShift[]): string[] => offers.map(({ id }) => id);

export default function OffersScreen(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const offers = useOffers();
  const [take, decline] = [useTakeOffers(), useDeclineOffers()];
  const [tickedIds, setTickedIds] = useState<string[]>();
  const [declining, setDeclining] = useState(false);
  const [taken, setTaken] = useState<Taken>();
  useMarkOpened(idsOf(offers.items));

  // Ticked once, so that an offer which arrives while she is looking is never taken unseen.
  const freeIds = idsOf(offers.items.filter(({ clash, longRunMinutes }) => !clash && !longRunMinutes));
  if (!tickedIds && offers.data && !offers.isFetching) setTickedIds(freeIds);
  const chosen = offers.items.filter(({ id }) => tickedIds?.includes(id)).slice(0, offersAtOnce);
  const chosenIds = idsOf(chosen);
  const totalCents = chosen.reduce((sum, { payCents }) => sum + payCents, 0);
  const allHers = offers.items.every(({ invitation }) => invitation === "pre_confirmed");

  const toggle = (id: string): void =>
    setTickedIds(chosenIds.includes(id) ? chosenIds.filter((other) => other !== id) : [...chosenIds, id]);

  function takeChosen(): void {
    const shifts = chosen.map(({ id, version }) => ({ id, version }));
    take.mutate({ body: { shifts } }, { onSuccess: ({ items }) => setTaken({ asked: chosen, outcomes: items }) });
  }

  function declineChosen(): void {
    const onSuccess = (): void => {
      setDeclining(false);
      showToast(t("cover.offers.declined"));
    };
    decline.mutate({ body: { shiftIds: chosenIds } }, { onSuccess });
  }

  const choices = (
    <Pair>
      <Button
        small
        variant="secondary"
        className="grow"
        label={t(chosen.length > 0 ? "cover.offers.untickAll" : "cover.offers.tickAll")}
        onPress={() => setTickedIds(chosen.length > 0 ? [] : idsOf(offers.items))}
      />
      <Button
        small
        variant="objection"
        className="grow"
        label={t("cover.offers.declineTicked")}
        disabled={chosen.length === 0 || !online}
        onPress={() => setDeclining(true)}
      />
    </Pair>
  );
  const footer = (
    <>
      {take.error && <Note tone="error" text={take.error.message} />}
      <Button
        label={
          chosen.length > 0 ? t("cover.offers.take", { count: chosen.length, totalCents }) : t("cover.offers.tickSome")
        }
        busy={take.isPending}
        disabled={chosen.length === 0 || !online}
        disabledReason={online ? undefined : t("cover.offers.offline")}
        onPress={takeChosen}
      />
    </>
  );
  const any = offers.items.length > 0;
  return (
    <>
      <ListScreen<OfferedShift>
        back
        title={t("cover.offers.title")}
        subtitle={any ? t(allHers ? "cover.offers.allYours" : "cover.offers.mixed") : undefined}
        header={any && choices}
        footer={any && footer}
        query={offers}
        renderItem={(offer) => (
          <OfferRow offer={offer} chosen={chosenIds.includes(offer.id)} onToggle={() => toggle(offer.id)} />
        )}
        empty={{ icon: Mail, title: t("cover.offers.emptyTitle"), text: t("cover.offers.emptyText") }}
      />
      <ConfirmSheet
        destructive
        visible={declining}
        title={t("cover.offers.declineTitle", { count: chosen.length })}
        text={t("cover.offers.declineText")}
        confirmLabel={t("cover.offers.decline")}
        busy={decline.isPending}
        error={decline.error?.message}
        onConfirm={declineChosen}
        onClose={() => setDeclining(false)}
      />
      {taken && <TakenSummary {...taken} onClose={() => setTaken(undefined)} />}
    </>
  );
}
