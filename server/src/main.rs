use std::io::{IsTerminal, Write};
use std::sync::Arc;

use anyhow::Context;
use clap::{ArgGroup, Parser, Subcommand};
use deskbell_server::billing::grant::grant_plan;
use deskbell_server::clock::{Clock, SystemClock};
use deskbell_server::config::Config;
use deskbell_server::database::open_database;
use deskbell_server::jobs::failed::{list_failed_jobs, retry_failed_jobs};
use deskbell_server::server::{build_openapi, serve};
use deskbell_server::state::AppState;
use secrecy::ExposeSecret;
use sqlx::PgPool;
use tracing_subscriber::EnvFilter;

const COMMAND_POOL_SIZE: u32 = 2;

#[derive(Parser)]
#[command(version, about)]
struct Arguments {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Applies pending migrations, then serves the API and runs jobs.
    Serve,
    /// Prints the OpenAPI document.
    ExportOpenapi,
    /// Activates a plan without a store purchase.
    GrantPlan {
        /// The email address of a member of the workspace.
        #[arg(long)]
        email: String,
        /// 1, 3, 5 or 10.
        #[arg(long)]
        seats: i32,
        /// The number of days until the plan expires.
        #[arg(long)]
        days: u16,
    },
    /// Prints each job that reached the attempt limit as one line of JSON.
    ListFailedJobs,
    /// Moves failed jobs back to the queue.
    #[command(group(ArgGroup::new("selection").required(true)))]
    RetryFailedJobs {
        /// The job with this id.
        #[arg(long, group = "selection")]
        id: Option<i64>,
        /// The jobs of this kind.
        #[arg(long, group = "selection")]
        kind: Option<String>,
        /// Every failed job.
        #[arg(long, group = "selection")]
        all: bool,
    },
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    initialize_logging();
    match Arguments::parse().command {
        Command::Serve => {
            let config = Config::from_variables(std::env::vars().collect())?;
            let pool =
                open_database(config.database_url.expose_secret(), config.database_pool_size)
                    .await?;
            serve(AppState::new(config, pool, Arc::new(SystemClock))?).await?;
        }
        Command::ExportOpenapi => println!("{}", build_openapi().to_pretty_json()?),
        Command::GrantPlan { email, seats, days } => {
            let pool = open_configured_database().await?;
            let expires_at = grant_plan(&pool, &email, seats, days, SystemClock.now()).await?;
            println!("Granted {seats} seats to the workspace of {email} until {expires_at}");
        }
        Command::ListFailedJobs => {
            for job in list_failed_jobs(&open_configured_database().await?).await? {
                writeln!(std::io::stdout(), "{}", serde_json::to_string(&job)?)?;
            }
        }
        Command::RetryFailedJobs { id, kind, .. } => {
            let pool = open_configured_database().await?;
            let job_count =
                retry_failed_jobs(&pool, id, kind.as_deref(), SystemClock.now()).await?;
            println!("Requeued jobs: {job_count}");
        }
    }
    Ok(())
}

/// Logs to standard error: text on a terminal, and otherwise one JSON object per line.
fn initialize_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| "info,sqlx=warn".into());
    let subscriber = tracing_subscriber::fmt().with_env_filter(filter).with_writer(std::io::stderr);
    if std::io::stderr().is_terminal() {
        subscriber.init();
    } else {
        subscriber.json().flatten_event(true).with_span_list(false).init();
    }
}

async fn open_configured_database() -> anyhow::Result<PgPool> {
    open_database(
        &std::env::var("DATABASE_URL").context("DATABASE_URL is not set")?,
        COMMAND_POOL_SIZE,
    )
    .await
}
