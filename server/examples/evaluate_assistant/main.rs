//! Prints the built-in interpreter's accuracy per data set and language, and its speed.
//! `docs/assistant-evaluation.md` describes the data and the scoring.

mod data_sets;
mod dialogues;
mod salon;
mod scoreboard;
mod timing;

use std::path::PathBuf;

use clap::Parser;

use self::scoreboard::Scoreboard;

#[derive(Parser)]
struct Arguments {
    /// Holds the JSON Lines files. Without it, only the project's own dialogues run.
    data_directory: Option<PathBuf>,
    /// Also prints each failed case.
    #[arg(long)]
    show_failures: bool,
}

fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    let knowledge = salon::build_knowledge(0)?;
    let mut scoreboard = Scoreboard::default();
    dialogues::score_dialogues(&knowledge, &mut scoreboard)?;
    if let Some(data_directory) = &arguments.data_directory {
        data_sets::score_data_sets(data_directory, &knowledge, &mut scoreboard)?;
        timing::print_interpretation_time(data_directory)?;
    }
    if arguments.show_failures {
        println!("{}", scoreboard.failures.join("\n"));
    }
    scoreboard.print_table();
    Ok(())
}
