import { useIsFocused } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "./button";
import { Column } from "./column";
import { EmptyState, type EmptyStateProps } from "./empty-state";
import { ListCell } from "./list-cell";
import { LoadFailure, type Loadable } from "./load-failure";
import { Section } from "./section";
import { Skeleton } from "./skeleton";
import { useDrawDistance } from "./use-draw-distance";
import { usePullToRefresh } from "./use-pull-to-refresh";

export type ListQuery<Item> = Loadable & {
  items: readonly Item[];
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
};

export type PagedListProps<Item> = {
  query: ListQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  empty: EmptyStateProps;
  /** Scrolls with the list, above it, in every state. */
  header?: ReactNode;
  /** A heading stands over each run of items for which this gives the same words. */
  groupOf?: (item: Item) => string;
  /** At the right of a heading, given the first item under it. */
  groupAside?: (item: Item) => ReactNode;
  /** Replaces the query's own refetch, when the header has data to refresh too. */
  onRefresh?: () => unknown;
  wide?: boolean;
  /** For long lists of items that keep no state: one that scrolls away is refilled, where otherwise it is built anew. */
  recycled?: boolean;
};

// Otherwise an item that arrives at the top lands out of sight, above the one that was first.
const followTop = { disabled: true };

/**
 * FlashList expects new items to be as tall as the last of their type. On a covered screen those measure nothing, and
 * it would then draw no new one. So the items that follow an empty list are of a new type.
 */
function useItemType(isEmpty: boolean): number {
  const [last, setLast] = useState({ isEmpty, type: 0 });
  if (last.isEmpty !== isEmpty) setLast({ isEmpty, type: last.type + 1 });
  return last.type;
}

/** FlashList cannot lay out on a covered screen, and throws if its items then become fewer. They wait until it shows. */
function useItemsWhileShown<Item>(items: readonly Item[]): readonly Item[] {
  const isShown = useIsFocused();
  const [held, setHeld] = useState<readonly Item[]>();
  if (isShown === (held !== undefined)) setHeld(isShown ? undefined : items);
  return held ?? items;
}

export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
  const { query, renderItem, empty, header, groupOf, groupAside, onRefresh, wide, recycled } = props;
  const { t } = useTranslation();
  const { control, refresh, refreshing } = usePullToRefresh(onRefresh ?? query.refetch);
  const { error } = query;
  const items = useItemsWhileShown(query.items);
  const itemType = useItemType(items.length === 0);
  const drawDistance = useDrawDistance(items.length > 0);

  function loadMore(): void {
    if (items === query.items && query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  }

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    const group = groupOf?.(item);
    const previous = items[index - 1];
    const opensGroup = previous === undefined || groupOf?.(previous) !== group;
    // The key stops a recycled cell from carrying one item's half-typed text to another.
    return (
      <Column key={recycled ? undefined : item.id} wide={wide} className="gap-3 pb-3">
        {group && opensGroup ? <Section title={group} aside={groupAside?.(item)} /> : null}
        {renderItem(item)}
      </Column>
    );
  }

  function renderAbsence(): ReactElement {
    if (error) return <LoadFailure query={query} />;
    return query.isPending ? <Skeleton /> : <EmptyState {...empty} />;
  }

  function renderEnd(): ReactNode {
    if (query.hasNextPage)
      return (
        <Button label={t("ui.loadMore")} variant="secondary" small busy={query.isFetchingNextPage} onPress={loadMore} />
      );
    // A browser has no pull to refresh.
    if (Platform.OS !== "web" || query.isPending || error) return null;
    return (
      <Button
        label={t("ui.refresh")}
        icon={RefreshCw}
        variant="link"
        small
        busy={refreshing}
        onPress={refresh}
        className="self-center"
      />
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={() => itemType}
      renderItem={renderCell}
      CellRendererComponent={ListCell}
      refreshControl={control}
      onEndReached={error ? undefined : loadMore}
      // Further ahead than items are drawn: a page that comes later has many of its items drawn in one go.
      onEndReachedThreshold={5}
      drawDistance={drawDistance}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={followTop}
      ListHeaderComponent={
        <Column wide={wide} className="gap-4 py-4 md:pt-7">
          {header}
          {error && items.length > 0 && <LoadFailure query={query} stale />}
        </Column>
      }
      ListEmptyComponent={
        <Column wide={wide} className="pb-3">
          {renderAbsence()}
        </Column>
      }
      ListFooterComponent={
        <Column wide={wide} className="pb-8">
          {renderEnd()}
        </Column>
      }
    />
  );
}
