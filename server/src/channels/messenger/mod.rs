//! The Messenger Platform, whose payloads Instagram shares.

mod content;
pub mod send;
pub mod webhook;
