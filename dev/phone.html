<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <title>Phone</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./preview/phoneMain.ts"></script>
  </body>
</html>
