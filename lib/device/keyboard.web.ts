export const hasShortcuts = true;

/** Hears plain keys, except while the user is typing or a sheet is open. `onKey` answers whether it used the key. */
export function listenForKeys(onKey: (key: string) => boolean): () => void {
  const hear = (event: KeyboardEvent): void => {
    const typing = event.target instanceof Element && event.target.matches("input, textarea");
    if (typing || event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    if (!document.querySelector("[aria-modal=true]") && onKey(event.key.toLowerCase())) event.preventDefault();
  };
  document.addEventListener("keydown", hear);
  return () => document.removeEventListener("keydown", hear);
}
