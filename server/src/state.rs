use std::sync::Arc;

use actix_web::web::Data;
use object_store::ObjectStore;
use sqlx::PgPool;

use crate::channels::graph::GraphClient;
use crate::clock::Clock;
use crate::config::Config;
use crate::documents::pdf::PdfRenderer;
use crate::http::rate_limit::RateLimits;
use crate::jobs::JobQueue;
use crate::realtime::hub::RealtimeHub;
use crate::server::build_job_registry;
use crate::storage::open_storage;

/// What every request handler and job shares.
pub struct AppState {
    pub config: Config,
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub storage: Arc<dyn ObjectStore>,
    pub graph: GraphClient,
    pub pdf_renderer: PdfRenderer,
    pub jobs: JobQueue,
    pub realtime: RealtimeHub,
    pub rate_limits: RateLimits,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool, clock: Arc<dyn Clock>) -> anyhow::Result<Data<Self>> {
        Ok(Data::new(Self {
            storage: open_storage(&config.storage_url)?,
            graph: GraphClient::new(config.meta.clone())?,
            pdf_renderer: PdfRenderer::new(&config.font_directory),
            jobs: JobQueue::new(build_job_registry()),
            realtime: RealtimeHub::default(),
            rate_limits: RateLimits::default(),
            config,
            pool,
            clock,
        }))
    }
}
