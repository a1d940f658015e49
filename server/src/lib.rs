//! The Deskbell server. `docs/architecture.md` describes the modules and the message flow.

pub mod accounts;
pub mod assistant;
pub mod billing;
pub mod catalog;
pub mod channels;
pub mod clock;
pub mod config;
pub mod conversations;
pub mod crypto;
pub mod customers;
pub mod database;
pub mod deals;
pub mod error;
pub mod http;
pub mod jobs;
pub mod localization;
pub mod messages;
pub mod money;
pub mod realtime;
pub mod server;
pub mod state;
pub mod storage;
pub mod team;
pub mod text;
pub mod transaction;
pub mod workspaces;
