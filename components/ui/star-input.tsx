import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceGroup } from "./choice-group";
import { Field, type FieldProps } from "./field";
import { Text } from "./text";
import { useColors } from "./theme";
import { Touchable } from "./touchable";

const verdicts = ["awful", "poor", "fair", "good", "excellent"] as const;

type Props = FieldProps & { value: number | null | undefined; onChange: (stars: number) => void };

export function StarInput({ value, onChange, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const given = value ?? 0;
  const verdict = verdicts[given - 1];
  return (
    <Field
      {...field}
      aside={
        verdict && (
          <Text variant="strong" tone="gold">
            {t(`ui.verdict.${verdict}`)}
          </Text>
        )
      }
    >
      <ChoiceGroup
        role="radiogroup"
        label={field.label}
        className="flex-row justify-center rounded-card border border-hairline bg-card py-2"
      >
        {[1, 2, 3, 4, 5].map((star) => (
          <Touchable
            key={star}
            role="radio"
            aria-label={t("ui.stars", { count: star })}
            aria-checked={star === given}
            onPress={() => onChange(star)}
            className="h-14 max-w-16 flex-1 items-center justify-center rounded-field"
          >
            <Star
              size={36}
              strokeWidth={1.5}
              color={star <= given ? colors.gold : colors.edge}
              fill={star <= given ? colors.gold : "none"}
            />
          </Touchable>
        ))}
      </ChoiceGroup>
    </Field>
  );
}
