import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ZoomablePage } from "@/components/credentials/zoomable-page";
import { IconButton } from "@/components/ui/icon-button";
import { Loaded } from "@/components/ui/loaded";
import { Text } from "@/components/ui/text";
import { useDocumentPage } from "@/hooks/credentials";
import type { CredentialRecord } from "@/shared/contracts/credentials";

const closestZoom = 8;

/** Turns through the pages of all of a credential's files as if they were one. */
export function DocumentViewer({ credential }: { credential: CredentialRecord }): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState({ index: 0, zoom: 1, quarterTurns: 0 });
  const { index, zoom, quarterTurns } = view;
  const pages = credential.documents.flatMap(({ id, pages: length }) =>
    Array.from({ length }, (_, at) => ({ id, number: at + 1 })),
  );
  const shown = pages[index] ?? pages[0];
  const page = useDocumentPage(credential.id, shown?.id ?? "", shown?.number ?? 1);
  const label = t("credentials.viewer.page", { page: index + 1, pages: pages.length });
  const turnTo = (other: number): void => setView({ index: other, zoom: 1, quarterTurns: 0 });

  return (
    <View className="gap-2">
      <Loaded query={page} skeletons={1}>
        {(picture) => <ZoomablePage page={picture} label={label} zoom={zoom} quarterTurns={quarterTurns} />}
      </Loaded>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="flex-row gap-1.5">
          <IconButton
            icon={ZoomOut}
            label={t("credentials.viewer.zoomOut")}
            disabled={zoom === 1}
            onPress={() => setView({ ...view, zoom: zoom / 2 })}
          />
          <IconButton
            icon={ZoomIn}
            label={t("credentials.viewer.zoomIn")}
            disabled={zoom === closestZoom}
            onPress={() => setView({ ...view, zoom: zoom * 2 })}
          />
          <IconButton
            icon={RotateCw}
            label={t("credentials.viewer.rotate")}
            onPress={() => setView({ ...view, quarterTurns: quarterTurns + 1 })}
          />
        </View>
        {pages.length > 1 && (
          <View className="flex-row items-center gap-1.5">
            <IconButton
              icon={ChevronLeft}
              label={t("credentials.viewer.previous")}
              disabled={index === 0}
              onPress={() => turnTo(index - 1)}
            />
            <Text variant="label">{`${index + 1}/${pages.length}`}</Text>
            <IconButton
              icon={ChevronRight}
              label={t("credentials.viewer.next")}
              disabled={index >= pages.length - 1}
              onPress={() => turnTo(index + 1)}
            />
          </View>
        )}
      </View>
    </View>
  );
}
