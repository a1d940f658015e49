use deskbell_server::crypto::compute_hmac;
use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use super::client::{ApiClient, ApiResponse, get_id, send_request};
use super::graph::APP_SECRET;
use super::server::{TestServer, start_test_server};

pub const OWNER_EMAIL: &str = "lena@example.com";
pub const PHONE_NUMBER_ID: &str = "2000";
pub const CUSTOMER_WHATSAPP_ID: &str = "436605550142";

/// A workspace with an active plan, a WhatsApp channel and a 30-minute "Haircut" for €30.
pub struct Studio {
    pub server: TestServer,
    pub owner: ApiClient,
}

pub async fn start_studio() -> Studio {
    create_studio(start_test_server().await).await
}

pub async fn create_studio(server: TestServer) -> Studio {
    let owner = server.create_owner(OWNER_EMAIL).await;
    connect_whatsapp(&owner, PHONE_NUMBER_ID).await.expect_success();
    let haircut = json!({ "name": { "en": "Haircut" }, "price": "30", "durationMin": 30 });
    owner.post("/catalog-items", haircut).await.expect_success();
    Studio { server, owner }
}

pub async fn connect_whatsapp(client: &ApiClient, phone_number_id: &str) -> ApiResponse {
    let body = json!({
        "platform": "whatsapp", "externalId": phone_number_id, "accessToken": "channel-token",
    });
    client.post("/channels", body).await
}

/// Wraps `events` (`messages` or `statuses`) in a webhook for the studio's channel.
pub fn build_whatsapp_webhook(key: &str, events: Value) -> Value {
    json!({
        "object": "whatsapp_business_account",
        "entry": [{ "id": "3000", "changes": [{ "field": "messages", "value": {
            "metadata": { "phone_number_id": PHONE_NUMBER_ID },
            "contacts": [{ "wa_id": CUSTOMER_WHATSAPP_ID, "profile": { "name": "Sofia Marin" } }],
            key: events,
        } }] }],
    })
}

impl Studio {
    pub fn build_text_event(&self, whatsapp_id: &str, text: &str) -> Value {
        json!({
            "id": format!("wamid.{}", Uuid::new_v4()),
            "from": whatsapp_id,
            "timestamp": self.server.state.clock.now().to_jiff().as_second().to_string(),
            "type": "text",
            "text": { "body": text },
        })
    }

    pub async fn post_webhook(&self, webhook: &Value) -> ApiResponse {
        self.post_webhook_with_secret(webhook, APP_SECRET).await
    }

    pub async fn post_webhook_with_secret(&self, webhook: &Value, secret: &str) -> ApiResponse {
        let body = webhook.to_string();
        let signature = hex::encode(compute_hmac(secret.as_bytes(), body.as_bytes()));
        let request = self.server.anonymous.build_request(Method::POST, "/webhooks/meta");
        send_request(
            request.header("X-Hub-Signature-256", format!("sha256={signature}")).body(body),
        )
        .await
    }

    /// Delivers a message from `whatsapp_id` without running the jobs that it enqueues.
    pub async fn post_customer_text(&self, whatsapp_id: &str, text: &str) {
        let event = self.build_text_event(whatsapp_id, text);
        self.post_webhook(&build_whatsapp_webhook("messages", json!([event])))
            .await
            .expect_success();
    }

    /// Delivers a message from Sofia Marin and runs the due jobs.
    pub async fn receive_text(&self, text: &str) {
        self.post_customer_text(CUSTOMER_WHATSAPP_ID, text).await;
        self.server.run_due_jobs().await;
    }

    pub async fn receive_status(&self, status: Value) {
        self.post_webhook(&build_whatsapp_webhook("statuses", json!([status])))
            .await
            .expect_success();
    }

    pub async fn disable_ai(&self) {
        self.owner.patch("/ai-settings", json!({ "enabled": false })).await.expect_success();
    }

    /// Returns the first conversation of the inbox.
    pub async fn get_conversation(&self) -> Value {
        self.owner.list_items("/conversations").await.remove(0)
    }

    pub async fn get_conversation_path(&self) -> String {
        format!("/conversations/{}", get_id(&self.get_conversation().await))
    }

    /// Returns the first conversation's messages, newest first.
    pub async fn list_messages(&self) -> Vec<Value> {
        self.owner.list_items(&format!("{}/messages", self.get_conversation_path().await)).await
    }

    pub async fn get_latest_message(&self) -> Value {
        self.list_messages().await.remove(0)
    }

    /// Queues the owner's reply in the first conversation without delivering it.
    pub async fn queue_reply(&self, text: &str) -> ApiResponse {
        let path = format!("{}/messages", self.get_conversation_path().await);
        self.owner.post(&path, json!({ "clientId": Uuid::new_v4(), "text": text })).await
    }
}
