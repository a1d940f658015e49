//! The bearer token names a row of `sessions`. It has no expiry: deleting the row revokes it.

use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::crypto::SecretKey;

const KEY_PURPOSE: &str = "session-token";

#[derive(Serialize, Deserialize)]
struct Claims {
    #[serde(rename = "sid")]
    session_id: Uuid,
}

pub fn encode_session_token(secret_key: &SecretKey, session_id: Uuid) -> anyhow::Result<String> {
    let key = EncodingKey::from_secret(&secret_key.derive_key(KEY_PURPOSE))?;
    Ok(jsonwebtoken::encode(&Header::new(Algorithm::HS256), &Claims { session_id }, &key)?)
}

/// Returns the session id, or `None` if `secret_key` did not sign `token`.
pub fn decode_session_token(secret_key: &SecretKey, token: &str) -> Option<Uuid> {
    let key = DecodingKey::from_secret(&secret_key.derive_key(KEY_PURPOSE)).ok()?;
    let mut validation = Validation::new(Algorithm::HS256);
    validation.required_spec_claims.clear();
    let token = jsonwebtoken::decode::<Claims>(token, &key, &validation).ok()?;
    Some(token.claims.session_id)
}
