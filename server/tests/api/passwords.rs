use crate::support::client::{ApiClient, ApiResponse};
use crate::support::server::{PASSWORD, TestServer};
use crate::support::vendors::{MockVendors, start_server_with_vendors};
use crate::support::*;

const EMAIL: &str = "lena@example.com";
const NEW_PASSWORD: &str = "a new long password";

struct Fixture {
    server: TestServer,
    vendors: MockVendors,
    user: ApiClient,
}

impl Fixture {
    async fn start() -> Self {
        let (server, vendors) = start_server_with_vendors().await;
        let user = server.register_user("Lena", EMAIL).await;
        Self { server, vendors, user }
    }

    async fn request_code(&self, path: &str) -> String {
        self.user.post(path, json!({ "email": EMAIL })).await.expect_success();
        self.server.run_due_jobs().await;
        self.vendors.mail.get_latest_code(EMAIL)
    }

    async fn request_reset_code(&self) -> String {
        self.request_code("/auth/forgot-password").await
    }

    async fn reset_password(&self, email: &str, code: &str) -> ApiResponse {
        let body = json!({ "email": email, "code": code, "password": NEW_PASSWORD });
        self.server.anonymous.post("/auth/reset-password", body).await
    }

    async fn sign_in(&self, password: &str) -> ApiResponse {
        self.server
            .anonymous
            .post("/auth/login", json!({ "email": EMAIL, "password": password }))
            .await
    }
}

#[tokio::test]
async fn replaces_password_on_reset() {
    let fixture = Fixture::start().await;

    fixture.reset_password(EMAIL, &fixture.request_reset_code().await).await.expect_success();

    assert_eq!(fixture.sign_in(NEW_PASSWORD).await.status, StatusCode::OK);
    assert_eq!(fixture.sign_in(PASSWORD).await.status, StatusCode::UNAUTHORIZED);
}

#[tokio::test]
async fn revokes_sessions_on_reset() {
    let fixture = Fixture::start().await;

    fixture.reset_password(EMAIL, &fixture.request_reset_code().await).await.expect_success();

    assert_eq!(fixture.user.get("/me").await.status, StatusCode::UNAUTHORIZED);
}

#[tokio::test]
async fn rejects_used_code() {
    let fixture = Fixture::start().await;
    let code = fixture.request_reset_code().await;
    fixture.reset_password(EMAIL, &code).await.expect_success();

    assert_eq!(fixture.reset_password(EMAIL, &code).await.body["fields"]["code"], "email_code");
}

#[tokio::test]
async fn rejects_code_after_15_minutes() {
    let fixture = Fixture::start().await;
    let code = fixture.request_reset_code().await;
    fixture.server.advance_time(SignedDuration::from_mins(15));

    assert_eq!(fixture.reset_password(EMAIL, &code).await.body["fields"]["code"], "email_code");
}

#[tokio::test]
async fn counts_failed_attempts_across_reissued_codes() {
    let fixture = Fixture::start().await;
    fixture.request_reset_code().await;
    for _ in 0..10 {
        fixture.reset_password(EMAIL, "wrong").await;
    }

    let response = fixture.reset_password(EMAIL, &fixture.request_reset_code().await).await;

    assert_eq!(response.body["fields"]["code"], "email_code");
}

#[tokio::test]
async fn answers_reset_identically_for_unknown_address() {
    let fixture = Fixture::start().await;
    let unknown_email = "nobody@example.com";

    let response = fixture
        .server
        .anonymous
        .post("/auth/forgot-password", json!({ "email": unknown_email }))
        .await;

    assert_eq!(response.status, StatusCode::NO_CONTENT);
    assert_eq!(
        fixture.reset_password(unknown_email, "wrong").await.body,
        fixture.reset_password(EMAIL, "wrong").await.body
    );
}

#[tokio::test]
async fn verifies_email_with_code() {
    let fixture = Fixture::start().await;
    let code = fixture.request_code("/me/verification-code").await;

    fixture.user.post("/me/verify-email", json!({ "code": code })).await.expect_success();

    assert_eq!(fixture.user.get("/me").await.body["isEmailVerified"], true);
}

#[tokio::test]
async fn rejects_verification_code_for_reset() {
    let fixture = Fixture::start().await;
    let code = fixture.request_code("/me/verification-code").await;

    assert_eq!(fixture.reset_password(EMAIL, &code).await.body["fields"]["code"], "email_code");
}

#[tokio::test]
async fn requires_current_password_for_change() {
    let fixture = Fixture::start().await;

    let response = fixture.user.post("/me/password", json!({ "password": NEW_PASSWORD })).await;

    assert_eq!(response.body["fields"]["currentPassword"], "current_password");
}

#[tokio::test]
async fn revokes_only_other_sessions_on_password_change() {
    let fixture = Fixture::start().await;
    let token = fixture.sign_in(PASSWORD).await.body["token"].as_str().unwrap().to_owned();
    let other_phone = ApiClient { token, ..fixture.user.clone() };

    fixture
        .user
        .post("/me/password", json!({ "currentPassword": PASSWORD, "password": NEW_PASSWORD }))
        .await
        .expect_success();

    assert_eq!(fixture.user.get("/me").await.status, StatusCode::OK);
    assert_eq!(other_phone.get("/me").await.status, StatusCode::UNAUTHORIZED);
}
