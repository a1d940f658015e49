assistant-introduction =
    { $tone ->
       *[friendly] Oi! Sou o assistente automático de { $business }.
        [formal] Olá, aqui é o assistente automático de { $business }.
        [brief] Assistente automático de { $business }.
    }
assistant-offer-help =
    { $tone ->
       *[friendly] Como posso ajudar? Posso passar os preços ou marcar um horário.
        [formal] Em que posso ajudar? Posso informar preços ou agendar um horário.
        [brief] Como posso ajudar?
    }
assistant-thanks =
    { $tone ->
       *[friendly] De nada! Escreva quando quiser.
        [formal] Estamos à disposição.
        [brief] De nada.
    }
assistant-no-problem =
    { $tone ->
       *[friendly] Sem problema! Estou aqui se precisar.
        [formal] Claro. Estamos à disposição.
        [brief] Certo.
    }
assistant-opted-out = Entendido. Não enviaremos mais mensagens, a menos que você nos escreva.
assistant-outdated-choice = Essa opção não vale mais. O que você gostaria de fazer?
assistant-not-understood = Desculpe, não entendi. É sobre um preço, um horário ou outra coisa?
assistant-ask-for-text = Não consigo ouvir áudios. Pode escrever, por favor?

assistant-follow-up = Alguém da equipe vai responder sobre isso em breve.
assistant-follow-up-on-rest = Alguém da equipe vai responder ao restante em breve.
assistant-transfer = Vou passar a conversa para alguém da equipe, que responderá aqui assim que possível.
assistant-apology = Sinto muito por isso.
assistant-health-advice = Se for urgente, ligue agora para um médico ou para a emergência.
assistant-checking = Vou verificar e já retorno.

assistant-services = Estes são os nossos serviços:
assistant-more-services = Temos outros serviços: é só dizer o que procura.
assistant-which-service = Em qual serviço você tem interesse?
assistant-which-option = Qual destas opções?
assistant-confirm-item = Você quer dizer { $item }?
assistant-price = { $item } custa { $price }.
assistant-price-and-duration = { $item } custa { $price } e leva { $duration }.
assistant-from-price = a partir de { $price }
assistant-hours-count = { $count } h
assistant-minutes-count = { $count } min
assistant-total = No total, fica { $price }.
assistant-contents = Inclui { $contents }.
assistant-package = Também temos { $item } ({ $contents }): { $price }.
assistant-saving = Você economiza { $price }.
assistant-ask-package = Prefere o pacote?

assistant-ask-booking =
    { $tone ->
       *[friendly] Quer que eu veja um horário?
        [formal] Gostaria de agendar um horário?
        [brief] Vamos marcar?
    }
assistant-slot = Temos vaga: { $time }. Posso marcar?
assistant-slots = Para { $day }, temos { $times }. Qual fica melhor?
assistant-time-with-member = { $time } com { $name }
assistant-time-unavailable = Esse horário não está disponível.
assistant-offer-declined = Sem problema. Que dia e horário ficam melhores?
assistant-upcoming = Seu horário ({ $service }) é { $time }.
assistant-multiple-bookings = Não consigo marcar vários horários de uma vez, então alguém da equipe vai combinar com você em breve.
assistant-move-offer = Posso remarcar seu horário atual.
assistant-additional-offer = Seria um horário a mais, além do atual.
assistant-ask-cancellation = Posso cancelar seu horário ({ $service }) de { $time }?

assistant-payment-link = Você pode pagar { $price } aqui: { $url }
assistant-deposit-link = Você pode pagar o sinal de { $price } aqui: { $url }
assistant-payment-received = Recebemos o seu pagamento. Agradecemos!

assistant-opening-hours = Nosso horário de funcionamento:
assistant-address = Nosso endereço: { $address }.

assistant-button-see-times = Ver horários livres
assistant-button-package = Quero o pacote
assistant-button-service-only = Sem pacote
assistant-button-yes = Sim
assistant-button-no = Não
assistant-button-other-time = Outro horário
