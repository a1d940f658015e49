use std::time::Duration;

use wiremock::ResponseTemplate;

use crate::support::graph::build_send_response;
use crate::support::messaging::*;
use crate::support::studio::{CUSTOMER_WHATSAPP_ID, Studio};
use crate::support::*;

async fn post_echo(studio: &Studio, platform: &str, fields: Value) {
    let message = merge_objects(json!({ "mid": "m1", "is_echo": true }), fields);
    studio.post_messaging_event(platform, json!({ "message": message })).await;
}

/// Lets the AI send on Instagram, and posts `echo` before the send call returns `m1`.
async fn post_echo_during_send(echo: Value) -> Studio {
    let studio = start_studio_on("instagram").await;
    let response = build_send_response("m1").set_delay(Duration::from_secs(1));
    studio.server.graph.override_next_response("/messages$", response).await;
    let post_early_echo = async {
        while studio.server.graph.list_sends().await.is_empty() {
            tokio::time::sleep(Duration::from_millis(5)).await;
        }
        post_echo(&studio, "instagram", echo).await;
    };
    let question = json!({ "text": "How much is a haircut?" });
    tokio::join!(studio.receive_message_on("instagram", question), post_early_echo);
    studio.run_jobs_after(SignedDuration::from_secs(5)).await;
    studio
}

/// Lets the AI send on `platform`, which answers with an unreadable response.
async fn start_with_unknown_outcome(platform: &str) -> Studio {
    let studio = start_studio_on(platform).await;
    studio.server.graph.override_next_response("/messages$", ResponseTemplate::new(502)).await;
    studio.receive_message_on(platform, json!({ "text": "How much is a haircut?" })).await;
    studio
}

#[tokio::test]
async fn deduplicates_echo_before_send_response() {
    let studio = post_echo_during_send(json!({ "text": "Reformatted by the platform" })).await;

    assert_eq!(studio.list_messages().await.len(), 2);
    assert_eq!(studio.get_latest_message().await["author"], "ai");
    assert_eq!(studio.get_conversation().await["aiEnabled"], true);
}

#[tokio::test]
async fn stores_human_echo_that_arrives_during_send() {
    let studio = post_echo_during_send(json!({ "mid": "m2", "text": "Lena here" })).await;

    assert_eq!(studio.get_latest_message().await["origin"], "platform_app");
}

#[tokio::test]
async fn classifies_external_echo_as_human_reply() {
    let studio = start_studio_without_ai().await;
    studio.receive_text("Hello").await;
    let window = studio.get_conversation().await["replyWindow"].take();
    studio.server.advance_time(SignedDuration::from_mins(10));

    let echo =
        studio.build_whatsapp_event(json!({ "from": "4315550188", "to": CUSTOMER_WHATSAPP_ID }));
    studio
        .post_webhook(&build_field_webhook(
            "smb_message_echoes",
            json!({ "message_echoes": [echo] }),
        ))
        .await;

    let conversation = studio.get_conversation().await;
    assert_eq!(conversation["lastMessageAuthor"], studio.owner.user_id);
    assert_eq!(conversation["aiEnabled"], false);
    assert_eq!(conversation["unreadCount"], 1);
    assert_eq!(conversation["replyWindow"], window);
    assert_eq!(conversation["firstResponseAt"], "2030-03-04T08:10:00Z");
}

#[tokio::test]
async fn reconciles_unknown_outcome_through_echo_metadata() {
    let studio = start_with_unknown_outcome("messenger").await;
    let send = studio.server.graph.list_sends().await.remove(0);

    post_echo(&studio, "messenger", json!({ "metadata": send["message"]["metadata"] })).await;

    assert_eq!(studio.get_latest_message().await["status"], "sent");
}

#[tokio::test]
async fn reconciles_unknown_outcome_through_echo_text() {
    let studio = start_with_unknown_outcome("instagram").await;
    let text = studio.server.graph.list_sent_texts().await.remove(0);

    post_echo(&studio, "instagram", json!({ "text": text })).await;

    let message = studio.get_latest_message().await;
    assert_eq!([&message["author"], &message["status"]], ["ai", "sent"]);
}
