//! Message templates, which a platform approves and accepts outside the reply window.

pub mod model;
pub mod queries;
pub mod rendering;
pub mod starter;
