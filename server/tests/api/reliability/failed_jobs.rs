use deskbell_server::jobs::failed::delete_expired_failures;

use super::process::build_command;
use crate::support::messaging::start_studio_without_ai;
use crate::support::studio::Studio;
use crate::support::*;

/// A constraint makes each delivery attempt fail until the job reaches the attempt limit.
async fn start_studio_with_failed_job() -> Studio {
    let studio = start_studio_without_ai().await;
    let server = &studio.server;
    studio.receive_text("Hello").await;
    studio.queue_reply("Hi").await.expect_success();
    let add_constraint =
        "ALTER TABLE messages ADD CONSTRAINT fault CHECK (send_started_at IS NULL)";
    sqlx::query(add_constraint).execute(&server.state.pool).await.unwrap();
    while !server.try_run_due_jobs().await.is_empty() {
        server.advance_time(SignedDuration::from_mins(10));
    }
    sqlx::query("ALTER TABLE messages DROP CONSTRAINT fault")
        .execute(&server.state.pool)
        .await
        .unwrap();
    studio
}

fn run_command(studio: &Studio, arguments: &[&str]) -> String {
    let output = build_command(&studio.server, arguments).output().unwrap();
    assert!(output.status.success(), "{output:?}");
    String::from_utf8(output.stdout).unwrap()
}

#[tokio::test]
async fn lists_failed_job_without_payload() {
    let studio = start_studio_with_failed_job().await;

    let job: Value = serde_json::from_str(&run_command(&studio, &["list-failed-jobs"])).unwrap();

    assert_eq!(job["kind"], "deliver_message");
    assert!(job["error"].as_str().unwrap().contains("check constraint"));
    assert_eq!(job.get("payload"), None);
}

#[tokio::test]
async fn runs_retried_job() {
    let studio = start_studio_with_failed_job().await;

    let output = run_command(&studio, &["retry-failed-jobs", "--all"]);
    studio.server.run_due_jobs().await;

    assert_eq!(output, "Requeued jobs: 1\n");
    assert_eq!(studio.server.graph.list_sent_texts().await, ["Hi"]);
    assert_eq!(studio.server.count_rows("failed_jobs").await, 0);
}

#[tokio::test]
async fn retries_only_selected_jobs() {
    let studio = start_studio_with_failed_job().await;

    run_command(&studio, &["retry-failed-jobs", "--kind=send_push"]);
    run_command(&studio, &["retry-failed-jobs", "--id=0"]);

    assert_eq!(studio.server.count_rows("failed_jobs").await, 1);
}

#[tokio::test]
async fn deletes_failed_job_after_30_days() {
    let server = start_studio_with_failed_job().await.server;

    for (day_count, expected_row_count) in [(29, 1), (2, 0)] {
        server.advance_time(SignedDuration::from_hours(24 * day_count));
        delete_expired_failures(server.state.clone()).await.unwrap();

        assert_eq!(server.count_rows("failed_jobs").await, expected_row_count);
    }
}
