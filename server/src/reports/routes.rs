use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get};

use super::export::{ExportQuery, build_csv_header, build_csv_rows};
use super::model::Report;
use super::records::{RecordFilter, RecordQuery, ReportRecord};
use super::scope::{ReportQuery, ReportScope, begin_report_transaction};
use super::summary::build_report;
use crate::accounts::access::Member;
use crate::error::ApiResult;
use crate::http::pagination::{Page, PageQuery};
use crate::http::validation::ValidQuery;
use crate::spreadsheets::export::build_csv_response;
use crate::state::AppState;

/// Returns every figure of a date range, with the totals of the period before it.
#[utoipa::path(tag = "reports", params(ReportQuery), responses((status = OK, body = Report)))]
#[get("/reports")]
pub async fn get_report(
    state: Data<AppState>,
    member: Member,
    ValidQuery(query): ValidQuery<ReportQuery>,
) -> ApiResult<Json<Report>> {
    let scope = ReportScope::from_query(&state.pool, &member, &query).await?;
    Ok(Json(build_report(&state.pool, &scope).await?))
}

/// Lists the deals, conversations or appointments that a figure counts, newest first.
#[utoipa::path(tag = "reports", params(ReportQuery, RecordFilter, PageQuery),
    responses((status = OK, body = Page<ReportRecord>)))]
#[get("/reports/records")]
pub async fn list_report_records(
    state: Data<AppState>,
    member: Member,
    ValidQuery(query): ValidQuery<ReportQuery>,
    ValidQuery(filter): ValidQuery<RecordFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<ReportRecord>>> {
    let record_query = RecordQuery {
        scope: &ReportScope::from_query(&state.pool, &member, &query).await?,
        filter: &filter,
        visible_department_ids: &member.visible_department_ids,
        cursor: page.decode_cursor()?,
        row_limit: page.row_limit(),
    };
    let mut transaction = begin_report_transaction(&state.pool).await?;
    let records = record_query.list_records(&mut transaction).await?;
    transaction.commit().await?;
    Ok(Json(page.build_page(records, |record| (record.time, record.id))))
}

/// Returns the figures of `GET /reports` as a CSV file.
#[utoipa::path(tag = "files", params(ReportQuery, ExportQuery),
    responses((status = OK, content_type = "text/csv")))]
#[get("/exports/report.csv")]
pub async fn export_report(
    state: Data<AppState>,
    member: Member,
    ValidQuery(query): ValidQuery<ReportQuery>,
    ValidQuery(export_query): ValidQuery<ExportQuery>,
) -> ApiResult<HttpResponse> {
    let scope = ReportScope::from_query(&state.pool, &member, &query).await?;
    let report = build_report(&state.pool, &scope).await?;
    let language = export_query.language.as_ref().unwrap_or(&member.workspace.default_lang);
    let header = build_csv_header(language);
    let rows = build_csv_rows(&report, &member.workspace.currency, language)?;
    let file_name = format!("report-{}-{}.csv", scope.from, scope.to);
    Ok(build_csv_response(&file_name, header.each_ref().map(String::as_str), rows.into_iter())?)
}
