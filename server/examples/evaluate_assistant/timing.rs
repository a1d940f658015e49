use std::hint::black_box;
use std::path::Path;
use std::time::Instant;

use deskbell_server::assistant::simulation::Simulation;

use crate::data_sets::read_cases;
use crate::salon::build_knowledge;

const ITEM_COUNT: usize = 500;

pub fn print_interpretation_time(data_directory: &Path) -> anyhow::Result<()> {
    let knowledge = build_knowledge(ITEM_COUNT)?;
    let simulation = Simulation::new(&knowledge, jiff::Timestamp::now().into());
    let mut durations = Vec::new();
    for set_name in ["booking_turns", "language_id", "out_of_scope"] {
        for case in read_cases(data_directory, set_name)? {
            let started_at = Instant::now();
            black_box(simulation.interpret_message(&case.text));
            durations.push(started_at.elapsed());
        }
    }
    durations.sort();
    let [median, p99] = [50, 99].map(|percentile| durations[durations.len() * percentile / 100]);
    println!("Interpretation with {ITEM_COUNT} items: median {median:.2?}, p99 {p99:.2?}\n");
    Ok(())
}
