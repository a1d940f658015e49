//! The files that each platform accepts.

use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

use super::model::AttachmentKind::{self, Audio, Document, Image, Video};
use crate::channels::model::Platform;
use crate::error::ApiError;

pub const BYTES_PER_MEGABYTE: u64 = 1024 * 1024;

const IMAGE_TYPES: &[&str] = &["image/jpeg", "image/png"];
const MESSENGER_AUDIO_TYPES: &[&str] =
    &["audio/aac", "audio/mp4", "audio/x-m4a", "audio/wav", "audio/x-wav"];
const MESSENGER_VIDEO_TYPES: &[&str] =
    &["video/mp4", "video/quicktime", "video/webm", "video/ogg", "video/x-msvideo"];
const DOCUMENT_TYPES: &[&str] = &[
    "application/pdf",
    "text/plain",
    "application/msword",
    "application/vnd.ms-excel",
    "application/vnd.ms-powerpoint",
    "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    "application/vnd.openxmlformats-officedocument.presentationml.presentation",
];

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttachmentLimit {
    pub kind: AttachmentKind,
    pub mime_types: Vec<&'static str>,
    /// The names of the formats, for an error message.
    pub formats: &'static str,
    pub max_megabytes: u64,
}

pub fn list_limits(platform: Platform) -> Vec<AttachmentLimit> {
    let limits: [(_, &[&str], _, _); 4] = match platform {
        Platform::WhatsApp => [
            (Image, IMAGE_TYPES, "JPEG, PNG", 5),
            (Video, &["video/mp4", "video/3gpp"], "MP4, 3GP", 16),
            (
                Audio,
                &["audio/aac", "audio/amr", "audio/mpeg", "audio/mp4", "audio/ogg"],
                "AAC, AMR, MP3, M4A, Opus",
                16,
            ),
            (Document, DOCUMENT_TYPES, "PDF, TXT, Word, Excel, PowerPoint", 100),
        ],
        Platform::Messenger | Platform::Instagram => [
            (Image, IMAGE_TYPES, "JPEG, PNG", 8),
            (Video, MESSENGER_VIDEO_TYPES, "MP4, MOV, WebM, AVI", 25),
            (Audio, MESSENGER_AUDIO_TYPES, "AAC, M4A, WAV", 25),
            if platform == Platform::Instagram {
                (Document, &["application/pdf"], "PDF", 25)
            } else {
                (Document, DOCUMENT_TYPES, "PDF, TXT, Word, Excel, PowerPoint", 25)
            },
        ],
    };
    limits
        .map(|(kind, mime_types, formats, max_megabytes)| AttachmentLimit {
            kind,
            mime_types: mime_types.to_vec(),
            formats,
            max_megabytes,
        })
        .into()
}

pub fn create_type_error(limits: &[AttachmentLimit]) -> ApiError {
    let formats = limits.iter().map(|limit| limit.formats).collect::<Vec<_>>().join(", ");
    ApiError::new(
        StatusCode::UNSUPPORTED_MEDIA_TYPE,
        "file_type_unsupported",
        format!("expected one of {formats}"),
    )
    .with_detail("formats", formats)
}

pub fn create_size_error(max_megabytes: u64) -> ApiError {
    ApiError::new(
        StatusCode::PAYLOAD_TOO_LARGE,
        "file_too_large",
        format!("the file exceeds the limit of {max_megabytes} MB"),
    )
    .with_detail("limit", max_megabytes)
}
