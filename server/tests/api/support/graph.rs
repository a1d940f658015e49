use serde_json::{Value, json};
use uuid::Uuid;
use wiremock::matchers::{method, path_regex};
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

pub const APP_ID: &str = "1000";
pub const APP_SECRET: &str = "app-secret";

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
                build_json_response(json!({ "id": id, "display_phone_number": "+43 1 555 0188" }))
            })
            .mount(&server)
            .await;
        Mock::given(path_regex("/messages$"))
            .respond_with(|_: &Request| build_send_response(&format!("wamid.{}", Uuid::new_v4())))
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

    /// Returns the body of each send request, refused ones included.
    pub async fn list_sends(&self) -> Vec<Value> {
        let requests = self.server.received_requests().await.unwrap();
        requests
            .iter()
            .filter(|request| request.url.path().ends_with("/messages"))
            .map(|request| request.body_json().unwrap())
            .collect()
    }

    pub async fn list_sent_texts(&self) -> Vec<String> {
        let get_text = |body: &Value| {
            body["text"]["body"]
                .as_str()
                .or(body["interactive"]["body"]["text"].as_str())
                .map(str::to_owned)
        };
        self.list_sends().await.iter().filter_map(get_text).collect()
    }
}

pub fn build_json_response(body: Value) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(body)
}

pub fn build_send_response(external_id: &str) -> ResponseTemplate {
    build_json_response(json!({ "messages": [{ "id": external_id }] }))
}

pub fn build_error_response(code: i64) -> ResponseTemplate {
    ResponseTemplate::new(400).set_body_json(json!({ "error": { "code": code } }))
}
