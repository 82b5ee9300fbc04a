// On the web, Expo Router gets this list of routes in place of its own. The router's own splitting
// puts whatever two screens share into the first download, and waits 300 ms at each layout on the way to a screen.
// Here there are two parts: what leads to the sign-in, and every other screen in one script.
import { use, type ComponentType, type ReactElement } from "react";
import { useSession } from "@/lib/session";

type Route = { default: ComponentType<object> };
export type Routes = (file: string) => Route;

const first = require.context("../../app", true, /^\.\/(index|(\([^/]+\)\/)?_layout|\(welcome\)\/.*)\.tsx$/);
const firstFiles = new Set(first.keys());
const every = require.context("../../app", true, /\.tsx$/, "lazy");

let download: Promise<Routes> | undefined;
let downloaded: Routes | undefined;

export function downloadScreens(): Promise<Routes> {
  download ??= import("@/lib/web/screens").then(({ screens }) => (downloaded = screens));
  return download;
}

// A failure is reported by the screen that needs the script.
useSession.subscribe(({ account }) => account && downloadScreens().catch(() => undefined));

function laterRoute(file: string): Route {
  function LaterScreen(props: object): ReactElement {
    // Waiting, even for something that has already come, costs React's 300 ms.
    const { default: Screen } = (downloaded ?? use(downloadScreens()))(file);
    return <Screen {...props} />;
  }
  return { default: LaterScreen };
}

const load = (file: string): Route => (firstFiles.has(file) ? first(file) : laterRoute(file));

export const routes = Object.assign(load, { keys: every.keys }) as typeof first;
