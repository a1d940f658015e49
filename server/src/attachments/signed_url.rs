//! The short-lived URLs from which a platform fetches an outbound file.

use jiff::SignedDuration;
use uuid::Uuid;

use super::model::Attachment;
use crate::crypto::{compute_hmac, verify_hmac};
use crate::state::AppState;

const URL_LIFETIME: SignedDuration = SignedDuration::from_mins(15);
const KEY_PURPOSE: &str = "signed-file-url";

/// Returns `None` for an attachment without a file.
pub fn build_signed_url(state: &AppState, attachment: &Attachment) -> Option<String> {
    let file_id = attachment.file.as_ref()?.id;
    let expires_at = (state.clock.now() + URL_LIFETIME).to_jiff().as_second();
    let signature = compute_hmac(
        &state.config.secret_key.derive_key(KEY_PURPOSE),
        format!("{file_id}/{expires_at}").as_bytes(),
    );
    let mut url = state.config.public_url.0.clone();
    // Messenger names a document after the last path segment.
    let file_name = attachment
        .title
        .as_deref()
        .filter(|name| name.chars().any(char::is_alphanumeric))
        .unwrap_or("file");
    url.path_segments_mut().ok()?.pop_if_empty().extend([
        "signed-files",
        &file_id.to_string(),
        &expires_at.to_string(),
        &hex::encode(signature),
        file_name,
    ]);
    Some(url.into())
}

pub fn is_signature_valid(
    state: &AppState,
    file_id: Uuid,
    expires_at: i64,
    signature: &str,
) -> bool {
    state.clock.now().to_jiff().as_second() < expires_at
        && verify_hmac(
            &state.config.secret_key.derive_key(KEY_PURPOSE),
            format!("{file_id}/{expires_at}").as_bytes(),
            signature,
        )
}
