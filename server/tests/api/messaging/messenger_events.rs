use crate::support::messaging::*;
use crate::support::*;

async fn store_message(platform: &str, message: Value) -> Value {
    let studio = start_studio_on(platform).await;
    studio.disable_ai().await;
    studio.receive_message_on(platform, message).await;
    studio.get_latest_message().await
}

/// Returns the message `m1` after `event`.
async fn revise_message(event: Value) -> Value {
    let studio = start_studio_on("messenger").await;
    studio
        .post_messaging_event("messenger", json!({ "message": { "mid": "m1", "text": "Hi" } }))
        .await;
    studio.post_messaging_event("messenger", event).await;
    studio.get_latest_message().await
}

#[tokio::test]
async fn answers_price_question_on_both_platforms() {
    for platform in ["messenger", "instagram"] {
        let studio = start_studio_on(platform).await;

        studio.receive_message_on(platform, json!({ "text": "How much is a haircut?" })).await;

        assert!(studio.server.graph.list_sent_texts().await[0].contains("€30"));
        assert_eq!(studio.get_latest_message().await["status"], "sent");
    }
}

#[tokio::test]
async fn names_customer_from_profile() {
    let studio = start_studio_on("instagram").await;

    studio.receive_message_on("instagram", json!({ "text": "Hi" })).await;

    assert_eq!(studio.get_conversation().await["customer"]["name"], "Nora Weiss");
}

#[tokio::test]
async fn keeps_story_context() {
    let story = json!({ "story": { "id": "1", "url": "https://story.example/1" } });

    let message =
        store_message("instagram", json!({ "text": "How much?", "reply_to": story })).await;

    assert_eq!(message["context"]["kind"], "story_reply");
    assert_eq!(message["context"]["url"], "https://story.example/1");
}

#[tokio::test]
async fn opens_window_for_story_mention_without_storing_its_media() {
    let studio = start_studio_on("instagram").await;
    studio.disable_ai().await;
    let mention =
        json!({ "type": "story_mention", "payload": { "url": studio.server.graph.server.uri() } });

    studio.receive_message_on("instagram", json!({ "attachments": [mention] })).await;

    assert_eq!(studio.get_latest_message().await["isUnsupported"], false);
    assert_eq!(studio.get_conversation().await["replyWindow"]["isOpen"], true);
    assert_eq!(studio.server.count_rows("attachments").await, 0);
}

#[tokio::test]
async fn stores_each_attachment_type() {
    let studio = start_studio_on("messenger").await;
    let payload =
        json!({ "url": studio.server.graph.server.uri(), "coordinates": { "lat": 1, "long": 2 } });

    for (platform_type, expected_type) in [
        ("image", "image"),
        ("video", "video"),
        ("audio", "audio"),
        ("file", "document"),
        ("sticker", "sticker"),
        ("location", "location"),
        ("reel", "link"),
        ("fallback", "link"),
    ] {
        let attachments = json!([{ "type": platform_type, "payload": payload }]);
        let message = json!({ "mid": platform_type, "attachments": attachments });
        studio.post_messaging_event("messenger", json!({ "message": message })).await;

        assert_eq!(studio.get_latest_message().await["attachments"][0]["type"], expected_type);
    }
}

#[tokio::test]
async fn stores_placeholder_for_unknown_attachment() {
    let message =
        store_message("instagram", json!({ "attachments": [{ "type": "ephemeral" }] })).await;

    assert_eq!(message["isUnsupported"], true);
}

#[tokio::test]
async fn stores_redelivered_postback_without_mid_once() {
    let studio = start_studio_on("messenger").await;
    let postback = json!({ "postback": { "title": "Book", "payload": "book" } });

    studio.post_messaging_event("messenger", postback.clone()).await;
    studio.post_messaging_event("messenger", postback).await;

    assert_eq!(studio.server.count_rows("messages WHERE button_payload = 'book'").await, 1);
}

#[tokio::test]
async fn applies_edit() {
    let edit = json!({ "message_edit": { "mid": "m1", "text": "Edited" } });

    assert_eq!(revise_message(edit).await["text"], "Edited");
}

#[tokio::test]
async fn applies_unsend() {
    let unsend = json!({ "message": { "mid": "m1", "is_deleted": true } });

    assert_eq!(revise_message(unsend).await["isDeleted"], true);
}

#[tokio::test]
async fn applies_reaction() {
    let reaction = json!({ "reaction": { "mid": "m1", "action": "react", "emoji": "😮" } });

    assert_eq!(revise_message(reaction).await["customerReaction"], "😮");
}

#[tokio::test]
async fn marks_only_messages_before_watermark_as_read() {
    let studio = start_studio_on("messenger").await;
    studio.receive_message_on("messenger", json!({ "text": "How much is a haircut?" })).await;
    let watermark = studio.server.state.clock.now().to_jiff().as_millisecond();
    studio.queue_reply("Later").await.expect_success();
    studio.run_jobs_after(SignedDuration::from_secs(5)).await;

    studio.post_messaging_event("messenger", json!({ "read": { "watermark": watermark } })).await;

    let messages = studio.list_messages().await;
    assert_eq!([&messages[0]["status"], &messages[1]["status"]], ["sent", "read"]);
}

#[tokio::test]
async fn marks_earlier_instagram_messages_as_read() {
    let studio = start_studio_on("instagram").await;
    studio.receive_message_on("instagram", json!({ "text": "How much is a haircut?" })).await;
    studio.queue_reply("Later").await.expect_success();
    studio.server.run_due_jobs().await;

    let mid = studio.get_latest_message().await["externalId"].take();
    studio.post_messaging_event("instagram", json!({ "read": { "mid": mid } })).await;

    assert_eq!(studio.list_messages().await[1]["status"], "read");
}

#[tokio::test]
async fn splits_long_reply_at_instagram_limit() {
    let studio = start_studio_on("instagram").await;
    studio.disable_ai().await;
    studio.receive_message_on("instagram", json!({ "text": "Hi" })).await;

    studio.queue_reply(&format!("{} end", "a".repeat(998))).await.expect_success();
    studio.server.run_due_jobs().await;

    assert_eq!(studio.server.graph.list_sent_texts().await, ["a".repeat(998), "end".into()]);
}
