template-follow-up = Halo { $name }, apakah Anda masih berminat dengan { $topic }? Balas di sini dan kami akan mencarikan waktu yang cocok.
template-reminder = Halo { $name }, kami mengingatkan janji Anda untuk { $service } pada { $time }. Mohon beri tahu kami apakah Anda bisa datang.
template-quote = Halo { $name }, penawaran { $number } yang Anda minta sudah siap. Totalnya { $total }. Anda dapat membukanya di { $link } dan membalas di sini jika ada pertanyaan.
template-confirm = Konfirmasi
template-reschedule = Ubah jadwal
template-cancel = Batalkan
