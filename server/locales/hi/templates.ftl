template-follow-up = नमस्ते { $name }, क्या आप अब भी { $topic } के बारे में सोच रहे हैं? यहाँ जवाब दें और हम आपके लिए सही समय ढूँढ लेंगे।
template-reminder = नमस्ते { $name }, याद दिला दें कि { $service } के लिए आपका अपॉइंटमेंट { $time } को है। कृपया बताएँ कि आप आ पाएँगे या नहीं।
template-quote = नमस्ते { $name }, आपका माँगा हुआ कोटेशन { $number } तैयार है। कुल राशि { $total } है। आप इसे { $link } पर खोल सकते हैं और कोई सवाल हो तो यहाँ जवाब दे सकते हैं।
template-confirm = पुष्टि करें
template-reschedule = समय बदलें
template-cancel = रद्द करें
