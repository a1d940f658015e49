use reqwest::multipart::{Form, Part};
use reqwest::{Method, RequestBuilder, StatusCode};
use serde_json::Value;

pub struct ApiResponse {
    pub status: StatusCode,
    pub body: Value,
}

impl ApiResponse {
    /// Returns the body of a 2xx response and panics on any other.
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(self.status.is_success(), "unexpected {}: {}", self.status, self.body);
        self.body
    }
}

#[derive(Clone)]
pub struct ApiClient {
    pub http_client: reqwest::Client,
    pub base_url: String,
    pub token: String,
    pub user_id: String,
}

impl ApiClient {
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.http_client
            .request(method, format!("{}{path}", self.base_url))
            .bearer_auth(&self.token)
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn upload_file(
        &self,
        path: &str,
        file_name: &'static str,
        mime_type: &str,
        bytes: Vec<u8>,
    ) -> ApiResponse {
        let file = Part::bytes(bytes).file_name(file_name).mime_str(mime_type).unwrap();
        let form = Form::new().part("file", file);
        send_request(self.build_request(Method::POST, path).multipart(form)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }

    /// Returns the `items` of a list route.
    pub async fn list_items(&self, path: &str) -> Vec<Value> {
        self.get(path).await.expect_success()["items"].as_array().unwrap().clone()
    }
}

pub async fn send_request(request: RequestBuilder) -> ApiResponse {
    let response = request.send().await.unwrap();
    let status = response.status();
    let text = response.text().await.unwrap();
    ApiResponse { status, body: serde_json::from_str(&text).unwrap_or(Value::String(text)) }
}

pub fn get_id(record: &Value) -> &str {
    record["id"].as_str().unwrap()
}
