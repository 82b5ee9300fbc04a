import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReleaseSheet } from "@/components/cover/release-sheet";
import { UncoveredWarning } from "@/components/credentials/uncovered-warning";
import { useMe } from "@/hooks/accounts";
import type { Allocation } from "@/shared/contracts/allocations";
import { canRelease } from "@/shared/rules/vacancy";

/** Warns while no credential covers the allocation, and lets a manager release it from the warning. */
export function Uncovered({ allocation }: { allocation: Allocation }): ReactElement | null {
  const { t } = useTranslation();
  const { role } = useMe().user;
  const [releasing, setReleasing] = useState(false);
  if (allocation.covered) return null;
  if (role === "professional") return <UncoveredWarning viewer="professional" />;
  const name = allocation.professional.name ?? t("common.deletedPerson");
  const mayRelease = role === "org_manager" && canRelease(allocation);
  return (
    <>
      <UncoveredWarning viewer="manager" name={name} onRelease={mayRelease ? () => setReleasing(true) : undefined} />
      {releasing && <ReleaseSheet allocationId={allocation.id} name={name} onClose={() => setReleasing(false)} />}
    </>
  );
}
