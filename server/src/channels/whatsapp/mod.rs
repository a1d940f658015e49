//! The WhatsApp Cloud API.

mod errors;
pub mod send;
pub mod webhook;
