//! The workspace's seat plan.

pub mod grant;
pub mod plan;
pub mod stores;
