//! Figures for a date range, the records behind them, and their CSV export. `docs/reports.md`
//! defines each figure.

mod appointments;
mod conversations;
mod deals;
mod export;
mod model;
mod records;
mod routes;
mod scope;
mod summary;
mod team;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::get_report)
        .service(routes::list_report_records)
        .service(routes::export_report);
}
