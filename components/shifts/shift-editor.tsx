import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { EditorFooter } from "@/components/shifts/editor-footer";
import { editorSchema, furtherDates, typedTerms, type EditorValues } from "@/components/shifts/editor-values";
import { NewerVersion } from "@/components/shifts/newer-version";
import { OfferFields } from "@/components/shifts/offer-fields";
import { PlaceFields } from "@/components/shifts/place-fields";
import { usePublishGate } from "@/components/shifts/publish-gate";
import { RepeatFields } from "@/components/shifts/repeat-fields";
import { ScheduleFields } from "@/components/shifts/schedule-fields";
import { ShiftFacts } from "@/components/shifts/shift-facts";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { showToast } from "@/components/ui/toast";
import { useContractForm } from "@/hooks/contract-form";
import { useCreateSeries, useUpdateShift } from "@/hooks/shifts";
import type { Site } from "@/shared/contracts/organisations";
import type { Shift, ShiftTerms } from "@/shared/contracts/shifts";
import { scheduleOf } from "@/shared/rules/schedule";
import { withdrawsApplicants } from "@/shared/rules/shift-edit";

interface Props {
  title: string;
  sites: Site[];
  initial: EditorValues;
  /** Under this name, what is typed survives leaving the screen. */
  draftName: string;
  /** Absent for a new shift. */
  edited?: Shift;
}

export function ShiftEditor({ title, sites, initial, draftName, edited }: Props): ReactElement {
  const { t } = useTranslation();
  const create = useCreateSeries();
  const update = useUpdateShift();
  const form = useContractForm(editorSchema, { defaultValues: initial, draft: draftName });
  const [postponed, setPostponed] = useState(false);
  const values = useWatch({ control: form.control }) as EditorValues;
  const site = sites.find(({ id }) => id === values.siteId);
  const timeZone = site?.timeZone;
  const terms = timeZone ? typedTerms(values, timeZone, edited) : undefined;
  const isPublished = edited !== undefined && edited.status !== "draft";
  const alsoOn = isPublished ? [] : furtherDates(values);
  const isFrozen = edited !== undefined && edited.taken > 0;
  const isStale = edited !== undefined && edited.version !== values.version && !update.isPending && !update.isSuccess;
  const withdraws = edited && terms && withdrawsApplicants({ ...edited, ...scheduleOf(edited) }, terms);
  const isTouched = Object.entries(initial).some(
    ([name, value]) => `${values[name as keyof EditorValues]}` !== `${value}`,
  );

  async function send({ startsAt, endsAt, ...rest }: ShiftTerms, publish: boolean): Promise<void> {
    const body = { ...rest, startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString(), publish, alsoOn };
    const done = t(publish ? "shifts.editor.published" : "shifts.editor.draftSaved", { count: alsoOn.length + 1 });
    const first = edited
      ? await update.mutateAsync({ params: { id: edited.id }, body: { ...body, version: values.version } })
      : (await create.mutateAsync({ body })).items[0];
    if (first && alsoOn.length === 0) router[edited ? "dismissTo" : "replace"](`/org/shifts/${first.id}`);
    else router.dismissTo({ pathname: "/org/dashboard", params: { show: publish ? "open" : "draft" } });
    showToast(isPublished ? t("shifts.editor.saved") : done, "success");
  }

  function save(publish: boolean): void {
    setPostponed(false);
    // A restored form may name a site that has since been archived.
    if (!site) form.setValue("siteId", "");
    if (!isStale) form.submit(async () => terms && send(terms, publish))();
  }

  const gate = usePublishGate(site, terms, () => save(true));

  function keepMine(): void {
    form.setValue("version", initial.version);
    form.clearErrors();
  }

  function startOver(): void {
    form.reset(initial);
    form.discardDraft();
  }

  const footer = (
    <EditorFooter
      form={form}
      isPublished={isPublished}
      shiftCount={alsoOn.length + 1}
      withdrawn={withdraws ? (edited.applicantsWaiting ?? 0) : 0}
      onSave={(publish) => (publish ? gate.ask() : save(false))}
    />
  );
  return (
    <Screen back title={title} footer={footer}>
      {isFrozen ? (
        <>
          <Card>
            <CardHeading title={t(`common.specialty.${edited.specialty}`)} />
            <ShiftFacts shift={edited} />
          </Card>
          <Note title={t("shifts.editor.frozenTitle")} text={t("shifts.editor.frozenText")} />
        </>
      ) : (
        <>
          <PlaceFields form={form} sites={sites} />
          <ScheduleFields form={form} values={values} timeZone={timeZone} />
        </>
      )}
      {!isPublished && <RepeatFields form={form} values={values} />}
      <OfferFields form={form} values={values} timeZone={timeZone} payFixed={edited?.started} />
      {isTouched && <Button label={t("shifts.editor.discard")} variant="link" onPress={startOver} />}
      {isStale && !postponed && (
        <NewerVersion shift={edited} onLoad={startOver} onKeepMine={keepMine} onClose={() => setPostponed(true)} />
      )}
      {gate.question}
    </Screen>
  );
}
