use std::ops::{Range, RangeInclusive};

use crate::assistant::language::term::{FunctionWord, Lexeme, Marker, Term};
use crate::assistant::language::tokens::TokenKind;

/// Signed, so that the neighbour of the first lexeme can be addressed and is simply absent.
pub type Position = isize;

/// Random access to the lexemes that no rule has consumed yet.
pub struct Scanner<'a> {
    lexemes: &'a [Lexeme],
    consumed_flags: Vec<bool>,
}

impl<'a> Scanner<'a> {
    pub fn new(lexemes: &'a [Lexeme]) -> Self {
        Self { lexemes, consumed_flags: vec![false; lexemes.len()] }
    }

    pub fn into_consumed_flags(self) -> Vec<bool> {
        self.consumed_flags
    }

    pub fn positions(&self) -> Range<Position> {
        0..self.lexemes.len() as Position
    }

    pub fn get(&self, position: Position) -> Option<&'a Lexeme> {
        let index = usize::try_from(position).ok()?;
        self.lexemes.get(index).filter(|_| !self.consumed_flags[index])
    }

    pub fn consume_positions(&mut self, positions: RangeInclusive<Position>) {
        self.consumed_flags[*positions.start() as usize..=*positions.end() as usize].fill(true);
    }

    pub fn has_marker(&self, position: Position, marker: Marker) -> bool {
        self.get(position).is_some_and(|lexeme| lexeme.has_marker(marker))
    }

    pub fn find_marker(&self, position: Position, markers: &[Marker]) -> Option<Marker> {
        markers.iter().copied().find(|marker| self.has_marker(position, *marker))
    }

    pub fn find_value(&self, position: Position, constructor: fn(i8) -> Term) -> Option<i8> {
        self.get(position)?.find_value(constructor)
    }

    pub fn find_number(&self, position: Position) -> Option<i16> {
        self.get(position)?.number()
    }

    pub fn find_numeric_text(&self, position: Position) -> Option<&'a str> {
        self.get(position)
            .filter(|lexeme| lexeme.kind() == TokenKind::Numeric && lexeme.terms.is_empty())
            .map(|lexeme| lexeme.tokens[0].text.as_str())
    }

    /// The "th" of "8th".
    pub fn has_ordinal_suffix(&self, position: Position) -> bool {
        self.get(position).is_some_and(|lexeme| {
            lexeme.tokens[0].is_attached && lexeme.has_marker(Marker::OrdinalSuffix)
        })
    }

    /// Moves from `position` by `step` past at most two linkers or commas, as in "2nd of the".
    pub fn skip_linkers(&self, position: Position, step: Position) -> Position {
        let is_linker = |lexeme: &Lexeme| {
            lexeme.has_function(FunctionWord::Linker) || lexeme.kind() == TokenKind::Comma
        };
        let skipped_count = (0..2)
            .take_while(|count| self.get(position + count * step).is_some_and(is_linker))
            .count();
        position + skipped_count as Position * step
    }

    /// The expression at `position` is the one given up: "Friday instead of Thursday".
    pub fn is_rejected(&self, position: Position) -> bool {
        (1..=2).any(|distance| {
            self.has_marker(position - distance, Marker::InsteadOf)
                && (distance == 1
                    || self.get(position - 1).is_some_and(|lexeme| {
                        lexeme.has_function(FunctionWord::Linker)
                            || lexeme.has_marker(Marker::TimePrefix)
                            || lexeme.has_marker(Marker::DayPrefix)
                    }))
        })
    }

    /// Consumes every term that `constructor` builds and returns the last one that is not
    /// rejected, since a correction follows what it corrects.
    pub fn take_last_value(&mut self, constructor: fn(i8) -> Term) -> Option<i8> {
        let positions: Vec<_> = self
            .positions()
            .filter(|position| self.find_value(*position, constructor).is_some())
            .collect();
        let value = positions
            .iter()
            .rfind(|position| !self.is_rejected(**position))
            .and_then(|position| self.find_value(*position, constructor));
        for position in positions {
            // "Tonight" also says which half of the day a time is in.
            if self.find_marker(position, &DAY_PARTS).is_none() {
                self.consume_positions(position..=position);
            }
        }
        value
    }
}

pub const DAY_PARTS: [Marker; 4] =
    [Marker::Morning, Marker::Noon, Marker::Afternoon, Marker::Evening];
