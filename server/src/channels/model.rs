use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::{Validate, ValidationError};

use crate::clock::Timestamp;
use crate::http::validation::{create_validation_error, trim_optional_string, trim_string};
use crate::workspaces::model::WorkspaceId;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "platform", rename_all = "lowercase")]
pub enum Platform {
    WhatsApp,
    Instagram,
    Messenger,
}

impl Platform {
    pub fn get_name(self) -> &'static str {
        match self {
            Self::WhatsApp => "WhatsApp",
            Self::Instagram => "Instagram",
            Self::Messenger => "Messenger",
        }
    }

    /// Instagram's API documents one reaction for a business: the red heart.
    pub fn accepts_reaction(self, emoji: &str) -> bool {
        self != Self::Instagram || emoji == "❤️"
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "channel_status", rename_all = "lowercase")]
pub enum ChannelStatus {
    Connected,
    /// The platform rejected the access token.
    Error,
    Disconnected,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Channel {
    pub id: Uuid,
    pub workspace_id: WorkspaceId,
    pub platform: Platform,
    pub external_id: String,
    pub business_account_id: Option<String>,
    pub display_name: String,
    pub status: ChannelStatus,
    pub default_department_id: Option<Uuid>,
    pub connected_at: Timestamp,
    /// When the status became `error`.
    pub error_at: Option<Timestamp>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateChannelRequest {
    pub platform: Platform,
    /// The phone number ID, Page ID or Instagram account ID.
    #[serde(deserialize_with = "trim_string")]
    #[validate(custom(function = validate_graph_id))]
    pub external_id: String,
    #[serde(deserialize_with = "trim_string")]
    #[validate(length(min = 1, max = 2048), non_control_character)]
    pub access_token: String,
    /// The WhatsApp Business account, which webhooks and templates need, or an Instagram
    /// account's Page.
    #[serde(default, deserialize_with = "trim_optional_string")]
    #[validate(custom(function = validate_graph_id))]
    pub business_account_id: Option<String>,
}

/// The id becomes a path segment of a Graph API URL.
pub fn validate_graph_id(id: &str) -> Result<(), ValidationError> {
    let is_allowed =
        |character: char| character.is_ascii_alphanumeric() || "_-".contains(character);
    if (1..=64).contains(&id.len()) && id.chars().all(is_allowed) {
        return Ok(());
    }
    Err(create_validation_error("graph_id", "expected 1 to 64 letters or digits"))
}
