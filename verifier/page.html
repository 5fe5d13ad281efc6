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
    <header>
      <p class="label">Evidence Camera</p>
      <h1>Check of photos and videos</h1>
    </header>
    <main>
      <noscript>
        <p class="note">
          This page needs JavaScript. If you see it in a preview, save it and open it in a browser.
        </p>
      </noscript>
      <section id="intake" class="screen-only">
        <p id="intro">
          Give this page the ZIP that you were sent. It checks whether each photo and video has
          changed since it was saved, and shows the time and place that each one states.
        </p>
        <div id="drop">
          <div class="actions">
            <button type="button" id="pick" class="main" data-testid="verify-pick">
              Pick files
            </button>
            <button type="button" id="print" data-testid="verify-print" hidden>Print</button>
            <button type="button" id="clear" data-testid="verify-clear" hidden>Clear</button>
          </div>
          <p>
            Pick or drop a ZIP, or files with their manifests, or drop a folder. Nothing is
            uploaded: the check runs in this page, and needs no network.
          </p>
          <input type="file" id="files" multiple hidden />
        </div>
        <div id="receipt">
          <label class="label" for="receipt-text">Paste a receipt, if you were sent one:</label>
          <textarea
            id="receipt-text"
            data-testid="receipt-text"
            rows="2"
            spellcheck="false"
          ></textarea>
          <button type="button" id="check-receipt" data-testid="check-receipt" hidden>
            Check receipt
          </button>
        </div>
      </section>
      <section id="working" class="screen-only" hidden>
        <label class="label" for="progress" id="task"></label>
        <progress id="progress" data-testid="progress"></progress>
        <button type="button" id="cancel" data-testid="cancel-task">Cancel</button>
      </section>
      <p id="failure" class="note screen-only" role="alert" hidden></p>
      <div id="summary" role="status"></div>
      <div id="report" hidden>
        <table id="rows" aria-label="Each file, the worst first">
          <thead>
            <tr>
              <th class="picture">Picture</th>
              <th class="number">No.</th>
              <th class="time">Time</th>
              <th class="place">Place</th>
              <th class="texts">Text</th>
              <th class="verdict">Verdict</th>
            </tr>
          </thead>
        </table>
        <footer>
          <h2>What this does and does not prove</h2>
          <p id="proves"></p>
          <section class="print-only">
            <h2>Checked by</h2>
            <p>
              I ran this check on the files named above. The pictures here are for reference; the
              hashes are those of the files themselves.
            </p>
            <div id="signing">
              <p class="label">Name:</p>
              <p class="label">Signature:</p>
              <p class="label">Date:</p>
            </div>
          </section>
        </footer>
      </div>
    </main>
    <!-- script -->
  </body>
</html>
