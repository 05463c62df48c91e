<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <script src="/theme.js"></script>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#fff, #121212);
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its size, as on a phone: a list measured at zero loses its place. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        content-visibility: hidden;
        pointer-events: none !important;
        opacity: 0;
      }
      [aria-modal]:focus,
      :has(> [aria-modal]):focus {
        outline: none;
      }
      @media (min-width: 560px) {
        html {
          display: grid;
          place-items: center;
          overflow: hidden;
          background: light-dark(#e9e6e1, #000);
        }
        body {
          width: 430px;
          height: min(100vh, 932px);
          /* Makes the body the frame of fixed elements too, so modals stay inside it. */
          contain: strict;
          box-shadow: 0 0 0 1px light-dark(#0002, #fff2);
        }
      }
    </style>
  </head>
  <body>
    <noscript>Ramen Tasting Log needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
