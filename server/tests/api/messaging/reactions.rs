use crate::support::client::{ApiResponse, get_id};
use crate::support::messaging::*;
use crate::support::studio::Studio;
use crate::support::*;

async fn set_reaction(platform: &str, emoji: Option<&str>) -> (Studio, ApiResponse) {
    let studio = start_conversation_on(platform).await;
    let path = format!("/messages/{}/reaction", get_id(&studio.get_latest_message().await));
    let response = studio.owner.put(&path, json!({ "emoji": emoji })).await;
    (studio, response)
}

#[tokio::test]
async fn sends_whatsapp_reaction() {
    let (studio, response) = set_reaction("whatsapp", Some("👍")).await;

    assert_eq!(studio.server.graph.list_sends().await[0]["reaction"]["emoji"], "👍");
    assert_eq!(response.body["businessReaction"], "👍");
}

#[tokio::test]
async fn sends_messenger_reaction_as_sender_action() {
    let (studio, response) = set_reaction("messenger", Some("👍")).await;

    let expected = json!({
        "recipient": { "id": CONTACT_ID },
        "sender_action": "react",
        "payload": { "message_id": response.body["externalId"], "reaction": "👍" },
    });
    assert_eq!(studio.server.graph.list_sends().await, [expected]);
}

#[tokio::test]
async fn removes_messenger_reaction() {
    let (studio, response) = set_reaction("messenger", None).await;

    let request = studio.server.graph.list_sends().await.remove(0);
    assert_eq!(request["sender_action"], "unreact");
    assert_eq!(request["payload"], json!({ "message_id": response.body["externalId"] }));
}

#[tokio::test]
async fn sends_instagram_heart_as_love() {
    let (studio, _) = set_reaction("instagram", Some("❤️")).await;

    assert_eq!(studio.server.graph.list_sends().await[0]["payload"]["reaction"], "love");
}

#[tokio::test]
async fn rejects_other_emoji_on_instagram() {
    let (_studio, response) = set_reaction("instagram", Some("👍")).await;

    assert_eq!(response.body["fields"]["emoji"], "invalid");
}
