//! Connects a channel through Meta's own sign-in.
//!
//! The app opens a page that carries a single-use `state`. The callback stores the granted accounts
//! and reveals the authorization's id, only to that browser, in a deep link. Completing it needs
//! both that id and the session that started it, so a forwarded link connects nothing.

mod grants;
pub mod pages;
pub mod routes;
pub mod tokens;

use sha2::{Digest, Sha256};

fn hash_state(state: &str) -> Vec<u8> {
    Sha256::digest(state).to_vec()
}
