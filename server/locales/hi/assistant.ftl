assistant-introduction =
    { $tone ->
       *[friendly] नमस्ते! मैं { $business } का ऑटोमेटेड असिस्टेंट हूँ।
        [formal] नमस्कार, आप { $business } के ऑटोमेटेड असिस्टेंट से बात कर रहे हैं।
        [brief] { $business } का ऑटोमेटेड असिस्टेंट।
    }
assistant-offer-help =
    { $tone ->
       *[friendly] बताइए, क्या मदद करूँ? मैं कीमत बता सकता हूँ या अपॉइंटमेंट बुक कर सकता हूँ।
        [formal] मैं आपकी क्या सहायता कर सकता हूँ? मैं कीमत बता सकता हूँ या अपॉइंटमेंट बुक कर सकता हूँ।
        [brief] क्या मदद करूँ?
    }
assistant-thanks =
    { $tone ->
       *[friendly] कोई बात नहीं! जब चाहें लिखिए।
        [formal] आपका स्वागत है।
        [brief] स्वागत है।
    }
assistant-no-problem =
    { $tone ->
       *[friendly] कोई बात नहीं! ज़रूरत हो तो बताइए।
        [formal] जी, ठीक है। आवश्यकता हो तो हमें लिखें।
        [brief] ठीक है।
    }
assistant-opted-out = ठीक है। जब तक आप नहीं लिखेंगे, हम आपको संदेश नहीं भेजेंगे।
assistant-outdated-choice = यह विकल्प अब मान्य नहीं है। आप क्या करना चाहेंगे?
assistant-not-understood = माफ़ कीजिए, मैं समझा नहीं। आप कीमत, अपॉइंटमेंट या किसी और बारे में पूछ रहे हैं?
assistant-ask-for-text = मैं वॉइस मैसेज नहीं सुन सकता। क्या आप लिखकर भेज सकते हैं?

assistant-follow-up = इस बारे में हमारी टीम जल्द ही आपको जवाब देगी।
assistant-follow-up-on-rest = बाकी का जवाब हमारी टीम जल्द ही देगी।
assistant-transfer = मैं आपको हमारी टीम से जोड़ रहा हूँ। वे जल्द से जल्द यहीं जवाब देंगे।
assistant-apology = यह जानकर खेद हुआ।
assistant-health-advice = अगर मामला गंभीर है, तो तुरंत डॉक्टर या आपातकालीन नंबर पर कॉल करें।
assistant-checking = हम पता करके आपको बताते हैं।

assistant-services = हमारी सेवाएँ:
assistant-more-services = हमारे पास और भी सेवाएँ हैं। बताइए आपको क्या चाहिए।
assistant-which-service = आपको कौन-सी सेवा चाहिए?
assistant-which-option = आप इनमें से किसकी बात कर रहे हैं?
assistant-confirm-item = क्या आपका मतलब { $item } है?
assistant-price = { $item } की कीमत { $price } है।
assistant-price-and-duration = { $item } की कीमत { $price } है (अवधि: { $duration })।
assistant-from-price = { $price } से शुरू
assistant-hours-count = { $count } घं.
assistant-minutes-count = { $count } मिनट
assistant-total = कुल { $price } होंगे।
assistant-contents = इसमें शामिल है: { $contents }।
assistant-package = हमारे पास { $item } ({ $contents }) भी है: { $price }।
assistant-saving = इससे आपके { $price } बचेंगे।
assistant-ask-package = क्या आप पैकेज लेना चाहेंगे?

assistant-ask-booking =
    { $tone ->
       *[friendly] आपके लिए समय देखूँ?
        [formal] क्या आप अपॉइंटमेंट बुक करना चाहेंगे?
        [brief] बुक करूँ?
    }
assistant-slot = { $time } खाली है। बुक कर दूँ?
assistant-slots = { $day } को ये समय खाली हैं: { $times }। कौन-सा ठीक रहेगा?
assistant-time-with-member = { $time } ({ $name } के साथ)
assistant-time-unavailable = वह समय उपलब्ध नहीं है।
assistant-offer-declined = कोई बात नहीं। कौन-सा दिन और समय बेहतर रहेगा?
assistant-upcoming = आपका अपॉइंटमेंट ({ $service }): { $time }।
assistant-multiple-bookings = मैं एक साथ कई अपॉइंटमेंट बुक नहीं कर सकता, इसलिए हमारी टीम जल्द ही आपके साथ इन्हें तय करेगी।
assistant-move-offer = मैं आपके मौजूदा अपॉइंटमेंट का समय बदल सकता हूँ।
assistant-additional-offer = यह आपके मौजूदा अपॉइंटमेंट के अलावा होगा।
assistant-ask-cancellation = क्या मैं { $time } का आपका अपॉइंटमेंट ({ $service }) रद्द कर दूँ?

assistant-payment-link = आप { $price } का भुगतान यहाँ कर सकते हैं: { $url }
assistant-deposit-link = आप { $price } का एडवांस यहाँ दे सकते हैं: { $url }
assistant-payment-received = आपका भुगतान मिल गया है। धन्यवाद!

assistant-opening-hours = हमारे खुलने का समय:
assistant-address = हमारा पता: { $address }।

assistant-button-see-times = खाली समय देखें
assistant-button-package = पैकेज चाहिए
assistant-button-service-only = बिना पैकेज
assistant-button-yes = हाँ
assistant-button-no = नहीं
assistant-button-other-time = दूसरा समय
