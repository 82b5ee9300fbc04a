import { Suspense, type ReactElement } from "react";
import { useScreens } from "@/components/shell/web-screens-download";

function Downloaded(): ReactElement {
  const { BackgroundWork } = useScreens();
  return <BackgroundWork />;
}

/** A browser gets this code with the signed-in screens. */
export function SignedInWork(): ReactElement {
  return (
    <Suspense>
      <Downloaded />
    </Suspense>
  );
}
