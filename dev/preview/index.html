<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
    <title>Stickside preview</title>
  </head>
  <body>
    <main id="app"></main>
    <aside id="panel"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
