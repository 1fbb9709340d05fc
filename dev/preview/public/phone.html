<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dalguji</title>
    <link rel="icon" href="/icon.png" />
    <link rel="stylesheet" href="/fonts.css" />
    <style>
      html,
      body,
      #app {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      /* As on a phone, Korean breaks between words. */
      body {
        word-break: keep-all;
      }
      #app {
        display: flex;
        flex-direction: column;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      iframe {
        flex: 1;
        min-height: 0;
        border: 0;
      }
      .picker {
        padding: 12px;
        font: 20px sans-serif;
      }
      .building {
        margin: auto;
        font: 15px Mulish-Regular;
        color: #595a5c;
      }
    </style>
  </head>
  <body>
    <div id="app"><p class="building">Loading the app…</p></div>
    <!-- A bundle that cannot be built is answered with Metro's explanation. -->
    <script defer src="/app.js" onerror="location.assign(this.src)"></script>
  </body>
</html>
