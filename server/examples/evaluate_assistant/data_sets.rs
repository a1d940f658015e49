//! Scores the single-message cases of a data directory.

use std::path::Path;

use anyhow::Context;
use deskbell_server::assistant::interpretation::Interpretation;
use deskbell_server::assistant::knowledge::Knowledge;
use deskbell_server::assistant::simulation::{Action, SimulatedTurn, Simulation};
use deskbell_server::availability::local_time::to_instant;
use jiff::civil::{Date, DateTime, Time, datetime};
use serde::Deserialize;
use serde_json::Value;

use crate::salon::build_business_facts;
use crate::scoreboard::Scoreboard;

const DEFAULT_REFERENCE_TIME: DateTime = datetime(2019, 3, 1, 8, 0, 0, 0);
/// Leads to the offer that a confirmation answers.
const BOOKING_REQUEST: &str = "Can I book a massage on March 20 at 10:20?";

#[derive(Deserialize)]
pub struct Case {
    language: String,
    pub text: String,
    reference_time: Option<DateTime>,
    #[serde(default)]
    expected: Value,
    #[serde(default)]
    standalone: bool,
}

#[derive(Debug, PartialEq, Deserialize)]
struct DateAndTime {
    date: Option<Date>,
    time: Option<Time>,
}

pub fn read_cases(data_directory: &Path, set_name: &str) -> anyhow::Result<Vec<Case>> {
    let path = data_directory.join(format!("{set_name}.jsonl"));
    let content = std::fs::read_to_string(&path)
        .with_context(|| format!("cannot read {}", path.display()))?;
    serde_json::Deserializer::from_str(&content)
        .into_iter()
        .collect::<Result<_, _>>()
        .with_context(|| format!("{} is invalid", path.display()))
}

pub fn score_data_sets(
    data_directory: &Path,
    knowledge: &Knowledge,
    scoreboard: &mut Scoreboard,
) -> anyhow::Result<()> {
    let mut record_result = |metric, case: &Case, is_correct, actual: &dyn std::fmt::Debug| {
        let detail = format!("{} → {actual:?}, expected {}", case.text, case.expected);
        scoreboard.record_result(metric, &case.language, is_correct, &detail);
    };

    for case in read_cases(data_directory, "language_id")? {
        let language = run_case(knowledge, &case, None)?.1.reply.language;
        record_result("Reply language", &case, language == case.language, &language);
    }
    for case in read_cases(data_directory, "datetime_expressions")? {
        let preference = run_case(knowledge, &case, None)?.0.preference;
        let actual = DateAndTime { date: preference.date, time: preference.time };
        let expected = DateAndTime::deserialize(&case.expected)?;
        let is_incorrect = (actual.date.is_some() && actual.date != expected.date)
            || (actual.time.is_some() && actual.time != expected.time);
        record_result("Date and time exact", &case, actual == expected, &actual);
        record_result("Date and time not wrong", &case, !is_incorrect, &actual);
    }
    for case in read_cases(data_directory, "booking_turns")?.iter().filter(|case| case.standalone) {
        let starts = run_case(knowledge, case, None)?.1.offered_starts;
        let DateAndTime { date, time } = DateAndTime::deserialize(&case.expected)?;
        let (date, time) = date.zip(time).context("a standalone case needs a date and a time")?;
        record_result(
            "Booking request",
            case,
            starts == [to_instant(&knowledge.time_zone, date.to_datetime(time))],
            &starts,
        );
    }
    for case in read_cases(data_directory, "confirmations")? {
        let turn = run_case(knowledge, &case, Some(BOOKING_REQUEST))?.1;
        let is_booked = turn.actions.iter().any(Action::changes_agenda);
        let is_yes = case.expected == "affirm";
        record_result(
            if is_yes { "Yes books" } else { "No does not book" },
            &case,
            is_booked == is_yes,
            &turn.reply.content.text,
        );
    }
    for case in read_cases(data_directory, "out_of_scope")? {
        let turn = run_case(knowledge, &case, None)?.1;
        record_result(
            "Out of scope",
            &case,
            turn.quoted_item_ids.is_empty() && turn.offered_starts.is_empty(),
            &(turn.quoted_item_ids.len(), turn.offered_starts.len()),
        );
    }
    Ok(())
}

fn run_case(
    knowledge: &Knowledge,
    case: &Case,
    previous_text: Option<&str>,
) -> anyhow::Result<(Interpretation, SimulatedTurn)> {
    let now =
        to_instant(&knowledge.time_zone, case.reference_time.unwrap_or(DEFAULT_REFERENCE_TIME));
    let business = build_business_facts(knowledge, now)?;
    let mut simulation = Simulation::new(knowledge, now);
    if let Some(text) = previous_text {
        simulation.run_turn(&simulation.interpret_message(text), &business);
    }
    let interpretation = simulation.interpret_message(&case.text);
    let turn = simulation.run_turn(&interpretation, &business);
    Ok((interpretation, turn))
}
