use std::collections::{BTreeMap, BTreeSet};

#[derive(Default)]
pub struct Scoreboard {
    results_by_metric: BTreeMap<&'static str, Vec<CaseResult>>,
    pub failures: Vec<String>,
}

struct CaseResult {
    language: String,
    is_correct: bool,
}

impl Scoreboard {
    pub fn record_result(
        &mut self,
        metric: &'static str,
        language: &str,
        is_correct: bool,
        detail: &str,
    ) {
        self.results_by_metric
            .entry(metric)
            .or_default()
            .push(CaseResult { language: language.to_owned(), is_correct });
        if !is_correct {
            self.failures.push(format!("{metric} [{language}] {detail}"));
        }
    }

    /// Prints percentages as a Markdown table.
    pub fn print_table(&self) {
        let languages: BTreeSet<_> = self
            .results_by_metric
            .values()
            .flatten()
            .map(|result| result.language.as_str())
            .collect();
        println!("| Metric | Cases | All | {} |", Vec::from_iter(languages.clone()).join(" | "));
        println!("|---|{}", "--:|".repeat(languages.len() + 2));
        for (metric, results) in &self.results_by_metric {
            let cells: Vec<_> = languages
                .iter()
                .map(|language| {
                    format_accuracy(results.iter().filter(|result| result.language == *language))
                })
                .collect();
            println!(
                "| {metric} | {} | {} | {} |",
                results.len(),
                format_accuracy(results.iter()),
                cells.join(" | ")
            );
        }
    }
}

fn format_accuracy<'a>(results: impl Iterator<Item = &'a CaseResult> + Clone) -> String {
    match results.clone().count() {
        0 => "–".to_owned(),
        case_count => {
            let correct_count = results.filter(|result| result.is_correct).count();
            format!("{:.1}", 100.0 * correct_count as f64 / case_count as f64)
        }
    }
}
