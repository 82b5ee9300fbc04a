<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Plantões de saúde perto de você, com check-in por GPS e pagamento por Pix." />
    <meta name="color-scheme" content="light dark" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
      #root:empty::before {
        content: "Plantonista";
        margin: auto;
        font:
          800 28px system-ui,
          sans-serif;
        opacity: 0.6;
      }
    </style>
  </head>
  <body>
    <noscript>O Plantonista precisa de JavaScript. Plantonista needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
