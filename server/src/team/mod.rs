//! The members, invites and departments of a workspace.

pub mod deactivation;
mod department_routes;
mod departments;
mod invite_routes;
mod invites;
pub mod model;
pub mod queries;
mod routes;
pub mod seats;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::accounts::access::{Owner, require_access};
use crate::error::ApiResult;
use crate::state::AppState;
use crate::transaction::Transaction;
use crate::workspaces::queries::lock_workspace;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_members)
        .service(routes::update_member)
        .service(routes::get_member_workload)
        .service(routes::deactivate_member)
        .service(routes::reactivate_member)
        .service(routes::remove_member)
        .service(routes::transfer_ownership)
        .service(invite_routes::list_invites)
        .service(invite_routes::create_invite)
        .service(invite_routes::accept_invite)
        .service(invite_routes::resend_invite)
        .service(invite_routes::revoke_invite)
        .service(department_routes::list_departments)
        .service(department_routes::create_department)
        .service(department_routes::update_department)
        .service(department_routes::delete_department);
}

/// Locks the workspace, so that seats and ownership cannot change concurrently.
async fn begin_team_change<'a>(state: &'a AppState, owner: &Owner) -> ApiResult<Transaction<'a>> {
    let mut transaction = Transaction::begin(state).await?;
    lock_workspace(&mut transaction, owner.workspace_id).await?;
    let owner_id = queries::get_owner_id(&mut transaction, owner.workspace_id).await?;
    require_access(owner_id == owner.user_id, "the owner role")?;
    transaction.publish_resource_change(owner.workspace_id, "team");
    Ok(transaction)
}
