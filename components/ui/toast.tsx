import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import BellRing from "lucide-react-native/icons/bell-ring";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useEffect, useId, useRef, type ReactElement } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import type { Action } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { View } from "./view";

type Toast = { text: string; tone: "success" | "error" | "news"; action?: Action };

const icons = { success: CircleCheck, error: CircleAlert, news: BellRing };

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;
/** Clears the tab bar and a pinned button. */
const LIFT = 88;

/** Only the action takes a touch. A browser lets a child opt back in, and a phone needs `box-none` for that. */
const passesTouches = { pointerEvents: Platform.OS === "web" ? "none" : "box-none" } as const;

interface OpenSheet {
  id: string;
  close: () => void;
}

/** `sheets` are those open, the topmost last. Nothing outside a sheet can be drawn over it, so it shows the toast itself. */
const useToast = create<{ toast?: Toast; sheets: OpenSheet[] }>(() => ({ sheets: [] }));

function show(toast: Toast): void {
  useToast.setState({ toast });
  if (Platform.OS === "web") return;
  AccessibilityInfo.announceForAccessibility(toast.text);
  void notificationAsync(toast.tone === "error" ? NotificationFeedbackType.Error : NotificationFeedbackType.Success);
}

/** Says that something is done. A failure that needs correcting belongs in a Note beside its cause. */
export function showToast(text: string, tone: "success" | "error" = "success"): void {
  show({ text, tone });
}

/** Says that something has arrived. It waits for the outcome of the user's own act, if that is showing. */
export function showNews(text: string, action: Action): void {
  const showing = useToast.getState().toast;
  if (showing && showing.tone !== "news") setTimeout(() => showNews(text, action), SHOWN_MS / 4);
  else show({ text, tone: "news", action });
}

function dismiss(): void {
  useToast.setState({ toast: undefined });
}

function takeAction({ onPress }: Action): void {
  dismiss();
  // The action leads to another screen, which an open sheet would cover.
  for (const sheet of useToast.getState().sheets) sheet.close();
  onPress();
}

function ToastRegion({ toast, place }: { toast?: Toast; place: { top: number } | { bottom: number } }): ReactElement {
  const action = toast?.action;
  // The region stays mounted: a screen reader announces changes only in one that it already knows.
  return (
    <View role="status" className="absolute inset-x-0 z-20 items-center px-4" style={[passesTouches, place]}>
      {toast && (
        <View
          style={passesTouches}
          className="max-w-full flex-row items-center gap-2.5 rounded-control bg-ink px-4 py-3"
        >
          <Icon icon={icons[toast.tone]} tone="inverse" />
          <Text variant="label" tone="inverse" className="shrink">
            {toast.text}
          </Text>
          {action && (
            <Touchable
              onPress={() => takeAction(action)}
              className="-my-3 -mr-3 min-h-12 min-w-12 items-center justify-center px-3 web:pointer-events-auto"
            >
              <Text variant="strong" tone="inverse" className="underline">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

export function ToastHost(): ReactElement {
  const { toast, sheets } = useToast();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismiss, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return <ToastRegion toast={sheets.length === 0 ? toast : undefined} place={{ bottom: bottom + LIFT }} />;
}

/** Inside a sheet. It stands at the top, clear of the sheet's buttons and the keyboard. */
export function SheetToast({ onClose }: { onClose: () => void }): ReactElement {
  const id = useId();
  const { toast, sheets } = useToast();
  const { top } = useSafeAreaInsets();
  const latestClose = useRef(onClose);
  useEffect(() => void (latestClose.current = onClose), [onClose]);

  useEffect(() => {
    useToast.setState((state) => ({ sheets: [...state.sheets, { id, close: () => latestClose.current() }] }));
    return () => useToast.setState((state) => ({ sheets: state.sheets.filter((sheet) => sheet.id !== id) }));
  }, [id]);

  return <ToastRegion toast={sheets.at(-1)?.id === id ? toast : undefined} place={{ top: top + 12 }} />;
}
