//! The optional chat-completions model. Every call can fail; its caller then keeps the built-in
//! result.

pub mod drafting;
mod interpreting;
mod prompt;
mod translating;

use std::time::{Duration, Instant};

use actix_web::web::Bytes;
use anyhow::Context;
use reqwest::RequestBuilder;
use reqwest::multipart::{Form, Part};
use secrecy::{ExposeSecret, SecretString};
use serde::de::DeserializeOwned;
use serde_json::{Value, json};

use crate::config::{BaseUrl, Environment};
use crate::state::AppState;

/// With the 2 s that a fragment waits, this keeps a reply within 10 s.
const SESSION_TIMEOUT: Duration = Duration::from_secs(7);
const MAX_OUTPUT_TOKENS: u32 = 1000;

pub struct ChatModelConfig {
    base_url: BaseUrl,
    model: String,
    api_key: Option<SecretString>,
    transcription_model: Option<String>,
}

impl ChatModelConfig {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(base_url) = environment.get_optional("LLM_BASE_URL")? else {
            tracing::info!("LLM_BASE_URL is not set; only the built-in interpreter is used");
            return Ok(None);
        };
        Ok(Some(Self {
            base_url,
            model: environment.get_required("LLM_MODEL")?,
            api_key: environment.get_optional::<String>("LLM_API_KEY")?.map(SecretString::from),
            transcription_model: environment.get_optional("LLM_TRANSCRIPTION_MODEL")?,
        }))
    }
}

/// The model calls for one reply, which share a deadline.
pub struct ModelSession<'a> {
    config: &'a ChatModelConfig,
    http_client: &'a reqwest::Client,
    deadline: Instant,
}

impl<'a> ModelSession<'a> {
    /// Returns `None` if no model is configured.
    pub fn start(state: &'a AppState) -> Option<Self> {
        Some(Self {
            config: state.config.chat_model.as_ref()?,
            http_client: &state.http_client,
            deadline: Instant::now() + SESSION_TIMEOUT,
        })
    }

    pub fn can_transcribe(&self) -> bool {
        self.config.transcription_model.is_some()
    }

    pub async fn transcribe_audio(&self, wav: Bytes) -> Option<String> {
        let file = Part::stream(wav).file_name("voice-note.wav").mime_str("audio/wav").ok()?;
        let form = Form::new()
            .text("model", self.config.transcription_model.clone()?)
            .text("response_format", "json")
            .part("file", file);
        let response = log_failure(
            fetch_json(self.build_request("audio/transcriptions").multipart(form)).await,
        )?;
        response["text"].as_str().map(str::trim).filter(|text| !text.is_empty()).map(str::to_owned)
    }

    /// Asks for a JSON object with exactly `properties`, a map from name to JSON Schema.
    async fn complete_json<T: DeserializeOwned>(
        &self,
        instructions: &str,
        input: &str,
        properties: Value,
    ) -> Option<T> {
        let required: Vec<_> = properties.as_object()?.keys().collect();
        let schema = json!({ "type": "object", "properties": properties, "required": required, "additionalProperties": false });
        let body = json!({
            "model": self.config.model,
            "temperature": 0,
            "max_tokens": MAX_OUTPUT_TOKENS,
            "messages": [
                { "role": "system", "content": instructions },
                { "role": "user", "content": input },
            ],
            "response_format": {
                "type": "json_schema",
                "json_schema": { "name": "result", "schema": schema },
            },
        });
        let response = fetch_json(self.build_request("chat/completions").json(&body)).await;
        log_failure(response.and_then(|response| {
            let content = response["choices"][0]["message"]["content"].as_str().unwrap_or_default();
            serde_json::from_str(content).ok().context("the content does not match the schema")
        }))
    }

    fn build_request(&self, path: &str) -> RequestBuilder {
        let request = self
            .http_client
            .post(format!("{}/{path}", self.config.base_url))
            .timeout(self.deadline.saturating_duration_since(Instant::now()));
        match &self.config.api_key {
            Some(api_key) => request.bearer_auth(api_key.expose_secret()),
            None => request,
        }
    }
}

async fn fetch_json(request: RequestBuilder) -> anyhow::Result<Value> {
    Ok(request.send().await?.error_for_status()?.json().await?)
}

fn log_failure<T>(result: anyhow::Result<T>) -> Option<T> {
    result.inspect_err(|error| tracing::warn!(%error, "the model call failed")).ok()
}
