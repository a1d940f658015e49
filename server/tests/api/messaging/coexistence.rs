use crate::support::messaging::*;
use crate::support::studio::{CUSTOMER_WHATSAPP_ID, Studio};
use crate::support::*;

const BUSINESS_NUMBER: &str = "4315550188";
const USER_ID: &str = "AT.1349120865";

async fn receive_field(studio: &Studio, field: &str, value: Value) {
    studio.post_webhook(&build_field_webhook(field, value)).await.expect_success();
    studio.server.run_due_jobs().await;
}

async fn import_thread(studio: &Studio, thread: Value) {
    receive_field(studio, "history", json!({ "history": [{ "threads": [thread] }] })).await;
}

async fn import_message(studio: &Studio, fields: Value) {
    let messages = [studio.build_whatsapp_event(fields)];
    import_thread(studio, json!({ "id": CUSTOMER_WHATSAPP_ID, "messages": messages })).await;
}

/// Delivers the content of the history message `wamid.A` under `key`, without downloading it.
async fn post_history_media(studio: &Studio, key: &str) {
    let message = studio.build_whatsapp_event(json!({
        "id": "wamid.A", "to": CUSTOMER_WHATSAPP_ID, "type": "image",
        "image": { "id": "900", "caption": "This shade" },
    }));
    studio
        .post_webhook(&build_field_webhook("history", json!({ key: [message] })))
        .await
        .expect_success();
}

async fn sync_contact(studio: &Studio) {
    let contact = json!({ "full_name": "Sofia (balayage)", "phone_number": CUSTOMER_WHATSAPP_ID });
    let items = json!([{ "type": "contact", "action": "add", "contact": contact }]);
    receive_field(studio, "smb_app_state_sync", json!({ "state_sync": items })).await;
}

#[tokio::test]
async fn imports_history_without_reply_unread_count_or_window() {
    let studio = start_studio().await;

    import_message(&studio, json!({ "text": { "body": "How much is a haircut?" } })).await;

    let conversation = studio.get_conversation().await;
    assert_eq!(conversation["lastMessageAuthor"], "customer");
    assert_eq!(conversation["unreadCount"], 0);
    assert_eq!(conversation["replyWindow"]["isOpen"], false);
}

#[tokio::test]
async fn imports_both_directions_of_thread_without_phone_number() {
    let studio = start_studio().await;
    let mut question = studio.build_whatsapp_event(json!({ "from_user_id": USER_ID }));
    question.as_object_mut().unwrap().remove("from");
    let answer = studio.build_whatsapp_event(json!({ "from": BUSINESS_NUMBER }));

    import_thread(
        &studio,
        json!({ "context": { "user_id": USER_ID }, "messages": [question, answer] }),
    )
    .await;

    let messages = studio.list_messages().await;
    assert_eq!([&messages[1]["direction"], &messages[0]["direction"]], ["in", "out"]);
}

#[tokio::test]
async fn omits_history_message_that_was_never_sent() {
    let studio = start_studio().await;

    import_message(
        &studio,
        json!({ "from": BUSINESS_NUMBER, "history_context": { "status": "ERROR" } }),
    )
    .await;

    assert_eq!(studio.server.count_rows("messages").await, 0);
}

#[tokio::test]
async fn fills_media_placeholder_of_business_message() {
    let studio = start_studio().await;
    import_message(
        &studio,
        json!({ "id": "wamid.A", "from": BUSINESS_NUMBER, "type": "media_placeholder" }),
    )
    .await;

    post_history_media(&studio, "message_echoes").await;

    let messages = studio.list_messages().await;
    assert_eq!(messages.len(), 1);
    assert_eq!(messages[0]["text"], "This shade");
    assert_eq!(messages[0]["attachments"][0]["type"], "image");
}

#[tokio::test]
async fn imports_media_that_precedes_its_placeholder_as_history() {
    let studio = start_studio().await;

    post_history_media(&studio, "messages").await;

    assert_eq!(studio.get_latest_message().await["origin"], "history");
}

#[tokio::test]
async fn accepts_notice_of_declined_history() {
    let studio = start_studio().await;

    receive_field(&studio, "history", json!({ "history": [{ "errors": [{ "code": 2593109 }] }] }))
        .await;

    assert_eq!(studio.server.count_rows("unparsed_webhook_events").await, 0);
}

#[tokio::test]
async fn names_customer_whose_history_follows_address_book() {
    let studio = start_studio().await;
    sync_contact(&studio).await;
    studio.run_jobs_after(SignedDuration::from_mins(10)).await;

    import_message(&studio, json!({})).await;
    studio.run_jobs_after(SignedDuration::from_mins(10)).await;

    assert_eq!(studio.get_conversation().await["customer"]["name"], "Sofia (balayage)");
}

#[tokio::test]
async fn discards_contact_without_chat_after_import_period() {
    let studio = start_studio().await;
    sync_contact(&studio).await;

    studio.run_jobs_after(SignedDuration::from_hours(24)).await;

    assert_eq!(studio.server.count_rows("customers").await, 0);
    assert_eq!(studio.server.count_rows("jobs WHERE kind = 'retry_contact_sync'").await, 0);
}
