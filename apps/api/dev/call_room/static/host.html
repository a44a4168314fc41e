<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Call room</title>
    <link rel="stylesheet" href="/static/style.css" />
    <script type="module" src="/static/host.js"></script>
  </head>
  <body>
    <header>
      <h1>Call room</h1>
      <button id="end-call" class="danger">End call</button>
    </header>
    <p>
      You are the host. Give a meeting the call link <code>https://call-room.localhost/guest</code>
      and tap “Send bot”.
    </p>

    <section>
      <h2>Guests</h2>
      <ul id="guests"></ul>
    </section>

    <section>
      <h2>Your sound</h2>
      <label><input id="microphone" type="checkbox" /> Use my microphone</label>
      <label>Play an audio file <input id="audio-file" type="file" accept="audio/*" /></label>
      <p role="status">Admit a guest first, then speak or play a file.</p>
    </section>

    <template id="guest-row">
      <li>
        <span><strong></strong><small></small></span>
        <button class="primary" name="admit">Admit</button>
        <button name="deny">Deny</button>
        <button class="danger" name="remove">Remove</button>
      </li>
    </template>
  </body>
</html>
