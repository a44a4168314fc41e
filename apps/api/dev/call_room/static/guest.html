<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Join the call room</title>
    <link rel="stylesheet" href="/static/style.css" />
    <script type="module" src="/static/guest.js"></script>
  </head>
  <body>
    <h1>Call room</h1>
    <form>
      <label>Your name <input id="name" required /></label>
      <button class="primary">Ask to join</button>
    </form>
    <p role="status"></p>
    <p>Participants: <output id="participant-count">0</output></p>
    <audio autoplay></audio>
  </body>
</html>
