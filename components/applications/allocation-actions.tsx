import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Pair } from "@/components/ui/pair";
import { ReasonBox } from "@/components/ui/reason-box";
import { showToast } from "@/components/ui/toast";
import { useRelease } from "@/hooks/applications";
import { useOnline } from "@/hooks/connection";
import { canRelease } from "@/shared/rules/vacancy";
import type { AllocationStatus } from "@/shared/rules/vocabulary";

interface Props {
  allocation: { id: string; status: AllocationStatus };
  name: string;
}

export function AllocationActions({ allocation, name }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const release = useRelease();
  const [asking, setAsking] = useState(false);
  const releasable = canRelease(allocation);
  const onSuccess = (): void => showToast(t("applications.released"), "success");

  if (asking && releasable) {
    return (
      <ReasonBox
        label={t("applications.releaseReason")}
        hint={t("applications.releaseHint")}
        sendLabel={t("applications.release")}
        busy={release.isPending}
        error={release.error?.message}
        onSend={(reason) => release.mutate({ params: { id: allocation.id }, body: { reason } }, { onSuccess })}
        onCancel={() => setAsking(false)}
      />
    );
  }
  return (
    <Pair>
      {releasable && (
        <Button
          label={t("applications.release")}
          spokenLabel={t("applications.releaseName", { name })}
          variant="objection"
          small
          className="grow"
          disabled={!online}
          onPress={() => setAsking(true)}
        />
      )}
      <Button
        label={t("applications.allocation")}
        spokenLabel={t("applications.allocationOf", { name })}
        variant="secondary"
        small
        className="grow"
        onPress={() => router.push(`/allocations/${allocation.id}`)}
      />
    </Pair>
  );
}
