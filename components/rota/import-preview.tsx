import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { hasUnreadCode, isQuestion, noAnswers, sentAnswers } from "@/components/rota/import-answers";
import { QuestionFields } from "@/components/rota/import-questions";
import { RotaList } from "@/components/rota/rota-list";
import { labelsFor, sumOver, type ShownShift } from "@/components/rota/shown-shift";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Section } from "@/components/ui/section";
import { showToast } from "@/components/ui/toast";
import { View } from "@/components/ui/view";
import { useDraft } from "@/hooks/draft";
import { useSites } from "@/hooks/organisations";
import { useImportPreview, useImportRota, type RotaSource } from "@/hooks/rota-import";
import type { PickedFile } from "@/lib/device/files/picked-file";
import type { ImportPreview } from "@/shared/contracts/rota-imports";
import { formatMoney } from "@/shared/locales/format";
import { periodOf, weeksIn } from "@/shared/rules/rota";

function shownShifts(preview: ImportPreview | undefined): ShownShift[] {
  const unstored = { status: "open" as const, offeredTo: 0, applicantsWaiting: 0, warnings: [] };
  return (
    preview?.shifts.map((shift, index) => ({
      ...shift,
      ...unstored,
      id: String(index),
      exists: shift.newSlots === 0,
    })) ?? []
  );
}

/** The file as the rota that it would make, under the questions that it leaves open. */
export function ImportPreviewScreen({ file, source }: { file: PickedFile; source: RotaSource }): ReactElement {
  const { t } = useTranslation();
  const sites = useSites();
  const unanswered = { ...noAnswers, fileName: file.name };
  const [kept, setAnswers, discardAnswers] = useDraft("rota-answers", unanswered);
  // They hold for the same file once it is corrected. Another file may be another month's.
  const answers = kept.fileName === file.name ? kept : unanswered;
  const sent = sentAnswers(answers);
  const { query, isCurrent } = useImportPreview(file, sent);
  const write = useImportRota(file);
  const preview = query.data;
  const shifts = useMemo(() => shownShifts(preview), [preview]);
  const weeks = useMemo(() => {
    const dates = [...new Set(shifts.map(({ siteDate }) => siteDate))].sort();
    return [...new Set(dates.map((date) => periodOf("week", date).from))].flatMap((sunday) => weeksIn("week", sunday));
  }, [shifts]);

  const { problems = [], problemCount = 0, warnings = [], ended = 0 } = preview ?? {};
  const faults = problems.filter((problem) => !isQuestion(problem));
  const fresh = shifts.filter(({ exists }) => !exists).length;

  function obstacle(): string | undefined {
    if (!preview) return undefined;
    if (faults.length > 0) return t("rota.import.correctFirst");
    if (problemCount > 0 || hasUnreadCode(answers, preview.questions)) return t("rota.import.answerFirst");
    return fresh === 0 ? t("rota.import.nothingNew") : undefined;
  }

  function startOver(): void {
    discardAnswers();
    source.clear();
  }

  function imported({ items }: NonNullable<typeof write.data>): void {
    startOver();
    // The middle one, since a month's file may begin with the last night of the month before.
    const date = items[Math.floor(items.length / 2)]?.siteDate;
    router.dismissTo({ pathname: "/org/rota", params: { span: "month", date, siteId: "", specialty: "" } });
    showToast(t("rota.copy.done", { count: items.length }), "success");
  }

  const labels = labelsFor(shifts, sites.items);
  const summary = [
    !labels.sites && sites.items.find(({ id }) => id === shifts[0]?.siteId)?.name,
    !labels.specialties && shifts[0] && t(`common.specialty.${shifts[0].specialty}`),
    shifts.length > 0 && t("rota.shifts", { count: shifts.length }),
    shifts.length > 0 && formatMoney(sumOver(shifts, ({ slots, payCents }) => slots * payCents)),
    shifts.length > fresh && t("rota.import.existing", { count: shifts.length - fresh }),
    ended > 0 && t("rota.import.ended", { count: ended }),
  ];
  const header = (
    <>
      <ScreenHeader back title={t("rota.import.title")} subtitle={file.name} />
      <View className="flex-row flex-wrap gap-2">
        <Button small variant="secondary" label={t("rota.import.again")} onPress={source.pick} />
        <Button small variant="link" label={t("rota.import.startOver")} onPress={startOver} />
      </View>
      {source.problem ? <Note tone="error" text={source.problem} /> : null}
      {faults.length > 0 && (
        <Note
          tone="error"
          title={t("rota.import.problems", { count: problemCount - problems.length + faults.length })}
          text={faults.map(({ message }) => message).join("\n")}
        />
      )}
      {warnings.map(({ message }) => (
        <Note key={message} tone="waiting" text={message} />
      ))}
      {preview && (
        <>
          <QuestionFields
            questions={preview.questions}
            answers={answers}
            onChange={(part) => setAnswers({ ...answers, ...part })}
          />
          <Section title={t("rota.import.preview")} subtitle={summary.filter(Boolean).join(" · ")} />
        </>
      )}
    </>
  );
  const reason = obstacle();
  const footer = preview && (
    <>
      {write.error && <Note tone="error" text={write.error.message} />}
      <Button
        label={reason ? t("rota.import.confirmNone") : t("rota.import.confirm", { count: fresh })}
        busy={write.isPending || (!isCurrent && !query.error)}
        disabled={Boolean(reason ?? query.error)}
        disabledReason={reason}
        onPress={() => write.mutate(sent, { onSuccess: imported })}
      />
    </>
  );
  const empty = { icon: CalendarDays, title: t("rota.import.emptyTitle"), text: problems[0]?.message ?? reason };
  return (
    <RotaList
      query={query}
      shifts={shifts}
      sites={sites.items}
      weeks={weeks}
      header={header}
      footer={footer}
      empty={empty}
    />
  );
}
