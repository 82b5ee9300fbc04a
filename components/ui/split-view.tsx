import { createContext, type ReactElement, type ReactNode } from "react";
import { deskKeys } from "./desk-keys";
import { EmptyState, type EmptyStateProps } from "./empty-state";
import { useIsWide } from "./use-is-wide";
import { View } from "./view";

export const InDetailPane = createContext(false);

type Props = {
  list: ReactNode;
  detail: ReactNode;
  /** Shown while nothing is chosen. */ placeholder?: EmptyStateProps;
};

/**
 * Two screens side by side on a desk, where the arrow keys move among the `DeskRow`s of the list.
 * A phone gets the list alone, and opens the detail as a screen of its own.
 */
export function SplitView({ list, detail, placeholder }: Props): ReactElement {
  const isWide = useIsWide();
  return (
    <View role="none" className="flex-1 flex-row bg-page" {...(isWide && deskKeys)}>
      <View className={isWide ? "w-2/5 min-w-[340px] max-w-[480px] border-r border-hairline" : "flex-1"}>{list}</View>
      {isWide && (
        <View role="complementary" className="flex-1">
          <InDetailPane value>
            {detail || (
              <View className="w-full max-w-sheet flex-1 justify-center self-center p-6">
                {placeholder && <EmptyState {...placeholder} />}
              </View>
            )}
          </InDetailPane>
        </View>
      )}
    </View>
  );
}
