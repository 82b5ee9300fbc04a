import type { ReactElement } from "react";
import { PagedList, type PagedListProps } from "./paged-list";
import { ScreenFrame, type ScreenFrameProps } from "./screen-frame";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";

/** A screen that is one long list. `header` stands between the title and the first item. */
export function ListScreen<Item extends { id: string }>(
  props: ScreenHeaderProps & ScreenFrameProps & PagedListProps<Item>,
): ReactElement {
  const { title, subtitle, back, actions, header, footer, wide } = props;
  return (
    <ScreenFrame footer={footer} wide={wide}>
      <PagedList<Item>
        {...props}
        header={
          <>
            <ScreenHeader title={title} subtitle={subtitle} back={back} actions={actions} />
            {header}
          </>
        }
      />
    </ScreenFrame>
  );
}
