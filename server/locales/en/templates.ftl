template-follow-up = Hi { $name }, are you still thinking about { $topic }? Reply here and we’ll find a time that suits you.
template-reminder = Hi { $name }, this is a reminder of your appointment for { $service } on { $time }. Please let us know if you can make it.
template-quote = Hi { $name }, the quote { $number } that you asked for is ready. The total is { $total }. You can open it at { $link } and reply here with any questions.
template-confirm = Confirm
template-reschedule = Reschedule
template-cancel = Cancel
