assistant-introduction =
    { $tone ->
       *[friendly] Bonjour ! Je suis l'assistant automatique de { $business }.
        [formal] Bonjour, vous échangez avec l'assistant automatique de { $business }.
        [brief] Assistant automatique de { $business }.
    }
assistant-offer-help =
    { $tone ->
       *[friendly] Comment puis-je vous aider ? Je peux vous donner un tarif ou vous trouver un rendez-vous.
        [formal] En quoi puis-je vous être utile ? Je peux indiquer un tarif ou fixer un rendez-vous.
        [brief] Comment vous aider ?
    }
assistant-thanks =
    { $tone ->
       *[friendly] Avec plaisir ! Écrivez-nous quand vous voulez.
        [formal] Je vous en prie.
        [brief] De rien.
    }
assistant-no-problem =
    { $tone ->
       *[friendly] Pas de souci ! Je reste là si besoin.
        [formal] Bien entendu. Nous restons à votre disposition.
        [brief] D'accord.
    }
assistant-opted-out = C'est noté. Nous ne vous écrirons plus, sauf si vous nous écrivez.
assistant-outdated-choice = Ce choix n'est plus d'actualité. Que souhaitez-vous faire ?
assistant-not-understood = Pardon, je n'ai pas compris. S'agit-il d'un tarif, d'un rendez-vous ou d'autre chose ?
assistant-ask-for-text = Je ne peux pas écouter les messages vocaux. Pouvez-vous me l'écrire ?

assistant-follow-up = Un membre de l'équipe vous répondra très vite à ce sujet.
assistant-follow-up-on-rest = Un membre de l'équipe vous répondra très vite pour le reste.
assistant-transfer = Je vous passe un membre de l'équipe, qui vous répondra ici dès que possible.
assistant-apology = Nous en sommes désolés.
assistant-health-advice = En cas d'urgence, appelez tout de suite un médecin ou les secours.
assistant-checking = Je vérifie et je reviens vers vous.

assistant-services = Voici nos prestations :
assistant-more-services = Nous en proposons d'autres : dites-moi ce que vous cherchez.
assistant-which-service = Quelle prestation vous intéresse ?
assistant-which-option = Laquelle de ces options ?
assistant-confirm-item = Voulez-vous dire { $item } ?
assistant-price = { $item } coûte { $price }.
assistant-price-and-duration = { $item } coûte { $price } et dure { $duration }.
assistant-from-price = à partir de { $price }
assistant-hours-count = { $count } h
assistant-minutes-count = { $count } min
assistant-total = Cela fait { $price } au total.
assistant-contents = Cela comprend { $contents }.
assistant-package = Nous proposons aussi { $item } ({ $contents }) : { $price }.
assistant-saving = Vous économisez { $price }.
assistant-ask-package = Préférez-vous le forfait ?

assistant-ask-booking =
    { $tone ->
       *[friendly] Je vous cherche un créneau ?
        [formal] Souhaitez-vous prendre rendez-vous ?
        [brief] On réserve ?
    }
assistant-slot = Le créneau du { $time } est libre. Je le réserve ?
assistant-slots = Le { $day }, nous avons { $times }. Quel horaire vous convient ?
assistant-time-with-member = { $time } avec { $name }
assistant-time-unavailable = Ce créneau n'est pas disponible.
assistant-offer-declined = Pas de souci. Quel jour et quelle heure vous iraient mieux ?
assistant-upcoming = Votre rendez-vous ({ $service }) est prévu le { $time }.
assistant-multiple-bookings = Je ne peux pas réserver plusieurs rendez-vous à la fois : un membre de l'équipe va les organiser avec vous sous peu.
assistant-move-offer = Je peux déplacer votre rendez-vous actuel.
assistant-additional-offer = Ce serait en plus de votre rendez-vous actuel.
assistant-ask-cancellation = Dois-je annuler votre rendez-vous ({ $service }) du { $time } ?

assistant-payment-link = Vous pouvez régler { $price } ici : { $url }
assistant-deposit-link = Vous pouvez régler l'acompte de { $price } ici : { $url }
assistant-payment-received = Nous avons bien reçu votre paiement. Merci !

assistant-opening-hours = Nos horaires :
assistant-address = Notre adresse : { $address }.

assistant-button-see-times = Voir les créneaux
assistant-button-package = Avec le forfait
assistant-button-service-only = Sans le forfait
assistant-button-yes = Oui
assistant-button-no = Non
assistant-button-other-time = Autre horaire
