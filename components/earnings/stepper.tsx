import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";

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
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={ChevronLeft}
        label={t(`earnings.step.${unit}Back`)}
        disabled={isFirst}
        onPress={() => onStep(-1)}
      />
      <Text variant="lead" center aria-live="polite" className="flex-1">
        {label}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t(`earnings.step.${unit}On`)}
        disabled={isLast}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
