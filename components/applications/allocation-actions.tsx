import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReleaseButton } from "@/components/cover/release-sheet";
import { Button } from "@/components/ui/button";
import { Pair } from "@/components/ui/pair";
import { canRelease } from "@/shared/rules/vacancy";
import type { AllocationStatus } from "@/shared/rules/vocabulary";

interface Props {
  allocation: { id: string; status: AllocationStatus };
  name: string;
}

export function AllocationActions({ allocation, name }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Pair>
      {canRelease(allocation) && <ReleaseButton allocationId={allocation.id} name={name} />}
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
