use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::{Validate, ValidationError};

use crate::http::validation::create_validation_error;
use crate::labels::validate_labels;
use crate::localization::LocalizedText;
use crate::money::validate_amount;
use crate::workspaces::model::WorkspaceId;

pub const MAX_CATALOG_ITEM_COUNT: i64 = 2000;
pub const MAX_NAME_LENGTH: usize = 120;
const MAX_OTHER_NAME_COUNT: usize = 30;
pub const MAX_DESCRIPTION_LENGTH: usize = 1000;

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "catalog_item_kind", rename_all = "lowercase")]
pub enum CatalogItemKind {
    #[default]
    Service,
    Package,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CatalogItem {
    pub id: Uuid,
    pub workspace_id: WorkspaceId,
    pub kind: CatalogItemKind,
    pub name: LocalizedText,
    pub description: LocalizedText,
    /// What customers also call the item, in any language.
    pub other_names: Vec<String>,
    pub price: Decimal,
    /// `price` is a minimum.
    pub is_from_price: bool,
    /// The part of `price` that is paid in advance.
    pub deposit: Option<Decimal>,
    pub duration_min: Option<i32>,
    /// The services in a package.
    #[schema(value_type = Vec<PackageContent>)]
    pub contents: Json<Vec<PackageContent>>,
    pub active: bool,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct PackageContent {
    pub item_id: Uuid,
    #[validate(range(min = 1, max = 999))]
    pub qty: i32,
}

#[derive(Default, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateCatalogItemRequest {
    #[serde(default)]
    pub kind: CatalogItemKind,
    #[validate(custom(function = validate_name))]
    pub name: LocalizedText,
    #[serde(default)]
    #[validate(custom(function = validate_description))]
    pub description: LocalizedText,
    #[validate(custom(function = validate_amount))]
    pub price: Decimal,
    #[validate(range(min = 5, max = 480))]
    pub duration_min: Option<i32>,
    #[serde(default)]
    #[validate(custom(function = validate_other_names))]
    pub other_names: Vec<String>,
    #[serde(default)]
    pub is_from_price: bool,
    #[validate(custom(function = validate_amount))]
    pub deposit: Option<Decimal>,
    #[serde(default)]
    #[validate(nested)]
    pub contents: Vec<PackageContent>,
    /// True by default.
    pub active: Option<bool>,
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdateCatalogItemRequest {
    pub kind: Option<CatalogItemKind>,
    #[validate(custom(function = validate_name))]
    pub name: Option<LocalizedText>,
    #[validate(custom(function = validate_description))]
    pub description: Option<LocalizedText>,
    #[validate(custom(function = validate_amount))]
    pub price: Option<Decimal>,
    /// Null removes the duration.
    #[serde(default, with = "double_option")]
    #[validate(range(min = 5, max = 480))]
    pub duration_min: Option<Option<i32>>,
    #[validate(custom(function = validate_other_names))]
    pub other_names: Option<Vec<String>>,
    pub is_from_price: Option<bool>,
    /// Null removes the deposit.
    #[serde(default, with = "double_option")]
    #[validate(custom(function = validate_amount))]
    pub deposit: Option<Option<Decimal>>,
    #[validate(nested)]
    pub contents: Option<Vec<PackageContent>>,
    pub active: Option<bool>,
}

fn validate_name(name: &LocalizedText) -> Result<(), ValidationError> {
    if name.is_empty() {
        return Err(create_validation_error(
            "required",
            "expected a name in at least one language",
        ));
    }
    name.validate_translations(MAX_NAME_LENGTH)
}

pub fn validate_other_names(names: &[String]) -> Result<(), ValidationError> {
    validate_labels(names, MAX_OTHER_NAME_COUNT, MAX_NAME_LENGTH)
}

fn validate_description(description: &LocalizedText) -> Result<(), ValidationError> {
    description.validate_translations(MAX_DESCRIPTION_LENGTH)
}
