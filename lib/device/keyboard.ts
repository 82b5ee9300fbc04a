export const hasShortcuts = false;

/** A phone has no keys to listen to. Returns the way to stop. */
export const listenForKeys: (onKey: (key: string) => boolean) => () => void = () => () => undefined;
