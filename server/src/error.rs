use std::collections::BTreeMap;

use actix_web::http::StatusCode;
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

/// The body of every error response.
#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    /// A stable identifier, which the app translates.
    pub code: &'static str,
    /// A technical description in English.
    pub message: String,
    /// The path of each invalid field, with the rule that it breaks.
    #[serde(default, skip_serializing_if = "BTreeMap::is_empty")]
    pub fields: BTreeMap<String, String>,
    /// Values for the translated text, such as the limit that was exceeded.
    #[serde(default, skip_serializing_if = "BTreeMap::is_empty")]
    pub details: BTreeMap<String, String>,
}

#[derive(Debug, thiserror::Error)]
#[error("{}: {}", body.code, body.message)]
pub struct ApiError {
    pub status: StatusCode,
    pub body: ErrorBody,
    /// The cause of an unexpected failure. It is logged and never sent to the client.
    source: Option<anyhow::Error>,
}

impl ApiError {
    pub fn new(status: StatusCode, code: &'static str, message: impl Into<String>) -> Self {
        let body = ErrorBody {
            code,
            message: message.into(),
            fields: BTreeMap::new(),
            details: BTreeMap::new(),
        };
        Self { status, body, source: None }
    }

    pub fn unauthorized() -> Self {
        Self::new(
            StatusCode::UNAUTHORIZED,
            "unauthorized",
            "the bearer token is missing or revoked",
        )
    }

    /// `requirement` names what the caller lacks, such as "the owner role".
    pub fn forbidden(requirement: &str) -> Self {
        Self::new(
            StatusCode::FORBIDDEN,
            "forbidden",
            format!("this operation requires {requirement}"),
        )
    }

    pub fn not_found(resource_name: &str) -> Self {
        Self::new(StatusCode::NOT_FOUND, "not_found", format!("the {resource_name} does not exist"))
    }

    /// A valid request that the current state of the data does not allow.
    pub fn conflict(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::CONFLICT, code, message)
    }

    /// `field` is the camelCase path in the request, and `rule` a code that the app translates.
    pub fn invalid_field(field: &str, rule: &str, description: impl AsRef<str>) -> Self {
        let message = format!("{field}: {}", description.as_ref());
        let mut error = Self::new(StatusCode::UNPROCESSABLE_ENTITY, "invalid_input", message);
        error.body.fields.insert(field.to_owned(), rule.to_owned());
        error
    }

    pub fn payload_too_large(limit_bytes: usize) -> Self {
        let message = format!("the request body exceeds the limit of {limit_bytes} bytes");
        Self::new(StatusCode::PAYLOAD_TOO_LARGE, "payload_too_large", message)
    }

    /// A feature whose environment variables the operator has not set.
    pub fn not_configured(code: &'static str, variable_name: &str) -> Self {
        Self::new(StatusCode::SERVICE_UNAVAILABLE, code, format!("{variable_name} is not set"))
    }

    pub fn with_detail(mut self, name: &str, value: impl ToString) -> Self {
        self.body.details.insert(name.to_owned(), value.to_string());
        self
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.status
    }

    fn error_response(&self) -> HttpResponse {
        HttpResponse::build(self.status).json(&self.body)
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(source: anyhow::Error) -> Self {
        let error =
            Self::new(StatusCode::INTERNAL_SERVER_ERROR, "internal_error", "the request failed");
        Self { source: Some(source), ..error }
    }
}

/// A database failure is a 503, which makes Meta and the app retry.
impl From<sqlx::Error> for ApiError {
    fn from(source: sqlx::Error) -> Self {
        let error = Self::new(
            StatusCode::SERVICE_UNAVAILABLE,
            "database_unavailable",
            "a database query failed",
        );
        Self { source: Some(source.into()), ..error }
    }
}
