use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum ImportKind {
    Customers,
    Catalog,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportField {
    Name,
    LastName,
    Phone,
    Email,
    Language,
    Tags,
    Note,
    Price,
    Duration,
    Description,
    Kind,
    Deposit,
    OtherNames,
    Active,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum DecimalSeparator {
    Point,
    Comma,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum ImportStatus {
    Uploaded,
    Running,
    Completed,
    /// Nothing was stored.
    Failed,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportState {
    pub id: Uuid,
    pub status: ImportStatus,
    pub progress_pct: i32,
    pub created_count: i32,
    pub matched_count: i32,
    pub error_count: i32,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct CreateImportRequest {
    /// Rows pasted from a spreadsheet.
    pub text: String,
}

#[derive(Clone, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ImportOptions {
    pub kind: ImportKind,
    /// The columns to import. By default those whose header is recognized.
    pub mappings: Option<Vec<ColumnMapping>>,
    /// By default, true if a header is recognized.
    pub has_header: Option<bool>,
    /// Needed only for an amount such as `1.234`.
    pub decimal_separator: Option<DecimalSeparator>,
}

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ColumnMapping {
    pub column_index: usize,
    pub field: ImportField,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportPreview {
    pub has_header: bool,
    pub columns: Vec<ImportColumn>,
    pub mappings: Vec<ColumnMapping>,
    /// The fields that a column can be mapped to.
    pub fields: Vec<ImportField>,
    /// Required fields that no column is mapped to.
    pub missing_fields: Vec<ImportField>,
    pub created_count: usize,
    /// Rows that match a stored record or an earlier row, which they update.
    pub matched_count: usize,
    pub error_count: usize,
    /// The first 200.
    pub errors: Vec<RowError>,
    /// The first 3 valid rows, as they were understood.
    pub samples: Vec<SampleRow>,
}

#[derive(Serialize, ToSchema)]
pub struct ImportColumn {
    pub header: String,
    pub example: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SampleRow {
    pub name: String,
    pub details: Vec<String>,
    pub price: Option<Decimal>,
    pub is_from_price: bool,
    pub duration_min: Option<i32>,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RowError {
    pub line_number: u64,
    /// Null if the error concerns the whole row.
    pub field: Option<ImportField>,
    /// A code that the app translates.
    pub rule: &'static str,
    pub value: String,
}
