//! CSV import and export of customers and the catalog.

mod catalog_rows;
pub mod cells;
mod columns;
mod customer_rows;
pub mod export;
mod job;
pub mod model;
mod plan;
mod routes;
pub mod table;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::upload_import_file)
        .service(routes::create_import)
        .service(routes::preview_import)
        .service(routes::start_import)
        .service(routes::get_import)
        .service(export::export_customers)
        .service(export::export_catalog);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<job::RunImport>();
    registry.schedule_task("0 40 * * * *", job::delete_old_imports);
}
