//! The sales pipeline.

pub mod defaults;
