//! Settings from environment variables. `docs/configuration.md` lists them.

use std::collections::HashMap;
use std::fmt::Display;
use std::num::NonZeroUsize;
use std::path::PathBuf;
use std::str::FromStr;

use anyhow::{Context, anyhow};
use secrecy::SecretString;
use url::Url;

use crate::accounts::google_token::GoogleConfig;
use crate::assistant::chat_model::ChatModelConfig;
use crate::billing::stores::StoreConfig;
use crate::channels::config::MetaConfig;
use crate::crypto::SecretKey;
use crate::mail::MailConfig;
use crate::notifications::apns::ApnsConfig;

/// One connection listens for changes, and a report uses 4.
const MIN_DATABASE_POOL_SIZE: u32 = 5;

pub struct Config {
    pub secret_key: SecretKey,
    pub database_url: SecretString,
    /// For each pool: the jobs have one, and so has each HTTP worker.
    pub database_pool_size: u32,
    pub http_worker_count: NonZeroUsize,
    pub listen_address: String,
    pub metrics_address: Option<String>,
    pub public_url: BaseUrl,
    pub storage_url: Url,
    pub font_directory: PathBuf,
    pub trust_proxy_headers: bool,
    pub meta: Option<MetaConfig>,
    pub mail: Option<MailConfig>,
    pub google: Option<GoogleConfig>,
    pub apns: Option<ApnsConfig>,
    pub stores: StoreConfig,
    pub chat_model: Option<ChatModelConfig>,
}

impl Config {
    pub fn from_variables(variables: HashMap<String, String>) -> anyhow::Result<Self> {
        let environment = Environment(variables);
        let listen_address: String = environment.get_or("LISTEN_ADDRESS", "127.0.0.1:8080")?;
        let database_pool_size = environment.get_or("DATABASE_POOL_SIZE", "8")?;
        anyhow::ensure!(
            database_pool_size >= MIN_DATABASE_POOL_SIZE,
            "DATABASE_POOL_SIZE is {database_pool_size}, below the minimum of {MIN_DATABASE_POOL_SIZE}"
        );
        Ok(Self {
            secret_key: environment.get_required("SECRET_KEY")?,
            database_url: environment.get_secret("DATABASE_URL")?,
            database_pool_size,
            http_worker_count: environment.get_or("HTTP_WORKER_COUNT", "4")?,
            public_url: environment.get_or("PUBLIC_URL", &format!("http://{listen_address}"))?,
            listen_address,
            metrics_address: environment.get_optional("METRICS_ADDRESS")?,
            storage_url: environment.get_or("STORAGE_URL", "file:///var/lib/deskbell")?,
            font_directory: environment
                .get_or("FONT_DIRECTORY", "/usr/share/fonts/truetype/noto")?,
            trust_proxy_headers: environment.get_or("TRUST_PROXY_HEADERS", "false")?,
            meta: MetaConfig::from_environment(&environment)?,
            mail: MailConfig::from_environment(&environment)?,
            google: GoogleConfig::from_environment(&environment)?,
            apns: ApnsConfig::from_environment(&environment)?,
            chat_model: ChatModelConfig::from_environment(&environment)?,
            stores: StoreConfig::from_environment(&environment)?,
        })
    }
}

/// Typed access to environment variables. Each error names its variable and omits the value.
pub struct Environment(HashMap<String, String>);

impl Environment {
    /// Returns `None` when `name` is unset or empty.
    pub fn get_optional<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Option<T>> {
        let value = self.0.get(name).map(|value| value.trim()).filter(|value| !value.is_empty());
        value.map(|value| parse_variable(name, value)).transpose()
    }

    pub fn get_required<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<T> {
        self.get_optional(name)?.with_context(|| format!("{name} is not set"))
    }

    pub fn get_or<T: FromStr<Err: Display>>(&self, name: &str, default: &str) -> anyhow::Result<T> {
        self.get_optional(name)?.map_or_else(|| parse_variable(name, default), Ok)
    }

    /// The app's bundle ID on iOS and its package name on Android.
    pub fn get_bundle_id(&self) -> anyhow::Result<String> {
        self.get_or("APP_BUNDLE_ID", "com.deskbell.app")
    }

    pub fn get_secret(&self, name: &str) -> anyhow::Result<SecretString> {
        self.get_required::<String>(name).map(SecretString::from)
    }
}

fn parse_variable<T: FromStr<Err: Display>>(name: &str, value: &str) -> anyhow::Result<T> {
    value.parse().map_err(|error| anyhow!("{name} is invalid: {error}"))
}

/// An absolute URL that displays without a trailing slash, ready for a path to be appended.
#[derive(Clone, Debug)]
pub struct BaseUrl(pub Url);

impl FromStr for BaseUrl {
    type Err = url::ParseError;

    fn from_str(value: &str) -> Result<Self, Self::Err> {
        value.parse().map(Self)
    }
}

impl Display for BaseUrl {
    fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        formatter.write_str(self.0.as_str().trim_end_matches('/'))
    }
}
