<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="Content-Security-Policy" content="{{policy}}" />
    <link rel="icon" href="data:," />
    <title>Evidence Camera verifier</title>
    <!-- style -->
  </head>
  <body>
    <main>
      <h1>Verify a capture</h1>
      <p>
        Check that a photo or video from Evidence Camera is the one that its manifest describes. The
        check runs in this page. Nothing is uploaded, and it works with no network.
      </p>
      <section id="drop">
        <p>Drop a file and its manifest here, or many of each.</p>
        <button type="button" id="pick" data-testid="verify-pick">Pick files</button>
        <input type="file" id="files" multiple hidden />
      </section>
      <section id="working" hidden>
        <progress id="progress" aria-label="Checking" data-testid="progress"></progress>
        <button type="button" id="cancel" data-testid="cancel-task">Cancel</button>
      </section>
      <p id="summary" role="status" data-testid="verify-summary"></p>
      <div id="rows" aria-live="polite"></div>
      <p id="proves" class="proves"></p>
      <noscript><p>This page needs JavaScript.</p></noscript>
    </main>
    <!-- script -->
  </body>
</html>
