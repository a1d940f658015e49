use serde_json::{Value, json};
use uuid::Uuid;
use wiremock::matchers::{method, path_regex};
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

pub const APP_ID: &str = "1000";
pub const APP_SECRET: &str = "app-secret";
pub const PAGE_ID: &str = "4000";

/// A Graph API that accepts every token and message unless a test overrides a response.
pub struct MockGraph {
    pub server: MockServer,
}

impl MockGraph {
    pub async fn start() -> Self {
        let server = MockServer::builder().start().await;
        let token_details = json!({ "data": { "is_valid": true, "app_id": APP_ID } });
        Mock::given(path_regex("/debug_token$"))
            .respond_with(build_json_response(token_details))
            .mount(&server)
            .await;
        Mock::given(method("GET"))
            .and(path_regex(r"/\d+$"))
            .respond_with(|request: &Request| {
                let id = request.url.path_segments().unwrap().next_back();
                build_json_response(json!({
                    "id": id, "display_phone_number": "+43 1 555 0188",
                    "name": "Nora Weiss", "username": "nora.w",
                }))
            })
            .mount(&server)
            .await;
        Mock::given(path_regex("/messages$"))
            .respond_with(|_: &Request| build_send_response(&format!("wamid.{}", Uuid::new_v4())))
            .mount(&server)
            .await;
        Mock::given(path_regex("/me$"))
            .respond_with(build_json_response(json!({ "id": PAGE_ID, "name": "Studio Lumen" })))
            .mount(&server)
            .await;
        Mock::given(path_regex("/(subscribed_apps|message_templates|register|smb_app_data)$"))
            .respond_with(build_json_response(json!({ "success": true, "data": [] })))
            .mount(&server)
            .await;
        Self { server }
    }

    /// Answers the next request whose path matches `path_pattern` with `response`.
    pub async fn override_next_response(&self, path_pattern: &str, response: ResponseTemplate) {
        Mock::given(path_regex(path_pattern))
            .respond_with(response)
            .up_to_n_times(1)
            .with_priority(1)
            .mount(&self.server)
            .await;
    }

    /// Answers every request whose path matches `path_pattern` with `response`.
    pub async fn override_responses(&self, path_pattern: &str, response: ResponseTemplate) {
        Mock::given(path_regex(path_pattern))
            .respond_with(response)
            .with_priority(2)
            .mount(&self.server)
            .await;
    }

    /// Returns the body of each POST whose path ends with `path_suffix`.
    pub async fn list_posts(&self, path_suffix: &str) -> Vec<Value> {
        let requests = self.server.received_requests().await.unwrap();
        requests
            .iter()
            .filter(|request| request.method == "POST" && request.url.path().ends_with(path_suffix))
            .map(|request| request.body_json().unwrap())
            .collect()
    }

    /// Returns the body of each send request, refused ones included and read receipts excluded.
    pub async fn list_sends(&self) -> Vec<Value> {
        let mut bodies = self.list_posts("/messages").await;
        bodies.retain(|body| body["status"] != "read" && body["sender_action"] != "mark_seen");
        bodies
    }

    pub async fn list_sent_texts(&self) -> Vec<String> {
        let get_text = |body: &Value| {
            body["text"]["body"]
                .as_str()
                .or(body["interactive"]["body"]["text"].as_str())
                .or(body["message"]["text"].as_str())
                .map(str::to_owned)
        };
        self.list_sends().await.iter().filter_map(get_text).collect()
    }
}

pub fn build_json_response(body: Value) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(body)
}

pub fn build_send_response(external_id: &str) -> ResponseTemplate {
    build_json_response(json!({ "messages": [{ "id": external_id }], "message_id": external_id }))
}

pub fn build_error_response(code: i64) -> ResponseTemplate {
    ResponseTemplate::new(400).set_body_json(json!({ "error": { "code": code } }))
}
