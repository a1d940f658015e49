use deskbell_server::customers::lead_score::decay_lead_scores;

use crate::support::studio::{CUSTOMER_WHATSAPP_ID, OWNER_EMAIL};
use crate::support::*;

#[tokio::test]
async fn answers_price_question_from_catalog() {
    let studio = start_studio().await;

    studio.receive_text("How much is a haircut?").await;

    assert!(studio.server.graph.list_sent_texts().await[0].contains("€30"));
    assert_eq!(studio.get_latest_message().await["author"], "ai");
}

#[tokio::test]
async fn quotes_price_that_changed_since_previous_reply() {
    let studio = start_studio().await;
    let haircut = &studio.owner.list_items("/catalog-items").await[0];
    let haircut_path = format!("/catalog-items/{}", haircut["id"].as_str().unwrap());
    studio.receive_text("How much is a haircut?").await;

    studio.owner.patch(&haircut_path, serde_json::json!({ "price": "35" })).await.expect_success();
    studio.receive_text("How much is a haircut?").await;

    assert!(studio.server.graph.list_sent_texts().await[1].contains("€35"));
}

#[tokio::test]
async fn answers_spanish_question_in_spanish() {
    let studio = start_studio().await;

    studio.receive_text("Hola, ¿cuánto cuesta un corte de pelo?").await;

    assert!(studio.server.graph.list_sent_texts().await[0].contains("cuesta 30 €"));
}

#[tokio::test]
async fn introduces_itself_only_in_first_reply() {
    let studio = start_studio().await;

    studio.receive_text("How much is a haircut?").await;
    studio.receive_text("How much is a haircut?").await;

    let replies = studio.server.graph.list_sent_texts().await;
    assert!(replies[0].contains("automated assistant"));
    assert!(!replies[1].contains("automated assistant"));
}

#[tokio::test]
async fn hands_off_unknown_item_without_price() {
    let studio = start_studio().await;

    studio.receive_text("How much is a dog haircut?").await;

    let reply = studio.server.graph.list_sent_texts().await.remove(0);
    assert!(reply.contains("team member will follow up") && !reply.contains("30"), "{reply}");
    assert_eq!(studio.get_conversation().await["handoffReason"], "unknown_item");
}

#[tokio::test]
async fn marks_handoff_unassigned_and_urgent() {
    let studio = start_studio().await;
    studio.receive_text("How much is a haircut?").await;
    let assignment = json!({ "assigneeId": studio.owner.user_id });
    studio.owner.patch(&studio.get_conversation_path().await, assignment).await.expect_success();

    studio.receive_text("How much is a tattoo?").await;

    let conversation = studio.get_conversation().await;
    assert_eq!(conversation["isUrgent"], true);
    assert_eq!(conversation["assigneeId"], Value::Null);
}

#[tokio::test]
async fn sends_follow_up_notice_once() {
    let studio = start_studio().await;

    studio.receive_text("How much is a tattoo?").await;
    studio.receive_text("How much is a piercing?").await;

    assert_eq!(studio.server.graph.list_sends().await.len(), 1);
}

#[tokio::test]
async fn does_not_quote_inactive_item() {
    let studio = start_studio().await;
    let item = json!({ "name": { "en": "Massage" }, "price": "75", "active": false });
    studio.owner.post("/catalog-items", item).await.expect_success();

    studio.receive_text("How much is a massage?").await;

    assert!(!studio.server.graph.list_sent_texts().await[0].contains("75"));
}

#[tokio::test]
async fn answers_fragment_and_its_continuation_with_one_reply() {
    let studio = start_studio().await;

    studio.receive_text("hi").await;
    studio.receive_text("how much is a haircut").await;
    studio.server.advance_time(SignedDuration::from_secs(2));
    studio.server.run_due_jobs().await;

    assert_eq!(studio.server.graph.list_sends().await.len(), 1);
}

#[tokio::test]
async fn greets_after_waiting_for_rest_of_fragment() {
    let studio = start_studio().await;
    studio.receive_text("hi").await;

    studio.server.advance_time(SignedDuration::from_secs(2));
    studio.server.run_due_jobs().await;

    assert!(studio.server.graph.list_sent_texts().await[0].contains("Studio Lumen"));
}

#[tokio::test]
async fn stops_replying_after_human_reply() {
    let studio = start_studio().await;
    studio.receive_text("How much is a haircut?").await;
    studio.queue_reply("Lena here").await.expect_success();

    studio.server.advance_time(SignedDuration::from_hours(1));
    studio.receive_text("How much is a haircut?").await;

    assert_eq!(studio.get_conversation().await["aiEnabled"], false);
    assert_eq!(studio.get_latest_message().await["author"], "customer");
}

#[tokio::test]
async fn resumes_30_minutes_after_human_reply_when_switched_on() {
    let studio = start_studio().await;
    studio.receive_text("How much is a haircut?").await;
    studio.queue_reply("Lena here").await.expect_success();
    studio
        .owner
        .patch(&studio.get_conversation_path().await, json!({ "aiEnabled": true }))
        .await
        .expect_success();

    studio.server.advance_time(SignedDuration::from_mins(29));
    studio.receive_text("How much is a haircut?").await;
    assert_eq!(studio.get_latest_message().await["author"], "customer");

    studio.server.advance_time(SignedDuration::from_mins(1));
    studio.receive_text("How much is a haircut?").await;
    assert_eq!(studio.get_latest_message().await["author"], "ai");
}

#[tokio::test]
async fn sends_nothing_when_workspace_ai_is_off() {
    let studio = start_studio().await;
    studio.disable_ai().await;

    studio.receive_text("How much is a haircut?").await;

    assert!(studio.server.graph.list_sends().await.is_empty());
}

#[tokio::test]
async fn stores_message_but_sends_nothing_on_expired_plan() {
    let studio = start_studio().await;
    studio.server.grant_plan(OWNER_EMAIL, 3, 0).await;

    studio.receive_text("How much is a haircut?").await;

    assert_eq!(studio.list_messages().await.len(), 1);
}

#[tokio::test]
async fn scores_lead_while_ai_is_off() {
    let studio = start_studio().await;
    studio.disable_ai().await;

    studio.receive_text("How much is a haircut?").await;

    assert_eq!(studio.get_conversation().await["customer"]["leadScore"], "hot");
}

#[tokio::test]
async fn increases_conversation_version_when_only_score_changes() {
    let studio = start_studio().await;
    studio.disable_ai().await;
    studio.post_customer_text(CUSTOMER_WHATSAPP_ID, "How much is a haircut?").await;
    let previous_version = studio.get_conversation().await["version"].as_i64().unwrap();

    studio.server.run_due_jobs().await;

    assert_eq!(studio.get_conversation().await["version"], previous_version + 1);
}

#[tokio::test]
async fn keeps_language_after_sentence_in_unsupported_language() {
    let studio = start_studio().await;

    studio.receive_text("Haluaisin varata ajan hiustenleikkuuseen huomiseksi iltapäiväksi").await;

    assert_eq!(studio.get_conversation().await["customer"]["language"], "en");
}

#[tokio::test]
async fn decays_lead_score_over_time() {
    let studio = start_studio().await;
    studio.receive_text("How much is a haircut?").await;

    for (elapsed_hours, expected_score) in [(47, "hot"), (1, "warm"), (119, "warm"), (1, "cold")] {
        studio.server.advance_time(SignedDuration::from_hours(elapsed_hours));
        decay_lead_scores(studio.server.state.clone()).await.unwrap();

        assert_eq!(studio.get_conversation().await["customer"]["leadScore"], expected_score);
    }
}
