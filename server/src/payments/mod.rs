//! Payment links, which show the business's own payment methods.

mod callback;
pub mod links;
pub mod methods;
pub mod model;
mod page;
mod qr_payloads;
pub mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_payment_links)
        .service(routes::get_payment_link)
        .service(routes::get_payment_codes)
        .service(routes::create_payment_link)
        .service(routes::update_payment_link)
        .service(routes::send_payment_link)
        .service(methods::get_payment_methods)
        .service(methods::replace_payment_methods)
        .service(callback::create_callback_secret)
        .service(callback::receive_payment_callback)
        .service(page::get_payment_page);
}
