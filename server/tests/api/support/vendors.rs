use std::sync::LazyLock;

use aws_lc_rs::encoding::AsDer;
use aws_lc_rs::rsa::{KeyPair, KeySize};
use aws_lc_rs::signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair};
use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use jsonwebtoken::jwk::Jwk;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde_json::{Value, json};
use wiremock::matchers::{any, path, path_regex};
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

use super::graph::build_json_response;
use super::mail::MailSink;
use super::server::{TestServer, start_configured_server};

const GOOGLE_KEY_ID: &str = "google-key";
pub const GOOGLE_CLIENT_ID: &str = "deskbell.apps.googleusercontent.com";

static RSA_KEY_PEM: LazyLock<String> = LazyLock::new(generate_rsa_key);

/// Stand-ins for Google, APNs, both stores and the mail server.
pub struct MockVendors {
    server: MockServer,
    pub mail: MailSink,
}

pub async fn start_server_with_vendors() -> (TestServer, MockVendors) {
    let vendors = MockVendors::start().await;
    let url = vendors.server.uri();
    let apple_key = encode_pem(
        EcdsaKeyPair::generate(&ECDSA_P256_SHA256_FIXED_SIGNING)
            .unwrap()
            .to_pkcs8v1()
            .unwrap()
            .as_ref(),
    );
    let service_account = json!({ "client_email": "api@example.com", "private_key": *RSA_KEY_PEM, "token_uri": format!("{url}/token") });
    let server = start_configured_server(&[
        ("SMTP_URL", &vendors.mail.url),
        ("GOOGLE_CLIENT_IDS", GOOGLE_CLIENT_ID),
        ("GOOGLE_KEYS_URL", &format!("{url}/certs")),
        ("APNS_KEY", &apple_key),
        ("APNS_KEY_ID", "apns-key"),
        ("APNS_TEAM_ID", "team"),
        ("APNS_URL", &url),
        ("APP_STORE_KEY", &apple_key),
        ("APP_STORE_KEY_ID", "store-key"),
        ("APP_STORE_ISSUER_ID", "issuer"),
        ("APP_STORE_URL", &format!("{url}/production")),
        ("APP_STORE_SANDBOX_URL", &format!("{url}/sandbox")),
        ("PLAY_SERVICE_ACCOUNT", &service_account.to_string()),
        ("PLAY_STORE_URL", &url),
    ])
    .await;
    (server, vendors)
}

impl MockVendors {
    async fn start() -> Self {
        let server = MockServer::builder().start().await;
        let mut key = Jwk::from_encoding_key(
            &EncodingKey::from_rsa_pem(RSA_KEY_PEM.as_bytes()).unwrap(),
            Algorithm::RS256,
        )
        .unwrap();
        key.common.key_id = Some(GOOGLE_KEY_ID.to_owned());
        let mocks = [
            Mock::given(path("/certs")).respond_with(
                build_json_response(json!({ "keys": [key] }))
                    .insert_header("Cache-Control", "public, max-age=600"),
            ),
            Mock::given(path("/token")).respond_with(build_json_response(
                json!({ "access_token": "play-token", "expires_in": 3600 }),
            )),
            Mock::given(path_regex("^/3/device/|:acknowledge$"))
                .respond_with(ResponseTemplate::new(200)),
            Mock::given(any()).respond_with(ResponseTemplate::new(404)),
        ];
        for mock in mocks {
            server.register(mock).await;
        }
        Self { server, mail: MailSink::start() }
    }

    /// Answers the next request whose path matches `path_pattern` with `response`.
    pub async fn override_next_response(&self, path_pattern: &str, response: ResponseTemplate) {
        self.server
            .register(
                Mock::given(path_regex(path_pattern))
                    .respond_with(response)
                    .up_to_n_times(1)
                    .with_priority(1),
            )
            .await;
    }

    pub async fn list_requests(&self, path_part: &str) -> Vec<Request> {
        let requests = self.server.received_requests().await.unwrap();
        requests.into_iter().filter(|request| request.url.path().contains(path_part)).collect()
    }
}

/// Signs `claims` with the key that the mock Google publishes.
pub fn sign_token(claims: &Value) -> String {
    sign_token_with_key(claims, &RSA_KEY_PEM)
}

pub fn sign_token_with_key(claims: &Value, key_pem: &str) -> String {
    let mut header = Header::new(Algorithm::RS256);
    header.kid = Some(GOOGLE_KEY_ID.to_owned());
    jsonwebtoken::encode(&header, claims, &EncodingKey::from_rsa_pem(key_pem.as_bytes()).unwrap())
        .unwrap()
}

pub fn generate_rsa_key() -> String {
    encode_pem(KeyPair::generate(KeySize::Rsa2048).unwrap().as_der().unwrap().as_ref())
}

fn encode_pem(pkcs8: &[u8]) -> String {
    let label = "PRIVATE KEY";
    format!("-----BEGIN {label}-----\n{}\n-----END {label}-----", BASE64_STANDARD.encode(pkcs8))
}
