//! Composes the domains into the running server.

use std::net::TcpListener;

use actix_web::dev::Server;
use actix_web::web::{self, Data, PathConfig};
use actix_web::{App, HttpResponse, HttpServer};
use anyhow::Context;
use tokio_util::sync::CancellationToken;
use tracing_actix_web::TracingLogger;
use utoipa::openapi::OpenApi;
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiError;
use crate::http::openapi::complete_openapi;
use crate::http::request_span::RequestSpan;
use crate::jobs::JobRegistry;
use crate::jobs::schedule::start_scheduler;
use crate::jobs::worker::run_worker;
use crate::realtime::relay::start_relay;
use crate::state::AppState;

/// How long a shutdown waits for open connections. WebSockets never close by themselves.
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 3;

fn configure_routes(config: &mut ServiceConfig) {
    crate::accounts::configure_routes(config);
    crate::appointments::configure_routes(config);
    crate::assistant::configure_routes(config);
    crate::availability::configure_routes(config);
    crate::billing::configure_routes(config);
    crate::attachments::configure_routes(config);
    crate::catalog::configure_routes(config);
    crate::channels::configure_routes(config);
    crate::conversations::configure_routes(config);
    crate::customers::configure_routes(config);
    crate::deals::configure_routes(config);
    crate::documents::configure_routes(config);
    crate::http::configure_routes(config);
    crate::messages::configure_routes(config);
    crate::notifications::configure_routes(config);
    crate::payments::configure_routes(config);
    crate::quotes::configure_routes(config);
    crate::quick_replies::configure_routes(config);
    crate::realtime::configure_routes(config);
    crate::reports::configure_routes(config);
    crate::spreadsheets::configure_routes(config);
    crate::team::configure_routes(config);
    crate::templates::configure_routes(config);
    crate::workspaces::configure_routes(config);
}

pub fn build_job_registry() -> JobRegistry {
    let mut registry = JobRegistry::default();
    crate::appointments::register_jobs(&mut registry);
    crate::assistant::register_jobs(&mut registry);
    crate::billing::register_jobs(&mut registry);
    crate::attachments::register_jobs(&mut registry);
    crate::channels::register_jobs(&mut registry);
    crate::customers::register_jobs(&mut registry);
    crate::http::register_jobs(&mut registry);
    crate::mail::register_jobs(&mut registry);
    crate::messages::register_jobs(&mut registry);
    crate::notifications::register_jobs(&mut registry);
    crate::spreadsheets::register_jobs(&mut registry);
    crate::workspaces::register_jobs(&mut registry);
    crate::templates::register_jobs(&mut registry);
    registry
}

pub fn build_openapi() -> OpenApi {
    let (_, openapi) = App::new().into_utoipa_app().configure(configure_routes).split_for_parts();
    complete_openapi(openapi)
}

pub fn create_http_server(state: Data<AppState>, listener: TcpListener) -> std::io::Result<Server> {
    let server = HttpServer::new(move || {
        App::new()
            .into_utoipa_app()
            .configure(configure_routes)
            .into_app()
            .app_data(state.clone())
            .app_data(
                PathConfig::default().error_handler(|_, _| ApiError::not_found("resource").into()),
            )
            .default_service(web::to(|| async {
                HttpResponse::from_error(ApiError::not_found("route"))
            }))
            .wrap(TracingLogger::<RequestSpan>::new())
    });
    Ok(server.tcp_nodelay(true).shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS).listen(listener)?.run())
}

/// Serves requests and runs jobs until SIGINT or SIGTERM, then lets running jobs finish.
pub async fn serve(state: Data<AppState>) -> anyhow::Result<()> {
    let listen_address = &state.config.listen_address;
    let listener = TcpListener::bind(listen_address)
        .with_context(|| format!("cannot listen on LISTEN_ADDRESS {listen_address}"))?;
    let shutdown = CancellationToken::new();

    start_relay(state.clone()).await?;
    let worker = tokio::spawn(run_worker(state.clone(), shutdown.clone()));
    let mut scheduler = start_scheduler(&state).await?;
    create_http_server(state, listener)?.await?;

    shutdown.cancel();
    scheduler.shutdown().await?;
    Ok(worker.await?)
}
