<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>Pipkeep</title>
    <meta
      name="description"
      content="A score counter for tabletop and card games. Offline, with no account or adverts." />
    <meta name="theme-color" content="#F3F4F6" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-title" content="Pipkeep" />
    <link rel="icon" href="/icons/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <link
      rel="preload"
      href="./fonts/MaterialDesignIcons-icons.woff2"
      as="font"
      crossorigin />
    <link
      rel="preload"
      href="./fonts/Poppins-SemiBold-basic.woff2"
      as="font"
      crossorigin />
    <link
      rel="preload"
      href="./fonts/Poppins-Bold-basic.woff2"
      as="font"
      crossorigin />
    <link rel="stylesheet" href="./index.css" />
    <script type="module" src="./index.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <div id="announcer" role="log" aria-live="polite"></div>
  </body>
</html>
