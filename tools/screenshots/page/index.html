<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Screenshots</title>
    <style>
      /* A phone draws no focus ring. */
      * {
        outline: none;
      }
      /* The system's bars, which show content that strays under them. */
      #status-bar,
      #home-bar {
        position: fixed;
        z-index: 99999;
        pointer-events: none;
        mix-blend-mode: difference;
      }
      #status-bar {
        inset: 0 0 auto;
        display: flex;
        align-items: center;
        justify-content: space-between;
        height: env(safe-area-inset-top);
        padding: 0 11%;
        overflow: hidden;
        color: #fff;
        font-size: min(17px, env(safe-area-inset-top) / 2);
        font-weight: 600;
      }
      #home-bar {
        bottom: 8px;
        left: calc(50% - 64px);
        width: 128px;
        height: 4px;
        border-radius: 2px;
        background: #fff;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="status-bar" aria-hidden="true">
      14:00
      <svg height="0.75em" viewBox="0 0 52 12" fill="#fff">
        <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3z" />
        <rect x="26.5" y="0.5" width="23" height="11" rx="3.5" fill="none" stroke="#fff" opacity="0.5" />
        <rect x="28" y="2" width="17" height="8" rx="2" />
      </svg>
    </div>
    <div id="home-bar"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
