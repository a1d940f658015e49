use crate::assistant::language::lexicon::{ConceptClass, classify_concept, is_misspelling};
use crate::assistant::language::term::Lexeme;

const MIN_STEM_LENGTH: usize = 4;
const MAX_ENDING_LENGTH: usize = 2;

/// The unit in which a message is compared with a catalog name or an FAQ question.
#[derive(Clone, Debug)]
pub struct ContentWord {
    pub text: String,
    pub concept: Option<(&'static str, ConceptClass)>,
}

impl ContentWord {
    pub fn class(&self) -> Option<ConceptClass> {
        self.concept.map(|(_, class)| class)
    }

    /// Omitting or adding the word does not name another service.
    pub fn is_optional(&self) -> bool {
        matches!(self.class(), Some(ConceptClass::Generic | ConceptClass::Audience))
    }

    pub fn matches(&self, other: &Self) -> bool {
        match (self.concept, other.concept) {
            (Some((concept, _)), Some((other_concept, _))) => concept == other_concept,
            _ => {
                self.text == other.text
                    || have_same_stem(&self.text, &other.text)
                    || is_misspelling(&self.text, &other.text)
            }
        }
    }
}

/// A compound such as "Herrenhaarschnitt" gives one word per concept.
pub fn list_content_words(lexeme: &Lexeme) -> Vec<ContentWord> {
    let text: String = lexeme.tokens.iter().map(|token| token.text.as_str()).collect();
    let mut words: Vec<_> = lexeme
        .concepts()
        .map(|concept| ContentWord {
            text: text.clone(),
            concept: Some((concept, classify_concept(concept))),
        })
        .collect();
    if lexeme.is_unknown() {
        words.push(ContentWord { text, concept: None });
    }
    words
}

fn have_same_stem(left: &str, right: &str) -> bool {
    let stem_length =
        left.chars().zip(right.chars()).take_while(|(left, right)| left == right).count();
    stem_length >= MIN_STEM_LENGTH
        && left.chars().count() + right.chars().count() - 2 * stem_length <= MAX_ENDING_LENGTH
}
