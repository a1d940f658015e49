use actix_multipart::Multipart;
use actix_web::web::{Data, Json, Path};
use actix_web::{HttpRequest, HttpResponse, get, post};
use futures_util::TryStreamExt;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;
use validator::Validate;

use super::files::{FileKey, FileVariant, NewFile, StoreFileError, find_file, store_file};
use super::limits::{AttachmentLimit, create_size_error, create_type_error, list_limits};
use super::model::{Attachment, AttachmentKind};
use super::serving::serve_file;
use super::signed_url::is_signature_valid;
use crate::accounts::access::{Member, require_access};
use crate::channels::model::Platform;
use crate::conversations::visibility::get_visible_conversation;
use crate::error::{ApiError, ApiResult};
use crate::http::pagination::Page;
use crate::http::validation::ValidQuery;
use crate::state::AppState;
use crate::uploads::UploadForm;

const MAX_FILE_NAME_LENGTH: usize = 200;

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct UploadQuery {
    /// The length of a recording.
    duration_ms: Option<u32>,
}

/// Lists the file types and sizes that a platform accepts.
#[utoipa::path(tag = "attachmentLimits", params(("platform" = Platform, Path)),
    responses((status = OK, body = Page<AttachmentLimit>)))]
#[get("/platforms/{platform}/attachment-limits")]
pub async fn list_attachment_limits(
    _member: Member,
    platform: Path<Platform>,
) -> Json<Page<AttachmentLimit>> {
    Json(list_limits(*platform).into())
}

/// Stores a file that the conversation's platform accepts. A message then sends it by `file.id`.
#[utoipa::path(tag = "files", params(UploadQuery), responses((status = CREATED, body = Attachment)),
    request_body(content = UploadForm, content_type = "multipart/form-data"))]
#[post("/conversations/{id}/attachments")]
pub async fn upload_attachment(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
    ValidQuery(query): ValidQuery<UploadQuery>,
    mut multipart: Multipart,
) -> ApiResult<HttpResponse> {
    member.require_active_plan()?;
    let conversation = get_visible_conversation(
        &mut *state.pool.acquire().await?,
        &member,
        *id,
        state.clock.now(),
    )
    .await?;
    let field = multipart
        .try_next()
        .await
        .ok()
        .flatten()
        .ok_or_else(|| ApiError::invalid_field("file", "required", "is required"))?;
    let mime_type =
        field.content_type().map(|mime| mime.essence_str().to_owned()).unwrap_or_default();
    let limits = list_limits(conversation.platform);
    let limit = limits
        .iter()
        .find(|limit| limit.mime_types.contains(&mime_type.as_str()))
        .ok_or_else(|| create_type_error(&limits))?;
    let file_name = field.content_disposition().and_then(|disposition| disposition.get_filename());
    let new_file = NewFile {
        key: FileKey {
            workspace_id: member.workspace_id,
            conversation_id: *id,
            id: Uuid::now_v7(),
        },
        kind: limit.kind,
        name: file_name.filter(|_| limit.kind == AttachmentKind::Document).map(|name| {
            name.chars()
                .filter(|character| !character.is_control())
                .take(MAX_FILE_NAME_LENGTH)
                .collect()
        }),
        mime_type,
        duration_ms: query.duration_ms,
        max_megabytes: limit.max_megabytes,
    };
    let attachment = store_file(&state, new_file, field).await.map_err(|error| match error {
        StoreFileError::TooLarge => create_size_error(limit.max_megabytes),
        StoreFileError::Interrupted => {
            ApiError::invalid_field("file", "invalid", error.to_string())
        }
        StoreFileError::Storage(error) => error.into(),
    })?;
    let is_readable = attachment.file.as_ref().is_some_and(|file| {
        file.size_bytes > 0 && (limit.kind != AttachmentKind::Image || file.width.is_some())
    });
    if !is_readable {
        return Err(create_type_error(&limits));
    }
    Ok(HttpResponse::Created().json(attachment))
}

/// Returns a file of a conversation that the caller may see. Accepts `Range`.
#[utoipa::path(tag = "files", responses(
    (status = OK, content_type = "*/*"),
    (status = PARTIAL_CONTENT, content_type = "*/*"),
    (status = RANGE_NOT_SATISFIABLE),
))]
#[get("/attachments/{id}")]
pub async fn download_attachment(
    state: Data<AppState>,
    member: Member,
    request: HttpRequest,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    serve_visible_file(&state, &member, &request, *id, FileVariant::Original).await
}

/// Returns an image's JPEG thumbnail or a voice note's WAV form. Accepts `Range`.
#[utoipa::path(tag = "files", responses(
    (status = OK, content_type = "*/*"),
    (status = PARTIAL_CONTENT, content_type = "*/*"),
    (status = RANGE_NOT_SATISFIABLE),
))]
#[get("/attachments/{id}/preview")]
pub async fn download_attachment_preview(
    state: Data<AppState>,
    member: Member,
    request: HttpRequest,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    serve_visible_file(&state, &member, &request, *id, FileVariant::Preview).await
}

/// Returns an outbound file to the platform that holds its signed URL.
#[utoipa::path(tag = "files", security(()), responses(
    (status = OK, content_type = "*/*"),
    (status = PARTIAL_CONTENT, content_type = "*/*"),
    (status = RANGE_NOT_SATISFIABLE),
))]
#[get("/signed-files/{id}/{expiry}/{signature}/{name}")]
pub async fn download_signed_file(
    state: Data<AppState>,
    request: HttpRequest,
    path: Path<(Uuid, i64, String, String)>,
) -> ApiResult<HttpResponse> {
    let (id, expires_at, signature, _) = path.into_inner();
    require_access(is_signature_valid(&state, id, expires_at, &signature), "a current signature")?;
    let (key, attachment) = get_file(&state, id).await?;
    serve_file(&state, &request, key, &attachment, FileVariant::Original).await
}

async fn serve_visible_file(
    state: &AppState,
    member: &Member,
    request: &HttpRequest,
    id: Uuid,
    variant: FileVariant,
) -> ApiResult<HttpResponse> {
    let (key, attachment) = get_file(state, id).await?;
    get_visible_conversation(
        &mut *state.pool.acquire().await?,
        member,
        key.conversation_id,
        state.clock.now(),
    )
    .await?;
    serve_file(state, request, key, &attachment, variant).await
}

async fn get_file(state: &AppState, id: Uuid) -> ApiResult<(FileKey, Attachment)> {
    find_file(&mut *state.pool.acquire().await?, id)
        .await?
        .ok_or_else(|| ApiError::not_found("file"))
}
