use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum AttachmentKind {
    Image,
    Video,
    /// A voice note or an audio file.
    Audio,
    #[default]
    Document,
    Sticker,
    Location,
    Contact,
    /// A shared post, reel, product or web page.
    Link,
}

#[derive(Clone, Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Attachment {
    #[serde(rename = "type")]
    pub kind: AttachmentKind,
    /// With `file`, an API path that needs the bearer token; otherwise an external URL or empty.
    pub url: String,
    /// The name of the file, place, contact or page.
    pub title: Option<String>,
    /// An address, a phone number or a price.
    pub subtitle: Option<String>,
    /// Null for a file that is still downloading or could not be downloaded.
    pub file: Option<StoredFile>,
    #[serde(default)]
    pub is_downloading: bool,
}

#[derive(Clone, Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoredFile {
    pub id: Uuid,
    pub mime_type: String,
    pub size_bytes: u64,
    pub width: Option<u32>,
    pub height: Option<u32>,
    pub duration_ms: Option<u32>,
    /// Amplitudes from 0 to 100 at equal intervals; empty if the audio was not decoded.
    pub waveform: Vec<u32>,
    /// The API path of an image's JPEG thumbnail or of a voice note's WAV form.
    pub preview_url: Option<String>,
}
