<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1"
    />
    <title>Dalguji</title>
    <link rel="stylesheet" href="leaflet.css" />
    <link rel="stylesheet" href="map.css" />
  </head>
  <body>
    <div id="map"></div>
    <div id="credit">© OpenStreetMap</div>
    <script src="leaflet.js"></script>
    <script src="protomaps-leaflet.js"></script>
    <script src="tiles/index.js"></script>
    <script src="streets.js"></script>
    <script src="overlay.js"></script>
    <script src="main.js"></script>
  </body>
</html>
