use serde::{Deserialize, Deserializer, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::http::validation::trim_string;
use crate::workspaces::model::{Workspace, WorkspaceId};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "user_role", rename_all = "lowercase")]
pub enum Role {
    Owner,
    Manager,
    Agent,
}

#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Permissions {
    pub view_all_conversations: bool,
    pub edit_catalog: bool,
    pub view_reports: bool,
    pub edit_pipeline: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub workspace_id: Option<WorkspaceId>,
    pub name: String,
    pub email: String,
    pub role: Role,
    pub department_ids: Vec<Uuid>,
    /// The departments whose conversations the user may see and be assigned.
    pub visible_department_ids: Vec<Uuid>,
    pub active: bool,
    pub push_enabled: bool,
}

/// The signed-in user and what the app needs to decide which screens to show.
#[derive(Serialize, ToSchema)]
pub struct Account {
    pub user: User,
    pub workspace: Option<Workspace>,
    pub permissions: Permissions,
}

#[derive(Serialize, ToSchema)]
pub struct AuthResponse {
    pub token: String,
    #[serde(flatten)]
    pub account: Account,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct RegisterRequest {
    #[serde(deserialize_with = "trim_string")]
    #[validate(length(min = 1, max = 100))]
    pub name: String,
    #[serde(deserialize_with = "deserialize_email")]
    #[validate(email, length(max = 254))]
    pub email: String,
    #[validate(length(min = 8, max = 256, code = "password"))]
    pub password: String,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct SignInRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[validate(length(min = 1, max = 254))]
    pub email: String,
    #[validate(length(min = 1, max = 256))]
    pub password: String,
}

pub fn normalize_email(email: &str) -> String {
    email.trim().to_lowercase()
}

pub fn deserialize_email<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(normalize_email(&String::deserialize(deserializer)?))
}
