import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/ui/note";
import type { AllocationFlag } from "@/shared/rules/vocabulary";

/** Why a person should look at these hours. A flag that this version does not know shows by its name. */
export function Flags({ flags }: { flags: AllocationFlag[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {flags.map((flag) => (
        <Note
          key={flag}
          tone="waiting"
          icon={TriangleAlert}
          title={t(`approvals.flag.${flag}.title`, flag)}
          text={t(`approvals.flag.${flag}.body`, "")}
        />
      ))}
    </>
  );
}
