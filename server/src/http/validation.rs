//! Extractors that deserialize and validate input, and name the field in each error.

use std::borrow::Cow;
use std::future::{Ready, ready};

use actix_web::http::StatusCode;
use actix_web::web::{self, Bytes};
use actix_web::{FromRequest, HttpRequest, dev};
use futures_util::future::LocalBoxFuture;
use heck::ToLowerCamelCase;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Deserializer};
use serde_json::Value;
use url::form_urlencoded;
use validator::{Validate, ValidationError, ValidationErrors, ValidationErrorsKind};

use crate::error::{ApiError, ApiResult};

const MAX_JSON_BYTES: usize = 256 * 1024;

pub struct ValidJson<T>(pub T);

impl<T: DeserializeOwned + Validate> FromRequest for ValidJson<T> {
    type Error = actix_web::Error;
    type Future = LocalBoxFuture<'static, Result<Self, Self::Error>>;

    fn from_request(request: &HttpRequest, payload: &mut dev::Payload) -> Self::Future {
        let payload = web::Payload::from_request(request, payload);
        Box::pin(async move {
            let body = read_body(payload.await?, MAX_JSON_BYTES).await?;
            let value = serde_json::from_slice(&body).map_err(create_malformed_body_error)?;
            Ok(Self(parse_json_value(value)?))
        })
    }
}

/// Query parameters. An empty parameter, as in `?cursor=`, counts as absent.
pub struct ValidQuery<T>(pub T);

impl<T: DeserializeOwned + Validate> FromRequest for ValidQuery<T> {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut dev::Payload) -> Self::Future {
        ready(parse_query(request.query_string()).map(Self))
    }
}

pub async fn read_body(payload: web::Payload, limit_bytes: usize) -> ApiResult<Bytes> {
    let body = payload.to_bytes_limited(limit_bytes).await;
    body.map_err(|_| ApiError::payload_too_large(limit_bytes))?.map_err(create_malformed_body_error)
}

pub fn parse_json_value<T: DeserializeOwned + Validate>(value: Value) -> ApiResult<T> {
    reject_nul_characters("", &value)?;
    deserialize_and_validate(value)
}

pub fn create_validation_error(
    rule: &'static str,
    description: impl Into<Cow<'static, str>>,
) -> ValidationError {
    ValidationError::new(rule).with_message(description.into())
}

/// For `#[serde(deserialize_with)]`: removes surrounding white space before validation.
pub fn trim_string<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(String::deserialize(deserializer)?.trim().to_owned())
}

/// Like [`trim_string`], for an optional field with `#[serde(default)]`.
pub fn trim_optional_string<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<String>, D::Error> {
    Ok(Option::<String>::deserialize(deserializer)?.map(|text| text.trim().to_owned()))
}

fn parse_query<T: DeserializeOwned + Validate>(query: &str) -> ApiResult<T> {
    let mut present_parameters = form_urlencoded::Serializer::new(String::new());
    for (name, value) in
        form_urlencoded::parse(query.as_bytes()).filter(|(_, value)| !value.is_empty())
    {
        reject_nul_characters(&name, &value.as_ref().into())?;
        present_parameters.append_pair(&name, &value);
    }
    let query = present_parameters.finish();
    deserialize_and_validate(serde_urlencoded::Deserializer::new(form_urlencoded::parse(
        query.as_bytes(),
    )))
}

fn deserialize_and_validate<'de, T: Deserialize<'de> + Validate>(
    deserializer: impl Deserializer<'de>,
) -> ApiResult<T> {
    let input: T = serde_path_to_error::deserialize(deserializer).map_err(|error| {
        let path = error.path().to_string();
        let description = error.inner().to_string();
        match description.strip_prefix("missing field ") {
            Some(name) => ApiError::invalid_field(
                &join_path(&path, name.trim_matches('`')),
                "required",
                "is required",
            ),
            None => ApiError::invalid_field(&path, "invalid", description),
        }
    })?;
    input.validate()?;
    Ok(input)
}

/// PostgreSQL cannot store U+0000 in `text` or `jsonb`.
fn reject_nul_characters(path: &str, value: &Value) -> ApiResult<()> {
    match value {
        Value::String(text) if text.contains('\0') => {
            Err(ApiError::invalid_field(path, "invalid", "contains a NUL character"))
        }
        Value::Array(items) => items.iter().try_for_each(|item| reject_nul_characters(path, item)),
        Value::Object(fields) => fields
            .iter()
            .try_for_each(|(name, field)| reject_nul_characters(&join_path(path, name), field)),
        _ => Ok(()),
    }
}

fn join_path(parent_path: &str, name: &str) -> String {
    format!("{parent_path}.{name}").trim_start_matches('.').to_owned()
}

pub fn create_malformed_body_error(error: impl ToString) -> ApiError {
    ApiError::new(StatusCode::BAD_REQUEST, "malformed_body", error.to_string())
}

impl From<ValidationErrors> for ApiError {
    fn from(errors: ValidationErrors) -> Self {
        let mut violations = flatten_errors("", errors);
        violations.sort_by(|left, right| left.0.cmp(&right.0));
        let descriptions: Vec<_> = violations
            .iter()
            .map(|(path, error)| format!("{path}: {}", describe_violation(error)))
            .collect();
        let mut error =
            Self::new(StatusCode::UNPROCESSABLE_ENTITY, "invalid_input", descriptions.join("; "));
        error.body.fields =
            violations.into_iter().map(|(path, error)| (path, error.code.into())).collect();
        error
    }
}

fn flatten_errors(parent_path: &str, errors: ValidationErrors) -> Vec<(String, ValidationError)> {
    let mut violations = Vec::new();
    for (name, kind) in errors.into_errors() {
        let path = join_path(parent_path, &name.to_lower_camel_case());
        match kind {
            ValidationErrorsKind::Field(errors) => {
                violations.extend(errors.into_iter().map(|error| (path.clone(), error)));
            }
            ValidationErrorsKind::Struct(errors) => {
                violations.extend(flatten_errors(&path, *errors))
            }
            ValidationErrorsKind::List(items) => {
                for (index, errors) in items {
                    violations.extend(flatten_errors(&format!("{path}[{index}]"), *errors));
                }
            }
        }
    }
    violations
}

/// Names the rule and its bounds. The rejected value is omitted, since it can be a password.
fn describe_violation(error: &ValidationError) -> String {
    if let Some(message) = &error.message {
        return message.to_string();
    }
    let bounds = ["min", "max"]
        .into_iter()
        .filter_map(|name| Some(format!(", {name} {}", error.params.get(name)?)));
    format!("invalid {}{}", error.code, bounds.collect::<String>())
}
