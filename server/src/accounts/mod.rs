//! Users, sessions and the extractors that authorize requests.

pub mod access;
mod deletion;
mod email_code;
mod google_sign_in;
pub mod google_token;
pub mod model;
mod password;
mod password_routes;
mod profile_routes;
pub mod queries;
mod routes;
mod session_token;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::register_user)
        .service(routes::sign_in)
        .service(routes::sign_out)
        .service(routes::sign_in_with_google)
        .service(routes::get_account)
        .service(password_routes::request_password_reset)
        .service(password_routes::reset_password)
        .service(password_routes::change_password)
        .service(profile_routes::update_profile)
        .service(profile_routes::send_verification_code)
        .service(profile_routes::verify_email)
        .service(profile_routes::delete_account);
}
