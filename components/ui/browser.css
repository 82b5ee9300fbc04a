html {
  background: var(--page);
  scrollbar-color: var(--edge) transparent;
}

/* What react-native-web gives a View and a Text, for the bare elements of the .web siblings. Any class overrides it. */
:where(.view) {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.words) {
  position: relative;
  font:
    14px -apple-system,
    BlinkMacSystemFont,
    "Segoe UI",
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

/* Two rings, so that focus shows on the page and on a green card alike. */
body :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
  box-shadow: 0 0 0 2px var(--page);
}

/* A field shows focus by its own edge, and a dialog or a screen holds focus only to hand it on. */
body :is(input:not([type="range"]), textarea, [role="dialog"], div[tabindex="-1"]:not([role]), main):focus-visible {
  outline: none;
  box-shadow: none;
}

/* Tailwind's own grey is too faint to read. */
body :is(input, textarea):placeholder-shown,
body :is(input, textarea)::placeholder {
  color: var(--quiet);
}

body input:autofill {
  background-clip: text;
  -webkit-text-fill-color: var(--ink);
}

/* The ring of a control at the edge of the window, or of a scrolling list, would be cut off. */
body :is(nav, header) :focus-visible {
  outline-offset: -2px;
  box-shadow: none;
}

body :is(button, input, textarea, [tabindex="0"]) {
  scroll-margin: 12px;
}
