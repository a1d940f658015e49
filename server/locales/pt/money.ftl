price = { $symbol } { $amount }
