assistant-introduction =
    { $tone ->
       *[friendly] Hoi! Ik ben de automatische assistent van { $business }.
        [formal] Goedendag, u chat met de automatische assistent van { $business }.
        [brief] Automatische assistent van { $business }.
    }
assistant-offer-help =
    { $tone ->
       *[friendly] Waarmee kan ik helpen? Ik kan prijzen noemen of een afspraak maken.
        [formal] Waarmee kan ik u van dienst zijn? Ik kan prijzen noemen of een afspraak maken.
        [brief] Waarmee kan ik helpen?
    }
assistant-thanks =
    { $tone ->
       *[friendly] Graag gedaan! Stuur gerust weer een bericht.
        [formal] Tot uw dienst.
        [brief] Graag gedaan.
    }
assistant-no-problem =
    { $tone ->
       *[friendly] Geen probleem! Ik ben er als je iets nodig hebt.
        [formal] Natuurlijk. U kunt ons altijd een bericht sturen.
        [brief] Oké.
    }
assistant-opted-out = Begrepen. We sturen niets meer totdat we een nieuw bericht krijgen.
assistant-outdated-choice =
    { $tone ->
       *[friendly] Die keuze is niet meer actueel. Wat wil je doen?
        [formal] Die keuze is niet meer actueel. Wat wilt u doen?
    }
assistant-not-understood = Sorry, dat begreep ik niet. Gaat het om een prijs, een afspraak of iets anders?
assistant-ask-for-text =
    { $tone ->
       *[friendly] Ik kan geen spraakberichten afluisteren. Wil je het typen?
        [formal] Ik kan geen spraakberichten afluisteren. Wilt u het typen?
    }

assistant-follow-up = Iemand van het team komt daar zo snel mogelijk op terug.
assistant-follow-up-on-rest = Op de rest komt iemand van het team zo snel mogelijk terug.
assistant-transfer = Ik geef het gesprek door aan iemand van het team, die hier zo snel mogelijk antwoordt.
assistant-apology = Wat vervelend om te horen.
assistant-health-advice = Bel bij spoed meteen een arts of het alarmnummer.
assistant-checking = Ik zoek het uit en kom erop terug.

assistant-services = Dit bieden we aan:
assistant-more-services =
    { $tone ->
       *[friendly] We bieden nog meer aan. Waar zoek je naar?
        [formal] We bieden nog meer aan. Waar zoekt u naar?
    }
assistant-which-service = Om welke dienst gaat het?
assistant-which-option =
    { $tone ->
       *[friendly] Welke bedoel je?
        [formal] Welke bedoelt u?
    }
assistant-confirm-item =
    { $tone ->
       *[friendly] Bedoel je { $item }?
        [formal] Bedoelt u { $item }?
    }
assistant-price = { $item } kost { $price }.
assistant-price-and-duration = { $item } kost { $price } en duurt { $duration }.
assistant-from-price = vanaf { $price }
assistant-hours-count = { $count } uur
assistant-minutes-count = { $count } min
assistant-total = Samen is dat { $price }.
assistant-contents = Het bevat { $contents }.
assistant-package = We hebben ook { $item } ({ $contents }): { $price }.
assistant-saving = Dat scheelt { $price }.
assistant-ask-package =
    { $tone ->
       *[friendly] Wil je het pakket?
        [formal] Wilt u het pakket?
    }

assistant-ask-booking =
    { $tone ->
       *[friendly] Zal ik een tijd voor je zoeken?
        [formal] Wilt u een afspraak maken?
        [brief] Afspraak maken?
    }
assistant-slot = Er is plek op { $time }. Zal ik die boeken?
assistant-slots = Op { $day } hebben we { $times }. Wat komt het best uit?
assistant-time-with-member = { $time } bij { $name }
assistant-time-unavailable = Die tijd is niet beschikbaar.
assistant-offer-declined = Geen probleem. Welke dag en tijd komen beter uit?
assistant-upcoming = De afspraak ({ $service }) is op { $time }.
assistant-multiple-bookings = Ik kan niet meerdere afspraken tegelijk boeken, dus iemand van het team regelt ze zo snel mogelijk.
assistant-move-offer = Ik kan de huidige afspraak verzetten.
assistant-additional-offer = Dit wordt dan een extra afspraak naast de huidige.
assistant-ask-cancellation = Zal ik de afspraak ({ $service }) op { $time } annuleren?

assistant-payment-link = Link om { $price } te betalen: { $url }
assistant-deposit-link = Link voor de aanbetaling van { $price }: { $url }
assistant-payment-received = We hebben de betaling ontvangen. Bedankt!

assistant-opening-hours = Onze openingstijden:
assistant-address = Ons adres: { $address }.

assistant-button-see-times = Vrije tijden
assistant-button-package = Met pakket
assistant-button-service-only = Zonder pakket
assistant-button-yes = Ja
assistant-button-no = Nee
assistant-button-other-time = Andere tijd
