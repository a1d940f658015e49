use std::collections::{HashMap, HashSet};
use std::hash::{BuildHasher, RandomState};
use std::sync::{Arc, LazyLock, Mutex};

use uuid::Uuid;

use super::words::{ContentWord, list_content_words};
use crate::assistant::language::lexicon::{LEXICONS, Lexicon, find_lexicon};
use crate::assistant::language::term::{FunctionWord, Lexeme, Term};
use crate::assistant::language::tokens::{Token, TokenKind, split_tokens};
use crate::catalog::model::CatalogItem;

const MAX_CACHED_INDEX_COUNT: usize = 500;

static INDEXES_BY_HASH: LazyLock<Mutex<HashMap<u64, Arc<CatalogIndex>>>> =
    LazyLock::new(Mutex::default);
static HASHER: LazyLock<RandomState> = LazyLock::new(RandomState::new);

/// One translation or other name of a catalog item.
pub struct IndexedName {
    pub item_id: Uuid,
    pub words: Vec<ContentWord>,
    /// The "60" of "Massage 60 min".
    pub numbers: Vec<i16>,
    language: Option<&'static str>,
    tokens: Vec<Token>,
    lexemes: Vec<Lexeme>,
}

/// The catalog's names, parsed once.
pub struct CatalogIndex {
    pub names: Vec<IndexedName>,
    name_indexes_by_first_token: HashMap<String, Vec<usize>>,
    name_words: HashSet<String>,
}

type SourceName<'a> = (Uuid, Option<&'a str>, &'a str);

/// Parsing a large catalog takes longer than a message, so an index is reused until a name changes.
pub fn get_catalog_index(items: &[CatalogItem]) -> Arc<CatalogIndex> {
    let mut source_names: Vec<SourceName> = Vec::new();
    for item in items {
        source_names
            .extend(item.name.iter().map(|(language, name)| (item.id, Some(language), name)));
        source_names.extend(item.other_names.iter().map(|name| (item.id, None, name.as_str())));
    }
    let hash = HASHER.hash_one(&source_names);
    let lock_cache = || INDEXES_BY_HASH.lock().expect("no holder of the mutex panics");
    if let Some(index) = lock_cache().get(&hash) {
        return index.clone();
    }

    let index = Arc::new(CatalogIndex::new(&source_names));
    let mut cache = lock_cache();
    if cache.len() >= MAX_CACHED_INDEX_COUNT {
        cache.clear();
    }
    cache.insert(hash, index.clone());
    index
}

/// Owners often enter text under another language than it is written in, so the lexicon that knows
/// most of its words reads it, and `preferred_language` only breaks ties.
pub fn parse_owner_text(tokens: &[Token], preferred_language: &str) -> Vec<Lexeme> {
    let count_known_tokens = |lexicon: &Lexicon| {
        tokens.iter().filter(|token| lexicon.contains_inflected_word(&token.text)).count()
    };
    let lexicon = LEXICONS.iter().max_by_key(|lexicon| {
        (count_known_tokens(lexicon), lexicon.language == preferred_language)
    });
    lexicon.expect("locales/ has a lexicon").parse_lexemes(tokens)
}

impl CatalogIndex {
    fn new(source_names: &[SourceName]) -> Self {
        let names: Vec<_> =
            source_names.iter().filter_map(|source_name| index_name(*source_name)).collect();
        let mut name_indexes_by_first_token: HashMap<_, Vec<_>> = HashMap::new();
        for (index, name) in names.iter().enumerate() {
            name_indexes_by_first_token.entry(name.tokens[0].text.clone()).or_default().push(index);
        }
        let name_words = names
            .iter()
            .flat_map(|name| &name.lexemes)
            .filter(|lexeme| lexeme.is_content())
            .flat_map(|lexeme| &lexeme.tokens)
            .map(|token| token.text.clone())
            .filter(|text| text.chars().count() > 3)
            .collect();
        Self { names, name_indexes_by_first_token, name_words }
    }

    pub fn contains_name_word(&self, word: &str) -> bool {
        self.name_words.contains(word)
    }

    /// For a message that consists of one name, returns the language of that translation.
    pub fn find_name_language(&self, tokens: &[Token]) -> Option<&'static str> {
        let words: Vec<_> =
            tokens.iter().filter(|token| token.kind != TokenKind::SentenceEnd).cloned().collect();
        self.find_name_at(&words).filter(|name| name.tokens.len() == words.len())?.language
    }

    /// Like `Lexicon::parse_lexemes`, but a verbatim name keeps the meaning that it has in the
    /// catalog: "Sunday brunch" is no date, and an English name is understood in any language.
    pub fn parse_lexemes(&self, tokens: &[Token], lexicon: &Lexicon) -> Vec<Lexeme> {
        let mut lexemes = Vec::new();
        let mut token_index = 0;
        let mut covered_until = 0;
        for lexeme in lexicon.parse_lexemes(tokens) {
            let next_token_index = token_index + lexeme.tokens.len();
            if token_index >= covered_until {
                match self
                    .find_name_at(&tokens[token_index..])
                    .filter(|name| name.tokens.len() >= lexeme.tokens.len())
                {
                    Some(name) => {
                        lexemes.extend(name.lexemes.iter().cloned());
                        covered_until = token_index + name.tokens.len();
                    }
                    None => lexemes.push(lexeme),
                }
            }
            token_index = next_token_index;
        }
        lexemes
    }

    fn find_name_at(&self, tokens: &[Token]) -> Option<&IndexedName> {
        self.name_indexes_by_first_token
            .get(&tokens.first()?.text)?
            .iter()
            .map(|index| &self.names[*index])
            .filter(|name| {
                name.tokens.len() <= tokens.len()
                    && name.tokens.iter().zip(tokens).all(|(left, right)| left.text == right.text)
            })
            .max_by_key(|name| name.tokens.len())
    }
}

fn index_name((item_id, language, name): SourceName) -> Option<IndexedName> {
    let tokens = split_tokens(name);
    let mut lexemes = parse_owner_text(&tokens, language.unwrap_or("en"));
    lexemes.retain(|lexeme| matches!(lexeme.kind(), TokenKind::Word | TokenKind::Numeric));
    let has_content = lexemes.iter().any(Lexeme::is_content);
    for lexeme in &mut lexemes {
        let is_grammatical = lexeme.kind() == TokenKind::Numeric
            || lexeme.has_function(FunctionWord::Linker)
            || lexeme.has_function(FunctionWord::Conjunction)
            || lexeme.terms.iter().any(|term| matches!(term, Term::Marker(_)));
        lexeme.terms.retain(|term| matches!(term, Term::Concept(_)));
        if has_content && is_grammatical && lexeme.terms.is_empty() {
            lexeme.terms.push(Term::Function(FunctionWord::Linker));
        }
    }
    let words: Vec<_> = lexemes.iter().flat_map(list_content_words).collect();
    let numbers = lexemes.iter().filter_map(Lexeme::number).collect();
    let language = language.and_then(find_lexicon).map(|lexicon| lexicon.language);
    (!words.is_empty()).then_some(IndexedName {
        item_id,
        words,
        numbers,
        language,
        tokens,
        lexemes,
    })
}
