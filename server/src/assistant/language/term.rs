use serde::Deserialize;

use super::tokens::{Token, TokenKind};
use crate::assistant::interpretation::Intent;

/// One meaning of a phrase. `docs/languages.md` explains each with examples.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Term {
    Intent(Intent),
    Function(FunctionWord),
    /// A language-independent glossary entry.
    Concept(&'static str),
    Number(i8),
    Ordinal(i8),
    /// 1 is Monday.
    Weekday(i8),
    Month(i8),
    DayOffset(i8),
    WeekOffset(i8),
    MonthOffset(i8),
    /// Minutes added to the hour that follows: "quarter to" is -15.
    BeforeHour(i8),
    /// Minutes added to the hour that precedes: "y media" is 30.
    AfterHour(i8),
    Marker(Marker),
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum FunctionWord {
    /// Carries no request, and does not change a service that stands next to it.
    Filler,
    /// Can stand inside one service name: "haircut for my dog".
    Linker,
    /// Separates two services.
    Conjunction,
    /// At the start of a message, replaces the question mark.
    Interrogative,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Marker {
    Morning,
    Noon,
    Afternoon,
    Evening,
    Am,
    Pm,
    TimePrefix,
    WeakTimePrefix,
    TimeSuffix,
    DayPrefix,
    DaySuffix,
    OrdinalSuffix,
    MinutesPast,
    MinutesTo,
    Plus,
    Minus,
    TrailingMinus,
    After,
    Before,
    InsteadOf,
    This,
    Last,
    In,
    Later,
    Minutes,
    Hours,
    Days,
    Weeks,
    Months,
    People,
}

/// One or more tokens with all the meanings that the lexicon gives them.
#[derive(Clone, Debug)]
pub struct Lexeme {
    pub tokens: Vec<Token>,
    pub terms: Vec<Term>,
}

impl Lexeme {
    pub fn kind(&self) -> TokenKind {
        self.tokens[0].kind
    }

    pub fn has_marker(&self, marker: Marker) -> bool {
        self.terms.contains(&Term::Marker(marker))
    }

    pub fn has_function(&self, function: FunctionWord) -> bool {
        self.terms.contains(&Term::Function(function))
    }

    pub fn has_intent(&self, intent: Intent) -> bool {
        self.terms.contains(&Term::Intent(intent))
    }

    pub fn is_unknown(&self) -> bool {
        self.kind() == TokenKind::Word && self.terms.is_empty()
    }

    /// The lexeme can name something: a glossary concept or an unknown word.
    pub fn is_content(&self) -> bool {
        self.is_unknown() || self.concepts().next().is_some()
    }

    pub fn concepts(&self) -> impl Iterator<Item = &'static str> {
        self.terms.iter().filter_map(|term| {
            if let Term::Concept(concept) = term { Some(*concept) } else { None }
        })
    }

    pub fn intents(&self) -> impl Iterator<Item = Intent> {
        self.terms
            .iter()
            .filter_map(|term| if let Term::Intent(intent) = term { Some(*intent) } else { None })
    }

    /// Returns the value of the term that `constructor` builds: `find_value(Term::Month)`.
    pub fn find_value(&self, constructor: fn(i8) -> Term) -> Option<i8> {
        self.terms.iter().find_map(|term| match *term {
            Term::Number(value)
            | Term::Ordinal(value)
            | Term::Weekday(value)
            | Term::Month(value)
            | Term::DayOffset(value)
            | Term::WeekOffset(value)
            | Term::MonthOffset(value)
            | Term::BeforeHour(value)
            | Term::AfterHour(value) => (constructor(value) == *term).then_some(value),
            _ => None,
        })
    }

    /// A cardinal number, in digits or in words.
    pub fn number(&self) -> Option<i16> {
        let digits = self.tokens[0].text.parse().ok().filter(|_| self.tokens.len() == 1);
        digits.or_else(|| self.find_value(Term::Number).map(i16::from))
    }
}
