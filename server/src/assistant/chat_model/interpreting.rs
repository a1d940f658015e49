//! The model as an interpreter. It selects from numbered lists, and no text of its output is kept.

use std::collections::BTreeSet;

use jiff::civil::Time;
use serde::Deserialize;

use super::ModelSession;
use super::prompt::{build_instructions, build_schema_properties};
use crate::assistant::dates::TimePreference;
use crate::assistant::dialogue::Question;
use crate::assistant::interpretation::{Answer, Intent, Interpretation, ItemMention, Unresolved};
use crate::assistant::interpreter::{CustomerInput, TurnContext, join_texts};
use crate::availability::local_time::LocalDate;
use crate::catalog::model::CatalogItem;
use crate::localization::validate_language;

/// These keep the prompt within the 4,000 tokens of a small local model.
const MAX_LISTED_ITEM_COUNT: usize = 150;
const MAX_MESSAGE_LENGTH: usize = 2000;

/// What the built-in interpreter found of these stands, whatever the model says.
const PROTECTED_INTENTS: [Intent; 7] = [
    Intent::MultipleBookings,
    Intent::OptOut,
    Intent::Person,
    Intent::Complaint,
    Intent::Refund,
    Intent::Discount,
    Intent::Health,
];

#[derive(Deserialize)]
struct ModelOutput {
    language: Option<String>,
    intents: BTreeSet<Intent>,
    #[serde(default)]
    items: Vec<Vec<usize>>,
    #[serde(default)]
    unknown_item: bool,
    #[serde(default)]
    faq: Vec<usize>,
    #[serde(default)]
    other_question: bool,
    date: Option<LocalDate>,
    time: Option<Time>,
    member: Option<usize>,
    answer: Option<String>,
    option: Option<usize>,
}

impl ModelSession<'_> {
    /// Returns `built_in` for a button or a file, and when the model fails.
    pub async fn refine_interpretation(
        &self,
        built_in: Interpretation,
        inputs: &[CustomerInput],
        context: &TurnContext<'_>,
    ) -> Interpretation {
        let text: String = join_texts(inputs).chars().take(MAX_MESSAGE_LENGTH).collect();
        if text.is_empty() || !inputs.iter().all(|input| matches!(input, CustomerInput::Text(_))) {
            return built_in;
        }
        let mut items: Vec<_> = context.knowledge.catalog.iter().collect();
        if items.len() > MAX_LISTED_ITEM_COUNT {
            items.sort_by_key(|item| {
                !built_in
                    .item_mentions
                    .iter()
                    .any(|mention| mention.candidate_ids.contains(&item.id))
            });
            items.truncate(MAX_LISTED_ITEM_COUNT);
        }
        let output = self
            .complete_json(&build_instructions(context, &items), &text, build_schema_properties())
            .await;
        output
            .and_then(|output| merge_output(output, &built_in, &items, context))
            .unwrap_or(built_in)
    }
}

/// Returns `None` if the output refers to an entry that was not listed.
fn merge_output(
    output: ModelOutput,
    built_in: &Interpretation,
    items: &[&CatalogItem],
    context: &TurnContext,
) -> Option<Interpretation> {
    let knowledge = context.knowledge;
    let build_mention = |numbers: &Vec<usize>| {
        let candidate_ids = numbers
            .iter()
            .map(|number| Some(get_numbered_entry(items, *number)?.id))
            .collect::<Option<_>>()?;
        Some(ItemMention { candidate_ids, is_uncertain: false })
    };
    let protected_intents =
        PROTECTED_INTENTS.into_iter().filter(|intent| built_in.has_intent(*intent));
    Some(Interpretation {
        answer: merge_answer(&output, built_in.answer, context.state.question.as_ref()),
        preference: merge_preference(&output, built_in.preference),
        item_mentions: output
            .items
            .iter()
            .filter(|numbers| !numbers.is_empty())
            .map(build_mention)
            .collect::<Option<_>>()?,
        faq_ids: output
            .faq
            .iter()
            .map(|number| Some(get_numbered_entry(&knowledge.faq_entries, *number)?.id))
            .collect::<Option<_>>()?,
        member_id: output
            .member
            .and_then(|number| get_numbered_entry(&knowledge.members, number))
            .map(|member| member.id),
        unresolved: if output.unknown_item {
            Some(Unresolved::Item(String::new()))
        } else {
            output.other_question.then_some(Unresolved::Question)
        },
        language: output
            .language
            .filter(|language| language.len() == 2 && validate_language(language).is_ok())
            .or_else(|| built_in.language.clone()),
        intents: output.intents.into_iter().chain(protected_intents).collect(),
        ..built_in.clone()
    })
    // An empty result would leave the customer without a reply.
    .filter(|merged| !(merged.is_fragment() && merged.intents.is_empty()))
}

/// A wrong yes books a slot, so the built-in interpreter's no overrides the model.
fn merge_answer(
    output: &ModelOutput,
    built_in: Option<Answer>,
    question: Option<&Question>,
) -> Option<Answer> {
    let option_numbers = 1..=question.map_or(0, Question::count_options);
    match (built_in, output.answer.as_deref(), output.option) {
        (Some(Answer::No), ..) | (_, Some("no"), _) => Some(Answer::No),
        (.., Some(number)) if option_numbers.contains(&number) => Some(Answer::Choice(number - 1)),
        (_, Some("yes"), _) => Some(Answer::Yes),
        _ => None,
    }
}

/// Models miscalculate dates, so the model only supplies what the parser did not find.
fn merge_preference(output: &ModelOutput, parsed: TimePreference) -> TimePreference {
    let time = output.time.filter(|time| time.second() == 0 && time.subsec_nanosecond() == 0);
    let has_parsed_day = parsed.date.or(parsed.earliest_date).is_some();
    let date = output.date.filter(|_| !has_parsed_day).map(|date| date.0);
    TimePreference { date, time, ..TimePreference::default() }.merge(parsed)
}

fn get_numbered_entry<T>(entries: &[T], number: usize) -> Option<&T> {
    entries.get(number.checked_sub(1)?)
}
