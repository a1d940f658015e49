//! The files, locations, contacts and links that messages carry.

pub mod model;
