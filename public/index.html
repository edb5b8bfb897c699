<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#fbfaf8" />
    <meta name="referrer" content="no-referrer" />
    <title>Updraft</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/icon.svg" />
    <link rel="apple-touch-icon" href="/icons/maskable.png" />
    <style>
      :root {
        color-scheme: light dark;
        --background: #fbfaf8;
        --accent: #0b6e75;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #11171d;
          --accent: #5cc8cf;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: var(--background);
        caret-color: var(--accent);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      /* In a layer, so that a component's own outline wins. */
      @layer {
        :focus-visible {
          outline: 2px solid var(--accent);
          outline-offset: -2px;
        }
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          transition-duration: 0s !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Updraft needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
