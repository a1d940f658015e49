price = { $amount } { $symbol }
