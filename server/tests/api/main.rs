//! Integration tests: real HTTP and WebSockets, one database per test, and a fixed clock.

mod accounts;
mod agenda;
mod assistant;
mod authorization;
mod billing;
mod catalog;
mod channels;
mod command_line;
mod conversations;
mod delivery;
mod google_sign_in;
mod invites;
mod messaging;
mod notifications;
mod passwords;
mod realtime;
mod reliability;
mod reports;
mod sales;
mod support;
mod team;
mod webhooks;
mod workspaces;
