html {
  background: var(--page);
  scrollbar-color: var(--edge) transparent;
}

/* Two rings, so that focus shows on the page and on a green card alike. */
body :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
  box-shadow: 0 0 0 2px var(--page);
}

/* A field shows focus by its own edge, and a dialog holds focus only to hand it on. */
body :is(input:not([type="range"]), textarea, [role="dialog"]):focus-visible {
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
