import { clsx } from "clsx";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Text } from "@/components/ui/text";
import { signUp } from "@/shared/contracts/accounts";

const roles = signUp.body.shape.role.options;
type Choice = (typeof roles)[number];

export function RoleCards({ value, onChange }: { value: Choice; onChange: (role: Choice) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("welcome.roleChoice")} className="flex-row gap-3">
      {roles.map((role) => {
        const chosen = role === value;
        return (
          <Pressable
            key={role}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(role)}
            className={clsx(
              "min-h-[150px] flex-1 gap-1.5 rounded-card border-2 p-3.5 active:opacity-70",
              chosen ? "border-accent bg-wash" : "border-hairline bg-card",
            )}
          >
            <Text variant="caps" tone={chosen ? "accent" : "gold"}>
              {t(`welcome.roles.${role}.eyebrow`)}
            </Text>
            <Text variant="lead" tone={chosen ? "accent" : "ink"}>
              {t(`common.role.${role}`)}
            </Text>
            <Text variant="detail" tone={chosen ? "accent" : "quiet"}>
              {t(`welcome.roles.${role}.description`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
