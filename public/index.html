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
        --card: #ffffff;
        --line: #e9e6e1;
        --text: #17212b;
        --dim: #5f6b76;
        --accent: #0b6e75;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #11171d;
          --card: #1a222a;
          --line: #26303a;
          --text: #e9eef2;
          --dim: #97a3ae;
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
    <!-- Shown by src/platform/first-visit. The title and the field are where the Task List will draw its own. -->
    <template>
      <main id="first-visit">
        <style>
          #first-visit {
            position: fixed;
            inset: 0;
            display: grid;
            grid-template: auto auto minmax(0, 1fr) auto / minmax(0, 760px);
            justify-content: center;
            padding: env(safe-area-inset-top) 0 calc(57px + env(safe-area-inset-bottom));
            color: var(--text);
            font:
              16px/22px "Inter Variable",
              system-ui,
              sans-serif;
            letter-spacing: -0.1px;
          }
          @media (min-width: 960px) {
            #first-visit {
              left: 223px;
              padding-bottom: 4px;
              border-left: 1px solid var(--line);
            }
          }
          #first-visit ~ #root {
            visibility: hidden;
          }
          #first-visit h1 {
            margin: 25px 20px 13px;
            font-size: 28px;
            line-height: 34px;
            letter-spacing: -0.6px;
          }
          #first-visit p {
            margin: 0 20px 8px;
            color: var(--dim);
          }
          #first-visit ul {
            margin: 0;
            padding: 0 20px;
            overflow: auto;
            list-style: none;
          }
          #first-visit li {
            padding: 11px 0;
            white-space: pre-wrap;
            overflow-wrap: anywhere;
          }
          #first-visit li::after {
            content: "Will be added when Updraft opens";
            display: block;
            color: var(--dim);
            font-size: 13px;
          }
          #first-visit form {
            display: flex;
            align-items: flex-start;
            margin: 4px 12px 8px;
            border: 1px solid var(--line);
            border-radius: 14px;
            background: var(--card);
            color: var(--dim);
          }
          #first-visit form:focus-within {
            border-color: var(--accent);
            color: var(--accent);
          }
          #first-visit svg {
            display: block;
            flex: none;
            width: 20px;
            margin: 13px 10px;
            fill: none;
            stroke: currentColor;
            stroke-width: 2;
            stroke-linecap: round;
            stroke-linejoin: round;
          }
          #first-visit textarea {
            flex: 1;
            min-width: 0;
            max-height: 136px;
            field-sizing: content;
            margin: 0;
            padding: 12px 8px 12px 0;
            border: 0;
            outline: 0;
            resize: none;
            background: none;
            color: var(--text);
            font: inherit;
            letter-spacing: inherit;
          }
          #first-visit ::placeholder {
            color: var(--dim);
          }
          #first-visit button {
            padding: 0 2px;
            border: 0;
            background: none;
            color: var(--accent);
            cursor: pointer;
          }
          #first-visit :placeholder-shown + button {
            display: none;
          }
        </style>
        <h1>Tasks</h1>
        <p aria-live="polite">Updraft is loading. You can add tasks already.</p>
        <ul aria-label="Waiting to be added" aria-live="polite"></ul>
        <form>
          <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M5 12h14M12 5v14" /></svg>
          <textarea aria-label="Add a task" placeholder="Add a task" rows="1" dir="auto" enterkeyhint="done"></textarea>
          <button aria-label="Add" data-feedback="fade">
            <svg viewBox="0 0 24 24" aria-hidden="true"><path d="m5 12 7-7 7 7M12 19V5" /></svg>
          </button>
        </form>
      </main>
    </template>
  </body>
</html>
