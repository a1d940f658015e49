use tokio::sync::Mutex;

use crate::clock::Timestamp;

/// One value with an expiry time, such as an access token. Concurrent callers share one load.
pub struct ExpiringCache<T>(Mutex<Option<(T, Timestamp)>>);

impl<T> Default for ExpiringCache<T> {
    fn default() -> Self {
        Self(Mutex::new(None))
    }
}

impl<T: Clone> ExpiringCache<T> {
    /// Awaits `load`, which returns a value and its expiry time, unless the cached value is current.
    pub async fn get_or_load(
        &self,
        now: Timestamp,
        load: impl Future<Output = anyhow::Result<(T, Timestamp)>>,
    ) -> anyhow::Result<T> {
        let mut entry = self.0.lock().await;
        match &*entry {
            Some((value, expires_at)) if now < *expires_at => Ok(value.clone()),
            _ => Ok(entry.insert(load.await?).0.clone()),
        }
    }

    pub async fn clear(&self) {
        *self.0.lock().await = None;
    }
}
