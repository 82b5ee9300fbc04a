import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";

interface Props {
  label: string;
  unit: "month" | "twelve" | "year";
  onStep: (direction: -1 | 1) => void;
  isFirst?: boolean;
  isLast?: boolean;
}

/** A period's name between the buttons that move it. */
export function Stepper({ label, unit, onStep, isFirst, isLast }: Props): ReactElement {
  const { t } = useTranslation();
  const [Back, On] = unit === "twelve" ? [ChevronsLeft, ChevronsRight] : [ChevronLeft, ChevronRight];
  return (
    <View className="flex-row items-center gap-2">
      <IconButton icon={Back} label={t(`earnings.step.${unit}Back`)} disabled={isFirst} onPress={() => onStep(-1)} />
      <Text variant="lead" center aria-live="polite" className="flex-1">
        {label}
      </Text>
      <IconButton icon={On} label={t(`earnings.step.${unit}On`)} disabled={isLast} onPress={() => onStep(1)} />
    </View>
  );
}
