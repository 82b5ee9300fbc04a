import { Children, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TypedAnswers } from "@/components/rota/import-answers";
import { useToday } from "@/components/rota/use-rota-view";
import { Chip } from "@/components/ui/chip";
import { Section } from "@/components/ui/section";
import { Select } from "@/components/ui/select";
import { SwitchRow } from "@/components/ui/switch-row";
import { TextField, type TextFieldProps } from "@/components/ui/text-field";
import { useIsWide } from "@/components/ui/use-is-wide";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/format";
import { useSites } from "@/hooks/organisations";
import { useWholeTeam } from "@/hooks/rota";
import { refusalMessage } from "@/lib/i18n/language";
import type { ImportQuestions } from "@/shared/contracts/rota-imports";
import { monthsAfter } from "@/shared/rules/months";
import type { Reading } from "@/shared/rules/refusal";
import { readPay } from "@/shared/rules/shift-terms";
import { readHours, shortHours } from "@/shared/rules/typed-hours";
import { specialties } from "@/shared/rules/vocabulary";

interface Props {
  questions: ImportQuestions;
  answers: TypedAnswers;
  onChange: (part: Partial<TypedAnswers>) => void;
}

/** Three to a row on a desk. */
function Fields({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle?: string;
  children: ReactNode;
}): ReactElement | null {
  const isWide = useIsWide();
  const fields = Children.map(
    children,
    (field) => field && <View className={isWide ? "w-1/3 px-1.5" : "w-full px-1.5"}>{field}</View>,
  );
  if (Children.toArray(children).length === 0) return null;
  return (
    <Section title={title} subtitle={subtitle}>
      <View className="-mx-1.5 flex-row flex-wrap gap-y-3">{fields}</View>
    </Section>
  );
}

/** Says what is wrong with its text once the typing is over. */
function ReadField({
  read,
  value,
  ...field
}: TextFieldProps & { value: string; read: (text: string) => Reading<unknown> }): ReactElement {
  const [typing, setTyping] = useState(false);
  const refusal = value && !typing ? read(value).refusal : undefined;
  return (
    <TextField
      {...field}
      value={value}
      error={refusal && refusalMessage(refusal)}
      onFocus={() => setTyping(true)}
      onBlur={() => setTyping(false)}
    />
  );
}

function TermFields({ questions, answers, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = useToday().slice(0, 7);
  const { asks, sheets, pays } = questions;
  const month = answers.month ?? questions.month;
  const months = new Set([
    month ?? thisMonth,
    ...Array.from({ length: 13 }, (_, count) => monthsAfter(thisMonth, count - 1)),
  ]);
  const siteOptions = useSites().items.map(({ id, name, address }) => ({
    value: id,
    label: name,
    description: address,
  }));
  const specialtyOptions = specialties.map((value) => ({ value, label: t(`common.specialty.${value}`) }));
  const money = { read: readPay, prefix: "R$", inputMode: "decimal" } as const;
  return (
    <Fields title={t("rota.import.questions")}>
      {sheets.length > 0 && (
        <Select
          label={t("rota.import.sheet")}
          options={sheets.map((name) => ({ value: name, label: name }))}
          value={answers.sheet}
          onChange={(sheet) => onChange({ sheet, month: undefined })}
        />
      )}
      {asks.includes("month") && (
        <Select
          label={t("rota.import.month")}
          options={[...months].sort().map((value) => ({ value, label: format.month(value) }))}
          value={month}
          onChange={(chosen) => onChange({ month: chosen })}
        />
      )}
      {asks.includes("site") && (
        <Select
          label={t("shifts.editor.site")}
          options={siteOptions}
          value={siteOptions.length === 1 ? siteOptions[0]?.value : answers.siteId}
          onChange={(siteId) => onChange({ siteId })}
        />
      )}
      {questions.sites.map((text) => (
        <Select
          key={text}
          label={t("rota.import.siteFor", { replace: { text } })}
          options={siteOptions}
          value={answers.sites[text]}
          onChange={(siteId) => onChange({ sites: { ...answers.sites, [text]: siteId } })}
        />
      ))}
      {asks.includes("specialty") && (
        <Select
          label={t("shifts.editor.specialty")}
          options={specialtyOptions}
          value={answers.specialty}
          onChange={(specialty) => onChange({ specialty })}
        />
      )}
      {questions.specialties.map((text) => (
        <Select
          key={text}
          label={t("rota.import.specialtyFor", { replace: { text } })}
          options={specialtyOptions}
          value={answers.specialties[text]}
          onChange={(specialty) => onChange({ specialties: { ...answers.specialties, [text]: specialty } })}
        />
      ))}
      {pays.length > 0 && !answers.payByKind && (
        <ReadField
          {...money}
          label={t("shifts.editor.pay")}
          value={answers.pay}
          onChangeText={(pay) => onChange({ pay })}
        />
      )}
      {(pays.length > 1 || answers.payByKind) && (
        <SwitchRow
          label={t("rota.import.payByKind")}
          value={answers.payByKind}
          onChange={(payByKind) => onChange({ payByKind })}
        />
      )}
      {answers.payByKind &&
        pays.map(({ key, specialty, hours }) => (
          <ReadField
            {...money}
            key={key}
            label={[
              t("rota.export.columns.pay"),
              hours && shortHours(hours),
              specialty && t(`common.specialty.${specialty}`),
            ]
              .filter(Boolean)
              .join(" · ")}
            value={answers.pays[key] ?? ""}
            onChangeText={(text) => onChange({ pays: { ...answers.pays, [key]: text } })}
          />
        ))}
      {asks.includes("dateFromAbove") && (
        <SwitchRow
          label={t("rota.import.dateFromAbove")}
          value={answers.dateFromAbove}
          onChange={(dateFromAbove) => onChange({ dateFromAbove })}
        />
      )}
    </Fields>
  );
}

function CodeFields({ questions, answers: { codes }, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Fields title={t("rota.import.codes")} subtitle={t("rota.import.remembered")}>
      {questions.codes.map(({ code, hours }) => {
        const meaning = code in codes ? codes[code] : hours;
        const set = (next: string | null): void => onChange({ codes: { ...codes, [code]: next } });
        return (
          <View key={code} role="group" aria-label={code} className="flex-row flex-wrap items-end gap-2">
            <View className="min-w-32 flex-1">
              <ReadField
                read={readHours}
                label={t("rota.import.code", { replace: { code } })}
                placeholder={meaning === null ? undefined : t("rota.import.codeExample")}
                autoCapitalize="none"
                autoCorrect={false}
                value={meaning ?? ""}
                onChangeText={set}
              />
            </View>
            <Chip
              label={t("rota.import.dayOff")}
              chosen={meaning === null}
              onPress={() => set(meaning === null ? "" : null)}
            />
          </View>
        );
      })}
    </Fields>
  );
}

function NameFields({ questions, answers: { names }, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const members = useWholeTeam().items.map(({ id, name, phone }) => ({
    value: id,
    label: name ?? t("common.deletedPerson"),
    description: phone ?? undefined,
  }));
  return (
    <Fields title={t("rota.import.names")} subtitle={t("rota.import.namesHint")}>
      {questions.names.map(({ name, slots: count }) => (
        <Select
          key={name}
          label={`${name} (${t("rota.shifts", { count })})`}
          options={[{ value: "", label: t("rota.import.leaveFree") }, ...members]}
          value={names[name] ?? ""}
          onChange={(id) => onChange({ names: { ...names, [name]: id || null } })}
        />
      ))}
    </Fields>
  );
}

export function QuestionFields(props: Props): ReactElement {
  return (
    <>
      <TermFields {...props} />
      <CodeFields {...props} />
      <NameFields {...props} />
    </>
  );
}
