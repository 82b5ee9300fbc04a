// Stands for a phone under Hermes's command line, which has the engine and nothing else. check-phone.mjs puts this before
// a release bundle. Native modules answer as on a fresh install with no network. It prints each text that is drawn.
(function playThePhone() {
  const nothing = () => undefined;
  const never = () => new Promise(nothing);
  const answers = (value) => () => Promise.resolve(value);
  /** `known`, with `fallback(name)` for each member that it lacks. */
  const orElse = (known, fallback) =>
    new Proxy(known, {
      get: (own, name) =>
        name in own || typeof name === "symbol" || name === "then" ? own[name] : (own[name] = fallback(name)),
    });
  const fail = (error) => print(`error: ${error?.stack ?? error}`);

  // The command line's own timer ignores its delay. These run in order of their time, for the first seconds.
  const nextTurn = globalThis.setTimeout;
  const timers = new Map();
  const microtasks = [];
  const queueMicrotask = (task) => void microtasks.push(task);
  const runForMs = 3000;
  let nowMs = 0;
  let lastTimerId = 0;
  function schedule(task, delayMs = 0, repeats = false) {
    timers.set(++lastTimerId, { task, atMs: nowMs + delayMs, everyMs: repeats && Math.max(delayMs, 1) });
    return lastTimerId;
  }
  function runNextTimer() {
    while (microtasks.length > 0) microtasks.shift()();
    const [id, timer] = [...timers].sort((a, b) => a[1].atMs - b[1].atMs || a[0] - b[0])[0] ?? [];
    if (!timer || timer.atMs > runForMs) return printTexts(drawn);
    nowMs = timer.atMs;
    if (timer.everyMs) timer.atMs += timer.everyMs;
    else timers.delete(id);
    nextTurn(runNextTimer);
    timer.task(nowMs);
  }
  const cancel = (id) => timers.delete(id);

  const size = { width: 390, height: 844, scale: 3, fontScale: 1 };
  const safeArea = { frame: { x: 0, y: 0, ...size }, insets: { top: 47, right: 0, bottom: 34, left: 0 } };
  let dispatch;
  let drawn = [];
  function printTexts(nodes) {
    for (const { name, props, children } of nodes) {
      if (name === "RCTRawText") print(`text: ${props.text}`);
      printTexts(children);
    }
  }
  const cloned = (node, children, props) => ({ ...node, children, props: { ...node.props, ...props } });
  const renderer = {
    registerEventHandler: (handler) => (dispatch = handler),
    createNode(_tag, name, _root, props, instance) {
      if (name === "RNCSafeAreaProvider") schedule(() => dispatch(instance, "topInsetsChange", safeArea));
      return { name, props, children: [] };
    },
    cloneNodeWithNewChildren: (node) => cloned(node, []),
    cloneNodeWithNewProps: (node, props) => cloned(node, [...node.children], props),
    cloneNodeWithNewChildrenAndProps: (node, props) => cloned(node, [], props),
    createChildSet: () => [],
    appendChild: (parent, child) => parent.children.push(child),
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (_root, set) => (drawn = set),
  };

  /** Libraries look for these, which this app is not built with. */
  const absent = /^(ExpoGo|ExpoUpdates|EXDevLauncher|PlatformLocalStorage|RNC_AsyncSQLiteDBStorage)$/;
  const withConstants = (constants) => ({ ...constants, getConstants: () => constants });
  const reactNativeModules = {
    PlatformConstants: withConstants({ reactNativeVersion: { major: 0, minor: 83 }, Version: 35, osVersion: "18.0" }),
    DeviceInfo: withConstants({ Dimensions: { window: size, screen: size } }),
    SourceCode: withConstants({ scriptURL: "file:///main.jsbundle" }),
    AppState: withConstants({ initialAppState: "active" }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: { now: () => nowMs },
    LinkingManager: { getInitialURL: answers(null) },
    IntentAndroid: { getInitialURL: answers(null) },
    RNCAsyncStorage: { multiGet: (_keys, done) => done(null, []) },
    RNCNetInfo: { getCurrentState: answers({ type: "none", isConnected: false }) },
  };
  const expoModules = {
    ExponentConstants: { manifest: { scheme: "plantonista" }, executionEnvironment: "bare" },
    ExpoLinking: { getLinkingURL: () => null },
    ExpoLocalization: { getLocales: () => [{ languageCode: "pt" }] },
  };

  function Emitter() {}
  Emitter.prototype.addListener = () => ({ remove: nothing });
  const formatter = function () {
    return { format: String, formatToParts: () => [], resolvedOptions: () => ({ timeZone: "UTC" }) };
  };

  Object.assign(globalThis, {
    RN$Bridgeless: true,
    RN$registerCallableModule: nothing,
    RN$handleException: (error) => !fail(error),
    nativeLoggingHook: (message, level) => (level >= 3 ? fail(message) : print(`log: ${message}`)),
    nativeFabricUIManager: orElse(renderer, () => nothing),
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: nothing,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: orElse({}, (name) =>
      absent.test(name) ? undefined : orElse({ getConstants: () => ({}), ...reactNativeModules[name] }, () => nothing),
    ),
    __workletsModuleProxy: orElse({}, () => () => ({})),
    __reanimatedModuleProxy: orElse({}, () => nothing),
    expo: {
      EventEmitter: Emitter,
      NativeModule: Emitter,
      SharedObject: Emitter,
      SharedRef: Emitter,
      getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
      modules: orElse({}, (name) =>
        absent.test(name)
          ? undefined
          : orElse(Object.assign(new Emitter(), expoModules[name]), (member) =>
              /^[A-Z]/.test(member) ? function NativeClass() {} : never,
            ),
      ),
    },
    // The app's Hermes has this, and the older command line does not.
    TextEncoder: function TextEncoder() {
      this.encode = (text) => Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
    },
    // On a phone, Hermes takes these three from the system.
    Intl: { DateTimeFormat: formatter, NumberFormat: formatter, getCanonicalLocales: (tags) => [].concat(tags) },
    setImmediate: queueMicrotask,
    setTimeout: (task, delayMs) => schedule(task, delayMs),
    setInterval: (task, delayMs) => schedule(task, delayMs, true),
    requestAnimationFrame: (task) => schedule(task, 16),
    clearTimeout: cancel,
    clearInterval: cancel,
    cancelAnimationFrame: cancel,
  });

  schedule(() => globalThis.RN$AppRegistry.runApplication("main", { rootTag: 1, initialProps: {}, fabric: true }));
  nextTurn(runNextTimer);
})();
