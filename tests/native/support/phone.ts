import { format } from "node:util";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { Dimensions } from "react-native";
import { startServer } from "@/tests/journeys/support/server";
import { Cast, dayBefore } from "@/tests/support/cast";
import { moveAppTo, setAppState } from "./gestures";
import { runBackgroundTask, timetable } from "./modules/background-task";
import { resetGps } from "./modules/location";
import { headlessTasks, resetTray } from "./modules/notifee";
import { openSignal } from "./signal";

/** The app reads the server's address as it loads, so a test imports none of it before the server has one. */
export const fromApp = (path) => jest.requireActual(`@/${path}`);

const forgetSession = () => fromApp("lib/session").useSession.setState({}, true);

/** What belongs to the phone, and so outlives the app's process. */
const ofTheDevice = [
  "react-native",
  "@react-native-async-storage/async-storage",
  "./modules/background-task",
  "./modules/secure-store",
];

/** Loads the bundle a second time, with nothing in memory and no screen, as the system does for a background task. */
async function inNewProcess(work) {
  const [tasks, { listener }] = [[...headlessTasks], timetable];
  for (const name of ofTheDevice) {
    const held = name.startsWith("@") ? AsyncStorage : jest.requireActual(name);
    jest.doMock(name, () => held);
  }
  jest.isolateModules(() => fromApp("entry"));
  try {
    return await work();
  } finally {
    for (const [name, task] of tasks) headlessTasks.set(name, task);
    timetable.listener = listener;
    await fromApp("lib/api/tokens").holdTokens(await fromApp("lib/device/token-store").loadTokens());
  }
}

/** Real answers arrive when they do, outside any `act`. */
const expectedComplaint = /not wrapped in act|not configured to support act/;

/**
 * One stand-in and one phone for the test file. Each test starts signed out with the clock at `dayBefore`, and fails if
 * React, the router or NativeWind logs anything.
 */
export function withPhone() {
  let server, running;
  const complaints = [];

  async function launch(path = "/") {
    close();
    setAppState("active");
    running = renderRouter("./app", { initialUrl: path });
    await act(async () => undefined);
  }

  function close() {
    running?.unmount();
    running = undefined;
  }

  /** Swiping the app away on Android ends its screens, and leaves its process to a foreground service. */
  function swipeAway() {
    close();
    setAppState("background");
  }

  /** Drops the screens, session, cached reads and queue from memory, so that they must come back from storage. */
  function kill() {
    swipeAway();
    fromApp("lib/offline/query-cache").queryClient.clear();
    forgetSession();
  }

  async function signOut() {
    close();
    await fromApp("lib/api/sign-in").leave();
  }

  const phone = {
    cast: undefined as Cast,
    signal: undefined,
    launch,
    takeComplaints: () => complaints.splice(0).filter((text) => !expectedComplaint.test(text)),
    path: () => screen.getPathname(),
    settled: () => waitFor(() => expect(fromApp("lib/offline/query-cache").queryClient.isFetching()).toBe(0)),

    /** Starts the app as someone who has signed in on this phone. */
    async launchAs(person, path = "/") {
      if (running) await signOut();
      const { email, password } = person;
      await fromApp("lib/api/sign-in").enter(await phone.cast.nobody.post("/auth/sign-in", { email, password }));
      await launch(path);
    },

    swipeAway,
    kill,

    async relaunch(path = "/") {
      kill();
      await launch(path);
    },

    /** The system starts the killed app for its background task. Answers whether that succeeded. */
    wakeForTask: () => inNewProcess(runBackgroundTask),

    /** Moves the server's clock and the phone's together. */
    async setClock(now) {
      await phone.cast.setClock(now);
      const aheadMs = Date.parse(now) - new Date().getTime();
      Date.now = () => new Date().getTime() + aheadMs;
    },
  };

  beforeAll(async () => {
    server = await startServer("stand-in");
    phone.signal = await openSignal(server.url);
    process.env.EXPO_PUBLIC_API_URL = phone.signal.url;
    for (const level of ["log", "warn", "error"]) console[level] = (...parts) => complaints.push(format(...parts));
    fromApp("entry");
  });

  beforeEach(async () => {
    phone.cast = new Cast(server.url);
    await phone.setClock(dayBefore);
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
    resetGps();
    resetTray();
    timetable.allowed = true;
    jest.clearAllMocks();
  });

  afterEach(async () => {
    phone.signal.regain();
    await phone.cast.controls.delete("/faults");
    await moveAppTo("active");
    await signOut();
    forgetSession();
    await AsyncStorage.clear();
    expect(phone.takeComplaints()).toEqual([]);
  });

  afterAll(async () => {
    phone.signal?.close();
    await server?.stop();
  });
  return phone;
}
