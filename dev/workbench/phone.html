<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cardlark</title>
    <script>
      // The web renderer's lists draw more rows when idle, which after a scroll Chromium may never be.
      const whenIdle = window.requestIdleCallback;
      window.requestIdleCallback &&= (callback) => whenIdle(callback, { timeout: 50 });
    </script>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phone.tsx"></script>
  </body>
</html>
