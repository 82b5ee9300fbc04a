type Release = () => void;

/** Lets several holders share one running thing for each key. It starts for the first, and stops when the last lets go. */
export function sharedWhileHeld<Key, Rest extends unknown[]>(
  start: (key: Key, ...rest: Rest) => Release,
): (key: Key, ...rest: Rest) => Release {
  const running = new Map<Key, { stop: Release; holders: Set<Release> }>();
  return (key, ...rest) => {
    const shared = running.get(key) ?? { stop: start(key, ...rest), holders: new Set() };
    running.set(key, shared);
    function release(): void {
      if (!shared.holders.delete(release) || shared.holders.size > 0) return;
      running.delete(key);
      shared.stop();
    }
    shared.holders.add(release);
    return release;
  };
}
