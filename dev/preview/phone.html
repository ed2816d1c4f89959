<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Kosmark</title>
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">
      <span id="status-time"></span>
      <i class="network-icon"></i>
      <i class="battery-icon"></i>
    </div>
    <div class="home-indicator"></div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
