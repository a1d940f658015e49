use futures_util::future::join_all;

use super::*;
use crate::support::graph::build_error_response;
use crate::support::messaging::start_studio_on;

async fn list_reminder_statuses(studio: &Studio, path: &str) -> Vec<Value> {
    studio.owner.get(path).await.body["reminders"]
        .as_array()
        .unwrap()
        .iter()
        .map(|reminder| reminder["status"].clone())
        .collect()
}

#[tokio::test]
async fn sends_reminder_with_buttons_24_hours_before_inside_window() {
    let studio = start_with_customer().await;
    let path = book_haircut(&studio, "2030-03-05T10:00:00Z").await;

    run_jobs_at(&studio, "2030-03-04T09:59:00Z").await;
    assert!(studio.server.graph.list_sends().await.is_empty());
    run_jobs_at(&studio, "2030-03-04T10:00:00Z").await;

    let send = studio.server.graph.list_sends().await.remove(0);
    assert_eq!(send["interactive"]["action"]["buttons"][0]["reply"]["title"], "Confirm");
    assert_eq!(studio.owner.get(&path).await.body["reminderSentAt"], "2030-03-04T10:00:01Z");
}

#[tokio::test]
async fn asks_owner_to_remind_outside_window_without_template() {
    let studio = start_with_customer().await;
    let path = book_haircut(&studio, "2030-03-08T10:00:00Z").await;

    run_jobs_at(&studio, "2030-03-07T10:00:00Z").await;

    assert_eq!(list_reminder_statuses(&studio, &path).await, ["manual", "scheduled"]);
    assert_eq!(studio.owner.get(&path).await.body["reminderSentAt"], Value::Null);
    assert_eq!(
        studio.server.count_rows("notifications WHERE body LIKE '%remind them yourself.'").await,
        1
    );
}

#[tokio::test]
async fn does_not_record_reminder_that_platform_refused() {
    let studio = start_with_customer().await;
    let path = book_haircut(&studio, "2030-03-05T10:00:00Z").await;
    studio.server.graph.override_next_response("/messages$", build_error_response(131026)).await;

    run_jobs_at(&studio, "2030-03-04T10:00:00Z").await;

    assert_eq!(list_reminder_statuses(&studio, &path).await[0], "manual");
    assert_eq!(studio.owner.get(&path).await.body["reminderSentAt"], Value::Null);
}

#[tokio::test]
async fn skips_obsolete_reminders_of_cancelled_appointment() {
    let studio = start_with_customer().await;
    let path = book_haircut(&studio, "2030-03-05T09:00:00Z").await;
    studio
        .owner
        .patch(&path, json!({ "status": "cancelled", "notifyCustomer": false }))
        .await
        .expect_success();

    run_jobs_at(&studio, "2030-03-04T09:00:00Z").await;
    run_jobs_at(&studio, "2030-03-05T07:00:00Z").await;

    assert!(studio.server.graph.list_sends().await.is_empty());
}

#[tokio::test]
async fn skips_obsolete_reminders_of_moved_appointment() {
    let studio = start_with_customer().await;
    let path = book_haircut(&studio, "2030-03-05T09:00:00Z").await;
    run_jobs_at(&studio, "2030-03-04T09:00:00Z").await;
    studio
        .owner
        .patch(&path, json!({ "start": "2030-03-05T09:30:00Z", "notifyCustomer": false }))
        .await
        .expect_success();

    for time in ["2030-03-04T09:30:00Z", "2030-03-05T07:00:00Z", "2030-03-05T07:30:00Z"] {
        run_jobs_at(&studio, time).await;
    }

    let texts = studio.server.graph.list_sent_texts().await;
    assert_eq!(
        texts.iter().map(|text| text.contains("9:30")).collect::<Vec<_>>(),
        [false, true, true]
    );
}

#[tokio::test]
async fn skips_obsolete_reminders_whose_time_passed_at_booking() {
    let studio = start_with_customer().await;
    let path = book_haircut(&studio, "2030-03-04T11:00:00Z").await;

    run_jobs_at(&studio, "2030-03-04T09:00:00Z").await;

    assert_eq!(list_reminder_statuses(&studio, &path).await, ["skipped", "sent"]);
}

#[tokio::test]
async fn sends_only_latest_due_reminder_after_downtime() {
    let studio = start_with_customer().await;
    let path = book_haircut(&studio, "2030-03-05T09:00:00Z").await;

    run_jobs_at(&studio, "2030-03-05T07:30:00Z").await;

    assert_eq!(list_reminder_statuses(&studio, &path).await, ["skipped", "sent"]);
}

#[tokio::test]
async fn sends_reminder_once_when_job_runs_on_several_instances() {
    let studio = start_with_customer().await;
    book_haircut(&studio, "2030-03-05T10:00:00Z").await;
    // A lease that expires during a restart makes another instance run the same job.
    let duplicate_jobs = "INSERT INTO jobs (kind, payload, is_head, run_at)
                          SELECT kind, payload, true, run_at FROM jobs, generate_series(1, 2)
                          WHERE kind = 'send_reminder'";
    sqlx::query(duplicate_jobs).execute(&studio.server.state.pool).await.unwrap();
    set_current_time(&studio, "2030-03-04T10:00:00Z");

    join_all((0..3).map(|_| studio.server.run_due_jobs())).await;
    run_jobs_at(&studio, "2030-03-04T10:05:00Z").await;

    assert_eq!(studio.server.graph.list_sends().await.len(), 1);
}

#[tokio::test]
async fn sends_reminder_as_template_outside_window() {
    let studio = start_with_customer().await;
    studio.approve_starter_templates().await;
    let path = book_haircut(&studio, "2030-03-08T10:00:00Z").await;

    run_jobs_at(&studio, "2030-03-07T10:00:00Z").await;

    assert_eq!(studio.server.graph.list_sends().await[0]["type"], "template");
    assert_eq!(list_reminder_statuses(&studio, &path).await[0], "sent");
}

#[tokio::test]
async fn asks_owner_to_remind_instagram_customer_outside_window() {
    let studio = start_studio_on("instagram").await;
    studio.disable_ai().await;
    studio.approve_starter_templates().await;
    studio.receive_message_on("instagram", json!({ "text": "Hello" })).await;
    let path = book_haircut(&studio, "2030-03-08T10:00:00Z").await;

    run_jobs_at(&studio, "2030-03-07T10:00:00Z").await;

    assert!(studio.server.graph.list_sends().await.is_empty());
    assert_eq!(list_reminder_statuses(&studio, &path).await[0], "manual");
}
