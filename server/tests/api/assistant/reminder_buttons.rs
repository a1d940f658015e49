use super::*;
use crate::agenda::{book_haircut, run_jobs_at, start_with_customer};

const CONFIRM_INDEX: usize = 0;
const RESCHEDULE_INDEX: usize = 1;
const CANCEL_INDEX: usize = 2;

/// Returns a studio whose AI is off, and the path of the appointment.
async fn start_with_reminder() -> (Studio, String) {
    let studio = start_with_customer().await;
    let path = book_haircut(&studio, "2030-03-05T10:00:00Z").await;
    run_jobs_at(&studio, "2030-03-04T10:00:00Z").await;
    (studio, path)
}

#[tokio::test]
async fn records_confirmation() {
    let (studio, path) = start_with_reminder().await;

    tap_button(&studio, &get_button(&studio, CONFIRM_INDEX).await).await;

    assert!(studio.owner.get(&path).await.body["confirmedAt"].is_string());
}

#[tokio::test]
async fn cancels_appointment() {
    let (studio, path) = start_with_reminder().await;

    tap_button(&studio, &get_button(&studio, CANCEL_INDEX).await).await;

    assert_eq!(studio.owner.get(&path).await.body["status"], "cancelled");
}

#[tokio::test]
async fn keeps_moved_appointment_when_old_reminder_is_tapped() {
    let (studio, path) = start_with_reminder().await;
    let button = get_button(&studio, CANCEL_INDEX).await;
    studio.owner.patch(&path, json!({ "start": "2030-03-07T10:00:00Z" })).await.expect_success();

    tap_button(&studio, &button).await;

    assert_eq!(studio.owner.get(&path).await.body["status"], "rescheduled");
}

#[tokio::test]
async fn moves_appointment_through_assistant() {
    let (studio, path) = start_with_reminder().await;
    update_settings(&studio, json!({ "enabled": true })).await;

    tap_button(&studio, &get_button(&studio, RESCHEDULE_INDEX).await).await;
    tap_button(&studio, &get_button(&studio, 0).await).await;

    assert_eq!(studio.owner.get(&path).await.body["start"], "2030-03-05T09:00:00Z");
}
