<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Perch preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 32px;
        margin: 24px;
        background: #2b2d2c;
        color: #f3f5f3;
        font:
          14px/1.7 system-ui,
          sans-serif;
        accent-color: #3ddc84;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 0;
        border-radius: 32px;
        background: black;
      }
      #panel {
        width: 240px;
      }
      h1 {
        margin: 0;
        font-size: 20px;
      }
      h2 {
        margin: 16px 0 4px;
        color: #a0a8a2;
        font-size: 13px;
      }
      label {
        display: block;
      }
      ul {
        margin: 0;
        padding: 0;
        list-style: none;
        overflow-wrap: anywhere;
      }
    </style>
  </head>
  <body>
    <iframe title="Phone"></iframe>
    <div id="panel"></div>
    <script type="module" src="./panel.tsx"></script>
  </body>
</html>
