-code-notice = Vale uma vez, por 15 minutos. Se você não pediu, ignore este e-mail.

mail-verify-email-subject = Confirme seu e-mail no Deskbell
mail-verify-email-body =
    Digite este código no Deskbell, em Ajustes e depois Seu perfil:

    { $code }

    { -code-notice }

mail-reset-password-subject = Redefina sua senha do Deskbell
mail-reset-password-body =
    Digite este código no Deskbell para escolher uma nova senha:

    { $code }

    { -code-notice }

mail-link-google-subject = Entre no Deskbell com o Google
mail-link-google-body =
    Digite este código no Deskbell para vincular o Google à sua conta:

    { $code }

    { -code-notice }

mail-password-changed-subject = Sua senha do Deskbell foi alterada
mail-password-changed-body =
    Sua senha foi alterada e seus outros celulares foram desconectados.
    Se não foi você, escolha agora “Esqueceu a senha?” no Deskbell.

mail-invite-subject = Junte-se a { $workspace } no Deskbell
mail-invite-body =
    Você recebeu um convite para a equipe de { $workspace }.
    Abra o Deskbell, escolha “Entrar com um código” e digite:

    { $code }

    O código vale uma vez, por 7 dias.

mail-ownership-subject = { $workspace } agora pertence a você no Deskbell
mail-ownership-body =
    Agora você gerencia a equipe, os canais e o plano de { $workspace }.
    A loja cobra o proprietário anterior até ele cancelar lá.

mail-workspace-deleted-subject = { $workspace } foi excluído
mail-workspace-deleted-body =
    O proprietário excluiu { $workspace }, com os dados e as contas da equipe.
    Uma assinatura continua até quem a comprou cancelá-la na loja.

mail-plan-grace-subject = Seu plano do Deskbell não foi renovado
mail-plan-grace-body =
    A loja não conseguiu renovar o plano de { $workspace }.
    Atualize lá sua forma de pagamento em até 3 dias para continuar atendendo.

mail-plan-expired-subject = Seu plano do Deskbell terminou
mail-plan-expired-body =
    O plano de { $workspace } terminou. As mensagens continuam chegando, mas a IA
    está pausada e ninguém pode responder. Abra o Deskbell para renovar.

mail-urgent-conversation-subject = { $customer } está esperando uma pessoa
mail-urgent-conversation-body =
    O assistente repassou a conversa com { $customer } há 10 minutos
    e ninguém a leu. Ela está no topo das suas conversas no Deskbell.
