//! The rules common to the lists that every member edits: quick replies, locations and stickers.

use super::queries::lock_workspace;
use crate::accounts::access::Member;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::transaction::Transaction;

/// Locks the workspace. After the commit, the apps refresh the queries with the OpenAPI `tag`.
pub async fn begin_list_edit<'a>(
    state: &'a AppState,
    member: &Member,
    tag: &'static str,
) -> ApiResult<Transaction<'a>> {
    member.require_active_plan()?;
    let mut transaction = Transaction::begin(state).await?;
    lock_workspace(&mut transaction, member.workspace_id).await?;
    transaction.publish_resource_change(member.workspace_id, tag);
    Ok(transaction)
}

/// Fails with `error_code` if a list of `item_count` items cannot take another.
pub fn check_list_capacity(
    item_count: usize,
    limit: usize,
    error_code: &'static str,
) -> ApiResult<()> {
    if item_count < limit {
        return Ok(());
    }
    Err(ApiError::conflict(error_code, format!("the limit of {limit} items is reached"))
        .with_detail("limit", limit))
}
