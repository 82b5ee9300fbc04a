<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ajuda · Plantonista</title>
    <link rel="stylesheet" href="pages.css" />
  </head>
  <body>
    <main>
      <nav><a href="help.en.html" lang="en">English</a></nav>
      <h1>Ajuda</h1>
      <h2>Por que não consigo me candidatar?</h2>
      <p>
        Um revisor precisa aprovar um registro que cubra a especialidade do plantão. Veja em Perfil, Registros. Também
        não é possível assumir dois plantões no mesmo horário.
      </p>
      <h2>O check-in foi recusado</h2>
      <p>
        Faça o check-in na unidade, a partir de 30 minutos antes do início. Ative a localização precisa e fique perto de
        uma janela ou ao ar livre.
      </p>
      <p>Se o celular não encontrar a posição, peça na mesma tela que o gestor confirme o seu horário.</p>
      <h2>Não há sinal na unidade</h2>
      <p>
        Faça o check-in normalmente. O celular guarda o horário e o envia quando o sinal voltar. Abra o aplicativo de
        novo em até 7 dias e não saia da conta antes do envio.
      </p>
      <h2>Quando eu recebo?</h2>
      <p>
        O gestor tem 72 horas após o seu check-out para aprovar as horas. Depois disso, a aprovação é automática. A
        instituição paga direto na sua chave Pix, e o Plantonista não cobra taxa.
      </p>
      <p>Se um pagamento registrado à mão não chegou, abra-o e avise. Um revisor analisa o caso.</p>
      <h2>As horas ou a falta estão erradas</h2>
      <p>
        Abra o plantão e conteste em até 7 dias. Se o gestor contestar as suas horas, a parte com que ele concorda é
        paga na hora e um revisor decide o resto.
      </p>
      <h2>Não recebo alertas</h2>
      <p>Os alertas só chegam com o aplicativo aberto. Todas as mensagens também ficam guardadas em Avisos.</p>
      <h2>Para instituições</h2>
      <p>
        Confirme o ponto da unidade no mapa antes de publicar um plantão nela. Para incluir um gestor, abra Perfil,
        Gestores, e passe a ele um código de convite.
      </p>
      <p>A instituição que deixa um pagamento pendente por mais de 14 dias só volta a publicar depois de pagar.</p>
      <h2>Esqueci a senha</h2>
      <p>
        Toque no link de senha esquecida ao entrar. O código chega por e-mail ou é fornecido por quem administra este
        servidor.
      </p>
    </main>
  </body>
</html>
