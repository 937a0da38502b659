<!doctype html>
<html lang="id">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FBF6F0" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#191412" media="(prefers-color-scheme: dark)" />
    <meta
      name="description"
      content="Pesan tukang dan material dalam satu pesanan, dengan konsultasi renovasi gratis."
    />
    <title>Renovasi</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <main id="root"></main>
    <noscript>Renovasi memerlukan JavaScript. Renovasi needs JavaScript.</noscript>
  </body>
</html>
