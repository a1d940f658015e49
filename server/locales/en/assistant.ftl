# $tone is friendly, formal or brief. A button title has at most 20 characters.

assistant-introduction =
    { $tone ->
       *[friendly] Hi! I'm the automated assistant at { $business }.
        [formal] Hello, this is the automated assistant of { $business }.
        [brief] { $business } automated assistant here.
    }
assistant-offer-help =
    { $tone ->
       *[friendly] How can I help? I can tell you prices or book you in.
        [formal] How may I help you? I can provide prices or arrange an appointment.
        [brief] How can I help?
    }
assistant-thanks =
    { $tone ->
       *[friendly] You're welcome! Write any time.
        [formal] You are welcome.
        [brief] You're welcome.
    }
assistant-no-problem =
    { $tone ->
       *[friendly] No problem! I'm here if you need anything.
        [formal] Of course. Please write if you need anything else.
        [brief] OK.
    }
assistant-opted-out = Understood. We won't message you again unless you write to us.
assistant-outdated-choice = That choice is no longer current. What would you like to do?
assistant-not-understood = Sorry, I didn't catch that. Are you asking about a price, an appointment or something else?
assistant-ask-for-text = I can't listen to voice messages. Could you type it for me?

assistant-follow-up = A team member will follow up with you on that shortly.
assistant-follow-up-on-rest = A team member will follow up on the rest shortly.
assistant-transfer = I'm passing you to a team member, who will reply here as soon as possible.
assistant-apology = I'm sorry to hear that.
assistant-health-advice = If it's urgent, please call a doctor or the emergency number now.
assistant-checking = Let me check that and get back to you.

assistant-services = Here's what we offer:
assistant-more-services = We offer more than these, so just tell me what you're looking for.
assistant-which-service = Which service are you interested in?
assistant-which-option = Which one do you mean?
assistant-confirm-item = Do you mean { $item }?
assistant-price = { $item } is { $price }.
assistant-price-and-duration = { $item } is { $price } and takes { $duration }.
assistant-from-price = from { $price }
assistant-hours-count = { $count } h
assistant-minutes-count = { $count } min
assistant-total = Together that's { $price }.
assistant-contents = It includes { $contents }.
assistant-package = We also have { $item } ({ $contents }): { $price }.
assistant-saving = That saves you { $price }.
assistant-ask-package = Would you like the package?

assistant-ask-booking =
    { $tone ->
       *[friendly] Shall I find you a time?
        [formal] Would you like to book an appointment?
        [brief] Book it?
    }
assistant-slot = { $time } is free. Shall I book it?
assistant-slots = On { $day } we have { $times }. Which suits you?
assistant-time-with-member = { $time } with { $name }
assistant-time-unavailable = That time isn't available.
assistant-offer-declined = No problem. Which day and time would suit you better?
assistant-upcoming = Your appointment ({ $service }) is on { $time }.
assistant-multiple-bookings = I can't book several appointments at once, so a team member will arrange them with you shortly.
assistant-move-offer = I can move your current appointment.
assistant-additional-offer = This would be in addition to your current appointment.
assistant-ask-cancellation = Shall I cancel your appointment ({ $service }) on { $time }?

assistant-payment-link = You can pay { $price } here: { $url }
assistant-deposit-link = You can pay the { $price } deposit here: { $url }
assistant-payment-received = We've received your payment. Thank you!

assistant-opening-hours = Our opening hours:
assistant-address = You'll find us at { $address }.

assistant-button-see-times = See free times
assistant-button-package = Take the package
assistant-button-service-only = Without package
assistant-button-yes = Yes
assistant-button-no = No
assistant-button-other-time = Another time
