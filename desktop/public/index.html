<!doctype html>
<html lang="en" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; img-src 'self' blob: data:; font-src 'self' data:; connect-src 'self' blob: data:; style-src 'self' 'unsafe-inline'; object-src 'none'; base-uri 'none'; form-action 'none'"
    />
    <meta name="theme-color" content="#0E7490" />
    <!-- A browser's page translation would send patient text to its vendor. -->
    <meta name="google" content="notranslate" />
    <title>Osteaxis</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="stylesheet" href="/page.css" />
    <script defer src="/database.js"></script>
    <script defer src="/main.js"></script>
    <link rel="preload" as="font" crossorigin href="/assets/fonts/Lexend-Bold.ttf" />
    <link rel="preload" as="font" crossorigin href="/assets/fonts/Lexend-SemiBold.ttf" />
    <link rel="preload" as="font" crossorigin href="/assets/fonts/SourceSans3-Regular.ttf" />
    <link rel="preload" as="font" crossorigin href="/assets/fonts/SourceSans3-SemiBold.ttf" />
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
