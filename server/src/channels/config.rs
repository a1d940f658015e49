use secrecy::SecretString;
use url::Url;

use crate::config::{BaseUrl, Environment};
use crate::error::{ApiError, ApiResult};

#[derive(Clone)]
pub struct MetaApp {
    pub id: String,
    pub secret: SecretString,
}

#[derive(Clone)]
pub struct MetaConfig {
    pub app: MetaApp,
    /// Instagram Login has its own app id and secret.
    pub instagram_app: Option<MetaApp>,
    pub verify_token: SecretString,
    /// The Facebook Login for Business configuration of WhatsApp Embedded Signup.
    pub whatsapp_config_id: Option<String>,
    /// The Facebook Login for Business configuration that grants Pages.
    pub pages_config_id: Option<String>,
    pub graph_url: BaseUrl,
    pub login_url: BaseUrl,
    pub sdk_url: Url,
    pub instagram_graph_url: BaseUrl,
    pub instagram_login_url: BaseUrl,
    pub instagram_api_url: BaseUrl,
}

impl MetaConfig {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(id) = get_feature_variable(environment, "META_APP_ID", "every channel")? else {
            return Ok(None);
        };
        let instagram_app =
            match get_feature_variable(environment, "INSTAGRAM_APP_ID", "Instagram sign-in")? {
                Some(id) => {
                    Some(MetaApp { id, secret: environment.get_secret("INSTAGRAM_APP_SECRET")? })
                }
                None => None,
            };
        Ok(Some(Self {
            app: MetaApp { id, secret: environment.get_secret("META_APP_SECRET")? },
            instagram_app,
            verify_token: environment.get_secret("META_VERIFY_TOKEN")?,
            whatsapp_config_id: get_feature_variable(
                environment,
                "META_WHATSAPP_CONFIG_ID",
                "WhatsApp sign-in",
            )?,
            pages_config_id: get_feature_variable(
                environment,
                "META_PAGES_CONFIG_ID",
                "Messenger sign-in",
            )?,
            graph_url: environment.get_or("META_GRAPH_URL", "https://graph.facebook.com")?,
            login_url: environment.get_or("META_LOGIN_URL", "https://www.facebook.com")?,
            sdk_url: environment
                .get_or("META_SDK_URL", "https://connect.facebook.net/en_US/sdk.js")?,
            instagram_graph_url: environment
                .get_or("INSTAGRAM_GRAPH_URL", "https://graph.instagram.com")?,
            instagram_login_url: environment
                .get_or("INSTAGRAM_LOGIN_URL", "https://www.instagram.com")?,
            instagram_api_url: environment
                .get_or("INSTAGRAM_API_URL", "https://api.instagram.com")?,
        }))
    }

    pub fn require_instagram_app(&self) -> ApiResult<&MetaApp> {
        require_sign_in_setting(&self.instagram_app, "INSTAGRAM_APP_ID")
    }
}

pub fn require_sign_in_setting<'a, T>(
    setting: &'a Option<T>,
    variable_name: &str,
) -> ApiResult<&'a T> {
    setting
        .as_ref()
        .ok_or_else(|| ApiError::not_configured("channel_sign_in_not_configured", variable_name))
}

fn get_feature_variable(
    environment: &Environment,
    name: &str,
    feature: &str,
) -> anyhow::Result<Option<String>> {
    let value = environment.get_optional(name)?;
    if value.is_none() {
        tracing::warn!("{name} is not set; {feature} is disabled");
    }
    Ok(value)
}
