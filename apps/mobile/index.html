<!doctype html>
<html lang="en-US">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Order custom transfers, gang sheets and blanks." />
    <title>Order transfers</title>
    <link rel="icon" href="./web/icon.svg" />
    <link rel="stylesheet" href="./web/page.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./web/main.tsx"></script>
  </body>
</html>
