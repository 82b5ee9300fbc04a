import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { credentialTitle } from "@/components/credentials/wording";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { DeskRow } from "@/components/ui/desk-row";
import { useIsWide } from "@/components/ui/use-is-wide";
import type { QueuedCredential } from "@/shared/contracts/credential-review";

interface Props {
  credential: QueuedCredential;
  now: Date;
  chosen: boolean;
  onPress: () => void;
}

export function QueueCard({ credential, now, chosen, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const minutes = Math.max(0, Math.floor((now.getTime() - Date.parse(credential.submittedAt)) / 60_000));
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  const underADay = hours > 0 ? `${hours} h` : `${minutes} min`;
  const waited = days > 0 ? t("review.days", { count: days }) : underADay;

  const { name } = credential.professional;
  const title = credentialTitle(t, credential);
  const aside = <Badge icon={Clock} tone={days > 0 ? "waiting" : "neutral"} label={t("review.waited", { waited })} />;

  if (isWide) return <DeskRow title={name} description={title} aside={aside} chosen={chosen} onPress={onPress} />;
  return (
    <Card onPress={onPress}>
      <CardHeading title={name} subtitle={title} aside={aside} />
    </Card>
  );
}
