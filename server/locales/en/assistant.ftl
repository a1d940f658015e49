assistant-introduction = Hi! I'm the automated assistant at { $business }.
assistant-price = { $item } is { $price }.
assistant-which-item = Which one do you mean: { $items }?
assistant-which-service = Which service would you like the price of?
assistant-offer-help = How can I help?
assistant-thanks = You're welcome!
assistant-follow-up = A team member will follow up with you on that shortly.
