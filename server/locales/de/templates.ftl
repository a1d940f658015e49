template-follow-up = Hallo { $name }, interessieren Sie sich noch für { $topic }? Antworten Sie hier, und wir finden einen passenden Termin.
template-reminder = Hallo { $name }, wir erinnern Sie an Ihren Termin für { $service } am { $time }. Bitte sagen Sie uns, ob Sie kommen können.
template-quote = Hallo { $name }, das angefragte Angebot { $number } ist fertig. Die Summe beträgt { $total }. Sie können es unter { $link } öffnen und bei Fragen hier antworten.
template-confirm = Bestätigen
template-reschedule = Verschieben
template-cancel = Absagen
