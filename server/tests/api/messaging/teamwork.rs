use crate::support::client::get_id;
use crate::support::messaging::*;
use crate::support::socket::open_socket;
use crate::support::studio::{CUSTOMER_WHATSAPP_ID, Studio};
use crate::support::*;

async fn start_conversation() -> Studio {
    let studio = start_studio_without_ai().await;
    studio.receive_whatsapp_event(json!({ "id": "wamid.A" })).await;
    studio
}

async fn update_conversation(studio: &Studio, body: Value) -> Value {
    studio.owner.patch(&studio.get_conversation_path().await, body).await.expect_success()
}

async fn mark_conversation(studio: &Studio, mark: &str) -> Value {
    studio
        .owner
        .post(&format!("{}/{mark}", studio.get_conversation_path().await), json!({}))
        .await
        .expect_success()
}

#[tokio::test]
async fn does_not_send_note_to_platform() {
    let studio = start_conversation().await;

    studio.queue_message(json!({ "text": "Regular", "isNote": true })).await.expect_success();
    studio.server.run_due_jobs().await;

    assert!(studio.server.graph.list_sends().await.is_empty());
}

#[tokio::test]
async fn does_not_count_note_as_human_reply() {
    let studio = start_conversation().await;

    studio.queue_message(json!({ "text": "Regular", "isNote": true })).await.expect_success();
    studio.server.run_due_jobs().await;

    let conversation = studio.get_conversation().await;
    assert_eq!(conversation["aiEnabled"], true);
    assert_eq!(conversation["firstResponseAt"], Value::Null);
}

#[tokio::test]
async fn notifies_member_mentioned_in_note() {
    let studio = start_conversation().await;
    let agent = studio.server.add_member(&studio.owner, "Aylin", "agent", "General").await;
    let mut socket = open_socket(&agent).await;

    let note =
        json!({ "text": "@Aylin yours?", "isNote": true, "mentionedUserIds": [agent.user_id] });
    studio.queue_message(note).await.expect_success();

    let event = socket.wait_for_event("notification:new").await;
    assert_eq!(event["notification"]["category"], "mentions");
}

#[tokio::test]
async fn omits_closed_conversation_from_open_list() {
    let studio = start_conversation().await;
    update_conversation(&studio, json!({ "status": "closed" })).await;

    assert!(studio.owner.list_items("/conversations?status=open").await.is_empty());
}

#[tokio::test]
async fn reopens_closed_conversation_with_one_unread_message() {
    let studio = start_conversation().await;
    update_conversation(&studio, json!({ "status": "closed" })).await;

    studio.receive_text("One more thing").await;

    assert_eq!(studio.owner.list_items("/conversations?status=open").await[0]["unreadCount"], 1);
}

#[tokio::test]
async fn unassigns_member_who_cannot_see_new_department() {
    let studio = start_conversation().await;
    let agent = studio.server.add_member(&studio.owner, "Aylin", "agent", "General").await;
    studio.server.add_member(&studio.owner, "Marco", "agent", "Sales").await;
    let sales = studio.owner.list_items("/departments").await.remove(1);
    update_conversation(&studio, json!({ "assigneeId": agent.user_id })).await;

    let conversation = update_conversation(&studio, json!({ "departmentId": sales["id"] })).await;

    assert_eq!(conversation["departmentId"], sales["id"]);
    assert_eq!(conversation["assigneeId"], Value::Null);
}

#[tokio::test]
async fn marks_read_conversation_as_unread() {
    let studio = start_conversation().await;
    mark_conversation(&studio, "read").await;

    assert_eq!(mark_conversation(&studio, "unread").await["unreadCount"], 1);
}

#[tokio::test]
async fn sends_read_receipt() {
    let studio = start_conversation().await;

    mark_conversation(&studio, "read").await;
    studio.server.run_due_jobs().await;

    assert_eq!(studio.server.graph.list_posts("/messages").await[0]["message_id"], "wamid.A");
}

#[tokio::test]
async fn quotes_message_in_reply() {
    let studio = start_conversation().await;
    let message = studio.get_latest_message().await;

    studio
        .queue_message(json!({ "text": "Yes", "replyToId": message["id"] }))
        .await
        .expect_success();
    studio.server.run_due_jobs().await;

    assert_eq!(studio.server.graph.list_sends().await[0]["context"]["message_id"], "wamid.A");
}

#[tokio::test]
async fn rejects_quick_reply_with_used_shortcut() {
    let studio = start_studio().await;
    let build_reply = |shortcut| json!({ "shortcut": shortcut, "text": { "en": "9 to 18" } });
    studio.owner.post("/quick-replies", build_reply("hours")).await.expect_success();

    let response = studio.owner.post("/quick-replies", build_reply("/Hours")).await;

    assert_eq!(response.body["fields"], json!({ "shortcut": "shortcut_taken" }));
}

#[tokio::test]
async fn hides_quick_reply_from_other_workspace() {
    let studio = start_studio().await;
    let reply = studio
        .owner
        .post("/quick-replies", json!({ "shortcut": "a", "text": { "en": "A" } }))
        .await
        .expect_success();
    let other_owner = studio.server.create_owner("other@example.com").await;

    let response = other_owner
        .patch(&format!("/quick-replies/{}", get_id(&reply)), json!({ "shortcut": "b" }))
        .await;

    assert_eq!(response.status, StatusCode::NOT_FOUND);
}

#[tokio::test]
async fn sends_no_ai_reply_if_person_answers_first() {
    let studio = start_studio().await;
    studio.post_customer_text(CUSTOMER_WHATSAPP_ID, "How much is a haircut?").await;

    studio.queue_reply("Lena here").await.expect_success();
    studio.server.run_due_jobs().await;

    assert_eq!(studio.server.graph.list_sent_texts().await, ["Lena here"]);
}

#[tokio::test]
async fn does_not_notify_again_for_redelivered_message() {
    let studio = start_conversation().await;
    sqlx::query("DELETE FROM notifications").execute(&studio.server.state.pool).await.unwrap();

    studio.receive_whatsapp_event(json!({ "id": "wamid.A" })).await;

    assert_eq!(studio.server.count_rows("notifications").await, 0);
}
