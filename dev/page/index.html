<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cellvane preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        gap: 40px;
        align-items: center;
        justify-content: center;
        height: 100vh;
        margin: 0;
        background: #d9deec;
        color: #000c29;
        font: 14px system-ui, sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 96vh);
        border: 0;
        border-radius: 32px;
        background: #002682;
        box-shadow: 0 12px 40px #000c2940;
      }
      aside {
        display: grid;
        gap: 12px;
        width: 220px;
      }
      h1,
      p {
        margin: 0;
      }
      h1 {
        font-size: 16px;
      }
      button {
        padding: 8px;
      }
      @media (max-width: 700px) {
        aside {
          display: none;
        }
        iframe {
          width: 100vw;
          height: 100vh;
          border-radius: 0;
        }
      }
    </style>
  </head>
  <body>
    <iframe src="/app" title="Cellvane"></iframe>
    <aside>
      <h1>Simulated faults</h1>
      <p>
        They affect the scanned devices, not the demo battery. A recording keeps
        its own alarms.
      </p>
    </aside>
    <script src="/faultControls.js"></script>
  </body>
</html>
