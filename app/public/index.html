<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f3f5f8;
      }
      #root {
        display: flex;
      }
      /* Shown until the app has drawn its first screen. */
      #root:empty::after {
        content: '';
        width: 32px;
        height: 32px;
        margin: auto;
        border: 4px solid #e3ecf5;
        border-top-color: #003f75;
        border-radius: 50%;
        animation: turn 1s linear infinite;
      }
      @keyframes turn {
        to {
          rotate: 1turn;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Proof Service needs JavaScript. <span lang="es">Proof Service necesita JavaScript.</span></noscript>
    <div id="root"></div>
  </body>
</html>
