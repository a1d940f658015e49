//! Extractors that state in a handler's signature who may call it.

use std::ops::Deref;

use actix_web::dev::Payload;
use actix_web::http::StatusCode;
use actix_web::http::header::AUTHORIZATION;
use actix_web::web::Data;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use uuid::Uuid;

use super::model::{Account, Permissions, Role};
use super::queries::find_session_account;
use super::session_token::decode_session_token;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::workspaces::model::{Workspace, WorkspaceId};

/// A signed-in user, who may have no workspace yet.
pub struct AuthenticatedUser {
    pub session_id: Uuid,
    pub account: Account,
}

/// A signed-in, active user of a workspace, on any plan.
pub struct Member {
    pub session_id: Uuid,
    pub user_id: Uuid,
    pub role: Role,
    pub permissions: Permissions,
    /// From the `visible_departments` view. Queries filter conversations by it.
    pub visible_department_ids: Vec<Uuid>,
    pub workspace_id: WorkspaceId,
    pub workspace: Workspace,
}

/// The member who owns the workspace.
pub struct Owner(Member);

impl Member {
    pub fn can_view_department(&self, department_id: Uuid) -> bool {
        self.visible_department_ids.contains(&department_id)
    }

    pub fn require_active_plan(&self) -> ApiResult<()> {
        self.workspace.plan_status.require_active()
    }

    pub fn require_manager_role(&self) -> ApiResult<()> {
        require_access(self.role != Role::Agent, "the manager or owner role")
    }
}

/// Fails with a 403 that names `requirement` unless `is_allowed`.
pub fn require_access(is_allowed: bool, requirement: &str) -> ApiResult<()> {
    if is_allowed { Ok(()) } else { Err(ApiError::forbidden(requirement)) }
}

pub async fn load_user(state: &AppState, session_id: Uuid) -> ApiResult<AuthenticatedUser> {
    let mut connection = state.pool.acquire().await?;
    let account = find_session_account(&mut connection, session_id, state.clock.now()).await?;
    Ok(AuthenticatedUser { session_id, account: account.ok_or_else(ApiError::unauthorized)? })
}

pub async fn load_member(state: &AppState, session_id: Uuid) -> ApiResult<Member> {
    load_user(state, session_id).await?.try_into()
}

impl TryFrom<AuthenticatedUser> for Member {
    type Error = ApiError;

    fn try_from(AuthenticatedUser { session_id, account }: AuthenticatedUser) -> ApiResult<Self> {
        let workspace = account.workspace.ok_or_else(|| {
            ApiError::new(StatusCode::FORBIDDEN, "workspace_required", "the user has no workspace")
        })?;
        Ok(Self {
            session_id,
            user_id: account.user.id,
            role: account.user.role,
            permissions: account.permissions,
            visible_department_ids: account.user.visible_department_ids,
            workspace_id: workspace.id,
            workspace,
        })
    }
}

impl Deref for Owner {
    type Target = Member;

    fn deref(&self) -> &Member {
        &self.0
    }
}

impl FromRequest for AuthenticatedUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let state = request.app_data::<Data<AppState>>().expect("the app has an AppState").clone();
        let session_id = get_bearer_token(request)
            .and_then(|token| decode_session_token(&state.config.secret_key, token));
        Box::pin(
            async move { load_user(&state, session_id.ok_or_else(ApiError::unauthorized)?).await },
        )
    }
}

impl FromRequest for Member {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let user = AuthenticatedUser::extract(request);
        Box::pin(async move { user.await?.try_into() })
    }
}

impl FromRequest for Owner {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let member = Member::extract(request);
        Box::pin(async move {
            let member = member.await?;
            require_access(member.role == Role::Owner, "the owner role")?;
            Ok(Self(member))
        })
    }
}

fn get_bearer_token(request: &HttpRequest) -> Option<&str> {
    request.headers().get(AUTHORIZATION)?.to_str().ok()?.strip_prefix("Bearer ")
}
