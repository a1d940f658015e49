mod batches;
mod failed_jobs;
mod fairness;
mod instances;
mod limits;
mod observability;
mod parsers;
mod process;
mod unclear_messages;

use std::time::Duration;

const CONDITION_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(50);

async fn wait_until(description: &str, condition: impl AsyncFn() -> bool) {
    let polling = async {
        while !condition().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    let outcome = tokio::time::timeout(CONDITION_TIMEOUT, polling).await;
    outcome.unwrap_or_else(|_| panic!("timed out waiting until {description}"));
}

fn build_whatsapp_id(index: u64) -> String {
    (436_605_500_000 + index).to_string()
}
