import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EditorPending } from "@/components/shifts/editor-pending";
import { blankValues } from "@/components/shifts/editor-values";
import { ShiftEditor } from "@/components/shifts/shift-editor";
import { useSites } from "@/hooks/organisations";

export default function NewShiftScreen(): ReactElement {
  const { t } = useTranslation();
  const sites = useSites();
  const [first, second] = sites.items;
  const title = t("shifts.new");
  if (!first) return <EditorPending title={title} queries={[sites]} />;
  return (
    <ShiftEditor
      title={title}
      sites={sites.items}
      initial={blankValues(second ? "" : first.id)}
      draftName="new-shift"
    />
  );
}
