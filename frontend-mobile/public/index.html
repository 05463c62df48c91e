<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" />
    <meta name="apple-mobile-web-app-title" content="Ramen Log" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/any-192.png" />
    <script src="/theme.js"></script>
    <style id="expo-reset">
      html,
      #root {
        height: 100%;
      }
      html {
        overflow: hidden;
        background: light-dark(#fff, #121212);
        /* A pull at the top of a list must not reload the page. */
        overscroll-behavior-y: none;
      }
      body {
        /* The two variables are set while a keyboard covers part of the page. */
        position: relative;
        top: var(--visible-top, 0);
        height: var(--visible-height, 100%);
        /* Makes the body the frame of fixed elements too, so modals stay inside it. */
        contain: strict;
        margin: 0;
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
      @supports not (content-visibility: hidden) {
        [aria-hidden="true"][style*="display: none"] {
          visibility: hidden;
        }
      }
      [aria-modal]:focus,
      :has(> [aria-modal]):focus {
        outline: none;
      }
      @media (min-width: 560px) {
        html {
          display: grid;
          place-items: center;
          height: var(--visible-height, 100%);
          background: light-dark(#e9e6e1, #000);
        }
        body {
          width: 430px;
          height: min(var(--visible-height, 100dvh), 932px);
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
