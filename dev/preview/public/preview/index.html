<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tallystar preview</title>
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
        /* Unlike hidden, clip lets no focus in an entering sheet scroll the app. */
        overflow: clip;
      }
      /* A field's frame indicates focus, as on a phone. */
      input[dir],
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      #side-menu,
      #frame-sizes {
        display: none;
      }
      @media (min-width: 900px) {
        body {
          display: flex;
          align-items: center;
          justify-content: center;
          gap: 40px;
          background: #dde3e0;
        }
        #root,
        #side-menu {
          display: flex;
          height: min(844px, 100% - 40px);
          overflow: clip;
        }
        #root {
          width: 390px;
          border-radius: 32px;
          box-shadow: 0 0 0 8px #111827;
        }
        #side-menu {
          width: min(560px, 100% - 480px);
          border-radius: 24px;
        }
        #frame-sizes {
          display: flex;
          gap: 12px;
          position: fixed;
          top: 0;
          left: 12px;
          font: 600 13px/24px system-ui;
        }
        /* The tablet's dev menu opens from the handle at its right edge. */
        [data-size='tablet'] #side-menu {
          display: none;
        }
        [data-size='tablet'] #root {
          width: min(1180px, 100% - 40px);
          height: min(820px, 100% - 72px);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="side-menu"></aside>
    <nav id="frame-sizes"><a href="?size=phone">Phone</a><a href="?size=tablet">Tablet</a></nav>
    <script>
      document.body.dataset.size = new URLSearchParams(location.search).get('size') ?? 'phone';

      // React Native Web takes its window size from visualViewport, which must be the frame's size.
      const frame = document.getElementById('root');
      Object.defineProperties(visualViewport, {
        width: { get: () => frame.clientWidth / visualViewport.scale },
        height: { get: () => frame.clientHeight / visualViewport.scale },
      });
    </script>
    <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
