//! Reads "yes", "no" and "the second one". A wrong yes books a slot, so any doubt is not a yes.

use crate::assistant::dialogue::{DialogueState, Question};
use crate::assistant::interpretation::{Answer, Intent};
use crate::assistant::language::term::{Lexeme, Marker, Term};
use crate::assistant::language::tokens::TokenKind;

/// A message that is only "2" picks from a numbered list. Slots are not numbered: there it is a time.
pub fn read_option_number(lexemes: &[Lexeme], state: &DialogueState) -> Option<Answer> {
    let question =
        state.question.as_ref().filter(|question| !matches!(question, Question::Slots(_)))?;
    let [lexeme] =
        lexemes.iter().filter(|lexeme| lexeme.kind() != TokenKind::SentenceEnd).collect::<Vec<_>>()
            [..]
    else {
        return None;
    };
    let index = usize::try_from(lexeme.number()? - 1).ok()?;
    (index < question.count_options()).then_some(Answer::Choice(index))
}

pub fn read_answer(lexemes: &[Lexeme], state: &DialogueState) -> Option<Answer> {
    if lexemes
        .iter()
        .any(|lexeme| lexeme.has_intent(Intent::Negate) || lexeme.has_intent(Intent::Hesitation))
    {
        return Some(Answer::No);
    }
    let count_options = state.question.as_ref().map_or(0, Question::count_options);
    read_ordinal_choice(lexemes, count_options)
        .or_else(|| has_affirmation(lexemes).then_some(Answer::Yes))
}

/// "It's my first time" is no choice, so the message must be short and have no unknown word.
fn read_ordinal_choice(lexemes: &[Lexeme], count_options: usize) -> Option<Answer> {
    const MAX_LEXEME_COUNT: usize = 10;
    let has_unrelated_question =
        |lexeme: &Lexeme| lexeme.is_unknown() || lexeme.tokens[0].is_question_mark();
    if count_options < 2
        || lexemes.len() > MAX_LEXEME_COUNT
        || lexemes.iter().any(has_unrelated_question)
    {
        return None;
    }
    let position = lexemes.iter().find_map(|lexeme| {
        if lexeme.has_marker(Marker::Last) {
            Some(count_options)
        } else {
            lexeme.find_value(Term::Ordinal).map(|ordinal| ordinal as usize)
        }
    })?;
    (position <= count_options).then(|| Answer::Choice(position - 1))
}

/// The yes must precede every unknown word and question, and "is it good?" is not one.
fn has_affirmation(lexemes: &[Lexeme]) -> bool {
    for clause in lexemes.split_inclusive(|lexeme| {
        matches!(lexeme.kind(), TokenKind::SentenceEnd | TokenKind::Comma)
    }) {
        let is_question = clause.last().is_some_and(|lexeme| lexeme.tokens[0].is_question_mark());
        for (index, lexeme) in clause.iter().enumerate() {
            if lexeme.has_intent(Intent::Affirm)
                && (!is_question || (index == 0 && clause.len() > 2))
            {
                return true;
            }
            if lexeme.is_unknown()
                || lexeme.intents().any(|intent| {
                    matches!(
                        intent,
                        Intent::Price | Intent::Duration | Intent::Description | Intent::Address
                    )
                })
            {
                return false;
            }
        }
    }
    false
}
