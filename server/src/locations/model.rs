use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::{Validate, ValidationError};

use super::map_link::{parse_coordinates, parse_web_url};
use crate::attachments::model::{Attachment, AttachmentKind, Coordinates, build_map_url};
use crate::http::validation::{create_validation_error, trim_string};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SavedLocation {
    pub id: Uuid,
    pub name: String,
    pub address: String,
    pub map_link: String,
    /// Read from `mapLink`. Without them, the location is sent as text on WhatsApp too.
    pub coordinates: Option<Coordinates>,
}

impl SavedLocation {
    pub fn new(id: Uuid, LocationRequest { name, address, map_link }: LocationRequest) -> Self {
        Self { id, name, address, coordinates: parse_coordinates(&map_link), map_link }
    }

    pub fn into_attachment(self) -> Attachment {
        let address = Some(self.address.clone()).filter(|address| !address.is_empty());
        let mut attachment = match self.coordinates {
            Some(coordinates) => Attachment::from_location(coordinates, Some(self.name), address),
            None => Attachment {
                kind: AttachmentKind::Location,
                url: build_map_url(&self.address),
                title: Some(self.name),
                subtitle: address,
                ..Attachment::default()
            },
        };
        if let Some(url) = parse_web_url(&self.map_link) {
            attachment.url = url.into();
        }
        attachment
    }
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct LocationRequest {
    #[serde(deserialize_with = "trim_string")]
    #[validate(length(min = 1, max = 100))]
    pub name: String,
    /// Required without `mapLink`.
    #[serde(default, deserialize_with = "trim_string")]
    #[validate(length(max = 300))]
    pub address: String,
    /// A link from a map app, or `latitude, longitude`.
    #[serde(default, deserialize_with = "trim_string")]
    #[validate(length(max = 900), custom(function = validate_map_link))]
    pub map_link: String,
}

fn validate_map_link(map_link: &str) -> Result<(), ValidationError> {
    if map_link.is_empty()
        || parse_web_url(map_link).is_some()
        || parse_coordinates(map_link).is_some()
    {
        return Ok(());
    }
    Err(create_validation_error("map_link", "expected an HTTP URL or `latitude, longitude`"))
}
