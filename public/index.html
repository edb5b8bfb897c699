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
      /* In a layer, so that a component's own styles win. The classes are those of src/ui/controls/plain.web.tsx. */
      @layer {
        .view,
        .text {
          box-sizing: border-box;
          margin: 0;
          padding: 0;
          border: 0 solid;
          background: none;
          text-align: start;
          text-decoration: none;
        }
        .view {
          display: flex;
          flex-direction: column;
          flex-shrink: 0;
          align-content: flex-start;
          align-items: stretch;
          min-width: 0;
          min-height: 0;
        }
        .text {
          white-space: pre-wrap;
          overflow-wrap: break-word;
        }
        .text .text {
          white-space: inherit;
        }
        .pressable {
          cursor: pointer;
          touch-action: manipulation;
        }
        .pressable:disabled {
          pointer-events: none;
        }
        [data-row] {
          -webkit-user-select: none;
          user-select: none;
          -webkit-touch-callout: none;
        }
        /* Nothing in a task's row overlaps, and each positioned element is one more layer to paint. */
        :is(.text, .pressable):not([data-task] *) {
          position: relative;
        }
        :focus-visible {
          outline: 2px solid var(--accent);
          outline-offset: -2px;
        }
      }
      @media (hover: hover) {
        [data-feedback="tint"]:hover,
        [data-feedback="row"]:hover {
          background-color: var(--hover) !important;
        }
        [data-feedback="fade"]:hover {
          filter: brightness(0.95);
        }
        [data-task]:not(:hover, :focus-within) [data-on-hover] {
          opacity: 0;
        }
      }
      [data-feedback="tint"]:active,
      [data-feedback="row"]:has(> [data-opens]:active) {
        background-color: var(--pressed) !important;
      }
      [data-feedback="fade"]:active {
        opacity: 0.7;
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
