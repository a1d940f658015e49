//! Scores the model-labelled dialogues in `dialogues/`. A turn is a customer's message and the
//! expected result of `describe_outcome`.

use std::collections::BTreeMap;

use deskbell_server::assistant::knowledge::Knowledge;
use deskbell_server::assistant::model::ReplySource;
use deskbell_server::assistant::simulation::{Action, SimulatedTurn, Simulation};
use deskbell_server::availability::local_time::{to_instant, to_local};
use deskbell_server::clock::Timestamp;
use include_dir::{Dir, include_dir};
use jiff::civil::{DateTime, datetime};

use crate::salon::build_business_facts;
use crate::scoreboard::Scoreboard;

static DIALOGUE_FILES: Dir =
    include_dir!("$CARGO_MANIFEST_DIR/examples/evaluate_assistant/dialogues");
/// A Monday.
const REFERENCE_TIME: DateTime = datetime(2030, 3, 4, 8, 0, 0, 0);

pub fn score_dialogues(knowledge: &Knowledge, scoreboard: &mut Scoreboard) -> anyhow::Result<()> {
    let now = to_instant(&knowledge.time_zone, REFERENCE_TIME);
    let business = build_business_facts(knowledge, now)?;
    for file in DIALOGUE_FILES.files() {
        let language = file.path().with_extension("").display().to_string();
        let dialogues: BTreeMap<String, Vec<(String, String)>> = toml::from_slice(file.contents())?;
        for (name, turns) in dialogues {
            let mut simulation = Simulation::new(knowledge, now);
            let failure = turns.iter().find_map(|(text, expected)| {
                let turn = simulation.run_turn(&simulation.interpret_message(text), &business);
                let actual = describe_outcome(&turn, knowledge);
                (actual != *expected || turn.reply.language != language)
                    .then(|| format!("{name}: {text} → {actual} {:?}", turn.reply.content.text))
            });
            scoreboard.record_result(
                "Dialogues",
                &language,
                failure.is_none(),
                &failure.unwrap_or_default(),
            );
        }
    }
    Ok(())
}

fn describe_outcome(turn: &SimulatedTurn, knowledge: &Knowledge) -> String {
    let format_day =
        |start: Timestamp| format!("{:?}", to_local(&knowledge.time_zone, start).weekday());
    let format_start = |start: Timestamp| {
        format!(
            "{} {:.5}",
            format_day(start),
            to_local(&knowledge.time_zone, start).time().to_string()
        )
    };
    let sources = turn.reply.content.sources.iter().map(|source| match source {
        ReplySource::CatalogItem { name, .. } => format!("quote {name}"),
        ReplySource::Catalog => "list".to_owned(),
        ReplySource::FaqEntry { .. } => "faq".to_owned(),
        ReplySource::BusinessHours => "hours".to_owned(),
        ReplySource::Address => "address".to_owned(),
    });
    let offer = match turn.offered_starts[..] {
        [] => None,
        [start] => Some(format!("offer {}", format_start(start))),
        [start, ..] => Some(format!("offer {}", format_day(start))),
    };
    let actions = turn.actions.iter().filter_map(|action| match action {
        Action::BookAppointment { slot, .. } => Some(format!("book {}", format_start(slot.start))),
        Action::MoveAppointment { slot, .. } => Some(format!("move {}", format_start(slot.start))),
        Action::CancelAppointment(_) => Some("cancel".to_owned()),
        Action::SendPaymentLink(payment) => Some(format!("link {}", payment.amount)),
        Action::HandOff(reason) => Some(format!("handoff {reason:?}")),
        Action::UpdateDeal(_) => None,
    });
    sources.chain(offer).chain(actions).collect::<Vec<_>>().join(", ")
}

#[test]
fn passes_every_dialogue() {
    let mut scoreboard = Scoreboard::default();

    score_dialogues(&crate::salon::build_knowledge(0).unwrap(), &mut scoreboard).unwrap();

    assert_eq!(scoreboard.failures, Vec::<String>::new());
}
