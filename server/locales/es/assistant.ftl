assistant-introduction =
    { $tone ->
       *[friendly] ¡Hola! Soy el asistente automático de { $business }.
        [formal] Buenas, le atiende el asistente automático de { $business }.
        [brief] Asistente automático de { $business }.
    }
assistant-offer-help =
    { $tone ->
       *[friendly] ¿En qué te ayudo? Puedo darte precios o reservarte una cita.
        [formal] ¿En qué puedo ayudarle? Puedo informarle de precios o reservar una cita.
        [brief] ¿En qué puedo ayudar?
    }
assistant-thanks =
    { $tone ->
       *[friendly] ¡De nada! Escríbenos cuando quieras.
        [formal] Ha sido un placer.
        [brief] De nada.
    }
assistant-no-problem =
    { $tone ->
       *[friendly] ¡Sin problema! Aquí estoy si necesitas algo.
        [formal] Por supuesto. Quedamos a su disposición.
        [brief] De acuerdo.
    }
assistant-opted-out = Entendido. No enviaremos más mensajes hasta recibir uno nuevo.
assistant-outdated-choice =
    { $tone ->
       *[friendly] Esa opción ya no está vigente. ¿Qué te gustaría hacer?
        [formal] Esa opción ya no está vigente. ¿Qué desea hacer?
    }
assistant-not-understood = Perdón, no lo he entendido. ¿Es sobre un precio, una cita u otra cosa?
assistant-ask-for-text =
    { $tone ->
       *[friendly] No puedo escuchar notas de voz. ¿Me lo escribes?
        [formal] No puedo escuchar notas de voz. ¿Podría escribirlo?
    }

assistant-follow-up =
    { $tone ->
       *[friendly] Una persona del equipo te responderá sobre eso en breve.
        [formal] Una persona del equipo le responderá sobre eso en breve.
    }
assistant-follow-up-on-rest = Una persona del equipo responderá al resto en breve.
assistant-transfer = Paso la conversación a una persona del equipo, que responderá aquí lo antes posible.
assistant-apology = Lo siento mucho.
assistant-health-advice =
    { $tone ->
       *[friendly] Si es urgente, llama ahora a un médico o a emergencias.
        [formal] Si es urgente, llame ahora a un médico o a emergencias.
    }
assistant-checking =
    { $tone ->
       *[friendly] Lo consulto y te digo algo.
        [formal] Lo consulto y le respondo.
    }

assistant-services = Esto es lo que ofrecemos:
assistant-more-services =
    { $tone ->
       *[friendly] Tenemos más servicios: dime qué buscas.
        [formal] Tenemos más servicios: indíqueme qué busca.
    }
assistant-which-service =
    { $tone ->
       *[friendly] ¿Qué servicio te interesa?
        [formal] ¿Qué servicio le interesa?
    }
assistant-which-option = ¿Cuál de estas opciones?
assistant-confirm-item =
    { $tone ->
       *[friendly] ¿Te refieres a { $item }?
        [formal] ¿Se refiere a { $item }?
    }
assistant-price = { $item } cuesta { $price }.
assistant-price-and-duration = { $item } cuesta { $price } y dura { $duration }.
assistant-from-price = desde { $price }
assistant-hours-count = { $count } h
assistant-minutes-count = { $count } min
assistant-total = En total son { $price }.
assistant-contents = Incluye { $contents }.
assistant-package = También tenemos { $item } ({ $contents }): { $price }.
assistant-saving = El ahorro es de { $price }.
assistant-ask-package =
    { $tone ->
       *[friendly] ¿Prefieres el paquete?
        [formal] ¿Prefiere el paquete?
    }

assistant-ask-booking =
    { $tone ->
       *[friendly] ¿Te busco un horario?
        [formal] ¿Desea reservar una cita?
        [brief] ¿Reservamos?
    }
assistant-slot = Hay hueco el { $time }. ¿Lo reservo?
assistant-slots =
    { $tone ->
       *[friendly] El { $day } tenemos { $times }. ¿Cuál te viene bien?
        [formal] El { $day } tenemos { $times }. ¿Cuál le conviene?
    }
assistant-time-with-member = { $time } con { $name }
assistant-time-unavailable = Ese horario no está disponible.
assistant-offer-declined = Sin problema. ¿Qué día y hora irían mejor?
assistant-upcoming = La cita ({ $service }) es el { $time }.
assistant-multiple-bookings = No puedo reservar varias citas a la vez, así que una persona del equipo las organizará en breve.
assistant-move-offer = Puedo cambiar la cita actual.
assistant-additional-offer = Sería una cita adicional a la actual.
assistant-ask-cancellation = ¿Cancelo la cita ({ $service }) del { $time }?

assistant-payment-link = Enlace para pagar { $price }: { $url }
assistant-deposit-link = Enlace para pagar el anticipo de { $price }: { $url }
assistant-payment-received = Hemos recibido el pago. ¡Gracias!

assistant-opening-hours = Nuestro horario:
assistant-address = Estamos en { $address }.

assistant-button-see-times = Ver horarios libres
assistant-button-package = Quiero el paquete
assistant-button-service-only = Sin paquete
assistant-button-yes = Sí
assistant-button-no = No
assistant-button-other-time = Otro horario
