import { clsx } from "clsx";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceGroup } from "@/components/ui/choice-group";
import { Pair } from "@/components/ui/pair";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { signUp } from "@/shared/contracts/accounts";

const roles = signUp.body.shape.role.options;
type Choice = (typeof roles)[number];

export function RoleCards({ value, onChange }: { value: Choice; onChange: (role: Choice) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceGroup role="radiogroup" label={t("welcome.roleChoice")}>
      <Pair>
        {roles.map((role) => {
          const chosen = role === value;
          return (
            <Touchable
              key={role}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(role)}
              className={clsx(
                "min-h-[150px] grow gap-1.5 rounded-card border-2 px-2 py-3.5 min-[360px]:px-3.5",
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
            </Touchable>
          );
        })}
      </Pair>
    </ChoiceGroup>
  );
}
