use secrecy::SecretString;

use crate::config::{BaseUrl, Environment};

#[derive(Clone)]
pub struct MetaConfig {
    pub app_id: String,
    pub app_secret: SecretString,
    pub verify_token: SecretString,
    pub graph_url: BaseUrl,
}

impl MetaConfig {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(app_id) = environment.get_optional("META_APP_ID")? else {
            tracing::warn!("META_APP_ID is not set; channels are disabled");
            return Ok(None);
        };
        Ok(Some(Self {
            app_id,
            app_secret: environment.get_secret("META_APP_SECRET")?,
            verify_token: environment.get_secret("META_VERIFY_TOKEN")?,
            graph_url: environment.get_or("META_GRAPH_URL", "https://graph.facebook.com")?,
        }))
    }
}
