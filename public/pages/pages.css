:root {
  color-scheme: light dark;
  font:
    100%/1.55 system-ui,
    sans-serif;
}

main {
  max-width: 42rem;
  margin: 0 auto;
  padding: 1.5rem 1rem 3rem;
}

h1,
h2 {
  line-height: 1.25;
}

h2 {
  margin-top: 2rem;
  font-size: 1.15rem;
}

li {
  margin-block: 0.4rem;
}

nav a {
  display: inline-block;
  padding: 0.75rem 1rem 0.75rem 0;
}
