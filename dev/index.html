<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Wend</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/fonts.css" />
    <link rel="stylesheet" href="./preview/page.css" />
  </head>
  <body>
    <div id="root">
      <div id="launch-screen">
        <div class="wordmark">Wend<span>.</span></div>
        <p id="launch-status" role="status"></p>
      </div>
    </div>
    <script type="module" src="./previewEntry.tsx"></script>
  </body>
</html>
