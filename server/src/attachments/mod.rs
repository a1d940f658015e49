//! The files, locations, contacts and links that messages carry.

mod audio;
pub mod avatar;
pub mod download_job;
pub mod files;
mod limits;
pub mod model;
mod preview;
mod routes;
mod serving;
pub mod signed_url;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_attachment_limits)
        .service(routes::upload_attachment)
        .service(routes::download_attachment)
        .service(routes::download_attachment_preview)
        .service(routes::download_signed_file);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<download_job::DownloadMedia>();
    registry.schedule_task("0 25 * * * *", files::delete_unused_files);
}
