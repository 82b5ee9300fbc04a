<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacidade · Plantonista</title>
    <link rel="stylesheet" href="pages.css" />
  </head>
  <body>
    <main>
      <nav><a href="privacy.en.html" lang="en">English</a></nav>
      <h1>Privacidade</h1>
      <h2>O que é guardado</h2>
      <p>
        Seu nome, e-mail e telefone. Para profissionais, também o CPF, a chave Pix, o local de casa, os registros e
        documentos, e os plantões, check-ins, pagamentos, avaliações, equipes e horários ocupados. As notificações são
        apagadas depois de 90 dias.
      </p>
      <p>
        Sua posição só é lida com o aplicativo aberto: para listar plantões perto de você, escolher um ponto e fazer
        check-in e check-out. Ninguém é rastreado.
      </p>
      <h2>Quem vê</h2>
      <p>
        Uma instituição só vê seu nome completo e o número do registro depois que você se candidata ou entra na equipe
        dela. Antes disso, vê seu primeiro nome, uma inicial, a categoria, o estado e a nota. Ela vê seu telefone da
        confirmação até 7 dias depois do plantão, e enquanto você estiver na equipe.
      </p>
      <p>
        Ela vê os horários e locais de check-in nas próprias unidades. Quem paga vê a chave Pix e o CPF de que o
        pagamento precisa. Ela nunca vê onde você mora, seus documentos nem o motivo de um horário ocupado.
      </p>
      <p>O endereço de um paciente só aparece para quem está confirmado no plantão.</p>
      <p>
        Os revisores veem registros, documentos e casos. Cada vez que um revisor abre um documento, isso fica anotado.
      </p>
      <p>Você pode impedir que instituições encontrem você, em Perfil, Preferências de trabalho.</p>
      <h2>Outras empresas</h2>
      <p>
        Se quem administra este servidor ativar, o Mapbox desenha os mapas e o Bugsnag recebe relatórios de falhas. Os
        relatórios não levam nome, contato, token nem posição. Nada é vendido, e não há publicidade.
      </p>
      <h2>Uma cópia dos seus dados</h2>
      <p>Abra Perfil, Baixar meus dados.</p>
      <h2>Excluir a conta</h2>
      <p>
        Abra Perfil, Excluir conta. Seu nome, contatos, documentos, local de casa, posições de check-in e comentários
        são apagados, e os plantões futuros são cancelados. O que você escreveu em um caso aberto fica, sem o seu nome,
        até a decisão.
      </p>
      <p>
        O que você tem a receber continua sendo pago, e quem paga vê o seu nome até lá. Os comprovantes guardam nome,
        CPF e chave, como manda a lei, e depois só os revisores sabem quem recebeu. O CPF de quem foi suspenso fica
        guardado de forma codificada.
      </p>
      <p>Para qualquer outro pedido sobre os seus dados, fale com quem administra este servidor.</p>
    </main>
  </body>
</html>
