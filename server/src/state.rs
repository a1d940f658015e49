use std::ops::Deref;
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
use crate::jobs::queries::FinishedJob;
use crate::mail::Mailer;
use crate::messages::send_start::StartedSend;
use crate::messages::sent_batch::AcceptedSend;
use crate::messages::status::MessageKey;
use crate::metrics::Metrics;
use crate::notifications::apns::ApnsClient;
use crate::realtime::hub::RealtimeHub;
use crate::server::build_job_registry;
use crate::storage::open_storage;

/// For requests to Google, APNs and the stores.
const VENDOR_REQUEST_TIMEOUT: Duration = Duration::from_secs(10);

/// A database pool, and what every request handler and job shares.
pub struct AppState {
    pub pool: PgPool,
    shared: Arc<SharedState>,
}

pub struct SharedState {
    pub config: Config,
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
    pub starting_sends: GroupCommit<MessageKey, StartedSend>,
    pub accepted_sends: GroupCommit<AcceptedSend>,
    pub finished_jobs: GroupCommit<FinishedJob>,
    pub realtime: RealtimeHub,
    pub rate_limits: RateLimits,
    pub metrics: Metrics,
    /// Cancelled when the HTTP server stops, which closes the WebSocket sessions.
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool, clock: Arc<dyn Clock>) -> anyhow::Result<Data<Self>> {
        let http_client = reqwest::Client::builder().timeout(VENDOR_REQUEST_TIMEOUT).build()?;
        let shared = SharedState {
            storage: open_storage(&config.storage_url)?,
            graph: GraphClient::new(config.meta.clone())?,
            pdf_renderer: PdfRenderer::new(&config.font_directory),
            mailer: config.mail.as_ref().map(Mailer::new).transpose()?,
            google: config.google.clone().map(|google| GoogleVerifier::new(google, &http_client)),
            apns: config.apns.clone().map(|apns| ApnsClient::new(apns, &http_client)),
            stores: StoreClients::new(config.stores.clone(), &http_client),
            jobs: JobQueue::new(build_job_registry()),
            inbound_messages: GroupCommit::default(),
            starting_sends: GroupCommit::default(),
            accepted_sends: GroupCommit::default(),
            finished_jobs: GroupCommit::default(),
            realtime: RealtimeHub::default(),
            rate_limits: RateLimits::default(),
            metrics: Metrics::new()?,
            shutdown: CancellationToken::new(),
            http_client,
            config,
            clock,
        };
        Ok(Data::new(Self { pool, shared: Arc::new(shared) }))
    }

    /// For an HTTP worker. The thread that opened a connection receives its responses, so a query on
    /// another thread's connection would wait whenever that thread is busy.
    pub fn clone_with_new_pool(&self) -> Self {
        let connect_options = (*self.pool.connect_options()).clone();
        let pool = self.pool.options().clone().connect_lazy_with(connect_options);
        Self { pool, shared: self.shared.clone() }
    }
}

impl Deref for AppState {
    type Target = SharedState;

    fn deref(&self) -> &SharedState {
        &self.shared
    }
}
