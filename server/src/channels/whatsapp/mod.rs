//! The WhatsApp Cloud API.

mod coexistence;
mod content;
pub mod send;
pub mod webhook;
