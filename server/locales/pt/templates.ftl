template-follow-up = Olá, { $name }! Você ainda tem interesse em { $topic }? Responda aqui e encontramos um horário bom para você.
template-reminder = Olá, { $name }! Este é um lembrete do seu horário de { $service }, marcado para { $time }. Por favor, avise se poderá comparecer.
template-quote = Olá, { $name }! O orçamento { $number } que você pediu está pronto. O total é de { $total }. Você pode abri-lo em { $link } e responder aqui se tiver dúvidas.
template-confirm = Confirmar
template-reschedule = Remarcar
template-cancel = Cancelar
