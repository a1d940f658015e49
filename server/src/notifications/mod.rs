//! Notifications for the team.

pub mod apns;
mod dispatch;
pub mod model;
pub mod queries;

pub use dispatch::notify;
pub use model::{NewNotification, NotificationKind, NotificationTarget, Recipients};
