use std::sync::Arc;
use std::time::Duration;

use actix_web::web::Data;
use object_store::ObjectStore;
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::accounts::google_token::GoogleVerifier;
use crate::billing::stores::StoreClients;
use crate::channels::graph::GraphClient;
use crate::channels::inbound::{AddressedEvent, InboundMessage};
use crate::clock::Clock;
use crate::config::Config;
use crate::documents::pdf::PdfRenderer;
use crate::group_commit::GroupCommit;
use crate::http::rate_limit::RateLimits;
use crate::jobs::JobQueue;
use crate::mail::Mailer;
use crate::messages::sent_batch::AcceptedSend;
use crate::metrics::Metrics;
use crate::notifications::apns::ApnsClient;
use crate::realtime::hub::RealtimeHub;
use crate::server::build_job_registry;
use crate::storage::open_storage;

/// For requests to Google, APNs and the stores.
const VENDOR_REQUEST_TIMEOUT: Duration = Duration::from_secs(10);

/// What every request handler and job shares.
pub struct AppState {
    pub config: Config,
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub storage: Arc<dyn ObjectStore>,
    pub http_client: reqwest::Client,
    pub graph: GraphClient,
    pub pdf_renderer: PdfRenderer,
    pub mailer: Option<Mailer>,
    pub google: Option<GoogleVerifier>,
    pub apns: Option<ApnsClient>,
    pub stores: StoreClients,
    pub jobs: JobQueue,
    pub inbound_messages: GroupCommit<AddressedEvent<InboundMessage>>,
    pub accepted_sends: GroupCommit<AcceptedSend>,
    pub completed_job_ids: GroupCommit<i64>,
    pub realtime: RealtimeHub,
    pub rate_limits: RateLimits,
    pub metrics: Metrics,
    /// Cancelled when the HTTP server stops, which closes the WebSocket sessions.
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool, clock: Arc<dyn Clock>) -> anyhow::Result<Data<Self>> {
        let http_client = reqwest::Client::builder().timeout(VENDOR_REQUEST_TIMEOUT).build()?;
        Ok(Data::new(Self {
            storage: open_storage(&config.storage_url)?,
            graph: GraphClient::new(config.meta.clone())?,
            pdf_renderer: PdfRenderer::new(&config.font_directory),
            mailer: config.mail.as_ref().map(Mailer::new).transpose()?,
            google: config.google.clone().map(|google| GoogleVerifier::new(google, &http_client)),
            apns: config.apns.clone().map(|apns| ApnsClient::new(apns, &http_client)),
            stores: StoreClients::new(config.stores.clone(), &http_client),
            jobs: JobQueue::new(build_job_registry()),
            // One batch runs its statements while the other waits for the disk.
            inbound_messages: GroupCommit::new(2),
            accepted_sends: GroupCommit::new(1),
            completed_job_ids: GroupCommit::new(1),
            realtime: RealtimeHub::default(),
            rate_limits: RateLimits::default(),
            metrics: Metrics::new()?,
            shutdown: CancellationToken::new(),
            http_client,
            config,
            pool,
            clock,
        }))
    }
}
