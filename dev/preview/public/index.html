<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dalguji preview</title>
    <link rel="icon" href="/icon.png" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <iframe id="phone" title="Phone"></iframe>
    <aside id="panel"></aside>
    <script>
      document.getElementById('phone').src = `/phone.html${location.search}`;
    </script>
  </body>
</html>
