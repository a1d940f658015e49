use serde::{Deserialize, Serialize};
use url::form_urlencoded::byte_serialize;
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
    /// The name of the file, location, contact or page.
    pub title: Option<String>,
    /// An address, a phone number or a price.
    pub subtitle: Option<String>,
    /// Null for a file that is still downloading or could not be downloaded.
    pub file: Option<StoredFile>,
    #[serde(default)]
    pub is_downloading: bool,
    /// The position of a location.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub coordinates: Option<Coordinates>,
    /// The email address of a contact.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub email: Option<String>,
}

impl Attachment {
    pub fn from_location(
        coordinates: Coordinates,
        name: Option<String>,
        address: Option<String>,
    ) -> Self {
        let Coordinates { latitude, longitude } = coordinates;
        Self {
            kind: AttachmentKind::Location,
            url: build_map_url(&format!("{latitude},{longitude}")),
            title: name,
            subtitle: address.or_else(|| Some(format!("{latitude:.5}, {longitude:.5}"))),
            coordinates: Some(coordinates),
            ..Self::default()
        }
    }
}

/// In decimal degrees.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Coordinates {
    pub latitude: f64,
    pub longitude: f64,
}

/// Returns a link that a phone opens in its map app. `query` is an address or a position.
pub fn build_map_url(query: &str) -> String {
    let query: String = byte_serialize(query.as_bytes()).collect();
    format!("https://www.google.com/maps/search/?api=1&query={query}")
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
