//! The saved locations that the team sends to customers, such as the business's own address.

mod map_link;
pub mod model;
pub mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_locations)
        .service(routes::create_location)
        .service(routes::replace_location)
        .service(routes::delete_location);
}
