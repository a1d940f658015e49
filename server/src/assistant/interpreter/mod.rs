//! The built-in interpreter, which needs no model and no network.

mod answers;
pub mod catalog_index;
mod catalog_matching;
mod faq_matching;
mod quantities;
mod sentence;
mod words;

use jiff::civil::DateTime;

use self::answers::read_answer;
use self::quantities::{mark_person_counts, mark_service_counts};
use self::sentence::interpret_sentence;
use super::dates::{DateContext, extract_time_preference};
use super::dialogue::DialogueState;
use super::interpretation::{Answer, Intent, Interpretation, Unresolved};
use super::knowledge::{Knowledge, TeamMember};
use super::language::detection::detect_language;
use super::language::lexicon::get_lexicon_or_english;
use super::language::term::{FunctionWord, Lexeme, Term};
use super::language::tokens::{Token, TokenKind, split_tokens};
use crate::appointments::reminder_buttons::ReminderTap;

/// A longer turn is read from its end, where the request usually is.
const MAX_TOKEN_COUNT: usize = 300;

pub enum CustomerInput {
    Text(String),
    Button { payload: String },
    VoiceNote,
    Attachment,
}

pub struct TurnContext<'a> {
    pub knowledge: &'a Knowledge,
    pub state: &'a DialogueState,
    /// The customer's last known language, else the workspace default.
    pub previous_language: &'a str,
    /// In the workspace's time zone.
    pub now: DateTime,
}

pub fn join_texts(inputs: &[CustomerInput]) -> String {
    inputs
        .iter()
        .filter_map(
            |input| if let CustomerInput::Text(text) = input { Some(text.as_str()) } else { None },
        )
        .collect::<Vec<_>>()
        .join(", ")
}

/// Interprets all unanswered messages of a customer as one turn.
pub fn interpret_messages(inputs: &[CustomerInput], context: &TurnContext) -> Interpretation {
    let mut interpretation = interpret_text(&join_texts(inputs), context);
    let has_request = !interpretation.is_fragment() || interpretation.has_intent(Intent::Price);
    for input in inputs {
        match input {
            CustomerInput::Button { payload } => {
                apply_button(&mut interpretation, payload, context.state)
            }
            CustomerInput::VoiceNote => interpretation.unresolved = Some(Unresolved::VoiceNote),
            CustomerInput::Attachment if !has_request => {
                interpretation.unresolved = Some(Unresolved::Attachment)
            }
            _ => {}
        }
    }
    interpretation
}

fn apply_button(interpretation: &mut Interpretation, payload: &str, state: &DialogueState) {
    if let Some(tap) = ReminderTap::parse(payload) {
        interpretation.intents.insert(Intent::Reschedule);
        interpretation.appointment_id = Some(tap.appointment_id);
    } else if interpretation.answer != Some(Answer::No) {
        interpretation.answer =
            Some(state.parse_button_payload(payload).unwrap_or(Answer::Outdated));
    }
}

fn interpret_text(text: &str, context: &TurnContext) -> Interpretation {
    let TurnContext { knowledge, state, .. } = context;
    let mut tokens = split_tokens(text);
    let has_handoff_keyword = knowledge
        .settings
        .handoff_keywords
        .iter()
        .any(|keyword| contains_keyword(&tokens, keyword));
    tokens.drain(..tokens.len().saturating_sub(MAX_TOKEN_COUNT));

    let language = detect_message_language(&tokens, context);
    let lexicon = get_lexicon_or_english(language.unwrap_or(context.previous_language));
    let mut lexemes = knowledge.catalog_index.parse_lexemes(&tokens, lexicon);
    let member_id = take_member(&mut lexemes, knowledge);
    mark_person_counts(&mut lexemes);
    let date_context = DateContext {
        now: context.now,
        is_month_first: lexicon.language == "en"
            && knowledge.workspace.time_zone.starts_with("America/"),
        expects_time: state.booking.is_some() || state.has_booked,
    };
    let typed_choice = answers::read_option_number(&lexemes, state);
    let preference = if typed_choice.is_some() {
        Default::default()
    } else {
        extract_time_preference(&mut lexemes, lexicon, &date_context)
    };
    mark_service_counts(&mut lexemes, &knowledge.catalog_index);

    let mut interpretation = Interpretation {
        language: language.map(str::to_owned),
        preference,
        member_id,
        has_handoff_keyword,
        answer: typed_choice.or_else(|| read_answer(&lexemes, state)),
        is_question: tokens.iter().any(Token::is_question_mark),
        has_interrogative: lexemes
            .iter()
            .find(|lexeme| lexeme.kind() == TokenKind::Word && !lexeme.has_intent(Intent::Greeting))
            .is_some_and(|lexeme| lexeme.has_function(FunctionWord::Interrogative)),
        is_addition: lexemes
            .iter()
            .filter(|lexeme| lexeme.kind() == TokenKind::Word)
            .take_while(|lexeme| lexeme.has_function(FunctionWord::Conjunction))
            .count()
            >= 2,
        ..Interpretation::default()
    };
    for sentence in lexemes.split_inclusive(|lexeme| lexeme.kind() == TokenKind::SentenceEnd) {
        interpret_sentence(sentence, context, &mut interpretation);
    }
    let is_bare_opt_out = !interpretation.is_question
        && preference.is_empty()
        && !interpretation.has_buying_intent()
        && !lexemes.iter().any(Lexeme::is_content);
    if !is_bare_opt_out {
        interpretation.intents.remove(&Intent::OptOut);
    }
    interpretation
}

/// Catalog and team names say nothing about the language, unless the message has no other word.
fn detect_message_language(tokens: &[Token], context: &TurnContext) -> Option<&'static str> {
    let TurnContext { knowledge, previous_language, .. } = context;
    let is_name = |token: &Token| {
        knowledge.catalog_index.contains_name_word(&token.text)
            || knowledge.members.iter().any(|member| member.folded_first_name == token.text)
    };
    let words: Vec<_> =
        tokens.iter().filter(|token| token.kind == TokenKind::Word && !is_name(token)).collect();
    match knowledge.catalog_index.find_name_language(tokens) {
        Some(language) => Some(language).filter(|language| {
            !context.state.has_greeted && *language != knowledge.workspace.default_lang
        }),
        None => detect_language(&words, previous_language),
    }
}

/// Finds a team member's first name, and makes it a filler.
fn take_member(lexemes: &mut [Lexeme], knowledge: &Knowledge) -> Option<uuid::Uuid> {
    let mut member_id = None;
    for lexeme in lexemes.iter_mut().filter(|lexeme| lexeme.tokens.len() == 1) {
        let token = &lexeme.tokens[0];
        // "Will" and "Marco" are also words, so a known word must be written exactly like the name.
        let is_match = |member: &&TeamMember| {
            member.folded_first_name == token.text
                && (lexeme.is_unknown()
                    || (member.first_name == token.original
                        && !lexeme.has_function(FunctionWord::Filler)))
        };
        if let Some(member) = knowledge.members.iter().find(is_match) {
            member_id = Some(member.id);
            lexeme.terms = vec![Term::Function(FunctionWord::Filler)];
        }
    }
    member_id
}

/// A keyword's last word also matches with an ending: "refund" finds "refunds".
fn contains_keyword(tokens: &[Token], keyword: &str) -> bool {
    const MIN_PREFIX_LENGTH: usize = 4;
    let keyword_tokens = split_tokens(keyword);
    let matches_token = |(token, keyword_token): (&Token, &Token)| {
        token.text == keyword_token.text
            || (keyword_token.text.chars().count() >= MIN_PREFIX_LENGTH
                && token.text.starts_with(&keyword_token.text))
    };
    !keyword_tokens.is_empty()
        && tokens
            .windows(keyword_tokens.len())
            .any(|window| window.iter().zip(&keyword_tokens).all(matches_token))
}
