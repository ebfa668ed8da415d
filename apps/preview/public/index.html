<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Benchmark</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        background: #3a3e45;
      }
      #root {
        display: flex;
        width: 100%;
        height: 100%;
        overflow: hidden;
        user-select: none;
      }
      #root * {
        scrollbar-width: none;
      }
      /* A window that is wider than any phone shows the app at phone size. */
      @media (min-width: 500px) {
        #root {
          width: 390px;
          height: min(844px, 100% - 24px);
          border-radius: 28px;
          box-shadow: 0 24px 80px #0008;
        }
      }
      /* The stand-ins for the phone's confirmation dialog, share sheet and toast. */
      dialog,
      output {
        box-sizing: border-box;
        font:
          15px/1.4 Geist_400Regular,
          sans-serif;
        color: CanvasText;
        background: light-dark(#fff, #22262d);
      }
      dialog {
        width: 290px;
        padding: 20px;
        border: 0;
        border-radius: 22px;
      }
      dialog::backdrop {
        background: #0009;
      }
      dialog h2 {
        margin: 0;
        font:
          17px/1.4 Geist_600SemiBold,
          sans-serif;
      }
      dialog p {
        margin: 8px 0 16px;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      dialog form {
        display: flex;
        gap: 8px;
      }
      dialog button {
        flex: 1;
        min-height: 44px;
        border: 0;
        border-radius: 22px;
        font: inherit;
        color: inherit;
        background: #8883;
      }
      output {
        position: fixed;
        top: 56px;
        left: 50%;
        padding: 10px 20px;
        border-radius: 22px;
        box-shadow: 0 4px 24px #0005;
        translate: -50%;
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
