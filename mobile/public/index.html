<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #151d4f;
      }
      #root {
        display: flex;
      }
      /*
       * React Navigation hides a covered screen with display: none. A list inside it then measures every row as
       * zero high and draws hundreds more. This keeps the screen's layout, out of sight and of the keyboard's
       * reach. Under content-visibility, Chromium still measures a new row as zero now and then. The second selector
       * is a tab that is not showing.
       */
      [aria-hidden='true'][style*='display: none'],
      [style*='z-index: -1'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Booth Vendor Sales needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
