use unicode_normalization::char::is_combining_mark;

use crate::text::fold_text;

const SENTENCE_ENDS: &str = ".!?\n;؟।…¿¡";
const QUESTION_MARKS: &str = "?؟";
const COMMAS: &str = ",،()";
/// Symbols that the lexicon can define as words.
const WORD_SYMBOLS: &str = "%&+@👍👌✅👎❌🙏👋";
const NUMBER_SEPARATORS: &str = ":./-";

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum TokenKind {
    Word,
    /// Digits, or groups of digits with separators: "14", "14:30", "22.12.2030".
    Numeric,
    Comma,
    SentenceEnd,
}

#[derive(Clone, Debug)]
pub struct Token {
    pub kind: TokenKind,
    /// Folded for comparison.
    pub text: String,
    pub original: String,
    /// No white space precedes the token.
    pub is_attached: bool,
}

impl Token {
    pub fn is_question_mark(&self) -> bool {
        self.kind == TokenKind::SentenceEnd && QUESTION_MARKS.contains(&self.original)
    }
}

/// Unlike `tokenize_text`, keeps punctuation and separates digits from letters, as in "4pm".
pub fn split_tokens(text: &str) -> Vec<Token> {
    let characters: Vec<char> = text.chars().map(normalize_digit).collect();
    let mut tokens = Vec::new();
    let mut index = 0;
    while index < characters.len() {
        let (kind, length) = scan_token(&characters[index..]);
        let original: String = characters[index..index + length].iter().collect();
        let text = fold_word(&original);
        if let Some(kind) = kind.filter(|_| !text.is_empty()) {
            tokens.push(Token {
                kind,
                text,
                original,
                is_attached: index > 0 && !characters[index - 1].is_whitespace(),
            });
        }
        index += length;
    }
    tokens
}

fn scan_token(characters: &[char]) -> (Option<TokenKind>, usize) {
    let is_letter = |character: &&char| character.is_alphabetic() || is_combining_mark(**character);
    match characters[0] {
        first if first.is_ascii_digit() => (Some(TokenKind::Numeric), measure_numeric(characters)),
        first if is_letter(&&first) => {
            (Some(TokenKind::Word), characters.iter().take_while(is_letter).count())
        }
        first if WORD_SYMBOLS.contains(first) => (Some(TokenKind::Word), 1),
        first if SENTENCE_ENDS.contains(first) => (Some(TokenKind::SentenceEnd), 1),
        first if COMMAS.contains(first) => (Some(TokenKind::Comma), 1),
        _ => (None, 1),
    }
}

fn measure_numeric(characters: &[char]) -> usize {
    let mut length = 0;
    loop {
        length += match characters[length..] {
            [digit, ..] if digit.is_ascii_digit() => 1,
            [separator, digit, ..]
                if NUMBER_SEPARATORS.contains(separator) && digit.is_ascii_digit() =>
            {
                2
            }
            [':', ' ', tens, ones, ..] if tens.is_ascii_digit() && ones.is_ascii_digit() => 4,
            _ => return length,
        };
    }
}

/// Maps Arabic-Indic, Persian and Devanagari digits to ASCII.
fn normalize_digit(character: char) -> char {
    ['٠', '۰', '०']
        .into_iter()
        .find_map(|zero| char::from_digit((character as u32).checked_sub(zero as u32)?, 10))
        .unwrap_or(character)
}

/// Also merges the Arabic and Devanagari letters that people use interchangeably.
fn fold_word(word: &str) -> String {
    fold_text(word)
        .chars()
        .filter(|character| *character != ' ')
        .map(|character| match character {
            'ة' => 'ه',
            'ى' => 'ي',
            'ँ' => 'ं',
            other => other,
        })
        .collect()
}
