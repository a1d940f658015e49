price = { $symbol }{ $amount }
