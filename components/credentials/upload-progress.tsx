import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";

export function UploadProgress({ progress }: { progress?: number }): ReactElement | null {
  const { t } = useTranslation();
  if (progress === undefined) return null;
  const label =
    progress < 1
      ? t("credentials.form.uploading", { percent: Math.round(progress * 100) })
      : t("credentials.form.checking");
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <ProgressBar value={progress} label={label} />
    </View>
  );
}
