use deskbell_server::crypto::compute_hmac;
use reqwest::Method;

use crate::support::client::send_request;
use crate::support::graph::APP_SECRET;
use crate::support::messaging::*;
use crate::support::studio::build_whatsapp_webhook;
use crate::support::*;

async fn store_event(fields: Value) -> Value {
    let studio = start_studio_without_ai().await;
    studio.receive_whatsapp_event(fields).await;
    studio.get_latest_message().await
}

/// Returns the message `wamid.A` after the events `revisions`.
async fn revise_message(revisions: &[Value]) -> Value {
    let studio = start_studio_without_ai().await;
    studio.receive_whatsapp_event(json!({ "id": "wamid.A" })).await;
    for revision in revisions {
        studio.receive_whatsapp_event(revision.clone()).await;
    }
    studio.get_latest_message().await
}

fn build_reaction(emoji: &str) -> Value {
    json!({ "type": "reaction", "reaction": { "message_id": "wamid.A", "emoji": emoji } })
}

fn build_revoke() -> Value {
    json!({ "type": "revoke", "revoke": { "original_message_id": "wamid.A" } })
}

#[tokio::test]
async fn stores_each_media_type() {
    let studio = start_studio_without_ai().await;

    for kind in ["image", "video", "audio", "document", "sticker"] {
        let event = studio.build_whatsapp_event(json!({ "type": kind, kind: { "id": "9" } }));
        studio.post_webhook(&build_whatsapp_webhook("messages", json!([event]))).await;

        assert_eq!(studio.get_latest_message().await["attachments"][0]["type"], kind);
    }
}

#[tokio::test]
async fn stores_location() {
    let location = json!({ "latitude": 48.2, "longitude": 16.35, "name": "Home" });

    let message = store_event(json!({ "type": "location", "location": location })).await;

    assert_eq!(message["attachments"][0]["title"], "Home");
    assert_eq!(message["attachments"][0]["subtitle"], "48.20000, 16.35000");
}

#[tokio::test]
async fn stores_contact_card() {
    let card = json!({ "name": { "formatted_name": "Mia" }, "phones": [{ "phone": "+43 1" }] });

    let message = store_event(json!({ "type": "contacts", "contacts": [card] })).await;

    assert_eq!(message["attachments"][0]["title"], "Mia");
    assert_eq!(message["attachments"][0]["subtitle"], "+43 1");
}

#[tokio::test]
async fn stores_order_as_text() {
    let item =
        json!({ "product_retailer_id": "WAX", "quantity": 2, "item_price": 9, "currency": "EUR" });

    let message =
        store_event(json!({ "type": "order", "order": { "product_items": [item] } })).await;

    assert_eq!(message["text"], "2 × WAX (9 EUR)");
}

#[tokio::test]
async fn stores_flow_answers_as_text() {
    let reply = json!({ "nfm_reply": { "response_json": r#"{"flow_token":"t","size":"M"}"# } });

    let message = store_event(json!({ "type": "interactive", "interactive": reply })).await;

    assert_eq!(message["text"], "size: M");
}

#[tokio::test]
async fn stores_payload_of_each_button_kind() {
    let studio = start_studio_without_ai().await;

    for (kind, content) in [
        ("interactive", json!({ "button_reply": { "id": "a", "title": "A" } })),
        ("interactive", json!({ "list_reply": { "id": "b", "title": "B" } })),
        ("button", json!({ "payload": "c", "text": "C" })),
    ] {
        studio.receive_whatsapp_event(json!({ "type": kind, kind: content })).await;
    }

    let query = sqlx::query_scalar(
        "SELECT button_payload FROM messages WHERE direction = 'in' ORDER BY sequence",
    );
    let payloads: Vec<String> = query.fetch_all(&studio.server.state.pool).await.unwrap();
    assert_eq!(payloads, ["a", "b", "c"]);
}

#[tokio::test]
async fn stores_ad_referral() {
    let referral = json!({ "headline": "Spring offer", "source_url": "https://ad.example/1" });

    let message = store_event(json!({ "referral": referral })).await;

    assert_eq!(
        message["context"],
        json!({ "kind": "ad", "title": "Spring offer", "url": "https://ad.example/1" })
    );
}

#[tokio::test]
async fn links_reply_to_quoted_message() {
    let reply = json!({ "text": { "body": "This one" }, "context": { "id": "wamid.A" } });

    assert_eq!(revise_message(&[reply]).await["replyTo"]["text"], "Hello");
}

#[tokio::test]
async fn shows_reaction_on_its_message() {
    assert_eq!(revise_message(&[build_reaction("👍")]).await["customerReaction"], "👍");
}

#[tokio::test]
async fn removes_reaction_for_empty_emoji() {
    let message = revise_message(&[build_reaction("👍"), build_reaction("")]).await;

    assert_eq!(message["customerReaction"], Value::Null);
}

#[tokio::test]
async fn replaces_text_on_edit() {
    let content = json!({ "type": "text", "text": { "body": "Edited" } });
    let edit = json!({ "original_message_id": "wamid.A", "message": content });

    assert_eq!(revise_message(&[json!({ "type": "edit", "edit": edit })]).await["text"], "Edited");
}

#[tokio::test]
async fn erases_every_copy_of_unsent_text() {
    let studio = start_studio_without_ai().await;
    studio.receive_whatsapp_event(json!({ "id": "wamid.A" })).await;

    studio.receive_whatsapp_event(build_revoke()).await;

    assert_eq!(studio.get_latest_message().await["text"], "");
    assert_eq!(studio.get_conversation().await["lastMessageText"], "");
    assert!(studio.owner.list_items("/conversations?search=hello").await.is_empty());
}

#[tokio::test]
async fn applies_unsend_that_arrives_before_its_message() {
    let studio = start_studio_without_ai().await;
    studio.receive_whatsapp_event(build_revoke()).await;

    studio.receive_whatsapp_event(json!({ "id": "wamid.A" })).await;
    studio.run_jobs_after(SignedDuration::from_secs(30)).await;

    assert_eq!(studio.get_latest_message().await["isDeleted"], true);
}

#[tokio::test]
async fn stores_placeholder_for_unsupported_message() {
    let studio = start_studio_without_ai().await;

    studio
        .receive_whatsapp_event(json!({ "type": "unsupported", "errors": [{ "code": 131060 }] }))
        .await;

    assert_eq!(studio.get_latest_message().await["isUnsupported"], true);
}

#[tokio::test]
async fn replaces_placeholder_with_later_content() {
    let studio = start_studio_without_ai().await;
    studio.receive_whatsapp_event(json!({ "id": "wamid.A", "type": "unsupported" })).await;

    studio.receive_whatsapp_event(json!({ "id": "wamid.A" })).await;

    assert_eq!(studio.get_latest_message().await["text"], "Hello");
    assert_eq!(studio.get_conversation().await["unreadCount"], 1);
}

#[tokio::test]
async fn stores_text_with_nul_and_lone_surrogate() {
    let studio = start_studio_without_ai().await;
    let webhook =
        build_whatsapp_webhook("messages", json!([studio.build_whatsapp_event(json!({}))]));
    let body = webhook.to_string().replace("Hello", r"a\u0000b\ud83dc");
    let signature = hex::encode(compute_hmac(APP_SECRET.as_bytes(), body.as_bytes()));

    let request = studio.server.anonymous.build_request(Method::POST, "/webhooks/meta");
    send_request(request.header("X-Hub-Signature-256", format!("sha256={signature}")).body(body))
        .await;

    assert_eq!(studio.get_latest_message().await["text"], "a\u{FFFD}b\u{FFFD}c");
}

#[tokio::test]
async fn ignores_group_message() {
    let studio = start_studio().await;

    studio.receive_whatsapp_event(json!({ "group_id": "1@g.us" })).await;

    assert_eq!(studio.server.count_rows("messages").await, 0);
    assert_eq!(studio.server.count_rows("unparsed_webhook_events").await, 0);
}
