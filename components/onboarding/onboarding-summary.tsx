import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { credentialTitle, specialtyNames } from "@/components/credentials/wording";
import { Card } from "@/components/ui/card";
import { Note } from "@/components/ui/note";
import { Rows, type Row } from "@/components/ui/rows";
import { Section } from "@/components/ui/section";
import type { Onboarding, OnboardingStep } from "@/hooks/professional-onboarding";
import { submitCredential } from "@/shared/contracts/credentials";
import { defaultSpecialties, grantableSpecialties } from "@/shared/rules/coverage";
import { formatCpf, readCpf } from "@/shared/rules/cpf";
import { formatPhone, readPhone } from "@/shared/rules/phone";
import { formatPixKey, readPixKey } from "@/shared/rules/pix-key";

/** Values are shown as they were understood, so that a slip of the finger is seen before it is sent. */
export function OnboardingSummary({ profile, credential, edit }: Onboarding): ReactElement {
  const { t } = useTranslation();
  const { name, cpf, phone, specialties, pixKeyType, pixKey, radiusKm } = profile.getValues();
  const { document, ...typed } = credential.getValues();
  const registration = submitCredential.body.safeParse(typed).data?.registration;
  const uncovered = specialties.filter((each) => registration && !grantableSpecialties(registration).includes(each));
  const key = readPixKey(pixKeyType, pixKey).value ?? pixKey;

  const parts: [OnboardingStep, (Row | undefined)[]][] = [
    [
      "you",
      [
        { label: t("onboarding.name"), value: name },
        { label: t("onboarding.phone"), value: formatPhone(readPhone(phone).value ?? phone) },
        { label: t("onboarding.cpf"), value: formatCpf(readCpf(cpf).value ?? cpf) },
      ],
    ],
    ["specialties", [{ label: t("onboarding.specialties"), value: specialtyNames(t, specialties) }]],
    [
      "registration",
      [
        registration && { label: t("onboarding.toCheck"), value: credentialTitle(t, registration) },
        registration && {
          label: t("onboarding.willCover"),
          value: specialtyNames(t, defaultSpecialties(registration)),
        },
      ],
    ],
    [
      "document",
      document.map((file, index) => ({ label: t("onboarding.file", { number: index + 1 }), value: file.name })),
    ],
    ["pix", [{ label: t(`common.pixKeyType.${pixKeyType}`), value: formatPixKey(pixKeyType, key) }]],
    ["area", [{ label: t("onboarding.radius"), value: `${radiusKm} km` }]],
  ];

  return (
    <>
      {uncovered.length > 0 && (
        <Note tone="waiting" text={t("onboarding.uncovered", { specialties: specialtyNames(t, uncovered) })} />
      )}
      {parts.map(([step, rows]) => {
        const title = t(`onboarding.steps.${step}.title`);
        const label = t("onboarding.edit");
        return (
          <Section
            key={step}
            title={title}
            link={{ label, spokenLabel: `${label}: ${title}`, onPress: () => edit(step) }}
          >
            <Card stripe="brand">
              <Rows rows={rows} />
            </Card>
          </Section>
        );
      })}
    </>
  );
}
