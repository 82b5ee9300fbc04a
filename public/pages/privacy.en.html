<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy · Plantonista</title>
    <link rel="stylesheet" href="pages.css" />
  </head>
  <body>
    <main>
      <nav><a href="privacy.pt-BR.html" lang="pt-BR">Português</a></nav>
      <h1>Privacy</h1>
      <h2>What is kept</h2>
      <p>
        Your name, e-mail and phone. For professionals, also the CPF, Pix key, home point, credentials and documents,
        and the shifts, check-ins, payouts, ratings, teams and busy hours. Notifications are deleted after 90 days.
      </p>
      <p>
        Your position is read only while the app is open: to list shifts near you, to choose a point, and to check in
        and out. Nobody is tracked.
      </p>
      <h2>Who sees it</h2>
      <p>
        An organisation sees your full name and registration number only once you apply to it or join its team. Before
        that it sees your first name, an initial, your category, state and rating. It sees your phone from confirmation
        until 7 days after the shift, and while you are on its team.
      </p>
      <p>
        It sees the times and places of check-ins at its own sites. Whoever pays sees the Pix key and CPF that the
        payment needs. They never see your home, your documents or why you are busy.
      </p>
      <p>A patient's address is shown only to those confirmed on the shift.</p>
      <p>Reviewers see credentials, documents and cases. Each time a reviewer opens a document, it is logged.</p>
      <p>You can stop organisations from finding you, in Profile, then Work preferences.</p>
      <h2>Other companies</h2>
      <p>
        If whoever runs this server turns them on, Mapbox draws the maps and Bugsnag receives crash reports. Reports
        hold no name, contact, token or position. Nothing is sold, and there is no advertising.
      </p>
      <h2>A copy of your data</h2>
      <p>Open Profile, then Download my data.</p>
      <h2>Deleting your account</h2>
      <p>
        Open Profile, then Delete account. Your name, contacts, documents, home, check-in positions and comments are
        erased, and future shifts are cancelled. What you wrote in an open case stays, without your name, until it is
        decided.
      </p>
      <p>
        Money that you are owed is still paid, and the payer sees your name until then. Payment records keep the name,
        CPF and key, as the law requires, and then only reviewers can tell who was paid. A suspended person's CPF is
        kept in coded form.
      </p>
      <p>For any other request about your data, contact whoever runs this server.</p>
    </main>
  </body>
</html>
