assistant-introduction =
    { $tone ->
       *[friendly] Здравствуйте! Я автоматический помощник { $business }.
        [formal] Здравствуйте. Вам отвечает автоматический помощник { $business }.
        [brief] Автоматический помощник { $business }.
    }
assistant-offer-help =
    { $tone ->
       *[friendly] Чем помочь? Могу подсказать цены или записать вас.
        [formal] Чем могу быть полезен? Могу сообщить цены или оформить запись.
        [brief] Чем помочь?
    }
assistant-thanks =
    { $tone ->
       *[friendly] Пожалуйста! Пишите в любое время.
        [formal] Рады были помочь.
        [brief] Пожалуйста.
    }
assistant-no-problem =
    { $tone ->
       *[friendly] Хорошо! Если что-то понадобится, я здесь.
        [formal] Разумеется. Обращайтесь в любое время.
        [brief] Хорошо.
    }
assistant-opted-out = Понятно. Мы не будем писать, пока вы сами к нам не обратитесь.
assistant-outdated-choice = Этот вариант уже неактуален. Что вы хотите сделать?
assistant-not-understood = Извините, я не понял. Вы спрашиваете о цене, о записи или о чём-то другом?
assistant-ask-for-text = Я не могу прослушать голосовое сообщение. Напишите, пожалуйста, текстом.

assistant-follow-up = Наш сотрудник скоро ответит вам по этому вопросу.
assistant-follow-up-on-rest = На остальное скоро ответит наш сотрудник.
assistant-transfer = Передаю разговор сотруднику, он ответит здесь как можно скорее.
assistant-apology = Мне очень жаль.
assistant-health-advice = Если это срочно, сразу обратитесь к врачу или вызовите скорую помощь.
assistant-checking = Уточню и напишу вам.

assistant-services = Наши услуги:
assistant-more-services = У нас есть и другие услуги. Напишите, что вы ищете.
assistant-which-service = Какая услуга вас интересует?
assistant-which-option = Какой вариант вы имеете в виду?
assistant-confirm-item = Вы имеете в виду «{ $item }»?
assistant-price = «{ $item }» стоит { $price }.
assistant-price-and-duration = «{ $item }» стоит { $price } и занимает { $duration }.
assistant-from-price = от { $price }
assistant-hours-count = { $count } ч
assistant-minutes-count = { $count } мин
assistant-total = Вместе это { $price }.
assistant-contents = В состав входит: { $contents }.
assistant-package = Ещё есть «{ $item }» ({ $contents }): { $price }.
assistant-saving = Вы сэкономите { $price }.
assistant-ask-package = Хотите взять пакет?

assistant-ask-booking =
    { $tone ->
       *[friendly] Подобрать вам время?
        [formal] Желаете записаться?
        [brief] Записать вас?
    }
assistant-slot = Свободно: { $time }. Записать вас?
assistant-slots = Есть свободное время ({ $day }): { $times }. Какое вам удобно?
assistant-time-with-member = { $time }, специалист { $name }
assistant-time-unavailable = На это время записи нет.
assistant-offer-declined = Хорошо. Какой день и время вам удобнее?
assistant-upcoming = Ваша запись ({ $service }): { $time }.
assistant-multiple-bookings = Я не могу оформить несколько записей сразу, поэтому их скоро согласует с вами сотрудник.
assistant-move-offer = Могу перенести вашу текущую запись.
assistant-additional-offer = Это будет ещё одна запись, помимо текущей.
assistant-ask-cancellation = Отменить вашу запись ({ $service }): { $time }?

assistant-payment-link = Оплатить { $price } можно здесь: { $url }
assistant-deposit-link = Внести предоплату { $price } можно здесь: { $url }
assistant-payment-received = Мы получили оплату. Спасибо!

assistant-opening-hours = Часы работы:
assistant-address = Наш адрес: { $address }.

assistant-button-see-times = Свободное время
assistant-button-package = Беру пакет
assistant-button-service-only = Без пакета
assistant-button-yes = Да
assistant-button-no = Нет
assistant-button-other-time = Другое время
