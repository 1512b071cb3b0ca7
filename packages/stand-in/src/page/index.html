<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Write as a client</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <h1>Write as a client</h1>
    <p>A stand-in for both channels. Nothing here leaves this computer.</p>
    <p id="offline" class="problem" role="alert"></p>
    <p id="problem" class="problem" role="alert"></p>
    <p id="no-accounts" hidden>
      No channel is connected yet. In <a href="/">the app</a>, open Channels and connect one with any account
      and credential. It will appear here.
    </p>
    <main id="workspace" hidden>
      <section>
        <label for="account">Channel</label>
        <select id="account"></select>
        <button id="crowd">Write as a dozen clients</button>
        <p id="crowd-help" role="status">They write to this channel, over the past two days.</p>
      </section>
      <section>
        <label for="name">Your name</label>
        <input id="name" maxlength="200" autocomplete="off" placeholder="Any name" />
        <ol id="chat" role="log" aria-label="Conversation" tabindex="0"></ol>
        <label for="text">Message</label>
        <textarea id="text" rows="2" maxlength="4096"></textarea>
        <label for="photo">Photo</label>
        <input id="photo" type="file" accept="image/jpeg,image/png,image/webp" />
        <button id="send">Send</button>
        <label for="when">Written</label>
        <select id="when">
          <option value="0">Now</option>
          <option value="60">1 hour ago</option>
          <option value="1350">22½ hours ago: window closing</option>
          <option value="1800">30 hours ago: window closed</option>
          <option value="11520">8 days ago</option>
        </select>
        <label for="quotes">Quoting</label>
        <select id="quotes"></select>
        <button id="voice">Voice note</button>
        <button id="call" class="messenger">Missed call</button>
      </section>
      <section>
        <label for="outcome">What happens to the next reply</label>
        <select id="outcome">
          <option value="">Accept it</option>
          <option value="window_closed">Refuse: reply window closed</option>
          <option value="dead_credential">Refuse: credential is dead</option>
          <option value="retry_later">Refuse: retry later, on all 3 tries</option>
          <option value="permanent">Refuse: client cannot be reached</option>
          <option value="billing" class="messenger">Refuse: billing problem</option>
          <option value="template_paused" class="messenger">Refuse: template is paused</option>
          <option value="human_agent_refused" class="social_dm">Refuse: no Human Agent feature</option>
          <option value="delay">Accept it after 10 seconds</option>
          <option value="hold">Hold it until released</option>
          <option value="drop">Drop the connection</option>
          <option value="deliver_and_drop">Deliver it, but drop the connection</option>
          <option value="fail_later" class="messenger">Accept it, then report it failed</option>
        </select>
        <p>It applies once, to any client of this channel.</p>
        <button id="release" hidden>Release the held reply</button>
      </section>
    </main>
  </body>
</html>
