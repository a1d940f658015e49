assistant-introduction = ¡Hola! Soy el asistente automático de { $business }.
assistant-price = { $item } cuesta { $price }.
assistant-which-item = ¿A cuál te refieres: { $items }?
assistant-which-service = ¿De qué servicio quieres saber el precio?
assistant-offer-help = ¿En qué puedo ayudarte?
assistant-thanks = ¡De nada!
assistant-follow-up = Una persona del equipo te responderá sobre eso en breve.
