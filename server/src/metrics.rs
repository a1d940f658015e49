//! Prometheus metrics. They have their own listener, so the public address never exposes them.

use std::net::TcpListener;
use std::time::{Duration, Instant};

use actix_web::body::MessageBody;
use actix_web::dev::{Server, ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use actix_web::web::Data;
use actix_web::{App, HttpResponse, HttpServer, get};
use prometheus::{
    Gauge, HistogramVec, IntGauge, IntGaugeVec, Registry, TEXT_FORMAT, TextEncoder,
    register_gauge_with_registry, register_histogram_vec_with_registry,
    register_int_gauge_vec_with_registry, register_int_gauge_with_registry,
};

use crate::error::ApiResult;
use crate::jobs::queries::measure_queue;
use crate::state::AppState;

const DURATION_BUCKETS_SECONDS: [f64; 10] =
    [0.001, 0.005, 0.01, 0.025, 0.05, 0.1, 0.3, 1.0, 3.0, 10.0];
const ROUTE_METHODS: [&str; 5] = ["GET", "POST", "PUT", "PATCH", "DELETE"];
/// Keeps a scrape within Prometheus's timeout while the database is unavailable.
const QUEUE_QUERY_TIMEOUT: Duration = Duration::from_secs(5);

pub struct Metrics {
    registry: Registry,
    request_durations: HistogramVec,
    job_durations: HistogramVec,
    job_counts: IntGaugeVec,
    job_delay: Gauge,
    database_up: IntGauge,
    pub socket_count: IntGauge,
}

impl Metrics {
    pub fn new() -> prometheus::Result<Self> {
        let registry = Registry::new_custom(Some("deskbell".into()), None)?;
        Ok(Self {
            request_durations: register_histogram_vec_with_registry!(
                "http_request_duration_seconds",
                "Time until the response headers",
                &["method", "route", "status"],
                DURATION_BUCKETS_SECONDS.to_vec(),
                registry
            )?,
            job_durations: register_histogram_vec_with_registry!(
                "job_duration_seconds",
                "Duration of each job attempt",
                &["kind", "outcome"],
                DURATION_BUCKETS_SECONDS.to_vec(),
                registry
            )?,
            job_counts: register_int_gauge_vec_with_registry!(
                "jobs",
                "Jobs in the database",
                &["state"],
                registry
            )?,
            job_delay: register_gauge_with_registry!(
                "job_delay_seconds",
                "Time for which the oldest unclaimed job has been due",
                registry
            )?,
            database_up: register_int_gauge_with_registry!(
                "database_up",
                "1 if the database answered during this scrape",
                registry
            )?,
            socket_count: register_int_gauge_with_registry!(
                "websocket_sessions",
                "Open WebSocket sessions",
                registry
            )?,
            registry,
        })
    }

    pub fn record_job(&self, kind: &str, outcome: &str, duration: Duration) {
        self.job_durations.with_label_values(&[kind, outcome]).observe(duration.as_secs_f64());
    }
}

/// Middleware. Each label has a fixed set of values, so a client cannot create time series.
pub async fn record_request(
    state: Data<AppState>,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let started_at = Instant::now();
    let method = ROUTE_METHODS.into_iter().find(|method| *method == request.method().as_str());
    let response = next.call(request).await?;
    let route = response.request().match_pattern();
    let status = response.status();
    let labels =
        [method.unwrap_or("other"), route.as_deref().unwrap_or("unmatched"), status.as_str()];
    state
        .metrics
        .request_durations
        .with_label_values(&labels)
        .observe(started_at.elapsed().as_secs_f64());
    Ok(response)
}

pub fn create_metrics_server(
    state: Data<AppState>,
    listener: TcpListener,
) -> std::io::Result<Server> {
    let server = HttpServer::new(move || App::new().app_data(state.clone()).service(get_metrics));
    Ok(server.workers(1).disable_signals().listen(listener)?.run())
}

#[get("/metrics")]
async fn get_metrics(state: Data<AppState>) -> ApiResult<HttpResponse> {
    let metrics = &state.metrics;
    let measurement = measure_queue(&state.pool, state.clock.now());
    let queue =
        tokio::time::timeout(QUEUE_QUERY_TIMEOUT, measurement).await.ok().and_then(Result::ok);
    metrics.database_up.set(queue.is_some().into());
    if let Some(queue) = queue {
        metrics.job_counts.with_label_values(&["due"]).set(queue.due_count);
        metrics.job_counts.with_label_values(&["pending"]).set(queue.total_count - queue.due_count);
        metrics.job_counts.with_label_values(&["failed"]).set(queue.failed_count);
        metrics.job_delay.set(queue.delay_seconds);
    }
    let body = TextEncoder::new()
        .encode_to_string(&metrics.registry.gather())
        .map_err(anyhow::Error::from)?;
    Ok(HttpResponse::Ok().content_type(TEXT_FORMAT).body(body))
}
