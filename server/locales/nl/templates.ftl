template-follow-up = Hallo { $name }, denk je nog aan { $topic }? Antwoord hier, dan zoeken we een tijd die jou uitkomt.
template-reminder = Hallo { $name }, we herinneren je aan je afspraak voor { $service } op { $time }. Laat ons weten of je kunt komen.
template-quote = Hallo { $name }, de offerte { $number } die je hebt aangevraagd is klaar. Het totaal is { $total }. Je kunt die openen op { $link } en hier antwoorden als je vragen hebt.
template-confirm = Bevestigen
template-reschedule = Verzetten
template-cancel = Annuleren
