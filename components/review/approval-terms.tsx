import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { specialtyNames } from "@/components/credentials/wording";
import { Button } from "@/components/ui/button";
import { CheckboxRows } from "@/components/ui/choice-rows";
import { DateField } from "@/components/ui/date-field";
import { Note } from "@/components/ui/note";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import type { Credential } from "@/shared/contracts/credentials";
import { grantableSpecialties, requiredCouncil } from "@/shared/rules/coverage";
import { longestValidityYears, yearsAfter } from "@/shared/rules/credential-validity";
import type { Specialty } from "@/shared/rules/vocabulary";

export interface Terms {
  specialties: Specialty[];
  validUntil: string;
  source: string;
}

interface Props {
  credential: Credential;
  today: string;
  terms: Terms;
  onChange: (terms: Terms) => void;
}

/** What an approval will grant. The defaults suit most cases, so the fields stay out of the way. */
export function ApprovalTerms({ credential, today, terms, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const optional = grantableSpecialties(credential).filter((each) => requiredCouncil[each] !== "NONE");
  return (
    <>
      <Note
        title={terms.validUntil ? t("review.grantsUntil", { validUntil: terms.validUntil }) : t("review.needsDate")}
        text={specialtyNames(t, terms.specialties)}
        action={{ label: t("review.changeTerms"), onPress: () => setOpen(true) }}
      />
      <Sheet
        visible={open}
        title={t("review.terms")}
        onClose={close}
        footer={<Button label={t("review.done")} onPress={close} />}
      >
        <DateField
          label={t("credentials.validUntil")}
          hint={t("review.validUntilHint")}
          min={today}
          max={yearsAfter(today, longestValidityYears)}
          value={terms.validUntil}
          onChange={(validUntil) => onChange({ ...terms, validUntil })}
        />
        {optional.length > 0 && (
          <CheckboxRows
            label={t("onboarding.specialties")}
            hint={t("review.alwaysCovered")}
            options={optional.map((value) => ({ value, label: t(`common.specialty.${value}`) }))}
            value={terms.specialties}
            onChange={(specialties) => onChange({ ...terms, specialties })}
          />
        )}
        {!credential.identityOnly && (
          <TextField
            label={t("review.source")}
            maxLength={200}
            autoCapitalize="none"
            value={terms.source}
            onChangeText={(source) => onChange({ ...terms, source })}
          />
        )}
      </Sheet>
    </>
  );
}
