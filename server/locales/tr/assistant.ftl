assistant-introduction =
    { $tone ->
       *[friendly] Merhaba! Ben { $business } otomatik asistanıyım.
        [formal] İyi günler, { $business } otomatik asistanı ile yazışıyorsunuz.
        [brief] { $business } otomatik asistanı.
    }
assistant-offer-help =
    { $tone ->
       *[friendly] Nasıl yardımcı olabilirim? Fiyat verebilir ya da randevu oluşturabilirim.
        [formal] Size nasıl yardımcı olabilirim? Fiyat bilgisi verebilir veya randevu oluşturabilirim.
        [brief] Nasıl yardımcı olabilirim?
    }
assistant-thanks =
    { $tone ->
       *[friendly] Rica ederim! İstediğiniz zaman yazın.
        [formal] Rica ederiz.
        [brief] Rica ederim.
    }
assistant-no-problem =
    { $tone ->
       *[friendly] Sorun değil! Bir şey gerekirse buradayım.
        [formal] Elbette. Dilediğiniz zaman yazabilirsiniz.
        [brief] Tamam.
    }
assistant-opted-out = Anlaşıldı. Siz yazmadıkça size mesaj göndermeyeceğiz.
assistant-outdated-choice = Bu seçenek artık geçerli değil. Ne yapmak istersiniz?
assistant-not-understood = Kusura bakmayın, anlayamadım. Fiyat mı, randevu mu, yoksa başka bir şey mi soruyorsunuz?
assistant-ask-for-text = Sesli mesajları dinleyemiyorum. Yazabilir misiniz?

assistant-follow-up = Ekibimizden biri bu konuda kısa süre içinde size dönecek.
assistant-follow-up-on-rest = Diğer konu için ekibimizden biri kısa süre içinde size dönecek.
assistant-transfer = Sizi ekibimizden birine aktarıyorum; en kısa sürede buradan yanıt verecek.
assistant-apology = Bunu duyduğuma üzüldüm.
assistant-health-advice = Acilse lütfen hemen bir doktoru veya acil servisi arayın.
assistant-checking = Kontrol edip size döneceğim.

assistant-services = Hizmetlerimiz:
assistant-more-services = Başka hizmetlerimiz de var; ne aradığınızı yazmanız yeterli.
assistant-which-service = Hangi hizmetle ilgileniyorsunuz?
assistant-which-option = Hangisini kastediyorsunuz?
assistant-confirm-item = Şunu mu kastediyorsunuz: { $item }?
assistant-price = { $item } ücreti { $price }.
assistant-price-and-duration = { $item } ücreti { $price }, süresi { $duration }.
assistant-from-price = en az { $price }
assistant-hours-count = { $count } saat
assistant-minutes-count = { $count } dakika
assistant-total = Toplam { $price } ediyor.
assistant-contents = İçeriği: { $contents }.
assistant-package = { $item } paketimiz de var ({ $contents }): { $price }.
assistant-saving = Böylece { $price } tasarruf edersiniz.
assistant-ask-package = Paketi ister misiniz?

assistant-ask-booking =
    { $tone ->
       *[friendly] Size uygun bir saat bulayım mı?
        [formal] Randevu almak ister misiniz?
        [brief] Randevu oluşturalım mı?
    }
assistant-slot = { $time } müsait. Randevuyu oluşturayım mı?
assistant-slots = { $day } için boş saatler: { $times }. Hangisi size uyar?
assistant-time-with-member = { $time } ({ $name } ile)
assistant-time-unavailable = O saat maalesef müsait değil.
assistant-offer-declined = Sorun değil. Hangi gün ve saat size daha uygun?
assistant-upcoming = Randevunuz ({ $service }): { $time }.
assistant-multiple-bookings = Aynı anda birden fazla randevu oluşturamıyorum; ekibimizden biri kısa süre içinde sizinle ayarlayacak.
assistant-move-offer = Mevcut randevunuzu değiştirebilirim.
assistant-additional-offer = Bu, mevcut randevunuza ek bir randevu olur.
assistant-ask-cancellation = { $time } randevunuzu ({ $service }) iptal edeyim mi?

assistant-payment-link = { $price } tutarını buradan ödeyebilirsiniz: { $url }
assistant-deposit-link = { $price } kaporayı buradan ödeyebilirsiniz: { $url }
assistant-payment-received = Ödemenizi aldık. Teşekkürler!

assistant-opening-hours = Çalışma saatlerimiz:
assistant-address = Adresimiz: { $address }.

assistant-button-see-times = Boş saatleri gör
assistant-button-package = Paketi istiyorum
assistant-button-service-only = Paketsiz
assistant-button-yes = Evet
assistant-button-no = Hayır
assistant-button-other-time = Başka bir saat
