import Upload from "lucide-react-native/icons/upload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SampleRotaButton } from "@/components/demo/sample-rota-button";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { View } from "@/components/ui/view";
import { useDraft } from "@/hooks/draft";
import type { RotaSource } from "@/hooks/rota-import";

function ShapeCard({ shape }: { shape: "list" | "posts" | "people" }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="strong">{t(`rota.import.shape.${shape}.name`)}</Text>
      <View className="border-l border-t border-hairline">
        {t(`rota.import.shape.${shape}.cells`)
          .split("\n")
          .map((row, line) => (
            <View key={row} className="flex-row">
              {row.split("|").map((cell, column) => (
                <View key={column} className="flex-1 border-b border-r border-hairline bg-page px-1.5 py-1">
                  <Text variant={line === 0 ? "badge" : "detail"}>{cell}</Text>
                </View>
              ))}
            </View>
          ))}
      </View>
    </Card>
  );
}

export function ImportSourceScreen({ source }: { source: RotaSource }): ReactElement {
  const { t } = useTranslation();
  const [pasted, setPasted, discardPasted] = useDraft("rota-cells", "");

  function readPasted(): void {
    source.paste(t("rota.import.pasted"), pasted);
    discardPasted();
  }

  return (
    <Screen back title={t("rota.import.title")} subtitle={t("rota.import.subtitle")}>
      <View className="gap-2">
        <Button icon={Upload} label={t("rota.import.choose")} onPress={source.pick} />
        <Text variant="detail" tone="quiet" center>
          {t("rota.import.limits")}
        </Text>
      </View>
      {source.problem ? <Note tone="error" text={source.problem} /> : null}
      <SampleRotaButton onMade={source.paste} />
      <TextField label={t("rota.import.paste")} multiline autoCorrect={false} value={pasted} onChangeText={setPasted} />
      {pasted.trim() ? <Button variant="secondary" label={t("rota.import.readPasted")} onPress={readPasted} /> : null}
      <Section title={t("rota.import.shapes")}>
        <ShapeCard shape="list" />
        <ShapeCard shape="posts" />
        <ShapeCard shape="people" />
      </Section>
    </Screen>
  );
}
