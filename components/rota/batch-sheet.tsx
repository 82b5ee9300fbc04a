import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SiteKindQuestion } from "@/components/organisations/site-kind-question";
import { OutcomeSheet } from "@/components/rota/outcome-sheet";
import { labelsFor, sumOver, takenIn, wordsFor, type ShownShift } from "@/components/rota/shown-shift";
import { CancelSheet } from "@/components/shifts/cancel-sheet";
import { RadioRows } from "@/components/ui/choice-rows";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Loaded } from "@/components/ui/loaded";
import { Note } from "@/components/ui/note";
import { Sheet } from "@/components/ui/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { useFormat } from "@/hooks/format";
import { useNow } from "@/hooks/now";
import { useSites } from "@/hooks/organisations";
import { useActOnMany, useWholeTeam, type ManyAction } from "@/hooks/rota";
import { isShortNotice, isUnderWay, scheduleOf } from "@/shared/rules/schedule";

export interface Batch {
  action: "publish" | "offer" | "cancel";
  shifts: ShownShift[];
}

interface QuestionProps {
  shifts: ShownShift[];
  act: (what: ManyAction) => void;
  busy: boolean;
  error?: string;
  onClose: () => void;
}

function PublishQuestion({ shifts, act, ...sheet }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const sites = useSites();
  const [includeStarted, setIncludeStarted] = useState(false);
  const title = t("rota.publish.title", { count: shifts.length });
  const unanswered = sites.items.find((site) => site.kindUnanswered && shifts.some(({ siteId }) => siteId === site.id));
  if (unanswered || !sites.data) {
    return (
      <Sheet visible title={title} onClose={sheet.onClose}>
        <Loaded query={sites}>{() => unanswered && <SiteKindQuestion site={unanswered} />}</Loaded>
      </Sheet>
    );
  }
  const named = new Set(shifts.flatMap(({ people }) => people.map(({ id }) => id))).size;
  const started = shifts.filter((shift) => isUnderWay(scheduleOf(shift), now)).length;
  return (
    <ConfirmSheet
      {...sheet}
      visible
      title={title}
      text={t("rota.publish.text", { totalCents: sumOver(shifts, ({ payCents, slots }) => payCents * slots) })}
      confirmLabel={t("shifts.editor.publish", { count: shifts.length })}
      onConfirm={() => act({ action: "publish", includeStarted })}
    >
      {named > 0 && <Note tone="reassurance" text={t("rota.publish.named", { count: named })} />}
      {started > 0 && (
        <SwitchRow
          label={t("rota.publish.started", { count: started })}
          hint={t("rota.publish.startedHint")}
          value={includeStarted}
          onChange={setIncludeStarted}
        />
      )}
    </ConfirmSheet>
  );
}

function OfferQuestion({ shifts, act, ...sheet }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const team = useWholeTeam();
  const [to, setTo] = useState("");
  const members = team.items.map(({ id, name, specialties }) => ({
    value: id,
    label: name ?? t("common.deletedPerson"),
    description: specialties.map((specialty) => t(`common.specialty.${specialty}`)).join(", "),
  }));

  function openTeam(): void {
    sheet.onClose();
    router.push("/org/team");
  }

  return (
    <ConfirmSheet
      {...sheet}
      visible
      title={t("rota.offer.title", { count: shifts.length })}
      text={t("rota.offer.text")}
      confirmLabel={t("rota.offer.send")}
      onConfirm={() => act({ action: "offer", professionalId: to || undefined })}
    >
      <Loaded query={team} skeletons={1}>
        {() =>
          members.length === 0 ? (
            <Note text={t("rota.offer.noTeam")} action={{ label: t("rota.offer.openTeam"), onPress: openTeam }} />
          ) : (
            <RadioRows
              label={t("rota.offer.to")}
              options={[{ value: "", label: t("rota.offer.team") }, ...members]}
              value={to}
              onChange={setTo}
            />
          )
        }
      </Loaded>
    </ConfirmSheet>
  );
}

function CancelQuestion({ shifts, act, ...sheet }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <CancelSheet
      {...sheet}
      title={t("rota.cancel.title", { count: shifts.length })}
      text={t("rota.cancel.text")}
      confirmLabel={t("rota.cancel.confirm", { count: shifts.length })}
      offersExtra={shifts.some(
        (shift) => takenIn(shift) > 0 && shift.status !== "completed" && isShortNotice(scheduleOf(shift), now),
      )}
      send={(terms) => act({ action: "cancel", ...terms })}
    />
  );
}

const questions = { publish: PublishQuestion, offer: OfferQuestion, cancel: CancelQuestion };

/** Asks before acting on many shifts, and then says what came of it. */
export function BatchSheet({
  batch: { action, shifts },
  onClose,
}: {
  batch: Batch;
  onClose: (acted: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useActOnMany();
  const labels = labelsFor(shifts, useSites().items);

  function describe(id: string): string {
    const shift = shifts.find((one) => one.id === id);
    if (!shift) return "";
    const { heading, site } = wordsFor(shift, labels, t);
    return [format.day(shift.siteDate, "UTC"), heading, site].filter(Boolean).join(" · ");
  }

  if (write.data)
    return <OutcomeSheet action={action} outcome={write.data} describe={describe} onClose={() => onClose(true)} />;
  const Question = questions[action];
  return (
    <Question
      shifts={shifts}
      act={(what) => write.mutate({ ...what, ids: shifts.map(({ id }) => id) })}
      busy={write.isPending}
      error={write.error?.message}
      onClose={() => onClose(false)}
    />
  );
}
