import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Maximize from "lucide-react-native/icons/maximize";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ZoomablePage } from "@/components/credentials/zoomable-page";
import { IconButton } from "@/components/ui/icon-button";
import { Loaded } from "@/components/ui/loaded";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useDocumentPage } from "@/hooks/credentials";
import type { CredentialRecord } from "@/shared/contracts/credentials";

const closestZoom = 8;
const tallestInPlace = 440;
const controlsHeight = 140;

/** Turns through the pages of all of a credential's files as if they were one. */
function Pages({ credential }: { credential: CredentialRecord }): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [fullScreen, setFullScreen] = useState(false);
  const [view, setView] = useState({ index: 0, zoom: 1, quarterTurns: 0 });
  const { index, zoom, quarterTurns } = view;
  const pages = credential.documents.flatMap(({ id, pages: length }) =>
    Array.from({ length }, (_, at) => ({ id, number: at + 1 })),
  );
  const shown = pages[index] ?? pages[0];
  const page = useDocumentPage(credential.id, shown?.id ?? "", shown?.number ?? 1);
  const label = t("credentials.viewer.page", { page: index + 1, pages: pages.length });
  const turnTo = (other: number): void => setView({ index: other, zoom: 1, quarterTurns: 0 });
  const tallest = fullScreen ? height - top - bottom - controlsHeight : tallestInPlace;

  const viewer = (
    <View className="gap-2">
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
        <View className="flex-1" />
        <IconButton
          icon={fullScreen ? X : Maximize}
          label={t(fullScreen ? "ui.close" : "credentials.viewer.fullScreen")}
          onPress={() => setFullScreen(!fullScreen)}
        />
      </View>
      {pages.length > 1 && (
        <View className="flex-row items-center justify-center gap-4">
          <IconButton
            icon={ChevronLeft}
            label={t("credentials.viewer.previous")}
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
          />
          <Text variant="label">{`${index + 1} / ${pages.length}`}</Text>
          <IconButton
            icon={ChevronRight}
            label={t("credentials.viewer.next")}
            disabled={index >= pages.length - 1}
            onPress={() => turnTo(index + 1)}
          />
        </View>
      )}
      <Loaded query={page} skeletons={1}>
        {(picture) => (
          <ZoomablePage page={picture} label={label} zoom={zoom} quarterTurns={quarterTurns} tallest={tallest} />
        )}
      </Loaded>
    </View>
  );

  if (!fullScreen) return viewer;
  return (
    <Modal aria-label={t("credentials.document")} statusBarTranslucent onRequestClose={() => setFullScreen(false)}>
      <View className="flex-1 bg-page px-3" style={{ paddingTop: top + 12 }}>
        {viewer}
      </View>
    </Modal>
  );
}

export function DocumentViewer({ credential }: { credential: CredentialRecord }): ReactElement {
  const { t } = useTranslation();
  return credential.documents.length > 0 ? (
    <Pages credential={credential} />
  ) : (
    <Text tone="quiet">{t("credentials.remove.erased")}</Text>
  );
}
