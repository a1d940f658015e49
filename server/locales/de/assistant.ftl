assistant-introduction =
    { $tone ->
       *[friendly] Hallo! Ich bin der automatische Assistent von { $business }.
        [formal] Guten Tag, hier ist der automatische Assistent von { $business }.
        [brief] Automatischer Assistent von { $business }.
    }
assistant-offer-help =
    { $tone ->
       *[friendly] Wie kann ich helfen? Ich nenne Ihnen gern Preise oder buche einen Termin.
        [formal] Wie darf ich Ihnen helfen? Ich kann Preise nennen oder einen Termin vereinbaren.
        [brief] Wie kann ich helfen?
    }
assistant-thanks =
    { $tone ->
       *[friendly] Sehr gern! Schreiben Sie uns jederzeit.
        [formal] Gern geschehen.
        [brief] Gern.
    }
assistant-no-problem =
    { $tone ->
       *[friendly] Kein Problem! Melden Sie sich einfach, wenn Sie etwas brauchen.
        [formal] Selbstverständlich. Wir stehen Ihnen gern zur Verfügung.
        [brief] In Ordnung.
    }
assistant-opted-out = Verstanden. Wir schreiben Ihnen erst wieder, wenn Sie sich bei uns melden.
assistant-outdated-choice = Diese Auswahl ist nicht mehr aktuell. Was möchten Sie tun?
assistant-not-understood = Das habe ich leider nicht verstanden. Geht es um einen Preis, einen Termin oder etwas anderes?
assistant-ask-for-text = Sprachnachrichten kann ich nicht abhören. Könnten Sie es mir schreiben?

assistant-follow-up = Jemand aus dem Team meldet sich dazu in Kürze bei Ihnen.
assistant-follow-up-on-rest = Zum Rest meldet sich in Kürze jemand aus dem Team.
assistant-transfer = Ich übergebe an unser Team. Es antwortet Ihnen hier so bald wie möglich.
assistant-apology = Das tut mir leid.
assistant-health-advice = Wenn es dringend ist, rufen Sie bitte sofort einen Arzt oder den Notruf an.
assistant-checking = Ich prüfe das und melde mich bei Ihnen.

assistant-services = Das bieten wir an:
assistant-more-services = Wir bieten noch mehr an. Sagen Sie mir einfach, was Sie suchen.
assistant-which-service = Für welche Leistung interessieren Sie sich?
assistant-which-option = Was davon meinen Sie?
assistant-confirm-item = Meinen Sie { $item }?
assistant-price = { $item } kostet { $price }.
assistant-price-and-duration = { $item } kostet { $price } (Dauer: { $duration }).
assistant-from-price = ab { $price }
assistant-hours-count = { $count } Std.
assistant-minutes-count = { $count } Min.
assistant-total = Zusammen sind das { $price }.
assistant-contents = Enthalten: { $contents }.
assistant-package = Es gibt auch { $item } ({ $contents }): { $price }.
assistant-saving = Damit sparen Sie { $price }.
assistant-ask-package = Möchten Sie das Paket?

assistant-ask-booking =
    { $tone ->
       *[friendly] Soll ich Ihnen einen Termin suchen?
        [formal] Möchten Sie einen Termin vereinbaren?
        [brief] Termin buchen?
    }
assistant-slot = { $time } ist frei. Soll ich den Termin buchen?
assistant-slots = Am { $day } haben wir { $times }. Was passt Ihnen?
assistant-time-with-member = { $time } bei { $name }
assistant-time-unavailable = Zu dieser Zeit ist leider nichts frei.
assistant-offer-declined = Kein Problem. Welcher Tag und welche Uhrzeit passen besser?
assistant-upcoming = Ihr Termin ({ $service }) ist am { $time } Uhr.
assistant-multiple-bookings = Mehrere Termine auf einmal kann ich nicht buchen. Unser Team stimmt sie in Kürze mit Ihnen ab.
assistant-move-offer = Ich kann Ihren bisherigen Termin verschieben.
assistant-additional-offer = Das wäre zusätzlich zu Ihrem bisherigen Termin.
assistant-ask-cancellation = Soll ich Ihren Termin ({ $service }) am { $time } Uhr absagen?

assistant-payment-link = Hier können Sie { $price } bezahlen: { $url }
assistant-deposit-link = Hier können Sie die Anzahlung von { $price } leisten: { $url }
assistant-payment-received = Ihre Zahlung ist eingegangen. Vielen Dank!

assistant-opening-hours = Unsere Öffnungszeiten:
assistant-address = Unsere Adresse: { $address }.

assistant-button-see-times = Freie Termine
assistant-button-package = Mit Paket
assistant-button-service-only = Ohne Paket
assistant-button-yes = Ja
assistant-button-no = Nein
assistant-button-other-time = Andere Zeit
