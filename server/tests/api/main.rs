//! Integration tests: real HTTP and WebSockets, one database per test, and a fixed clock.

mod accounts;
mod agenda;
mod assistant;
mod catalog;
mod channels;
mod command_line;
mod conversations;
mod delivery;
mod messaging;
mod realtime;
mod sales;
mod support;
mod webhooks;
