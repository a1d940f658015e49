-code-notice = Sirve una vez, durante 15 minutos. Si no lo pediste, ignora este correo.

mail-verify-email-subject = Confirma tu correo en Deskbell
mail-verify-email-body =
    Introduce este código en Deskbell, en Ajustes y luego Tu perfil:

    { $code }

    { -code-notice }

mail-reset-password-subject = Restablece tu contraseña de Deskbell
mail-reset-password-body =
    Introduce este código en Deskbell para elegir una nueva contraseña:

    { $code }

    { -code-notice }

mail-link-google-subject = Entra en Deskbell con Google
mail-link-google-body =
    Introduce este código en Deskbell para vincular Google a tu cuenta:

    { $code }

    { -code-notice }

mail-password-changed-subject = Tu contraseña de Deskbell cambió
mail-password-changed-body =
    Tu contraseña cambió y se cerró la sesión en tus otros teléfonos.
    Si no fuiste tú, elige ahora «¿Olvidaste tu contraseña?» en Deskbell.

mail-invite-subject = Únete a { $workspace } en Deskbell
mail-invite-body =
    Te invitaron al equipo de { $workspace }.
    Abre Deskbell, elige «Unirme con un código» y escribe:

    { $code }

    El código sirve una vez, durante 7 días.

mail-ownership-subject = { $workspace } ahora es tuyo en Deskbell
mail-ownership-body =
    Ahora gestionas el equipo, los canales y el plan de { $workspace }.
    La tienda cobra al propietario anterior hasta que cancele allí.

mail-workspace-deleted-subject = Se eliminó { $workspace }
mail-workspace-deleted-body =
    El propietario eliminó { $workspace }, con sus datos y las cuentas de su equipo.
    Una suscripción sigue hasta que su comprador la cancele en la tienda.

mail-plan-grace-subject = Tu plan de Deskbell no se renovó
mail-plan-grace-body =
    La tienda no pudo renovar el plan de { $workspace }.
    Actualiza allí tu método de pago en 3 días para seguir atendiendo.

mail-plan-expired-subject = Tu plan de Deskbell terminó
mail-plan-expired-body =
    El plan de { $workspace } terminó. Los mensajes siguen llegando, pero la IA
    está en pausa y nadie puede responder. Abre Deskbell para renovar.

mail-urgent-conversation-subject = { $customer } espera a una persona
mail-urgent-conversation-body =
    El asistente pasó la conversación con { $customer } hace 10 minutos
    y nadie la ha leído. Está al principio de tu bandeja de Deskbell.
