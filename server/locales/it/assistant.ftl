assistant-introduction =
    { $tone ->
       *[friendly] Ciao! Sono l'assistente automatico di { $business }.
        [formal] Salve, sono l'assistente automatico di { $business }.
        [brief] Assistente automatico di { $business }.
    }
assistant-offer-help =
    { $tone ->
       *[friendly] Come posso aiutarti? Posso dirti i prezzi o fissare un appuntamento.
        [formal] Come posso aiutarla? Posso indicare i prezzi o fissare un appuntamento.
        [brief] Come posso aiutare?
    }
assistant-thanks =
    { $tone ->
       *[friendly] Figurati! Scrivici quando vuoi.
        [formal] È stato un piacere.
        [brief] Prego.
    }
assistant-no-problem =
    { $tone ->
       *[friendly] Nessun problema! Se serve, sono qui.
        [formal] Certamente. Restiamo a sua disposizione.
        [brief] Va bene.
    }
assistant-opted-out = D'accordo. Non invieremo altri messaggi finché non ne riceveremo uno nuovo.
assistant-outdated-choice =
    { $tone ->
       *[friendly] Questa scelta non è più valida. Cosa vuoi fare?
        [formal] Questa scelta non è più valida. Cosa desidera fare?
    }
assistant-not-understood = Mi dispiace, non ho capito. Si tratta di un prezzo, di un appuntamento o di altro?
assistant-ask-for-text =
    { $tone ->
       *[friendly] Non posso ascoltare i vocali. Me lo scrivi?
        [formal] Non posso ascoltare i vocali. Potrebbe scriverlo?
    }

assistant-follow-up =
    { $tone ->
       *[friendly] Una persona del team ti risponderà a breve.
        [formal] Una persona del team le risponderà a breve.
    }
assistant-follow-up-on-rest = Per il resto risponderà a breve una persona del team.
assistant-transfer = Passo la conversazione a una persona del team, che risponderà qui appena possibile.
assistant-apology = Mi dispiace molto.
assistant-health-advice =
    { $tone ->
       *[friendly] Se è urgente, chiama subito un medico o il numero di emergenza.
        [formal] Se è urgente, chiami subito un medico o il numero di emergenza.
    }
assistant-checking =
    { $tone ->
       *[friendly] Controllo e ti faccio sapere.
        [formal] Controllo e le faccio sapere.
    }

assistant-services = Ecco cosa offriamo:
assistant-more-services =
    { $tone ->
       *[friendly] Abbiamo anche altri servizi: dimmi cosa cerchi.
        [formal] Abbiamo anche altri servizi: mi dica cosa cerca.
    }
assistant-which-service =
    { $tone ->
       *[friendly] Quale servizio ti interessa?
        [formal] Quale servizio le interessa?
    }
assistant-which-option = Quale di queste opzioni?
assistant-confirm-item =
    { $tone ->
       *[friendly] Intendi { $item }?
        [formal] Intende { $item }?
    }
assistant-price = { $item } costa { $price }.
assistant-price-and-duration = { $item } costa { $price } e dura { $duration }.
assistant-from-price = a partire da { $price }
assistant-hours-count = { $count } h
assistant-minutes-count = { $count } min
assistant-total = In totale sono { $price }.
assistant-contents = Comprende { $contents }.
assistant-package = Abbiamo anche { $item } ({ $contents }): { $price }.
assistant-saving = Il risparmio è di { $price }.
assistant-ask-package =
    { $tone ->
       *[friendly] Preferisci il pacchetto?
        [formal] Preferisce il pacchetto?
    }

assistant-ask-booking =
    { $tone ->
       *[friendly] Ti cerco un orario?
        [formal] Desidera fissare un appuntamento?
        [brief] Prenotiamo?
    }
assistant-slot = C'è posto { $time }. Prenoto?
assistant-slots =
    { $tone ->
       *[friendly] Per { $day } abbiamo { $times }. Quale preferisci?
        [formal] Per { $day } abbiamo { $times }. Quale preferisce?
    }
assistant-time-with-member = { $time } con { $name }
assistant-time-unavailable = Quell'orario non è disponibile.
assistant-offer-declined = Nessun problema. Che giorno e ora andrebbero meglio?
assistant-upcoming = L'appuntamento ({ $service }) è { $time }.
assistant-multiple-bookings = Non posso prenotare più appuntamenti insieme: li organizzerà a breve una persona del team.
assistant-move-offer = Posso spostare l'appuntamento attuale.
assistant-additional-offer = Sarebbe in aggiunta all'appuntamento attuale.
assistant-ask-cancellation = Annullo l'appuntamento ({ $service }) di { $time }?

assistant-payment-link = Link per pagare { $price }: { $url }
assistant-deposit-link = Link per l'acconto di { $price }: { $url }
assistant-payment-received = Abbiamo ricevuto il pagamento. Grazie!

assistant-opening-hours = I nostri orari:
assistant-address = Il nostro indirizzo: { $address }.

assistant-button-see-times = Vedi orari liberi
assistant-button-package = Con il pacchetto
assistant-button-service-only = Senza pacchetto
assistant-button-yes = Sì
assistant-button-no = No
assistant-button-other-time = Altro orario
