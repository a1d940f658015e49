use crate::support::client::ApiResponse;
use crate::support::server::{PASSWORD, TestServer};
use crate::support::vendors::{
    GOOGLE_CLIENT_ID, generate_rsa_key, sign_token, sign_token_with_key, start_server_with_vendors,
};
use crate::support::*;

fn build_claims(server: &TestServer, email: &str) -> Value {
    json!({
        "iss": "https://accounts.google.com", "aud": GOOGLE_CLIENT_ID, "sub": "google-1",
        "exp": server.state.clock.now().to_jiff().as_second() + 3600,
        "email": email, "email_verified": true, "name": "Nora Berger",
    })
}

async fn submit_claims(server: &TestServer, claims: &Value) -> ApiResponse {
    server.anonymous.post("/auth/google", json!({ "idToken": sign_token(claims) })).await
}

#[tokio::test]
async fn identifies_returning_user_by_subject() {
    let (server, _vendors) = start_server_with_vendors().await;
    let first =
        submit_claims(&server, &build_claims(&server, "nora@gmail.com")).await.expect_success();

    let second =
        submit_claims(&server, &build_claims(&server, "renamed@gmail.com")).await.expect_success();

    assert_eq!(first["user"]["name"], "Nora Berger");
    assert_eq!(second["user"]["id"], first["user"]["id"]);
}

#[tokio::test]
async fn rejects_token_with_invalid_claim() {
    let (server, _vendors) = start_server_with_vendors().await;
    let past_second = server.state.clock.now().to_jiff().as_second() - 1;

    for (name, value) in [
        ("aud", json!("other-app")),
        ("iss", json!("https://example.com")),
        ("exp", json!(past_second)),
    ] {
        let mut claims = build_claims(&server, "nora@gmail.com");
        claims[name] = value;
        assert_eq!(
            submit_claims(&server, &claims).await.status,
            StatusCode::UNAUTHORIZED,
            "{name}"
        );
    }
}

#[tokio::test]
async fn rejects_token_signed_with_other_key() {
    let (server, _vendors) = start_server_with_vendors().await;
    let id_token =
        sign_token_with_key(&build_claims(&server, "nora@gmail.com"), &generate_rsa_key());

    let response = server.anonymous.post("/auth/google", json!({ "idToken": id_token })).await;

    assert_eq!(response.body["code"], "invalid_google_token");
}

#[tokio::test]
async fn caches_keys_until_max_age() {
    let (server, vendors) = start_server_with_vendors().await;
    let claims = build_claims(&server, "nora@gmail.com");

    for elapsed_seconds in [0, 599, 1] {
        server.advance_time(SignedDuration::from_secs(elapsed_seconds));
        submit_claims(&server, &claims).await.expect_success();
    }

    assert_eq!(vendors.list_requests("/certs").await.len(), 2);
}

#[tokio::test]
async fn removes_credentials_when_linking_unverified_account() {
    let (server, _vendors) = start_server_with_vendors().await;
    let earlier_registrant = server.register_user("Nora", "nora@gmail.com").await;

    let session =
        submit_claims(&server, &build_claims(&server, "nora@gmail.com")).await.expect_success();

    let credentials = json!({ "email": "nora@gmail.com", "password": PASSWORD });
    assert_eq!(session["user"]["id"], earlier_registrant.user_id);
    assert_eq!(earlier_registrant.get("/me").await.status, StatusCode::UNAUTHORIZED);
    assert_eq!(
        server.anonymous.post("/auth/login", credentials).await.status,
        StatusCode::UNAUTHORIZED
    );
}

#[tokio::test]
async fn requires_emailed_code_to_link_mailbox_outside_google() {
    let (server, vendors) = start_server_with_vendors().await;
    let user = server.register_user("Nora", "nora@example.com").await;
    let claims = build_claims(&server, "nora@example.com");
    assert_eq!(submit_claims(&server, &claims).await.body["code"], "link_code_required");
    server.run_due_jobs().await;

    let body = json!({ "idToken": sign_token(&claims), "code": vendors.mail.get_latest_code("nora@example.com") });
    let session = server.anonymous.post("/auth/google", body).await.expect_success();

    assert_eq!(session["user"]["id"], user.user_id);
}
