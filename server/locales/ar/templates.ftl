template-follow-up = مرحبًا { $name }، هل ما زلت مهتمًا بخدمة { $topic }؟ راسلنا هنا وسنجد موعدًا يناسبك.
template-reminder = مرحبًا { $name }، نذكّرك بموعدك لخدمة { $service } في { $time }. يرجى إخبارنا إن كان بإمكانك الحضور.
template-quote = مرحبًا { $name }، عرض السعر { $number } الذي طلبته جاهز. المبلغ الإجمالي هو { $total }. يمكنك فتحه عبر الرابط { $link } والرد هنا إن كان لديك أي سؤال.
template-confirm = تأكيد
template-reschedule = تغيير الموعد
template-cancel = إلغاء
