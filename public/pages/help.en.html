<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Help · Plantonista</title>
    <link rel="stylesheet" href="pages.css" />
  </head>
  <body>
    <main>
      <nav><a href="help.pt-BR.html" lang="pt-BR">Português</a></nav>
      <h1>Help</h1>
      <h2>Why can I not apply?</h2>
      <p>
        A reviewer must approve a credential that covers the shift's specialty. See Profile, then Credentials. You also
        cannot take two shifts at the same time.
      </p>
      <h2>Check-in is refused</h2>
      <p>
        Check in at the site, from 30 minutes before the start. Turn on precise location and stand near a window or
        outside.
      </p>
      <p>If the phone finds no position, ask the manager to confirm your time from the same screen.</p>
      <h2>There is no signal at the site</h2>
      <p>
        Check in as usual. The phone keeps the time and sends it when the signal returns. Open the app again within 7
        days, and do not sign out before it is sent.
      </p>
      <h2>When am I paid?</h2>
      <p>
        The manager has 72 hours after your check-out to approve the hours. After that they are approved automatically.
        The organisation pays your Pix key directly, and Plantonista takes no fee.
      </p>
      <p>If a payment recorded by hand did not arrive, open it and say so. A reviewer looks into it.</p>
      <h2>The hours or a no-show are wrong</h2>
      <p>
        Open the shift and contest it within 7 days. If the manager disputes your hours, the part that they agree to is
        paid at once and a reviewer decides the rest.
      </p>
      <h2>I get no alerts</h2>
      <p>Alerts arrive only while the app is open. Every message also stays in the inbox, behind the bell.</p>
      <h2>For organisations</h2>
      <p>
        Confirm a site's point on the map before you publish a shift there. To add a manager, open Profile, then
        Managers, and give them an invite code.
      </p>
      <p>An organisation that leaves a payout unpaid for more than 14 days cannot publish until it pays.</p>
      <h2>I forgot my password</h2>
      <p>
        Choose the forgotten password link when you sign in. The code comes by e-mail, or from whoever runs this server.
      </p>
    </main>
  </body>
</html>
