import { router } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { specialtyNames } from "@/components/credentials/wording";
import { Note } from "@/components/ui/note";
import type { ReviewWarning } from "@/shared/contracts/credential-review";

export function CaseWarning({ warning }: { warning: ReviewWarning }): ReactElement {
  const { t } = useTranslation();
  const { kind, accounts = [], reasons = [], specialties = [] } = warning;
  const [first] = accounts;
  const detail = [...accounts.map(({ name }) => name), ...reasons, specialtyNames(t, specialties)]
    .filter(Boolean)
    .join("; ");
  return (
    <Note
      tone={first || kind === "suspended_cpf" ? "error" : "waiting"}
      icon={TriangleAlert}
      title={t(`review.warning.${kind}.title`)}
      text={t(`review.warning.${kind}.text`, { detail })}
      action={
        first && {
          label: t("review.openAccount", { name: first.name }),
          onPress: () => router.push(`/review/professionals/${first.id}`),
        }
      }
    />
  );
}
