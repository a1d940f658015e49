use std::io::IsTerminal;
use std::sync::Arc;

use anyhow::Context;
use clap::{Parser, Subcommand};
use deskbell_server::billing::grant::grant_plan;
use deskbell_server::clock::{Clock, SystemClock};
use deskbell_server::config::Config;
use deskbell_server::database::open_database;
use deskbell_server::server::{build_openapi, serve};
use deskbell_server::state::AppState;
use secrecy::ExposeSecret;
use tracing_subscriber::EnvFilter;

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
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let log_filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| "info,sqlx=warn".into());
    tracing_subscriber::fmt()
        .with_env_filter(log_filter)
        .with_writer(std::io::stderr)
        .with_ansi(std::io::stderr().is_terminal())
        .init();

    match Arguments::parse().command {
        Command::Serve => {
            let config = Config::from_variables(std::env::vars().collect())?;
            let pool = open_database(config.database_url.expose_secret()).await?;
            serve(AppState::new(config, pool, Arc::new(SystemClock))?).await?;
        }
        Command::ExportOpenapi => println!("{}", build_openapi().to_pretty_json()?),
        Command::GrantPlan { email, seats, days } => {
            let database_url = std::env::var("DATABASE_URL").context("DATABASE_URL is not set")?;
            let pool = open_database(&database_url).await?;
            let expires_at = grant_plan(&pool, &email, seats, days, SystemClock.now()).await?;
            println!("Granted {seats} seats to the workspace of {email} until {expires_at}");
        }
    }
    Ok(())
}
