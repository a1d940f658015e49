use wiremock::ResponseTemplate;

use crate::support::client::get_id;
use crate::support::graph::{build_error_response, build_send_response};
use crate::support::studio::{CUSTOMER_WHATSAPP_ID, PHONE_NUMBER_ID, Studio, connect_whatsapp};
use crate::support::*;

/// Queues the owner's reply to a customer; the platform will answer its send with `response`.
async fn start_with_queued_reply(response: ResponseTemplate) -> Studio {
    let studio = start_studio().await;
    studio.disable_ai().await;
    studio.receive_text("How much is a haircut?").await;
    studio.server.graph.override_next_response("/messages$", response).await;
    studio.queue_reply("first").await.expect_success();
    studio
}

async fn run_jobs_after(studio: &Studio, seconds: i64) {
    studio.server.advance_time(SignedDuration::from_secs(seconds));
    studio.server.run_due_jobs().await;
}

#[tokio::test]
async fn rejects_status_regression() {
    let studio = start_with_queued_reply(build_send_response("wamid.A")).await;

    studio.receive_status(json!({ "id": "wamid.A", "status": "read" })).await;
    studio.server.run_due_jobs().await;
    studio.receive_status(json!({ "id": "wamid.A", "status": "delivered" })).await;
    studio.receive_status(json!({ "id": "wamid.A", "status": "sent" })).await;

    assert_eq!(studio.get_latest_message().await["status"], "read");
}

#[tokio::test]
async fn fails_message_with_reason_on_permanent_error() {
    let studio = start_with_queued_reply(build_error_response(131026)).await;

    studio.server.run_due_jobs().await;

    assert_eq!(studio.get_latest_message().await["failureCode"], "recipient_unreachable");
}

#[tokio::test]
async fn requeues_same_message_on_retry() {
    let studio = start_with_queued_reply(build_error_response(131026)).await;
    studio.server.run_due_jobs().await;
    let failed_message = studio.get_latest_message().await;

    studio
        .owner
        .post(&format!("/messages/{}/retry", get_id(&failed_message)), json!({}))
        .await
        .expect_success();
    studio.server.run_due_jobs().await;

    let message = studio.get_latest_message().await;
    assert_eq!(message["id"], failed_message["id"]);
    assert_eq!(message["status"], "sent");
}

#[tokio::test]
async fn keeps_order_while_rate_limited() {
    let studio = start_with_queued_reply(build_error_response(130429)).await;
    studio.queue_reply("second").await.expect_success();

    studio.server.try_run_due_jobs().await;
    run_jobs_after(&studio, 2).await;

    assert_eq!(studio.server.graph.list_sent_texts().await, ["first", "first", "second"]);
}

#[tokio::test]
async fn does_not_repeat_send_with_unknown_outcome() {
    let studio = start_with_queued_reply(ResponseTemplate::new(502)).await;

    studio.server.run_due_jobs().await;
    run_jobs_after(&studio, 30).await;

    assert_eq!(studio.server.graph.list_sends().await.len(), 1);
    assert_eq!(studio.get_latest_message().await["failureCode"], "delivery_unconfirmed");
}

#[tokio::test]
async fn reconciles_unknown_outcome_through_callback_data() {
    let studio = start_with_queued_reply(ResponseTemplate::new(502)).await;
    studio.server.run_due_jobs().await;
    let send = studio.server.graph.list_sends().await.remove(0);

    let mut status = json!({ "id": "wamid.A", "status": "sent" });
    status["biz_opaque_callback_data"] = send["biz_opaque_callback_data"].clone();
    studio.receive_status(status).await;
    run_jobs_after(&studio, 30).await;

    assert_eq!(studio.get_latest_message().await["status"], "sent");
}

#[tokio::test]
async fn holds_message_until_rejected_token_is_replaced() {
    let studio = start_with_queued_reply(build_error_response(190)).await;
    studio.server.run_due_jobs().await;
    run_jobs_after(&studio, 600).await;
    assert_eq!(studio.owner.list_items("/channels").await[0]["status"], "error");
    assert_eq!(studio.get_latest_message().await["status"], "queued");

    connect_whatsapp(&studio.owner, PHONE_NUMBER_ID).await.expect_success();
    run_jobs_after(&studio, 5).await;

    assert_eq!(studio.get_latest_message().await["status"], "sent");
}

#[tokio::test]
async fn checks_window_again_at_delivery() {
    let studio = start_with_queued_reply(build_send_response("wamid.A")).await;

    run_jobs_after(&studio, 24 * 3600).await;

    assert_eq!(studio.get_latest_message().await["failureCode"], "window_closed");
}

#[tokio::test]
async fn refuses_free_text_outside_window() {
    let studio = start_studio().await;
    studio.receive_text("How much is a haircut?").await;
    studio.server.advance_time(SignedDuration::from_hours(24));

    let response = studio.queue_reply("Still interested?").await;

    assert_eq!(response.body["code"], "window_closed");
}

#[tokio::test]
async fn cancels_unsent_ai_reply_after_takeover() {
    let studio = start_studio().await;
    studio.server.graph.override_next_response("/messages$", build_error_response(130429)).await;
    studio.post_customer_text(CUSTOMER_WHATSAPP_ID, "How much is a haircut?").await;
    studio.server.try_run_due_jobs().await;

    studio.queue_reply("Lena here").await.expect_success();
    run_jobs_after(&studio, 2).await;

    assert_eq!(studio.list_messages().await[1]["failureCode"], "ai_reply_cancelled");
}

#[tokio::test]
async fn does_not_count_failed_reply_as_response() {
    let studio = start_with_queued_reply(build_send_response("wamid.A")).await;
    studio.server.run_due_jobs().await;

    studio.receive_status(json!({ "id": "wamid.A", "status": "failed" })).await;

    assert_eq!(studio.get_conversation().await["firstResponseAt"], Value::Null);
    assert_eq!(studio.server.count_rows("response_samples").await, 0);
}
