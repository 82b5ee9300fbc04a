import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SiteKindQuestion } from "@/components/organisations/site-kind-question";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Sheet } from "@/components/ui/sheet";
import { useNow } from "@/hooks/now";
import type { Site } from "@/shared/contracts/organisations";
import { amountCents, minutesBetween } from "@/shared/rules/pay";
import { isUnderWay, scheduledMinutes, type Schedule } from "@/shared/rules/schedule";

/**
 * Puts two questions before `publish`: whether an old site is a patient's home, since publishing would show its
 * address, and whether a shift that has started is really wanted. Draw `question`, and call `ask` from the button.
 */
export function usePublishGate(
  site: Site | undefined,
  terms: (Schedule & { payCents: number }) | undefined,
  publish: () => void,
): { ask: () => void; question: ReactElement | null } {
  const { t } = useTranslation();
  const now = useNow();
  const [asking, setAsking] = useState(false);
  const underWay = terms && isUnderWay(terms, now) ? terms : undefined;
  const close = (): void => setAsking(false);

  function confirm(): void {
    close();
    publish();
  }

  function question(): ReactElement {
    if (site?.kindUnanswered) {
      return (
        <Sheet visible title={t("shifts.editor.kindTitle")} onClose={close}>
          <SiteKindQuestion site={site} />
        </Sheet>
      );
    }
    const sheet = { visible: true, onConfirm: confirm, onClose: close };
    if (!underWay) {
      return (
        <ConfirmSheet
          {...sheet}
          title={t("shifts.editor.readyTitle")}
          confirmLabel={t("shifts.editor.publish", { count: 1 })}
        />
      );
    }
    const { payCents, endsAt } = underWay;
    const minutes = minutesBetween(now, endsAt);
    const left = { minutes, payCents, amountCents: amountCents(payCents, minutes, scheduledMinutes(underWay)) };
    return (
      <ConfirmSheet
        {...sheet}
        title={t("shifts.editor.underWayTitle")}
        text={t("shifts.editor.underWayText", left)}
        confirmLabel={t("shifts.editor.publishAnyway")}
      />
    );
  }

  return {
    ask: () => (terms && (site?.kindUnanswered || underWay) ? setAsking(true) : publish()),
    question: asking ? question() : null,
  };
}
