use super::model::User;
use super::queries;
use crate::error::{ApiError, ApiResult};
use crate::team::deactivation::deactivate_user;
use crate::team::queries::get_owner_id;
use crate::transaction::Transaction;
use crate::workspaces::queries::lock_workspace;

const ANONYMOUS_NAME: &str = "Former member";

/// A member's row remains, without personal data, as the author of the business's records.
pub async fn delete_user_account(transaction: &mut Transaction<'_>, user: &User) -> ApiResult<()> {
    let Some(workspace_id) = user.workspace_id else {
        sqlx::query!("DELETE FROM users WHERE id = $1 AND workspace_id IS NULL", user.id)
            .execute(&mut **transaction)
            .await?;
        return Ok(());
    };
    lock_workspace(transaction, workspace_id).await?;
    let owner_id = get_owner_id(transaction, workspace_id).await?;
    if owner_id == user.id {
        return Err(ApiError::conflict(
            "ownership_transfer_required",
            "the owner must transfer ownership or delete the workspace",
        ));
    }
    deactivate_user(transaction, workspace_id, user.id, owner_id).await?;
    queries::erase_credentials(transaction, user.id).await?;
    Ok(queries::set_name(transaction, user.id, ANONYMOUS_NAME).await?)
}
