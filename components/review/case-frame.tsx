import { router } from "expo-router";
import SkipForward from "lucide-react-native/icons/skip-forward";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CredentialHistory } from "@/components/credentials/credential-history";
import { credentialTitle } from "@/components/credentials/wording";
import { IconButton } from "@/components/ui/icon-button";
import { LinkRow, LinkRows } from "@/components/ui/link-row";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import type { ReviewCase } from "@/shared/contracts/credential-review";

export interface CaseProps {
  record: ReviewCase;
  back?: boolean;
  shortcuts?: boolean;
  onNext?: () => void;
  onDecided?: () => void;
}

export function CaseFrame({
  record,
  back,
  onNext,
  footer,
  children,
}: CaseProps & { footer: ReactNode; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { professional } = record;
  return (
    <Screen
      wide
      back={back || undefined}
      title={professional.name}
      subtitle={credentialTitle(t, record)}
      actions={
        onNext &&
        record.status === "pending" && <IconButton icon={SkipForward} label={t("review.next")} onPress={onNext} />
      }
      footer={footer}
    >
      {professional.suspendedAt && <Note tone="error" text={t("refusals.professional_suspended")} />}
      {children}
      <Section title={t("credentials.history")}>
        <CredentialHistory acts={record.history} />
      </Section>
      <LinkRows>
        <LinkRow
          icon={UserRound}
          label={t("review.wholeAccount")}
          description={professional.email}
          onPress={() => router.push(`/review/professionals/${professional.id}`)}
        />
      </LinkRows>
    </Screen>
  );
}
