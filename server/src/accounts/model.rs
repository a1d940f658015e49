use serde::{Deserialize, Deserializer, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::{Validate, ValidationError};

use crate::http::validation::{create_validation_error, trim_string};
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
    /// The account is closed; the user remains as the author of records.
    pub is_deleted: bool,
    pub push_enabled: bool,
}

/// The signed-in user and what the app needs to decide which screens to show.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    pub user: User,
    pub is_email_verified: bool,
    pub has_password: bool,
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
    #[validate(custom(function = validate_password))]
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

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct GoogleSignInRequest {
    #[validate(length(min = 1, max = 8192))]
    pub id_token: String,
    /// The emailed code, after a `link_code_required` error.
    pub code: Option<String>,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct ForgotPasswordRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[validate(email, length(max = 254))]
    pub email: String,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct ResetPasswordRequest {
    #[serde(deserialize_with = "deserialize_email")]
    pub email: String,
    pub code: String,
    #[validate(custom(function = validate_password))]
    pub password: String,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ChangePasswordRequest {
    /// Ignored for an account without a password.
    #[serde(default)]
    #[validate(length(max = 256))]
    pub current_password: String,
    #[validate(custom(function = validate_password))]
    pub password: String,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct UpdateProfileRequest {
    #[serde(deserialize_with = "trim_string")]
    #[validate(length(min = 1, max = 100))]
    pub name: String,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct VerifyEmailRequest {
    pub code: String,
}

fn validate_password(password: &str) -> Result<(), ValidationError> {
    if (8..=256).contains(&password.chars().count()) {
        return Ok(());
    }
    Err(create_validation_error("password", "expected 8 to 256 characters"))
}

pub fn normalize_email(email: &str) -> String {
    email.trim().to_lowercase()
}

pub fn deserialize_email<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(normalize_email(&String::deserialize(deserializer)?))
}
