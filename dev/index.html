<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fever Dose Tracker</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/preview.css" />
  </head>
  <body>
    <header><h1 class="visually-hidden">Preview</h1></header>
    <div id="root"></div>
    <div id="announcements" class="visually-hidden" aria-live="polite"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
