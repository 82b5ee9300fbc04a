import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter } from "react-native";

export const see = async (text) => (await screen.findAllByText(text))[0];
export const gone = (text) => waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));

/** Waits for an enabled control. Of two with one name it takes the later, as a sheet stands over its screen. */
export async function tap(name, role = "button") {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Sends an event as the platform does, such as `keyboardDidShow` or `hardwareBackPress`. */
export const systemEvent = (name, detail?) => act(async () => DeviceEventEmitter.emit(name, detail));

const appStateListeners = new Set();
Object.assign(AppState, {
  currentState: "active",
  addEventListener(event, listener) {
    if (event === "change") appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  },
});

export function setAppState(state) {
  AppState.currentState = state;
  for (const listener of [...appStateListeners]) listener(state);
}

export const moveAppTo = (state: "active" | "background") => act(async () => setAppState(state));

/** The native views of one type that are mounted now. */
export const nativeViews = (type) => screen.UNSAFE_root.findAll((node) => node.type === type);
