<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Hangboard Training Planner</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #55585c;
      }
      #root {
        display: flex;
      }
      #phone {
        width: 390px;
        height: min(844px, 96vh);
        margin: auto;
        border: 0;
        border-radius: 24px;
      }
      /* These two rules remove browser styling that a phone does not have. */
      input,
      textarea {
        outline: none;
      }
      div:has(> input[role='switch']) > div:nth-child(2) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
