//! The workspace's own stickers, made from uploaded pictures.

mod encoding;
pub mod files;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_stickers)
        .service(routes::create_sticker)
        .service(routes::download_sticker)
        .service(routes::delete_sticker);
}
