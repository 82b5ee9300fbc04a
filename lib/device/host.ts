import { router } from "expo-router";
import * as SplashScreen from "expo-splash-screen";

void SplashScreen.preventAutoHideAsync();

/** Tells the phone that the app is ready to be seen. Returns the way to undo whatever it set up. */
export function attachToHost(): () => void {
  SplashScreen.hide();
  return () => undefined;
}

/** The way back from a crash. */
export async function restartAtHome(remount: () => Promise<void>): Promise<void> {
  await remount();
  router.replace("/");
}
