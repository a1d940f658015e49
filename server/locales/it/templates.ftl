template-follow-up = Ciao { $name }, stai ancora pensando a { $topic }? Rispondi qui e troveremo un orario adatto a te.
template-reminder = Ciao { $name }, ti ricordiamo il tuo appuntamento per { $service }, fissato per { $time }. Facci sapere se potrai venire.
template-quote = Ciao { $name }, il preventivo { $number } che hai chiesto è pronto. Il totale è di { $total }. Puoi aprirlo su { $link } e rispondere qui per qualsiasi domanda.
template-confirm = Conferma
template-reschedule = Sposta
template-cancel = Annulla
