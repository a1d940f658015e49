//! CSV files that the importer can read back.

use actix_web::http::header::ContentDisposition;
use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use futures_util::TryStreamExt;

use super::table::FORMULA_PREFIXES;
use crate::accounts::access::Member;
use crate::catalog::model::CatalogItemKind;
use crate::catalog::queries::list_catalog_items;
use crate::error::ApiResult;
use crate::state::AppState;

/// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK: &str = "\u{FEFF}";

/// Returns all customers as a CSV file.
#[utoipa::path(tag = "files", responses((status = OK, content_type = "text/csv")))]
#[get("/exports/customers.csv")]
pub async fn export_customers(state: Data<AppState>, member: Member) -> ApiResult<HttpResponse> {
    member.require_manager_role()?;
    let mut customers = sqlx::query!(
        r#"SELECT name, phone, email, language, tags, lead_score::text AS "lead_score!",
                  to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD') AS "creation_date!"
           FROM customers WHERE workspace_id = $1 ORDER BY sort_name, id"#,
        member.workspace_id.as_uuid(),
    )
    .fetch(&state.pool);
    let mut file =
        CsvFile::new(["Name", "Phone", "Email", "Language", "Tags", "Lead score", "Added"])?;
    while let Some(customer) = customers.try_next().await? {
        file.write_row([
            customer.name,
            customer.phone.unwrap_or_default(),
            customer.email.unwrap_or_default(),
            customer.language.unwrap_or_default(),
            customer.tags.join(", "),
            customer.lead_score,
            customer.creation_date,
        ])?;
    }
    Ok(file.into_response("customers.csv")?)
}

/// Returns the catalog as a CSV file, in the workspace's default language.
#[utoipa::path(tag = "files", responses((status = OK, content_type = "text/csv")))]
#[get("/exports/catalog.csv")]
pub async fn export_catalog(state: Data<AppState>, member: Member) -> ApiResult<HttpResponse> {
    member.require_manager_role()?;
    let language = &member.workspace.default_lang;
    let items = list_catalog_items(&mut *state.pool.acquire().await?, member.workspace_id).await?;
    let rows = items.into_iter().map(|item| {
        [
            item.name.get_text(language, language).to_owned(),
            if item.is_from_price {
                format!("from {}", item.price)
            } else {
                item.price.to_string()
            },
            item.duration_min.map(|minutes| minutes.to_string()).unwrap_or_default(),
            item.description.get_text(language, language).to_owned(),
            if item.kind == CatalogItemKind::Package { "package" } else { "service" }.to_owned(),
            item.deposit.map(|deposit| deposit.to_string()).unwrap_or_default(),
            item.other_names.join(", "),
            if item.active { "yes" } else { "no" }.to_owned(),
        ]
    });
    let header = [
        "Name",
        "Price",
        "Duration (min)",
        "Description",
        "Kind",
        "Deposit",
        "Other names",
        "Active",
    ];
    Ok(build_csv_response("catalog.csv", header, rows)?)
}

pub fn build_csv_response<const COLUMN_COUNT: usize>(
    file_name: &str,
    header: [&str; COLUMN_COUNT],
    rows: impl Iterator<Item = [String; COLUMN_COUNT]>,
) -> anyhow::Result<HttpResponse> {
    let mut file = CsvFile::new(header)?;
    for row in rows {
        file.write_row(row)?;
    }
    file.into_response(file_name)
}

struct CsvFile<const COLUMN_COUNT: usize>(csv::Writer<Vec<u8>>);

impl<const COLUMN_COUNT: usize> CsvFile<COLUMN_COUNT> {
    fn new(header: [&str; COLUMN_COUNT]) -> anyhow::Result<Self> {
        let mut writer = csv::WriterBuilder::new()
            .quote_style(csv::QuoteStyle::NonNumeric)
            .from_writer(Vec::from(BYTE_ORDER_MARK));
        writer.write_record(header)?;
        Ok(Self(writer))
    }

    fn write_row(&mut self, row: [String; COLUMN_COUNT]) -> anyhow::Result<()> {
        Ok(self.0.write_record(row.map(escape_formula))?)
    }

    fn into_response(self, file_name: &str) -> anyhow::Result<HttpResponse> {
        Ok(HttpResponse::Ok()
            .content_type("text/csv; charset=utf-8")
            .insert_header(ContentDisposition::attachment(file_name))
            .body(self.0.into_inner()?))
    }
}

fn escape_formula(cell: String) -> String {
    if cell.starts_with(FORMULA_PREFIXES) { format!("'{cell}") } else { cell }
}
