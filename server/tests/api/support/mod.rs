pub mod client;
mod database;
pub mod graph;
pub mod images;
pub mod mail;
pub mod messaging;
pub mod server;
pub mod socket;
pub mod studio;
pub mod vendors;

pub use jiff::SignedDuration;
pub use reqwest::StatusCode;
pub use serde_json::{Value, json};
pub use server::start_test_server;
pub use studio::start_studio;
