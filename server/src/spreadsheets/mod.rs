//! CSV import and export of customers and the catalog.

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;

pub fn configure_routes(_config: &mut ServiceConfig) {}

pub fn register_jobs(_registry: &mut JobRegistry) {}
