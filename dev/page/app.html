<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Cellvane</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        background: #002682;
      }
      * {
        scrollbar-width: none;
      }
      input {
        outline: none;
        min-width: 0;
      }
      /* Metro gives the sortable rows their native shadow, whose animated colour the web ignores. */
      div:has([data-testid^='drag-handle']) {
        box-shadow: none !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/canvaskit.js"></script>
    <script src="/app.js"></script>
  </body>
</html>
