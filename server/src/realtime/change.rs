use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::workspaces::model::WorkspaceId;

/// A committed change. It holds ids only, so that it fits in a `NOTIFY` payload.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum Change {
    MessageCreated(Uuid),
    /// The message's status or content changed.
    MessageUpdated(Uuid),
    ConversationUpdated(Uuid),
    /// Conversations were deleted or moved to another department; clients run a catch-up sync.
    ConversationsRemoved,
    AppointmentUpdated(Uuid),
    NotificationCreated(Uuid),
    /// Data behind the operations with this OpenAPI tag changed.
    ResourceUpdated(String),
    /// A session, role, department, permission or the plan changed; sessions reload their member.
    AccessUpdated,
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct WorkspaceChange {
    pub workspace_id: WorkspaceId,
    pub change: Change,
}
