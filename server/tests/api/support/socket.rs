use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::{ClientRequestBuilder, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::client::ApiClient;

const EVENT_TIMEOUT: Duration = Duration::from_secs(20);

pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

pub async fn open_socket(client: &ApiClient) -> TestSocket {
    let url = format!("{}/ws", client.base_url.replace("http", "ws"));
    let request = ClientRequestBuilder::new(url.parse().unwrap())
        .with_header("Authorization", format!("Bearer {}", client.token));
    TestSocket(connect_async(request).await.unwrap().0)
}

impl TestSocket {
    pub async fn send_command(&mut self, command: &Value) {
        self.0.send(Message::text(command.to_string())).await.unwrap();
    }

    /// Skips other events. A close frame is returned as `{"type": "close", "code": …}`.
    pub async fn wait_for_event(&mut self, event_type: &str) -> Value {
        let deadline = tokio::time::Instant::now() + EVENT_TIMEOUT;
        loop {
            let frame = tokio::time::timeout_at(deadline, self.0.next())
                .await
                .unwrap_or_else(|_| panic!("no {event_type} event"));
            let event = match frame.unwrap().unwrap() {
                Message::Text(text) => serde_json::from_str(&text).unwrap(),
                Message::Close(Some(frame)) => {
                    json!({ "type": "close", "code": u16::from(frame.code) })
                }
                _ => continue,
            };
            if event["type"] == event_type {
                return event;
            }
        }
    }
}
