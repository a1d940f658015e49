template-follow-up = Bonjour { $name }, pensez-vous toujours à { $topic } ? Répondez ici et nous trouverons un horaire qui vous convient.
template-reminder = Bonjour { $name }, nous vous rappelons votre rendez-vous pour { $service } le { $time }. Merci de nous dire si vous pourrez venir.
template-quote = Bonjour { $name }, le devis { $number } que vous avez demandé est prêt. Le total est de { $total }. Vous pouvez l’ouvrir sur { $link } et répondre ici en cas de question.
template-confirm = Confirmer
template-reschedule = Déplacer
template-cancel = Annuler
