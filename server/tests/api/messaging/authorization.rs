use deskbell_server::channels::token_check::enqueue_token_checks;

use crate::support::client::{ApiClient, ApiResponse};
use crate::support::graph::{APP_ID, MockGraph, PAGE_ID, build_json_response};
use crate::support::server::{PASSWORD, start_configured_server};
use crate::support::studio::{OWNER_EMAIL, Studio, create_studio};
use crate::support::*;

/// Returns the studio and the mock of Instagram's hosts.
async fn start_with_sign_in() -> (Studio, MockGraph) {
    let instagram = MockGraph::start().await;
    let instagram_url = instagram.server.uri();
    let variables = [
        ("META_WHATSAPP_CONFIG_ID", "11"),
        ("META_PAGES_CONFIG_ID", "12"),
        ("INSTAGRAM_APP_ID", "13"),
        ("INSTAGRAM_APP_SECRET", "instagram-secret"),
        ("INSTAGRAM_API_URL", &instagram_url),
        ("INSTAGRAM_GRAPH_URL", &instagram_url),
    ];
    let studio = create_studio(start_configured_server(&variables).await).await;
    let facebook = &studio.server.graph;
    let page = json!({ "id": PAGE_ID, "name": "Studio Lumen", "access_token": "page-token" });
    let number = json!({ "id": "2001", "display_phone_number": "+43 1" });
    for (graph, path_pattern, body) in [
        (facebook, "/access_token$", json!({ "access_token": "issued-token" })),
        (facebook, "/me/accounts$", json!({ "data": [page] })),
        (facebook, "/phone_numbers$", json!({ "data": [number] })),
        (&instagram, "access_token$", json!({ "access_token": "IGA", "expires_in": 5_184_000 })),
        (&instagram, "/me$", json!({ "user_id": 5000, "username": "studiolumen" })),
    ] {
        graph.override_responses(path_pattern, build_json_response(body)).await;
    }
    (studio, instagram)
}

/// Starts a sign-in and returns the path to which Meta redirects.
async fn start_authorization(studio: &Studio, body: Value) -> String {
    let started = studio.owner.post("/channel-authorizations", body).await.expect_success();
    let (_, query) = started["url"].as_str().unwrap().split_once('?').unwrap();
    format!("/connect/callback?{query}&code=c&waba_id=3000")
}

/// Signs in as the studio's owner, and completes the authorization as `client`.
async fn connect_by_sign_in(
    studio: &Studio,
    client: &ApiClient,
    body: Value,
    external_id: &str,
) -> ApiResponse {
    let page = studio
        .server
        .anonymous
        .get(&start_authorization(studio, body).await)
        .await
        .expect_success();
    let (_, link) = page.as_str().unwrap().split_once("deskbell:/").unwrap();
    let (path, _) = link.split_once('"').unwrap();
    client.post(&format!("{path}/completion"), json!({ "externalId": external_id })).await
}

async fn run_token_checks_after(studio: &Studio, hour_count: i64) {
    studio.server.advance_time(SignedDuration::from_hours(hour_count));
    enqueue_token_checks(studio.server.state.clone()).await.unwrap();
    studio.server.run_due_jobs().await;
}

#[tokio::test]
async fn connects_each_platform_by_sign_in() {
    let (studio, _instagram) = start_with_sign_in().await;

    for (platform, external_id, expected_name) in [
        ("whatsapp", "2001", "+43 1 555 0188"),
        ("messenger", PAGE_ID, "Studio Lumen"),
        ("instagram", "5000", "@studiolumen"),
    ] {
        let response = connect_by_sign_in(
            &studio,
            &studio.owner,
            json!({ "platform": platform }),
            external_id,
        )
        .await;

        assert_eq!(response.expect_success()["displayName"], expected_name);
    }
}

#[tokio::test]
async fn requests_history_instead_of_registering_number_kept_in_business_app() {
    let (studio, _instagram) = start_with_sign_in().await;

    let body = json!({ "platform": "whatsapp", "keepsBusinessApp": true });
    connect_by_sign_in(&studio, &studio.owner, body, "2001").await.expect_success();

    assert!(studio.server.graph.list_posts("/register").await.is_empty());
    assert_eq!(studio.server.graph.list_posts("/smb_app_data").await[1]["sync_type"], "history");
}

#[tokio::test]
async fn accepts_state_once() {
    let (studio, _instagram) = start_with_sign_in().await;
    let callback_path = start_authorization(&studio, json!({ "platform": "messenger" })).await;
    studio.server.anonymous.get(&callback_path).await.expect_success();

    assert_eq!(studio.server.anonymous.get(&callback_path).await.status, StatusCode::GONE);
}

#[tokio::test]
async fn refuses_completion_by_another_session() {
    let (studio, _instagram) = start_with_sign_in().await;
    let session = studio
        .server
        .anonymous
        .post("/auth/login", json!({ "email": OWNER_EMAIL, "password": PASSWORD }))
        .await
        .expect_success();
    let other_session =
        ApiClient { token: session["token"].as_str().unwrap().into(), ..studio.owner.clone() };

    let response =
        connect_by_sign_in(&studio, &other_session, json!({ "platform": "messenger" }), PAGE_ID)
            .await;

    assert_eq!(response.body["code"], "authorization_expired");
}

#[tokio::test]
async fn rejects_token_of_another_page() {
    let studio = start_studio().await;

    let body = json!({ "platform": "messenger", "externalId": "4001", "accessToken": "token" });
    let response = studio.owner.post("/channels", body).await;

    assert_eq!(response.body["fields"], json!({ "externalId": "account_inaccessible" }));
}

#[tokio::test]
async fn accepts_webhook_signed_with_instagram_secret() {
    let (studio, _instagram) = start_with_sign_in().await;

    let response = studio
        .post_webhook_with_secret(
            &json!({ "object": "instagram", "entry": [] }),
            "instagram-secret",
        )
        .await;

    assert_eq!(response.status, StatusCode::OK);
}

#[tokio::test]
async fn sets_channel_error_when_scheduled_check_finds_expired_token() {
    let studio = start_studio().await;
    studio
        .server
        .graph
        .override_responses(
            "/debug_token$",
            build_json_response(json!({ "data": { "is_valid": false } })),
        )
        .await;

    run_token_checks_after(&studio, 6).await;

    assert_eq!(studio.owner.list_items("/channels").await[0]["status"], "error");
}

#[tokio::test]
async fn sends_with_refreshed_token() {
    let (studio, _instagram) = start_with_sign_in().await;
    let expires_at = studio.server.state.clock.now().to_jiff().as_second() + 86_400;
    let details =
        json!({ "data": { "is_valid": true, "app_id": APP_ID, "expires_at": expires_at } });
    studio.server.graph.override_responses("/debug_token$", build_json_response(details)).await;

    run_token_checks_after(&studio, 6).await;
    studio.receive_text("How much is a haircut?").await;

    let send = studio.server.graph.server.received_requests().await.unwrap().pop().unwrap();
    assert_eq!(send.headers["authorization"], "Bearer issued-token");
}

#[tokio::test]
async fn refreshes_instagram_token_before_expiry() {
    let (studio, instagram) = start_with_sign_in().await;
    connect_by_sign_in(&studio, &studio.owner, json!({ "platform": "instagram" }), "5000")
        .await
        .expect_success();

    run_token_checks_after(&studio, 50 * 24).await;

    let requests = instagram.server.received_requests().await.unwrap();
    assert!(requests.iter().any(|request| request.url.path() == "/refresh_access_token"));
}
