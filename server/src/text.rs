use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

/// Removes the differences that people do not type consistently: letter case, Latin accents,
/// Arabic vowel marks and the Devanagari nukta.
pub fn fold_text(text: &str) -> String {
    text.nfkd()
        .flat_map(char::to_lowercase)
        .filter(|character| !is_optional_mark(*character))
        .map(|character| if character == 'ı' { 'i' } else { character })
        .collect::<String>()
        .replace('ß', "ss")
}

/// Splits `text` into folded words.
pub fn tokenize_text(text: &str) -> Vec<String> {
    fold_text(text)
        .split(|character: char| !character.is_alphanumeric() && !is_combining_mark(character))
        .filter(|token| !token.is_empty())
        .map(str::to_owned)
        .collect()
}

fn is_optional_mark(character: char) -> bool {
    matches!(character, '\u{0300}'..='\u{036F}' | '\u{064B}'..='\u{065F}')
        || matches!(character, '\u{0640}' | '\u{0670}' | '\u{093C}' | '\u{FE0F}')
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn ignores_case_and_accents() {
        assert_eq!(tokenize_text("¿CUÁNTO İstanbul ПРИВЕТ"), ["cuanto", "istanbul", "привет"]);
    }

    #[test]
    fn splits_at_punctuation() {
        assert_eq!(tokenize_text("ok.thanks"), ["ok", "thanks"]);
    }
}
