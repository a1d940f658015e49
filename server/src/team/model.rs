use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::accounts::model::Permissions;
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
