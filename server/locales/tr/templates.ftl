template-follow-up = Merhaba { $name }, hâlâ { $topic } ile ilgileniyor musunuz? Buradan yanıt verin, size uygun bir saat bulalım.
template-reminder = Merhaba { $name }, size { $service } randevunuzu hatırlatmak isteriz. Randevu zamanı: { $time }. Lütfen gelip gelemeyeceğinizi bize bildirin.
template-quote = Merhaba { $name }, istediğiniz { $number } numaralı teklif hazır. Toplam tutar: { $total }. Teklifi { $link } adresinden açabilir, sorularınız için buradan yanıt verebilirsiniz.
template-confirm = Onayla
template-reschedule = Saati değiştir
template-cancel = İptal et
