//! Messenger, Instagram, media and templates for a `Studio`.

use deskbell_server::channels::model::Platform;
use deskbell_server::templates::submissions::list_starter_submissions;
use jiff::SignedDuration;
use serde_json::{Value, json};
use uuid::Uuid;

use super::client::{ApiResponse, get_id};
use super::graph::PAGE_ID;
use super::studio::{CUSTOMER_WHATSAPP_ID, Studio, build_whatsapp_webhook, start_studio};

pub const INSTAGRAM_ID: &str = "5000";
pub const CONTACT_ID: &str = "7001234";

pub fn get_account_id(platform: &str) -> &'static str {
    if platform == "instagram" { INSTAGRAM_ID } else { PAGE_ID }
}

/// Starts a studio whose AI is off.
pub async fn start_studio_without_ai() -> Studio {
    let studio = start_studio().await;
    studio.disable_ai().await;
    studio
}

/// Starts a studio that also has a `messenger` or `instagram` channel.
pub async fn start_studio_on(platform: &str) -> Studio {
    let studio = start_studio().await;
    let body = json!({
        "platform": platform, "externalId": get_account_id(platform), "accessToken": "page-token",
    });
    studio.owner.post("/channels", body).await.expect_success();
    studio.server.run_due_jobs().await;
    studio
}

/// Starts a studio whose AI is off and whose customer has just written on `platform`.
pub async fn start_conversation_on(platform: &str) -> Studio {
    if platform == "whatsapp" {
        let studio = start_studio_without_ai().await;
        studio.receive_text("Hello").await;
        return studio;
    }
    let studio = start_studio_on(platform).await;
    studio.disable_ai().await;
    studio.receive_message_on(platform, json!({ "text": "Hello" })).await;
    studio
}

pub fn merge_objects(mut base: Value, fields: Value) -> Value {
    base.as_object_mut().unwrap().extend(fields.as_object().unwrap().clone());
    base
}

/// Wraps `value` in a WhatsApp webhook of another field than `messages`.
pub fn build_field_webhook(field: &str, value: Value) -> Value {
    let mut webhook = build_whatsapp_webhook("contacts", json!([]));
    let change = &mut webhook["entry"][0]["changes"][0];
    change["field"] = json!(field);
    change["value"] = merge_objects(change["value"].take(), value);
    webhook
}

impl Studio {
    pub async fn run_jobs_after(&self, duration: SignedDuration) {
        self.server.advance_time(duration);
        self.server.run_due_jobs().await;
    }

    /// Builds a WhatsApp message from Sofia Marin in which `fields` replace the defaults.
    pub fn build_whatsapp_event(&self, fields: Value) -> Value {
        merge_objects(self.build_text_event(CUSTOMER_WHATSAPP_ID, "Hello"), fields)
    }

    /// Delivers `build_whatsapp_event(fields)` and runs the due jobs.
    pub async fn receive_whatsapp_event(&self, fields: Value) {
        let events = json!([self.build_whatsapp_event(fields)]);
        self.post_webhook(&build_whatsapp_webhook("messages", events)).await.expect_success();
        self.server.run_due_jobs().await;
    }

    /// Delivers a Messenger or Instagram event of `CONTACT_ID` without running jobs.
    pub async fn post_messaging_event(&self, platform: &str, fields: Value) {
        let account_id = get_account_id(platform);
        let is_echo = fields["message"]["is_echo"] == true;
        let envelope = json!({
            "sender": { "id": if is_echo { account_id } else { CONTACT_ID } },
            "recipient": { "id": if is_echo { CONTACT_ID } else { account_id } },
            "timestamp": self.server.state.clock.now().to_jiff().as_millisecond(),
        });
        let webhook = json!({
            "object": if platform == "instagram" { "instagram" } else { "page" },
            "entry": [{ "id": account_id, "messaging": [merge_objects(envelope, fields)] }],
        });
        self.post_webhook(&webhook).await.expect_success();
    }

    /// Delivers a Messenger or Instagram `message` and runs the due jobs.
    pub async fn receive_message_on(&self, platform: &str, message: Value) {
        let message = merge_objects(json!({ "mid": Uuid::new_v4() }), message);
        self.post_messaging_event(platform, json!({ "message": message })).await;
        self.server.run_due_jobs().await;
    }

    /// Queues the owner's message with `fields` in the first conversation.
    pub async fn queue_message(&self, fields: Value) -> ApiResponse {
        let path = format!("{}/messages", self.get_conversation_path().await);
        self.owner.post(&path, merge_objects(json!({ "clientId": Uuid::new_v4() }), fields)).await
    }

    /// Queues and delivers a message with `fields`, and returns the platform's send requests.
    pub async fn send_message(&self, fields: Value) -> Vec<Value> {
        self.queue_message(fields).await.expect_success();
        self.server.run_due_jobs().await;
        self.server.graph.list_sends().await
    }

    /// Stores the starter templates as approved on each WhatsApp and Messenger channel.
    pub async fn approve_starter_templates(&self) {
        for channel in self.owner.list_items("/channels").await {
            let platform: Platform = serde_json::from_value(channel["platform"].clone()).unwrap();
            if platform == Platform::Instagram {
                continue;
            }
            for submission in list_starter_submissions(platform) {
                let layout = json!({
                    "header": "", "body": submission.body, "footer": "",
                    "buttons": submission.buttons, "isUnsupported": false,
                });
                sqlx::query(
                    "INSERT INTO message_templates
                         (id, workspace_id, channel_id, name, language, status, category, layout)
                     SELECT gen_random_uuid(), workspace_id, id, $2, $3, 'approved', $4, $5
                     FROM channels WHERE id = $1::uuid",
                )
                .bind(get_id(&channel))
                .bind(submission.name)
                .bind(submission.language)
                .bind(submission.category)
                .bind(layout)
                .execute(&self.server.state.pool)
                .await
                .unwrap();
            }
        }
    }
}
