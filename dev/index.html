<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Tidykin</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./browser/page.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <div id="root"></div>
    <aside id="panel" dir="ltr" lang="en" aria-label="Phone system"></aside>
    <script type="module" src="./browser/main.ts"></script>
  </body>
</html>
