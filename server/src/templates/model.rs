use std::collections::BTreeMap;

use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum TemplateStatus {
    Approved,
    Pending,
    Rejected,
    /// Paused, disabled, archived or deleted.
    Disabled,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessageTemplate {
    pub id: Uuid,
    pub name: String,
    /// The platform's locale code, such as `pt_BR`.
    pub language: String,
    pub status: TemplateStatus,
    pub category: String,
    pub layout: TemplateLayout,
}

/// `header` and `body` hold parameters as `{{name}}` or `{{1}}`.
#[derive(Clone, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TemplateLayout {
    pub header: String,
    pub body: String,
    pub footer: String,
    /// The labels of the quick-reply buttons.
    pub buttons: Vec<String>,
    /// The template needs a media header or a button parameter, which Deskbell cannot supply.
    pub is_unsupported: bool,
}

impl From<Json<TemplateLayout>> for TemplateLayout {
    fn from(json: Json<TemplateLayout>) -> Self {
        json.0
    }
}

/// Values by parameter name. The header and the body number their parameters separately.
#[derive(Default, Deserialize, ToSchema)]
#[serde(default)]
pub struct TemplateValues {
    pub header: BTreeMap<String, String>,
    pub body: BTreeMap<String, String>,
}

/// A template with its values, as stored with a queued message.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct TemplateMessage {
    pub name: String,
    pub language: String,
    pub header: Vec<TemplateParameter>,
    pub body: Vec<TemplateParameter>,
    pub button_payloads: Vec<String>,
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct TemplateParameter {
    pub name: String,
    pub value: String,
}
