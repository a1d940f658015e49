//! The WhatsApp Cloud API.

mod content;
pub mod send;
pub mod webhook;
