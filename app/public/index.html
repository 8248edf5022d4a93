<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0C3F44" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icon.png" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="stylesheet" href="/fonts/fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      input,
      textarea {
        outline: none;
      }
      #splash {
        flex: 1;
        display: grid;
        place-content: center;
        background: #0c3f44;
      }
      #splash img {
        animation: breathe 1s ease-in-out infinite alternate;
      }
      @keyframes breathe {
        to {
          opacity: 0.55;
        }
      }
    </style>
  </head>
  <body>
    <div id="root">
      <div id="splash"><img src="/icon.png" width="144" height="144" alt="" /></div>
    </div>
  </body>
</html>
