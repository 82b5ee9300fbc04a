// On the web, Expo Router gets this list of routes in place of its own. The router's own splitting puts whatever two
// screens share into the first download, and waits 300 ms at each layout on the way to a screen. Here there are two
// parts: what leads to the sign-in, and every other screen in one script.
import type { ComponentType, ReactElement } from "react";
import { useScreens } from "@/components/shell/web-screens-download";

type Route = { default: ComponentType<object> };

const first = require.context("../../app", true, /^\.\/(index|(\([^/]+\)\/)?_layout|\(welcome\)\/sign-in)\.tsx$/);
const firstFiles = new Set(first.keys());
const every = require.context("../../app", true, /\.tsx$/, "lazy");

function laterRoute(file: string): Route {
  function LaterScreen(props: object): ReactElement {
    const { default: Screen } = useScreens().screens<Route>(file);
    return <Screen {...props} />;
  }
  return { default: LaterScreen };
}

const load = (file: string): Route => (firstFiles.has(file) ? first(file) : laterRoute(file));

export const routes = Object.assign(load, { keys: every.keys }) as typeof first;
