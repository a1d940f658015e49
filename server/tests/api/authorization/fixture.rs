use std::collections::BTreeMap;

use uuid::Uuid;

use super::upload_image;
use crate::support::studio::Studio;
use crate::support::*;

pub const CONVERSATION_TEXT: &str = "Confidential refund request";

/// A placeholder, and the path and body of the POST that creates its record.
const RECORDS: &[(&str, &str, &str)] = &[
    ("department", "/departments", r#"{"name":"Hair"}"#),
    ("invite", "/invites", r#"{"email":"nora@example.com"}"#),
    ("quickReply", "/quick-replies", r#"{"shortcut":"parking","text":{"en":"At the back"}}"#),
    ("location", "/locations", r#"{"name":"Studio","address":"Lindenhof 12"}"#),
    ("otherCustomer", "/customers", r#"{"name":"Amira"}"#),
    ("note", "/customers/{customer}/notes", r#"{"text":"Prefers mornings"}"#),
    ("stage", "/stages", r#"{"name":"Trial"}"#),
    ("deal", "/deals", r#"{"customerId":"{customer}","title":"Bridal"}"#),
    (
        "quote",
        "/quotes",
        r#"{"customerId":"{customer}","lines":[{"label":"Cut","qty":1,"unitPrice":"30"}]}"#,
    ),
    ("paymentLink", "/payment-links", r#"{"customerId":"{customer}","amount":"30"}"#),
    ("import", "/imports", r#"{"text":"Name\nBen"}"#),
    (
        "appointment",
        "/appointments",
        r#"{"customerId":"{customer}","start":"2030-03-05T10:00:00Z"}"#,
    ),
    ("faqEntry", "/faq-entries", r#"{"question":"Parking?","answer":{"en":"Yes"}}"#),
    ("timeOff", "/time-off", r#"{"start":"2030-04-01T00:00:00Z","end":"2030-04-02T00:00:00Z"}"#),
];

#[derive(Default)]
pub struct Placeholders(BTreeMap<&'static str, String>);

impl Placeholders {
    pub fn substitute_values(&self, template: &str) -> String {
        self.0.iter().fold(template.to_owned(), |text, (name, value)| {
            text.replace(&format!("{{{name}}}"), value)
        })
    }

    pub fn list_ids(&self) -> Vec<&str> {
        self.0.values().map(String::as_str).filter(|value| value.parse::<Uuid>().is_ok()).collect()
    }

    /// Takes an id, or the last segment of a URL.
    fn insert(&mut self, name: &'static str, value: &Value) {
        self.0.insert(name, value.as_str().expect(name).rsplit('/').next().unwrap().to_owned());
    }
}

/// Gives the studio one record of each kind. Its conversation is in the default department.
pub async fn create_records(studio: &Studio) -> Placeholders {
    let owner = &studio.owner;
    studio.receive_text("How much is a tattoo?").await;
    studio.disable_ai().await;
    studio.receive_text(CONVERSATION_TEXT).await;
    studio.approve_starter_templates().await;
    owner
        .put("/payment-methods", json!({ "paymentUrl": "https://pay.example.com" }))
        .await
        .expect_success();
    let conversation = studio.get_conversation().await;
    let member = studio.server.add_member(owner, "Marco", "agent", "General").await;

    let mut placeholders = Placeholders::default();
    placeholders.insert("unknown", &json!(Uuid::new_v4()));
    placeholders.insert("platform", &json!("whatsapp"));
    placeholders.insert("futureSecond", &json!("4000000000"));
    placeholders.insert("member", &json!(member.user_id));
    placeholders.insert("conversation", &conversation["id"]);
    placeholders.insert("customer", &conversation["customerId"]);
    placeholders.insert("channel", &conversation["channelId"]);
    placeholders.insert("message", &studio.get_latest_message().await["id"]);
    placeholders.insert("failedMessage", &send_failing_reply(studio).await["id"]);
    placeholders.insert("question", &owner.list_items("/unanswered-questions").await[0]["id"]);
    placeholders.insert("catalogItem", &owner.list_items("/catalog-items").await[0]["id"]);
    let templates =
        owner.list_items(&placeholders.substitute_values("/channels/{channel}/templates")).await;
    placeholders.insert("template", &templates[0]["id"]);
    for (name, path, body) in RECORDS {
        let body = serde_json::from_str(&placeholders.substitute_values(body)).unwrap();
        let record = owner.post(&placeholders.substitute_values(path), body).await.expect_success();
        placeholders.insert(name, &record["id"]);
    }
    for (name, path, pointer) in [
        ("attachment", "/conversations/{conversation}/attachments", "/file/id"),
        ("logo", "/business-logo", "/url"),
        ("sticker", "/stickers", "/id"),
    ] {
        let record =
            upload_image(owner, &placeholders.substitute_values(path)).await.expect_success();
        placeholders.insert(name, record.pointer(pointer).expect(name));
    }
    let customer_path = placeholders.substitute_values("/customers/{customer}");
    upload_image(owner, &format!("{customer_path}/avatar")).await.expect_success();
    placeholders.insert("avatar", &owner.get(&customer_path).await.body["avatarUrl"]);
    placeholders
}

async fn send_failing_reply(studio: &Studio) -> Value {
    let undeliverable_error = graph::build_error_response(131026);
    studio.server.graph.override_next_response("/messages$", undeliverable_error).await;
    let message = studio.queue_reply(CONVERSATION_TEXT).await.expect_success();
    studio.server.run_due_jobs().await;
    message
}
