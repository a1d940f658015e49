//! Streams a stored file, with range support and never as active content.

use actix_web::body::SizedStream;
use actix_web::http::header::{self, Header, Range};
use actix_web::{HttpRequest, HttpResponse};
use object_store::{GetOptions, ObjectStoreExt};

use super::files::{FileKey, FileVariant};
use super::limits::list_limits;
use super::model::{Attachment, AttachmentKind};
use crate::channels::model::Platform;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub async fn serve_file(
    state: &AppState,
    request: &HttpRequest,
    key: FileKey,
    attachment: &Attachment,
    variant: FileVariant,
) -> ApiResult<HttpResponse> {
    let path = key.to_object_path(variant);
    let size = state.storage.head(&path).await.map_err(map_storage_error)?.size;
    let (mut response, range) = match Range::parse(request) {
        Ok(Range::Bytes(ranges)) if ranges.len() == 1 => {
            let Some((first, last)) = ranges[0].to_satisfiable_range(size) else {
                return Ok(HttpResponse::RangeNotSatisfiable()
                    .insert_header((header::CONTENT_RANGE, format!("bytes */{size}")))
                    .finish());
            };
            let mut response = HttpResponse::PartialContent();
            response.insert_header((header::CONTENT_RANGE, format!("bytes {first}-{last}/{size}")));
            (response, Some(first..last + 1))
        }
        _ => (HttpResponse::Ok(), None),
    };
    let object = state
        .storage
        .get_opts(&path, GetOptions::new().with_range(range))
        .await
        .map_err(map_storage_error)?;
    Ok(response
        .content_type(select_content_type(attachment, variant))
        .insert_header((header::ACCEPT_RANGES, "bytes"))
        .insert_header((header::CACHE_CONTROL, "private, max-age=900"))
        .insert_header((header::CONTENT_DISPOSITION, "attachment"))
        .insert_header((header::CONTENT_SECURITY_POLICY, "sandbox; default-src 'none'"))
        .insert_header((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
        .body(SizedStream::new(object.range.end - object.range.start, object.into_stream())))
}

/// The sender declares the type, so only types that a browser does not execute are repeated.
fn select_content_type(attachment: &Attachment, variant: FileVariant) -> &'static str {
    match (variant, attachment.kind) {
        (FileVariant::Preview, AttachmentKind::Audio) => "audio/wav",
        (FileVariant::Preview, _) => "image/jpeg",
        (FileVariant::Original, _) => [Platform::WhatsApp, Platform::Messenger]
            .into_iter()
            .flat_map(list_limits)
            .flat_map(|limit| limit.mime_types)
            .chain(["image/webp", "image/gif"])
            .find(|mime_type| {
                attachment.file.as_ref().is_some_and(|file| file.mime_type == *mime_type)
            })
            .unwrap_or("application/octet-stream"),
    }
}

fn map_storage_error(error: object_store::Error) -> ApiError {
    match error {
        object_store::Error::NotFound { .. } => ApiError::not_found("file"),
        error => anyhow::Error::from(error).into(),
    }
}
