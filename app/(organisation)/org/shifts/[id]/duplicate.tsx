import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EditorPending } from "@/components/shifts/editor-pending";
import { valuesOf } from "@/components/shifts/editor-values";
import { ShiftEditor } from "@/components/shifts/shift-editor";
import { useSites } from "@/hooks/organisations";
import { useShift } from "@/hooks/shifts";

export default function DuplicateShiftScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const sites = useSites();
  const shift = useShift(id);
  const title = t("shifts.new");
  if (!shift.data || !sites.data) return <EditorPending title={title} queries={[shift, sites]} />;
  const initial = { ...valuesOf(shift.data), siteDate: "", version: 0 };
  return <ShiftEditor title={title} sites={sites.items} initial={initial} draftName={`copy-of-shift-${id}`} />;
}
