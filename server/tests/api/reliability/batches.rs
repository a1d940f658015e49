use deskbell_server::jobs::worker::run_worker;
use futures_util::future::join_all;
use tokio_util::sync::CancellationToken;

use super::{build_whatsapp_id, wait_until};
use crate::support::studio::{Studio, build_whatsapp_webhook};
use crate::support::*;

const CUSTOMER_COUNT: u64 = 12;

/// Starts a studio in which `CUSTOMER_COUNT` customers have each sent one unanswered message.
async fn start_studio_with_customers() -> Studio {
    let studio = start_studio().await;
    studio.disable_ai().await;
    post_concurrent_texts(&studio, 0..CUSTOMER_COUNT, "Hello").await;
    studio.server.run_due_jobs().await;
    studio.owner.patch("/ai-settings", json!({ "enabled": true })).await.expect_success();
    studio
}

async fn post_concurrent_texts(
    studio: &Studio,
    customer_indexes: impl IntoIterator<Item = u64>,
    text: &str,
) {
    let post_text = async |index| studio.post_customer_text(&build_whatsapp_id(index), text).await;
    join_all(customer_indexes.into_iter().map(post_text)).await;
}

/// Replaces the queued reply jobs with one, as if their messages had arrived in one batch.
async fn merge_reply_jobs(studio: &Studio) {
    let statement = "
        WITH removed AS (DELETE FROM jobs WHERE kind = 'reply_to_customers' RETURNING *)
        INSERT INTO jobs (kind, payload, is_head, run_at)
        SELECT kind, jsonb_build_object('workspace_id', workspace_id, 'conversation_ids', jsonb_agg(item)),
               true, min(run_at)
        FROM removed, jsonb_array_elements(payload -> 'conversation_ids') AS item
        GROUP BY kind, workspace_id";
    execute_statement(studio, statement).await;
}

async fn execute_statement(studio: &Studio, statement: &'static str) {
    sqlx::query(statement).execute(&studio.server.state.pool).await.unwrap();
}

#[tokio::test]
async fn answers_each_of_concurrent_customers_once() {
    let studio = start_studio_with_customers().await;

    post_concurrent_texts(&studio, 0..CUSTOMER_COUNT, "How much is a haircut?").await;
    studio.server.run_due_jobs().await;

    let sends = studio.server.graph.list_sends().await;
    let mut recipients: Vec<_> =
        sends.iter().map(|send| send["to"].as_str().unwrap().replace('+', "")).collect();
    recipients.sort();
    assert_eq!(recipients, (0..CUSTOMER_COUNT).map(build_whatsapp_id).collect::<Vec<_>>());
}

#[tokio::test]
async fn counts_each_of_concurrent_messages_from_one_customer() {
    let studio = start_studio_with_customers().await;

    post_concurrent_texts(&studio, [0; 20], "Are you there?").await;

    assert_eq!(studio.server.count_rows("conversations WHERE unread_count = 21").await, 1);
}

#[tokio::test]
async fn stores_concurrently_redelivered_message_once() {
    let studio = start_studio_with_customers().await;
    let event = studio.build_text_event(&build_whatsapp_id(0), "Redelivered");
    let webhook = build_whatsapp_webhook("messages", json!([event]));

    join_all((0..20).map(|_| studio.post_webhook(&webhook))).await;

    assert_eq!(studio.server.count_rows("messages WHERE text = 'Redelivered'").await, 1);
}

#[tokio::test]
async fn acknowledges_other_webhooks_when_database_rejects_one_message() {
    let studio = start_studio_with_customers().await;
    execute_statement(&studio, "ALTER TABLE messages ADD CHECK (text <> 'Text 7')").await;

    let post_text = async |index| {
        let event = studio.build_text_event(&build_whatsapp_id(index), &format!("Text {index}"));
        let response =
            studio.post_webhook(&build_whatsapp_webhook("messages", json!([event]))).await;
        (!response.status.is_success()).then_some(index)
    };
    let outcomes = join_all((0..CUSTOMER_COUNT).map(post_text)).await;

    assert_eq!(outcomes.into_iter().flatten().collect::<Vec<_>>(), [7]);
}

#[tokio::test]
async fn answers_other_customers_when_one_turn_of_job_fails() {
    let studio = start_studio_with_customers().await;
    post_concurrent_texts(&studio, 0..CUSTOMER_COUNT, "How much is a haircut?").await;
    merge_reply_jobs(&studio).await;
    let corruption = "UPDATE dialogues SET state = '1' WHERE conversation_id = (SELECT conversation_id FROM dialogues LIMIT 1)";
    execute_statement(&studio, corruption).await;

    studio.server.try_run_due_jobs().await;

    assert_eq!(studio.server.graph.list_sends().await.len() as u64, CUSTOMER_COUNT - 1);
}

#[tokio::test]
async fn answers_complete_question_while_fragment_of_same_job_waits() {
    let studio = start_studio_with_customers().await;
    post_concurrent_texts(&studio, [0], "Hi").await;
    post_concurrent_texts(&studio, [1], "How much is a haircut?").await;
    merge_reply_jobs(&studio).await;

    studio.server.run_due_jobs().await;
    let immediate_send_count = studio.server.graph.list_sends().await.len();
    studio.run_jobs_after(SignedDuration::from_secs(2)).await;

    assert_eq!(immediate_send_count, 1);
    assert_eq!(studio.server.graph.list_sends().await.len(), 2);
}

#[tokio::test]
async fn books_one_of_two_customers_who_accept_same_slot_in_one_job() {
    let studio = start_studio_with_customers().await;
    post_concurrent_texts(&studio, [0, 1], "Can I book a haircut on Friday at 3pm?").await;
    studio.server.run_due_jobs().await;
    post_concurrent_texts(&studio, [0, 1], "yes").await;
    merge_reply_jobs(&studio).await;

    studio.server.run_due_jobs().await;

    assert_eq!(studio.server.count_rows("appointments").await, 1);
    assert_eq!(studio.server.graph.list_sends().await.len(), 4);
}

#[tokio::test]
async fn opens_one_deal_for_two_conversations_of_customer_in_one_job() {
    let studio = start_studio_with_customers().await;
    let statement = "UPDATE conversations SET customer_id = (SELECT id FROM customers LIMIT 1)";
    execute_statement(&studio, statement).await;

    post_concurrent_texts(&studio, 0..2, "How much is a haircut?").await;
    merge_reply_jobs(&studio).await;
    studio.server.run_due_jobs().await;

    assert_eq!(studio.server.count_rows("deals").await, 1);
}

#[tokio::test]
async fn sends_other_replies_when_database_rejects_start_of_one_send() {
    let studio = start_studio_with_customers().await;
    let statement =
        "ALTER TABLE messages ADD CHECK (send_started_at IS NULL OR sequence % 12 <> 6)";
    execute_statement(&studio, statement).await;
    post_concurrent_texts(&studio, 0..CUSTOMER_COUNT, "How much is a haircut?").await;
    merge_reply_jobs(&studio).await;

    tokio::spawn(run_worker(studio.server.state.clone(), CancellationToken::new()));

    wait_until("11 replies are sent", async || studio.server.graph.list_sends().await.len() == 11)
        .await;
}
