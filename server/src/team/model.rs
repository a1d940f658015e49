use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::{Validate, ValidationError};

use crate::accounts::model::{Permissions, Role, deserialize_email};
use crate::clock::Timestamp;
use crate::http::validation::{create_validation_error, trim_optional_string};
use crate::workspaces::model::WorkspaceId;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Department {
    pub id: Uuid,
    pub workspace_id: WorkspaceId,
    pub name: String,
    /// Receives the conversations that have no other department.
    pub is_default: bool,
    pub permissions: Permissions,
}

/// An omitted field keeps its value. Creating a department requires `name`.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct DepartmentRequest {
    #[serde(default, deserialize_with = "trim_optional_string")]
    #[validate(length(min = 1, max = 60))]
    pub name: Option<String>,
    #[serde(default)]
    pub permissions: PermissionChanges,
    #[validate(length(max = 100))]
    pub member_ids: Option<Vec<Uuid>>,
    /// The channels whose new conversations start in this department.
    #[validate(length(max = 100))]
    pub channel_ids: Option<Vec<Uuid>>,
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PermissionChanges {
    pub view_all_conversations: Option<bool>,
    pub edit_catalog: Option<bool>,
    pub view_reports: Option<bool>,
    pub edit_pipeline: Option<bool>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invite {
    pub id: Uuid,
    pub email: String,
    pub role: Role,
    pub department_ids: Vec<Uuid>,
    pub code: String,
    pub expires_at: Timestamp,
    /// An expired invite reserves no seat.
    pub is_expired: bool,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateInviteRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[validate(email, length(max = 254))]
    pub email: String,
    /// Defaults to `agent`.
    #[validate(custom(function = validate_assignable_role))]
    pub role: Option<Role>,
    /// Defaults to the default department.
    #[serde(default)]
    #[validate(length(max = 100))]
    pub department_ids: Vec<Uuid>,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct AcceptInviteRequest {
    #[validate(length(min = 1, max = 32, code = "invite_code"))]
    pub code: String,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdateMemberRequest {
    #[validate(custom(function = validate_assignable_role))]
    pub role: Option<Role>,
    #[validate(length(max = 100))]
    pub department_ids: Option<Vec<Uuid>>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct DeactivateMemberRequest {
    /// Takes the open deals and future appointments. Defaults to the owner.
    pub successor_id: Option<Uuid>,
    /// Leaves the appointments that overlap the successor's with the member, instead of failing.
    #[serde(default)]
    pub skip_overlaps: bool,
}

/// What a deactivation would hand over.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberWorkload {
    pub conversation_count: i64,
    pub open_deal_count: i64,
    pub future_appointment_count: i64,
}

fn validate_assignable_role(role: &Role) -> Result<(), ValidationError> {
    match role {
        Role::Owner => Err(create_validation_error("invalid", "expected `manager` or `agent`")),
        Role::Manager | Role::Agent => Ok(()),
    }
}
