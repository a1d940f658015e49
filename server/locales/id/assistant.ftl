assistant-introduction =
    { $tone ->
       *[friendly] Halo! Saya asisten otomatis { $business }.
        [formal] Selamat datang, Anda terhubung dengan asisten otomatis { $business }.
        [brief] Asisten otomatis { $business }.
    }
assistant-offer-help =
    { $tone ->
       *[friendly] Ada yang bisa dibantu? Saya bisa memberi info harga atau membuatkan janji.
        [formal] Ada yang dapat kami bantu? Saya dapat memberi informasi harga atau membuat janji temu.
        [brief] Ada yang bisa dibantu?
    }
assistant-thanks =
    { $tone ->
       *[friendly] Sama-sama! Hubungi kami kapan saja.
        [formal] Dengan senang hati.
        [brief] Sama-sama.
    }
assistant-no-problem =
    { $tone ->
       *[friendly] Tidak apa-apa! Saya di sini kalau perlu bantuan.
        [formal] Baik. Silakan hubungi kami jika memerlukan bantuan.
        [brief] Baik.
    }
assistant-opted-out = Baik. Kami tidak akan mengirim pesan lagi kecuali Anda menghubungi kami.
assistant-outdated-choice = Pilihan itu sudah tidak berlaku. Apa yang ingin Anda lakukan?
assistant-not-understood = Maaf, saya belum paham. Apakah ini tentang harga, janji temu, atau hal lain?
assistant-ask-for-text = Saya tidak bisa mendengarkan pesan suara. Bisa tolong diketik?

assistant-follow-up = Tim kami akan segera menghubungi Anda mengenai hal itu.
assistant-follow-up-on-rest = Tim kami akan segera menjawab pertanyaan lainnya.
assistant-transfer = Saya teruskan ke tim kami, yang akan membalas di sini secepatnya.
assistant-apology = Mohon maaf atas hal itu.
assistant-health-advice = Jika mendesak, segera hubungi dokter atau nomor darurat.
assistant-checking = Saya cek dulu, nanti saya kabari.

assistant-services = Ini layanan kami:
assistant-more-services = Masih ada layanan lain. Sebutkan saja yang Anda cari.
assistant-which-service = Layanan apa yang Anda minati?
assistant-which-option = Yang mana maksud Anda?
assistant-confirm-item = Maksud Anda { $item }?
assistant-price = Harga { $item } { $price }.
assistant-price-and-duration = Harga { $item } { $price }, dengan durasi { $duration }.
assistant-from-price = mulai { $price }
assistant-hours-count = { $count } jam
assistant-minutes-count = { $count } menit
assistant-total = Totalnya { $price }.
assistant-contents = Sudah termasuk { $contents }.
assistant-package = Kami juga punya { $item } ({ $contents }): { $price }.
assistant-saving = Anda hemat { $price }.
assistant-ask-package = Mau ambil paketnya?

assistant-ask-booking =
    { $tone ->
       *[friendly] Mau saya carikan jadwal?
        [formal] Apakah Anda ingin membuat janji temu?
        [brief] Pesan sekarang?
    }
assistant-slot = { $time } masih kosong. Saya pesankan?
assistant-slots = Pada { $day } tersedia { $times }. Mana yang cocok?
assistant-time-with-member = { $time } dengan { $name }
assistant-time-unavailable = Waktu itu tidak tersedia.
assistant-offer-declined = Tidak apa-apa. Hari dan jam berapa yang lebih cocok?
assistant-upcoming = Janji temu Anda ({ $service }) pada { $time }.
assistant-multiple-bookings = Saya tidak bisa membuat beberapa janji temu sekaligus, jadi tim kami akan segera mengaturnya dengan Anda.
assistant-move-offer = Saya bisa memindahkan janji temu Anda yang sekarang.
assistant-additional-offer = Ini akan menjadi tambahan di luar janji temu Anda yang sekarang.
assistant-ask-cancellation = Batalkan janji temu Anda ({ $service }) pada { $time }?

assistant-payment-link = Anda bisa membayar { $price } di sini: { $url }
assistant-deposit-link = Anda bisa membayar uang muka { $price } di sini: { $url }
assistant-payment-received = Pembayaran Anda sudah kami terima. Terima kasih!

assistant-opening-hours = Jam buka kami:
assistant-address = Alamat kami: { $address }.

assistant-button-see-times = Lihat jadwal kosong
assistant-button-package = Ambil paket
assistant-button-service-only = Tanpa paket
assistant-button-yes = Ya
assistant-button-no = Tidak
assistant-button-other-time = Waktu lain
