-code-notice = 15 dakika içinde bir kez kullanılır. Siz istemediyseniz bu e-postayı yok sayın.

mail-verify-email-subject = Deskbell için e-postanızı doğrulayın
mail-verify-email-body =
    Bu kodu Deskbell'de Ayarlar, ardından Profiliniz bölümüne girin:

    { $code }

    { -code-notice }

mail-reset-password-subject = Deskbell şifrenizi sıfırlayın
mail-reset-password-body =
    Yeni şifre seçmek için bu kodu Deskbell'e girin:

    { $code }

    { -code-notice }

mail-link-google-subject = Deskbell'e Google ile giriş yapın
mail-link-google-body =
    Google'ı hesabınıza bağlamak için bu kodu Deskbell'e girin:

    { $code }

    { -code-notice }

mail-password-changed-subject = Deskbell şifreniz değiştirildi
mail-password-changed-body =
    Şifreniz değiştirildi ve diğer telefonlarınızda oturum kapatıldı.
    Bunu siz yapmadıysanız Deskbell'de hemen “Şifrenizi mi unuttunuz?”u seçin.

mail-invite-subject = Deskbell'de { $workspace } ekibine katılın
mail-invite-body =
    { $workspace } ekibine davet edildiniz.
    Deskbell'i açın, “Kodla katıl”ı seçin ve şunu girin:

    { $code }

    Kod 7 gün içinde bir kez kullanılır.

mail-ownership-subject = Deskbell'de { $workspace } artık sizin
mail-ownership-body =
    Artık { $workspace } ekibini, kanallarını ve planını siz yönetiyorsunuz.
    Önceki sahip mağazadan iptal edene kadar ücret ondan alınır.

mail-workspace-deleted-subject = { $workspace } silindi
mail-workspace-deleted-body =
    İşletme sahibi { $workspace } alanını verileri ve ekip hesaplarıyla birlikte sildi.
    Abonelik, satın alan kişi mağazadan iptal edene kadar sürer.

mail-plan-grace-subject = Deskbell planınız yenilenmedi
mail-plan-grace-body =
    Mağaza { $workspace } planını yenileyemedi.
    Yanıt vermeyi sürdürmek için 3 gün içinde ödeme yönteminizi güncelleyin.

mail-plan-expired-subject = Deskbell planınız sona erdi
mail-plan-expired-body =
    { $workspace } planı sona erdi. Mesajlar gelmeye devam ediyor ancak YZ
    duraklatıldı ve kimse yanıt veremiyor. Yenilemek için Deskbell'i açın.

mail-urgent-conversation-subject = { $customer } bir yetkili bekliyor
mail-urgent-conversation-body =
    Asistan { $customer } ile sohbeti 10 dakika önce aktardı ve henüz kimse
    okumadı. Sohbet, Deskbell gelen kutunuzun en üstünde.
