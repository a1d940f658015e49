assistant-introduction =
    { $tone ->
       *[friendly] أهلًا! أنا المساعد الآلي لدى { $business }.
        [formal] مرحبًا بكم، معكم المساعد الآلي لدى { $business }.
        [brief] المساعد الآلي لدى { $business }.
    }
assistant-offer-help =
    { $tone ->
       *[friendly] كيف أساعدك؟ يمكنني إخبارك بالأسعار أو حجز موعد لك.
        [formal] كيف يمكنني خدمتكم؟ يمكنني عرض الأسعار أو حجز موعد.
        [brief] كيف أساعدك؟
    }
assistant-thanks =
    { $tone ->
       *[friendly] على الرحب والسعة! يسعدنا تواصلك في أي وقت.
        [formal] نحن في خدمتكم.
        [brief] عفوًا.
    }
assistant-no-problem =
    { $tone ->
       *[friendly] لا مشكلة! أنا هنا عند الحاجة.
        [formal] بالتأكيد. نحن في خدمتكم دائمًا.
        [brief] حسنًا.
    }
assistant-opted-out = مفهوم. لن نراسلك مجددًا إلا إذا راسلتنا.
assistant-outdated-choice = هذا الخيار لم يعد متاحًا. كيف أساعدك؟
assistant-not-understood = عذرًا، لم أفهم. هل سؤالك عن سعر أم موعد أم شيء آخر؟
assistant-ask-for-text = لا أستطيع الاستماع إلى الرسائل الصوتية. هل يمكنك كتابتها؟

assistant-follow-up = سيتواصل معك أحد أعضاء الفريق بهذا الشأن قريبًا.
assistant-follow-up-on-rest = سيرد أحد أعضاء الفريق على الباقي قريبًا.
assistant-transfer = سأحوّلك إلى أحد أعضاء الفريق، وسيرد هنا في أقرب وقت.
assistant-apology = يؤسفني ذلك.
assistant-health-advice = إذا كانت الحالة عاجلة، يُرجى الاتصال بطبيب أو بالطوارئ فورًا.
assistant-checking = سأتحقق من ذلك وأعود إليك.

assistant-services = هذه خدماتنا:
assistant-more-services = لدينا خدمات أخرى أيضًا. ما الخدمة المطلوبة؟
assistant-which-service = ما الخدمة التي تهمك؟
assistant-which-option = أي خيار هو المقصود؟
assistant-confirm-item = هل المقصود { $item }؟
assistant-price = سعر { $item }: { $price }.
assistant-price-and-duration = سعر { $item }: { $price }، والمدة { $duration }.
assistant-from-price = ابتداءً من { $price }
assistant-hours-count = { $count } س
assistant-minutes-count = { $count } د
assistant-total = المجموع { $price }.
assistant-contents = يشمل { $contents }.
assistant-package = لدينا أيضًا { $item } ({ $contents }): { $price }.
assistant-saving = والتوفير { $price }.
assistant-ask-package = هل تناسبك الباقة؟

assistant-ask-booking =
    { $tone ->
       *[friendly] هل أبحث لك عن موعد؟
        [formal] هل ترغبون في حجز موعد؟
        [brief] هل نحجز؟
    }
assistant-slot = الموعد { $time } متاح. هل أحجزه؟
assistant-slots = يوم { $day } لدينا { $times }. أيها يناسبك؟
assistant-time-with-member = { $time } مع { $name }
assistant-time-unavailable = هذا الوقت غير متاح.
assistant-offer-declined = لا مشكلة. أي يوم ووقت أنسب لك؟
assistant-upcoming = موعدك ({ $service }) يوم { $time }.
assistant-multiple-bookings = لا أستطيع حجز عدة مواعيد معًا، لذا سيرتبها معك أحد أعضاء الفريق قريبًا.
assistant-move-offer = يمكنني تغيير موعدك الحالي.
assistant-additional-offer = سيكون هذا موعدًا إضافيًا إلى جانب موعدك الحالي.
assistant-ask-cancellation = هل ألغي موعدك ({ $service }) يوم { $time }؟

assistant-payment-link = يمكنك دفع { $price } هنا: { $url }
assistant-deposit-link = يمكنك دفع العربون { $price } هنا: { $url }
assistant-payment-received = استلمنا دفعتك. شكرًا لك!

assistant-opening-hours = ساعات العمل:
assistant-address = عنواننا: { $address }.

assistant-button-see-times = الأوقات المتاحة
assistant-button-package = أريد الباقة
assistant-button-service-only = بدون الباقة
assistant-button-yes = نعم
assistant-button-no = لا
assistant-button-other-time = وقت آخر
