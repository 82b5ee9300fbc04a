import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { Loaded } from "@/components/ui/loaded";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { useTowns } from "@/hooks/places";
import { useAfterTypingPause } from "@/hooks/typing-pause";
import type { Town } from "@/shared/contracts/places";

function TownRow({ town, onPress }: { town: Town; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const where = town.name === town.municipality ? town.uf : t("places.picker.district", town);
  return (
    <Touchable
      aria-label={`${town.name}, ${where}`}
      onPress={onPress}
      className="min-h-12 flex-row items-center justify-between gap-3 border-b border-hairline py-2"
    >
      <Text variant="strong" className="shrink">
        {town.name}
      </Text>
      <Text tone="quiet" className="shrink text-right">
        {where}
      </Text>
    </Touchable>
  );
}

export function TownSheet({ onPick, onClose }: { onPick: (town: Town) => void; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const sought = useAfterTypingPause(typed);
  const towns = useTowns(sought);

  return (
    <Sheet visible title={t("places.picker.town")} onClose={onClose}>
      <TextField
        label={t("places.picker.townName")}
        placeholder={t("places.picker.townExample")}
        value={typed}
        onChangeText={setTyped}
        maxLength={100}
        autoCorrect={false}
        autoFocus
      />
      {/* Tall enough that the field stays put while the matches thin out. */}
      <View className="min-h-[620px]">
        <Loaded query={towns}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState icon={SearchX} title={t("places.picker.noTown")} text={t("places.picker.noTownText")} />
            ) : (
              items.map((town) => (
                <TownRow
                  key={`${town.name} ${town.municipality} ${town.uf}`}
                  town={town}
                  onPress={() => onPick(town)}
                />
              ))
            )
          }
        </Loaded>
      </View>
      <Text variant="detail" tone="quiet">
        {t("places.picker.credit")}
      </Text>
    </Sheet>
  );
}
