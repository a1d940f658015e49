use wiremock::ResponseTemplate;

use crate::support::client::ApiClient;
use crate::support::socket::open_socket;
use crate::support::studio::{OWNER_EMAIL, Studio, create_studio};
use crate::support::vendors::{MockVendors, start_server_with_vendors};
use crate::support::*;

const OWNER_DEVICE: &str = "aa01";
const AGENT_DEVICE: &str = "bb02";
const UNKNOWN_ITEM_QUESTION: &str = "How much is a tattoo?";

struct Fixture {
    studio: Studio,
    vendors: MockVendors,
}

impl Fixture {
    async fn start() -> Self {
        let (server, vendors) = start_server_with_vendors().await;
        let studio = create_studio(server).await;
        studio.owner.post("/me/device", json!({ "token": OWNER_DEVICE })).await.expect_success();
        Self { studio, vendors }
    }

    async fn add_agent(&self, department_name: &str) -> ApiClient {
        let agent = self
            .studio
            .server
            .add_member(&self.studio.owner, "Aylin", "agent", department_name)
            .await;
        agent.post("/me/device", json!({ "token": AGENT_DEVICE })).await.expect_success();
        agent
    }

    async fn advance_seconds(&self, second_count: i64) {
        self.studio.server.advance_time(SignedDuration::from_secs(second_count));
        self.studio.server.run_due_jobs().await;
    }

    async fn receive_text(&self, text: &str) {
        self.studio.receive_text(text).await;
        self.advance_seconds(3).await;
    }

    async fn list_pushes(&self, device_token: &str) -> Vec<Value> {
        let requests = self.vendors.list_requests(&format!("/3/device/{device_token}")).await;
        requests.iter().map(|request| request.body_json().unwrap()).collect()
    }
}

#[tokio::test]
async fn pushes_new_message_with_badge_and_target() {
    let fixture = Fixture::start().await;

    fixture.receive_text("How much is a haircut?").await;

    let push = fixture.list_pushes(OWNER_DEVICE).await.remove(0);
    assert_eq!(
        push["aps"]["alert"],
        json!({ "title": "Sofia Marin", "body": "How much is a haircut?" })
    );
    assert_eq!(push["aps"]["badge"], 1);
    assert_eq!(
        push["body"]["target"],
        json!({ "type": "conversation", "id": fixture.studio.get_conversation().await["id"] })
    );
}

#[tokio::test]
async fn publishes_notification_over_socket() {
    let studio = start_studio().await;
    let mut socket = open_socket(&studio.owner).await;

    studio.receive_text("Hello").await;

    assert_eq!(socket.wait_for_event("notification:new").await["notification"]["body"], "Hello");
}

#[tokio::test]
async fn sends_push_when_ai_is_enabled() {
    let fixture = Fixture::start().await;

    fixture.receive_text(UNKNOWN_ITEM_QUESTION).await;

    let pushes = fixture.list_pushes(OWNER_DEVICE).await;
    assert_eq!(pushes.len(), 1);
    assert_eq!(pushes[0]["body"]["category"], "handoffs");
    assert_eq!(pushes[0]["body"]["target"]["id"], fixture.studio.get_conversation().await["id"]);
    assert!(fixture.studio.server.graph.list_sent_texts().await[0].contains("follow up"));
}

#[tokio::test]
async fn notifies_only_assignee_of_assigned_conversation() {
    let fixture = Fixture::start().await;
    fixture.receive_text("Hello").await;
    let agent = fixture.add_agent("General").await;
    agent
        .patch(
            &fixture.studio.get_conversation_path().await,
            json!({ "assigneeId": agent.user_id }),
        )
        .await
        .expect_success();

    fixture.receive_text("How much is a haircut?").await;

    assert_eq!(fixture.list_pushes(AGENT_DEVICE).await.len(), 1);
    assert_eq!(fixture.list_pushes(OWNER_DEVICE).await.len(), 1);
}

#[tokio::test]
async fn withholds_push_from_other_department() {
    let fixture = Fixture::start().await;
    fixture.add_agent("Sales").await;

    fixture.receive_text("Hello").await;

    assert!(fixture.list_pushes(AGENT_DEVICE).await.is_empty());
}

#[tokio::test]
async fn respects_master_and_category_switches() {
    for settings in [json!({ "pushEnabled": false }), json!({ "mutedCategories": ["messages"] })] {
        let fixture = Fixture::start().await;
        fixture.studio.owner.patch("/me/notifications", settings.clone()).await.expect_success();

        fixture.receive_text("Hello").await;

        assert!(fixture.list_pushes(OWNER_DEVICE).await.is_empty(), "{settings}");
    }
}

#[tokio::test]
async fn deletes_device_token_with_session() {
    let fixture = Fixture::start().await;

    fixture.studio.owner.post("/auth/logout", json!({})).await.expect_success();

    assert_eq!(fixture.studio.server.count_rows("device_tokens").await, 0);
}

#[tokio::test]
async fn deletes_device_token_that_apns_rejects() {
    let fixture = Fixture::start().await;
    fixture
        .vendors
        .override_next_response(
            "/3/device/",
            ResponseTemplate::new(410).set_body_json(json!({ "reason": "Unregistered" })),
        )
        .await;

    let response = fixture.studio.owner.post("/me/device/test", json!({})).await;

    assert_eq!(response.body["code"], "push_failed");
    assert_eq!(fixture.studio.server.count_rows("device_tokens").await, 0);
}

#[tokio::test]
async fn mails_urgent_conversation_unread_for_10_minutes() {
    let fixture = Fixture::start().await;
    fixture.receive_text(UNKNOWN_ITEM_QUESTION).await;

    fixture.advance_seconds(600).await;

    assert_eq!(
        fixture.vendors.mail.list_subjects(OWNER_EMAIL),
        ["Sofia Marin is waiting for a person"]
    );
}

#[tokio::test]
async fn skips_mail_for_urgent_conversation_that_was_read() {
    let fixture = Fixture::start().await;
    fixture.receive_text(UNKNOWN_ITEM_QUESTION).await;
    fixture
        .studio
        .owner
        .post(&format!("{}/read", fixture.studio.get_conversation_path().await), json!({}))
        .await
        .expect_success();

    fixture.advance_seconds(600).await;

    assert!(fixture.vendors.mail.list_subjects(OWNER_EMAIL).is_empty());
}

#[tokio::test]
async fn pushes_only_last_of_consecutive_messages() {
    let fixture = Fixture::start().await;
    fixture.studio.disable_ai().await;
    fixture.studio.receive_text("Hello").await;

    fixture.receive_text("Are you open?").await;

    let pushes = fixture.list_pushes(OWNER_DEVICE).await;
    let bodies: Vec<_> = pushes.iter().map(|push| &push["aps"]["alert"]["body"]).collect();
    assert_eq!(bodies, ["Are you open?"]);
}

#[tokio::test]
async fn pushes_message_that_follows_handoff() {
    let fixture = Fixture::start().await;
    fixture.receive_text(UNKNOWN_ITEM_QUESTION).await;
    fixture.studio.disable_ai().await;

    fixture.receive_text("Are you there?").await;

    let pushes = fixture.list_pushes(OWNER_DEVICE).await;
    assert_eq!(pushes.len(), 2);
    assert_eq!(pushes[1]["aps"]["alert"]["body"], "Are you there?");
}

#[tokio::test]
async fn pushes_unsupported_message() {
    let fixture = Fixture::start().await;
    fixture.studio.disable_ai().await;

    fixture.studio.receive_whatsapp_event(json!({ "type": "unsupported" })).await;
    fixture.advance_seconds(3).await;

    assert_eq!(fixture.list_pushes(OWNER_DEVICE).await.len(), 1);
}

#[tokio::test]
async fn withholds_push_of_unsent_message() {
    let fixture = Fixture::start().await;
    fixture.studio.disable_ai().await;
    fixture.studio.receive_whatsapp_event(json!({ "id": "wamid.A" })).await;

    let revoke = json!({ "type": "revoke", "revoke": { "original_message_id": "wamid.A" } });
    fixture.studio.receive_whatsapp_event(revoke).await;
    fixture.advance_seconds(3).await;

    assert!(fixture.list_pushes(OWNER_DEVICE).await.is_empty());
}
