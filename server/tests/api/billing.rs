use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use deskbell_server::billing::renewal::advance_plans;
use wiremock::ResponseTemplate;

use crate::support::client::{ApiClient, ApiResponse};
use crate::support::graph::build_json_response;
use crate::support::studio::{OWNER_EMAIL, Studio, connect_whatsapp, create_studio};
use crate::support::vendors::{MockVendors, sign_token, start_server_with_vendors};
use crate::support::*;

const PLAY_PATH_PATTERN: &str = "/subscriptionsv2/tokens/";
const DAY: SignedDuration = SignedDuration::from_hours(24);

struct Fixture {
    studio: Studio,
    vendors: MockVendors,
    workspace_id: Value,
}

impl Fixture {
    async fn start() -> Self {
        let (server, vendors) = start_server_with_vendors().await;
        let studio = create_studio(server).await;
        let workspace_id = studio.owner.get("/workspace").await.body["id"].take();
        Self { studio, vendors, workspace_id }
    }

    /// Starts with 3 seats from Google Play, paid for 30 days.
    async fn start_subscribed() -> Self {
        let fixture = Self::start().await;
        fixture
            .submit_purchase(&fixture.studio.owner, fixture.build_purchase("ACTIVE", 3, 30))
            .await
            .expect_success();
        fixture
    }

    fn build_purchase(&self, state: &str, seat_count: i32, remaining_days: i32) -> Value {
        json!({
            "subscriptionState": format!("SUBSCRIPTION_STATE_{state}"),
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "externalAccountIdentifiers": { "obfuscatedExternalAccountId": self.workspace_id },
            "lineItems": [{
                "productId": format!("deskbell.seats.{seat_count}"),
                "expiryTime": self.studio.server.state.clock.now() + DAY * remaining_days,
            }],
        })
    }

    async fn submit_purchase(&self, owner: &ApiClient, purchase: Value) -> ApiResponse {
        self.vendors.override_next_response(PLAY_PATH_PATTERN, build_json_response(purchase)).await;
        submit_play_token(owner).await
    }

    async fn receive_store_notification(&self, token: &str, purchase: Value) {
        self.vendors.override_next_response(PLAY_PATH_PATTERN, build_json_response(purchase)).await;
        let data = json!({ "subscriptionNotification": { "purchaseToken": token } });
        let body = json!({ "message": { "data": BASE64_STANDARD.encode(data.to_string()) } });
        self.studio.server.anonymous.post("/webhooks/play-store", body).await.expect_success();
        self.studio.server.run_due_jobs().await;
    }

    async fn submit_sandbox_transaction(&self, claimed_account_token: &Value) -> ApiResponse {
        let mut transaction = json!({
            "originalTransactionId": "42", "productId": "deskbell.seats.10",
            "appAccountToken": self.workspace_id,
            "expiresDate": (self.studio.server.state.clock.now() + DAY).to_jiff().as_millisecond(),
        });
        let status = json!({ "data": [{ "lastTransactions": [{
            "originalTransactionId": "42", "status": 1,
            "signedTransactionInfo": sign_token(&transaction),
            "signedRenewalInfo": sign_token(&json!({ "autoRenewStatus": 1 })),
        }] }] });
        self.vendors
            .override_next_response(
                "^/sandbox/inApps/v1/subscriptions/42$",
                build_json_response(status),
            )
            .await;
        transaction["appAccountToken"] = claimed_account_token.clone();
        self.studio
            .owner
            .post(
                "/subscription/purchases",
                json!({ "store": "app_store", "receipt": sign_token(&transaction) }),
            )
            .await
    }

    async fn advance_days(&self, day_count: i32) {
        self.studio.server.advance_time(DAY * day_count);
        advance_plans(self.studio.server.state.clone()).await.unwrap();
        self.studio.server.run_due_jobs().await;
    }

    async fn assert_plan(&self, expected_status: &str, expected_seat_count: i32) {
        let workspace = self.studio.owner.get("/workspace").await.body;
        assert_eq!(workspace["planStatus"], expected_status);
        assert_eq!(workspace["planSeats"], expected_seat_count);
    }
}

async fn submit_play_token(owner: &ApiClient) -> ApiResponse {
    owner
        .post("/subscription/purchases", json!({ "store": "play_store", "receipt": "token-1" }))
        .await
}

#[tokio::test]
async fn activates_app_store_purchase() {
    let fixture = Fixture::start().await;

    fixture.submit_sandbox_transaction(&fixture.workspace_id).await.expect_success();

    fixture.assert_plan("active", 10).await;
}

#[tokio::test]
async fn rejects_app_store_receipt_with_other_account_token() {
    let fixture = Fixture::start().await;

    let response = fixture.submit_sandbox_transaction(&json!(uuid::Uuid::new_v4())).await;

    assert_eq!(response.body["code"], "invalid_purchase");
}

#[tokio::test]
async fn activates_and_acknowledges_purchase_that_app_never_submitted() {
    let fixture = Fixture::start().await;
    let mut purchase = fixture.build_purchase("ACTIVE", 5, 30);
    purchase["acknowledgementState"] = json!("ACKNOWLEDGEMENT_STATE_PENDING");

    fixture.receive_store_notification("token-1", purchase).await;

    fixture.assert_plan("active", 5).await;
    assert_eq!(
        fixture.vendors.list_requests("deskbell.seats.5/tokens/token-1:acknowledge").await.len(),
        1
    );
}

#[tokio::test]
async fn keeps_plan_when_purchase_is_refused() {
    let fixture = Fixture::start().await;
    let cases = [
        (ResponseTemplate::new(404), "invalid_purchase"),
        (ResponseTemplate::new(500), "store_unavailable"),
        (build_json_response(fixture.build_purchase("PENDING", 1, 30)), "purchase_pending"),
        (build_json_response(fixture.build_purchase("EXPIRED", 1, -1)), "purchase_expired"),
    ];

    for (store_response, expected_code) in cases {
        fixture.vendors.override_next_response(PLAY_PATH_PATTERN, store_response).await;
        assert_eq!(submit_play_token(&fixture.studio.owner).await.body["code"], expected_code);
        fixture.assert_plan("active", 3).await;
    }
}

#[tokio::test]
async fn refuses_purchase_in_use_by_other_workspace() {
    let fixture = Fixture::start_subscribed().await;
    let other_owner = fixture.studio.server.create_owner_without_plan("other@example.com").await;
    let purchase = fixture.build_purchase("ACTIVE", 3, 30);

    assert_eq!(
        fixture.submit_purchase(&other_owner, purchase).await.body["code"],
        "purchase_in_use"
    );
}

#[tokio::test]
async fn releases_purchase_on_workspace_deletion() {
    let fixture = Fixture::start_subscribed().await;
    let other_owner = fixture.studio.server.create_owner_without_plan("other@example.com").await;
    let purchase = fixture.build_purchase("ACTIVE", 3, 30);

    fixture.studio.owner.delete("/workspace").await.expect_success();

    assert_eq!(fixture.submit_purchase(&other_owner, purchase).await.status, StatusCode::OK);
}

#[tokio::test]
async fn answers_customers_during_grace() {
    let fixture = Fixture::start_subscribed().await;
    fixture.advance_days(32).await;

    fixture.studio.receive_text("How much is a haircut?").await;

    fixture.assert_plan("grace", 3).await;
    assert_eq!(fixture.studio.server.graph.list_sent_texts().await.len(), 1);
}

#[tokio::test]
async fn limits_grace_to_3_days_despite_longer_store_grace() {
    let fixture = Fixture::start_subscribed().await;
    fixture.advance_days(31).await;
    fixture
        .receive_store_notification("token-1", fixture.build_purchase("IN_GRACE_PERIOD", 3, 7))
        .await;

    fixture.advance_days(2).await;

    fixture.assert_plan("expired", 3).await;
}

#[tokio::test]
async fn mails_owner_once_on_expiry() {
    let fixture = Fixture::start_subscribed().await;

    fixture.advance_days(33).await;
    fixture.advance_days(1).await;

    assert_eq!(fixture.vendors.mail.list_subjects(OWNER_EMAIL), ["Your Deskbell plan has ended"]);
}

#[tokio::test]
async fn ends_cancelled_plan_without_grace() {
    let fixture = Fixture::start_subscribed().await;
    fixture.receive_store_notification("token-1", fixture.build_purchase("CANCELED", 3, 30)).await;
    fixture.assert_plan("active", 3).await;

    fixture.advance_days(30).await;

    fixture.assert_plan("expired", 3).await;
}

#[tokio::test]
async fn finds_renewal_by_polling() {
    let fixture = Fixture::start_subscribed().await;
    fixture
        .vendors
        .override_next_response(
            PLAY_PATH_PATTERN,
            build_json_response(fixture.build_purchase("ACTIVE", 3, 60)),
        )
        .await;

    fixture.advance_days(31).await;

    fixture.assert_plan("active", 3).await;
}

#[tokio::test]
async fn sends_no_backlog_after_renewal() {
    let fixture = Fixture::start_subscribed().await;
    fixture.receive_store_notification("token-1", fixture.build_purchase("EXPIRED", 3, 0)).await;
    fixture.studio.receive_text("How much is a haircut?").await;

    fixture.receive_store_notification("token-1", fixture.build_purchase("ACTIVE", 3, 30)).await;

    fixture.assert_plan("active", 3).await;
    assert_eq!(fixture.studio.list_messages().await.len(), 1);
}

#[tokio::test]
async fn ignores_expiry_of_replaced_purchase() {
    let fixture = Fixture::start_subscribed().await;
    fixture.receive_store_notification("token-2", fixture.build_purchase("ACTIVE", 5, 30)).await;

    fixture.receive_store_notification("token-1", fixture.build_purchase("EXPIRED", 3, 0)).await;

    fixture.assert_plan("active", 5).await;
}

#[tokio::test]
async fn keeps_selected_then_recently_active_members_on_downgrade() {
    let fixture = Fixture::start().await;
    let Studio { server, owner } = &fixture.studio;
    let mut purchase = fixture.build_purchase("ACTIVE", 5, 30);
    purchase["lineItems"][0]["deferredItemReplacement"] =
        json!({ "productId": "deskbell.seats.3" });
    fixture.submit_purchase(owner, purchase).await.expect_success();
    server.add_member(owner, "Idle", "agent", "General").await;
    socket::open_socket(&server.add_member(owner, "Recent", "agent", "General").await).await;
    let selected = server.add_member(owner, "Selected", "agent", "General").await;
    owner
        .patch(
            "/subscription",
            json!({ "retainedUserIds": [selected.user_id], "retainedChannelIds": [] }),
        )
        .await
        .expect_success();

    fixture.receive_store_notification("token-1", fixture.build_purchase("ACTIVE", 3, 60)).await;

    let members = owner.list_items("/users").await;
    let inactive_names: Vec<_> = members
        .iter()
        .filter(|member| member["active"] == false)
        .map(|member| &member["name"])
        .collect();
    assert_eq!(inactive_names, ["Idle"]);
}

#[tokio::test]
async fn disconnects_least_recently_active_channel_on_downgrade() {
    let fixture = Fixture::start_subscribed().await;
    let owner = &fixture.studio.owner;
    connect_whatsapp(owner, "2001").await.expect_success();
    fixture.studio.receive_text("Hello").await;

    fixture.receive_store_notification("token-1", fixture.build_purchase("ACTIVE", 1, 60)).await;

    let channels = owner.list_items("/channels").await;
    let disconnected_ids: Vec<_> = channels
        .iter()
        .filter(|channel| channel["status"] == "disconnected")
        .map(|channel| &channel["externalId"])
        .collect();
    assert_eq!(disconnected_ids, ["2001"]);
}
