//! Composes the domains into the running server.

use std::net::TcpListener;

use actix_web::dev::Server;
use actix_web::middleware::from_fn;
use actix_web::web::{self, Data, FormConfig, PathConfig};
use actix_web::{App, HttpResponse, HttpServer};
use anyhow::Context;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;
use tracing_actix_web::TracingLogger;
use utoipa::openapi::OpenApi;
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiError;
use crate::http::openapi::complete_openapi;
use crate::http::request_span::{RequestSpan, add_request_id_header};
use crate::http::validation::create_malformed_body_error;
use crate::jobs::JobRegistry;
use crate::jobs::schedule::start_scheduler;
use crate::jobs::worker::run_worker;
use crate::metrics::{create_metrics_server, record_request};
use crate::realtime::peers::monitor_peers;
use crate::realtime::relay::start_relay;
use crate::state::AppState;

/// How long a shutdown waits for requests in progress.
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 10;

/// The router tries routes in order, so the busiest domains come first.
const DOMAIN_ROUTES: &[fn(&mut ServiceConfig)] = &[
    crate::channels::configure_routes,
    crate::conversations::configure_routes,
    crate::messages::configure_routes,
    crate::accounts::configure_routes,
    crate::appointments::configure_routes,
    crate::assistant::configure_routes,
    crate::attachments::configure_routes,
    crate::availability::configure_routes,
    crate::billing::configure_routes,
    crate::catalog::configure_routes,
    crate::customers::configure_routes,
    crate::deals::configure_routes,
    crate::documents::configure_routes,
    crate::http::configure_routes,
    crate::locations::configure_routes,
    crate::notifications::configure_routes,
    crate::payments::configure_routes,
    crate::quick_replies::configure_routes,
    crate::quotes::configure_routes,
    crate::realtime::configure_routes,
    crate::reports::configure_routes,
    crate::spreadsheets::configure_routes,
    crate::stickers::configure_routes,
    crate::team::configure_routes,
    crate::templates::configure_routes,
    crate::workspaces::configure_routes,
];

pub fn build_job_registry() -> JobRegistry {
    let mut registry = JobRegistry::default();
    crate::appointments::register_jobs(&mut registry);
    crate::assistant::register_jobs(&mut registry);
    crate::billing::register_jobs(&mut registry);
    crate::attachments::register_jobs(&mut registry);
    crate::channels::register_jobs(&mut registry);
    crate::customers::register_jobs(&mut registry);
    crate::http::register_jobs(&mut registry);
    crate::jobs::register_jobs(&mut registry);
    crate::mail::register_jobs(&mut registry);
    crate::messages::register_jobs(&mut registry);
    crate::notifications::register_jobs(&mut registry);
    crate::spreadsheets::register_jobs(&mut registry);
    crate::workspaces::register_jobs(&mut registry);
    crate::templates::register_jobs(&mut registry);
    registry
}

pub fn build_openapi() -> OpenApi {
    let configure_routes =
        |config: &mut ServiceConfig| DOMAIN_ROUTES.iter().for_each(|configure| configure(config));
    let (_, openapi) = App::new().into_utoipa_app().configure(configure_routes).split_for_parts();
    complete_openapi(openapi)
}

/// A `ServiceConfig` collects its routes' OpenAPI schemas. One for all domains would take megabytes in
/// each worker, which the allocator would keep.
fn register_routes(config: &mut web::ServiceConfig) {
    for configure_domain in DOMAIN_ROUTES {
        configure_domain(&mut ServiceConfig::new(config));
    }
}

pub fn create_http_server(state: Data<AppState>, listener: TcpListener) -> std::io::Result<Server> {
    let worker_count = state.config.http_worker_count.get();
    let server = HttpServer::new(move || {
        App::new()
            .configure(register_routes)
            .app_data(Data::new(state.clone_with_new_pool()))
            .app_data(
                PathConfig::default().error_handler(|_, _| ApiError::not_found("resource").into()),
            )
            .app_data(
                FormConfig::default()
                    .error_handler(|error, _| create_malformed_body_error(error).into()),
            )
            .default_service(web::to(|| async {
                HttpResponse::from_error(ApiError::not_found("route"))
            }))
            .wrap(from_fn(record_request))
            .wrap(from_fn(add_request_id_header))
            .wrap(TracingLogger::<RequestSpan>::new())
    });
    let server = server.disable_signals().shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS);
    Ok(server.workers(worker_count).tcp_nodelay(true).listen(listener)?.run())
}

/// Serves requests and runs jobs until SIGINT or SIGTERM, then lets the running ones finish.
pub async fn serve(state: Data<AppState>) -> anyhow::Result<()> {
    let mut interrupt_signal = signal(SignalKind::interrupt())?;
    let mut terminate_signal = signal(SignalKind::terminate())?;
    let listener = bind_listener("LISTEN_ADDRESS", &state.config.listen_address)?;
    if let Some(address) = &state.config.metrics_address {
        let listener = bind_listener("METRICS_ADDRESS", address)?;
        tokio::spawn(create_metrics_server(state.clone(), listener)?);
    }

    start_relay(state.clone()).await?;
    tokio::spawn(monitor_peers(state.clone()));
    let worker_shutdown = CancellationToken::new();
    let worker = tokio::spawn(run_worker(state.clone(), worker_shutdown.clone()));
    let mut scheduler = start_scheduler(&state).await?;
    let http_server = create_http_server(state.clone(), listener)?;
    let http_handle = http_server.handle();
    let mut http_task = tokio::spawn(http_server);
    tokio::select! {
        _ = interrupt_signal.recv() => {}
        _ = terminate_signal.recv() => {}
        result = &mut http_task => return Ok(result??),
    }

    // Jobs finish first: they share pooled HTTP client connections with the HTTP workers, and a
    // connection fails once the runtime of the worker that opened it has stopped.
    tracing::info!("shutdown started");
    worker_shutdown.cancel();
    scheduler.shutdown().await?;
    worker.await?;
    let http_stop = http_handle.stop(true);
    state.shutdown.cancel();
    http_stop.await;
    http_task.await??;
    tracing::info!("shutdown completed");
    Ok(())
}

fn bind_listener(variable_name: &str, address: &str) -> anyhow::Result<TcpListener> {
    let listener = TcpListener::bind(address)
        .with_context(|| format!("cannot listen on {variable_name} {address}"))?;
    tracing::info!(address = %listener.local_addr()?, "listening on {variable_name}");
    Ok(listener)
}
