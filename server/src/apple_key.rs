use anyhow::Context;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde_json::Value;

use crate::config::Environment;

/// A `.p8` key, which signs the bearer tokens of APNs or of the App Store Server API.
#[derive(Clone)]
pub struct AppleKey {
    key_id: String,
    key: EncodingKey,
}

impl AppleKey {
    /// Reads the PEM text from `variable_name` and its id from `<variable_name>_ID`.
    pub fn from_environment(
        environment: &Environment,
        variable_name: &str,
    ) -> anyhow::Result<Option<Self>> {
        let Some(pem) = environment.get_optional::<String>(variable_name)? else { return Ok(None) };
        Ok(Some(Self {
            key_id: environment.get_required(&format!("{variable_name}_ID"))?,
            key: EncodingKey::from_ec_pem(pem.as_bytes())
                .with_context(|| format!("{variable_name} is not the content of a .p8 file"))?,
        }))
    }

    pub fn sign_token(&self, claims: &Value) -> anyhow::Result<String> {
        let mut header = Header::new(Algorithm::ES256);
        header.kid = Some(self.key_id.clone());
        Ok(jsonwebtoken::encode(&header, claims, &self.key)?)
    }
}
