template-follow-up = Hola, { $name }. ¿Sigues pensando en { $topic }? Responde aquí y buscamos un horario que te venga bien.
template-reminder = Hola, { $name }. Te recordamos tu cita de { $service } para el { $time }. Por favor, dinos si podrás venir.
template-quote = Hola, { $name }. El presupuesto { $number } que pediste está listo. El total es de { $total }. Puedes abrirlo en { $link } y responder aquí si tienes dudas.
template-confirm = Confirmar
template-reschedule = Cambiar la hora
template-cancel = Cancelar
