<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'self'; img-src data:" />
    <title>Relaywatch dev panel</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/static/panel.css" />
    <link rel="stylesheet" href="/static/modules.css" />
    <script type="module" src="/static/panel.js"></script>
  </head>
  <body>
    <header class="row">
      <h1>Relaywatch <span class="secondary">dev panel</span></h1>
      <button id="add-module" class="button">New module</button>
      <a id="app-link" class="button primary" target="_blank">Open the app</a>
    </header>
    <p id="connection-error" class="banner" role="alert" hidden>
      The development server is not answering. Start it with <code>npm run dev</code>.
    </p>

    <main>
      <div class="column">
        <section class="card" aria-labelledby="sign-in-title">
          <h2 id="sign-in-title">Sign-in code</h2>
          <div class="sign-in-code" role="status">
            <strong id="code"></strong>
            <span id="code-details"></span>
          </div>
          <ul id="users"></ul>
        </section>
        <section class="card" aria-labelledby="mail-title">
          <h2 id="mail-title">Mail</h2>
          <ul id="mail" class="messages" data-empty-text="No mail yet"></ul>
        </section>
        <section class="card" aria-labelledby="pushes-title">
          <h2 id="pushes-title">Pushes</h2>
          <label class="field">
            Registration in the app
            <select id="push-gateway">
              <option value="normal">Succeeds</option>
              <option value="slow">Is slow</option>
              <option value="refuse">Is refused</option>
            </select>
          </label>
          <ul id="pushes" class="messages" data-empty-text="No pushes yet"></ul>
        </section>
      </div>
      <div id="modules" class="column"></div>
    </main>

    <template id="user-template">
      <li class="user">
        <code data-text="email"></code>
        <span class="secondary" data-text="name"></span>
      </li>
    </template>

    <template id="message-template">
      <li>
        <details>
          <summary>
            <strong data-text="title"></strong>
            <span class="secondary" data-text="details"></span>
          </summary>
          <pre data-text="body"></pre>
        </details>
      </li>
    </template>

    <template id="channel-template">
      <button class="channel" role="switch">
        <span class="channel-index" data-text="index"></span>
        <span class="channel-label" data-text="label"></span>
        <span class="channel-state" data-text="stateText"></span>
      </button>
    </template>

    <template id="module-template">
      <section class="card">
        <div class="row">
          <div class="module-title">
            <h2 data-text="name"></h2>
            <span class="secondary" data-text="details"></span>
          </div>
          <dl class="module-label">
            <dt>Serial</dt>
            <dd data-text="serial"></dd>
            <dt>Claim code</dt>
            <dd data-text="claimCode"></dd>
          </dl>
          <span class="chip" data-text="status"></span>
        </div>
        <h3>Inputs <span class="secondary">Click to flip</span></h3>
        <div class="channels" role="group" aria-label="Inputs" data-kind="in"></div>
        <h3>Outputs <span class="secondary">Click to switch at the module</span></h3>
        <div class="channels" role="group" aria-label="Outputs" data-kind="out"></div>
        <div class="faults">
          <label class="field">
            Commands
            <select name="commandBehavior">
              <option value='"execute"'>Acknowledge</option>
              <option value='"holdAck"'>Switch, withhold the acknowledgement</option>
              <option value='"ignore"'>Ignore</option>
              <option value='"fail"'>Fail</option>
            </select>
          </label>
          <label class="field">
            Link to the gateway
            <select name="linkState">
              <option value='"up"'>Up</option>
              <option value='"down"'>Dropped</option>
              <option value='"silent"'>Open but silent</option>
            </select>
          </label>
          <label class="field">
            Wireless setup
            <select name="canJoinNetwork">
              <option value="true">Joins the network</option>
              <option value="false">Fails to join</option>
            </select>
          </label>
          <label class="field">
            Wired-pair cable
            <select name="isWired">
              <option value="true">Plugged in</option>
              <option value="false">Unplugged</option>
            </select>
          </label>
          <button class="button" name="reboot">Reboot</button>
        </div>
      </section>
    </template>
  </body>
</html>
