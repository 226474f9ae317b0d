<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sunstep preview</title>
    <link rel="stylesheet" href="./page.css" />
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root">
      <p class="loading">Starting Sunstep. The first start takes a moment.</p>
    </div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
