import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";
import { Column } from "./column";
import { ScreenFrame, type ScreenFrameProps } from "./screen-frame";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";
import { useIsCramped } from "./use-is-cramped";
import { usePullToRefresh } from "./use-pull-to-refresh";

type Props = ScreenHeaderProps &
  ScreenFrameProps & {
    onRefresh?: () => unknown;
    /** Stands over the title: a step's progress. */ above?: ReactNode;
    children?: ReactNode;
  };

/** One scrolling column under a header. Its children stand 16 apart. */
export function Screen({ footer, wide, onRefresh, above, children, ...header }: Props): ReactElement {
  const { control } = usePullToRefresh(onRefresh);
  // Under large text, a pinned footer would leave little of the screen to read.
  const pinned = !useIsCramped();
  return (
    <ScreenFrame footer={pinned && footer} wide={wide}>
      <ScrollView keyboardShouldPersistTaps="handled" refreshControl={control} contentContainerClassName="grow">
        <Column wide={wide} className="grow gap-4 pb-9 pt-4 md:pt-7">
          {above}
          <ScreenHeader {...header} />
          {children}
          {!pinned && footer}
        </Column>
      </ScrollView>
    </ScreenFrame>
  );
}
