use actix_web::web::Data;
use actix_web::{HttpResponse, post};

use super::model::{CreateWorkspaceRequest, Workspace};
use super::queries;
use crate::accounts::access::AuthenticatedUser;
use crate::assistant::settings::insert_default_ai_settings;
use crate::availability::working_hours::{SetWorkingHoursRequest, save_working_hours};
use crate::deals::defaults::insert_default_pipeline;
use crate::error::{ApiError, ApiResult};
use crate::http::validation::ValidJson;
use crate::state::AppState;
use crate::team::queries::insert_default_department;
use crate::transaction::Transaction;

/// Creates a workspace that the caller owns. The same token then acts in that workspace.
#[utoipa::path(tag = "account", request_body = CreateWorkspaceRequest,
    responses((status = CREATED, body = Workspace)))]
#[post("/workspaces")]
pub async fn create_workspace(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidJson(body): ValidJson<CreateWorkspaceRequest>,
) -> ApiResult<HttpResponse> {
    let user_id = user.account.user.id;
    let mut transaction = Transaction::begin(&state).await?;
    let now = transaction.now;
    let workspace_id = queries::insert_workspace(&mut transaction, &body, now).await?;
    if !queries::assign_first_owner(&mut transaction, workspace_id, user_id).await? {
        return Err(ApiError::conflict("workspace_exists", "the user already has a workspace"));
    }
    insert_default_department(&mut transaction, workspace_id, user_id).await?;
    insert_default_pipeline(&mut transaction, workspace_id).await?;
    insert_default_ai_settings(&mut transaction, workspace_id).await?;
    let hours = SetWorkingHoursRequest { user_id: None, intervals: body.working_hours };
    save_working_hours(&mut transaction, workspace_id, hours).await?;
    let workspace = queries::get_workspace(&mut transaction, workspace_id, now).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(workspace))
}
