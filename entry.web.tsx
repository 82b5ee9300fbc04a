// The router's own entry draws an empty app, and then each redirect on the way to the first screen. A browser has
// no splash screen to hide that behind, and a slow one takes a second over it. This draws the first screen alone.
import "@expo/metro-runtime";
// It installs the loader of further scripts, which `prepare` needs.
import "expo/src/Expo.fx";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { homes } from "@/components/shell/home";
import { routes } from "@/components/shell/web-routes";
import { downloadScreens } from "@/components/shell/web-screens-download";
import { startAhead } from "@/hooks/start";
import { useSession } from "@/lib/session";

// A failure is reported by the screen that needs the script.
useSession.subscribe(({ account }) => account && downloadScreens().catch(() => undefined));

async function prepare(): Promise<void> {
  await startAhead();
  const { account } = useSession.getState();
  if (location.pathname === "/") history.replaceState(null, "", account ? homes[account.role] : "/sign-in");
  if (account) await downloadScreens();
}

function draw(): void {
  const address = new URL(location.href);
  registerRootComponent(() => <ExpoRoot context={routes} location={address} />);
}

// Whatever failed is met again by the root layout, which has the crash screen.
prepare().then(draw, draw);
