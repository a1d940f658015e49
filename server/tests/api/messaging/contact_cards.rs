use uuid::Uuid;

use crate::support::messaging::*;
use crate::support::*;

/// Sends Marco's card from an Austrian workspace and returns the platform's request.
async fn send_contact(platform: &str, phone: &str) -> Value {
    let studio = start_conversation_on(platform).await;
    studio.owner.patch("/workspace", json!({ "country": "AT" })).await.expect_success();
    let contact = json!({ "name": "Marco Rossi", "phone": phone, "email": "marco@example.com" });
    studio.send_message(json!({ "contact": contact })).await.remove(0)
}

#[tokio::test]
async fn sends_whatsapp_card_with_international_number() {
    let request = send_contact("whatsapp", "0660 555 0177").await;

    let expected = json!([{
        "name": { "formatted_name": "Marco Rossi", "first_name": "Marco Rossi" },
        "phones": [{ "phone": "+43 660 5550177", "wa_id": "436605550177" }],
        "emails": [{ "email": "marco@example.com" }],
    }]);
    assert_eq!(request["type"], "contacts");
    assert_eq!(request["contacts"], expected);
}

#[tokio::test]
async fn keeps_short_code_as_entered() {
    let request = send_contact("whatsapp", "144").await;

    assert_eq!(request["contacts"][0]["phones"], json!([{ "phone": "144" }]));
}

#[tokio::test]
async fn sends_contact_as_text_on_other_platforms() {
    for platform in ["instagram", "messenger"] {
        let request = send_contact(platform, "0660 555 0177").await;

        assert_eq!(request["message"]["text"], "Marco Rossi\n+43 660 5550177\nmarco@example.com");
    }
}

#[tokio::test]
async fn rejects_contact_together_with_other_attachment() {
    let studio = start_conversation_on("whatsapp").await;

    let fields = json!({ "contact": { "name": "Marco" }, "locationId": Uuid::new_v4() });

    assert_eq!(studio.queue_message(fields).await.status, StatusCode::UNPROCESSABLE_ENTITY);
}
