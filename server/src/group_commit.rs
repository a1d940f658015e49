//! Lets concurrent tasks share one transaction. No task waits for a batch to fill: a batch is
//! whatever arrived while the previous ones were being written.

use std::sync::Mutex;

use tokio::sync::{Semaphore, oneshot};

pub struct GroupCommit<Item> {
    /// A sender is dropped without a value if the batch does not commit its item.
    pending_items: Mutex<Vec<(Item, oneshot::Sender<()>)>>,
    batch_permits: Semaphore,
}

impl<Item> GroupCommit<Item> {
    pub fn new(max_concurrent_batches: usize) -> Self {
        Self {
            pending_items: Mutex::default(),
            batch_permits: Semaphore::new(max_concurrent_batches),
        }
    }

    /// Returns true once a batch has committed `item`. Returns false if its batch skipped it or
    /// failed; the caller then writes it alone. `write_batch` returns the indexes that it committed.
    pub async fn try_commit<Write>(
        &self,
        item: Item,
        write_batch: impl FnOnce(Vec<Item>) -> Write,
    ) -> bool
    where
        Write: Future<Output = sqlx::Result<Vec<usize>>>,
    {
        let lock_pending_items =
            || self.pending_items.lock().expect("no holder of the mutex panics");
        let (commit_sender, mut commit_receiver) = oneshot::channel();
        lock_pending_items().push((item, commit_sender));
        let permit = tokio::select! {
            biased;
            commit = &mut commit_receiver => return commit.is_ok(),
            permit = self.batch_permits.acquire() => permit,
        };
        let (items, commit_senders): (Vec<_>, Vec<_>) = lock_pending_items().drain(..).unzip();
        if !items.is_empty() {
            let committed_indexes = write_batch(items).await.unwrap_or_else(|error| {
                tracing::warn!("cannot commit a batch: {error}");
                Vec::new()
            });
            report_commits(commit_senders, &committed_indexes);
        }
        drop(permit);
        commit_receiver.await.is_ok()
    }
}

fn report_commits(commit_senders: Vec<oneshot::Sender<()>>, committed_indexes: &[usize]) {
    for (index, commit_sender) in commit_senders.into_iter().enumerate() {
        if committed_indexes.contains(&index) {
            // The only error is that the waiting task was cancelled.
            commit_sender.send(()).ok();
        }
    }
}

#[cfg(test)]
mod tests {
    use futures_util::future::join_all;

    use super::*;

    /// Commits 0 alone, then 1, 2 and 3 in one batch.
    async fn commit_four_items(
        write_batch: impl Fn(Vec<usize>) -> sqlx::Result<Vec<usize>>,
    ) -> Vec<bool> {
        let group_commit = GroupCommit::new(1);
        let write_after_yield = |items| async {
            tokio::task::yield_now().await;
            write_batch(items)
        };
        join_all((0..4).map(|item| group_commit.try_commit(item, write_after_yield))).await
    }

    #[tokio::test]
    async fn batches_items_that_arrive_during_write() {
        let batches = Mutex::new(Vec::new());

        commit_four_items(|items| {
            batches.lock().unwrap().push(items);
            Ok(Vec::new())
        })
        .await;

        assert_eq!(batches.into_inner().unwrap(), [vec![0], vec![1, 2, 3]]);
    }

    #[tokio::test]
    async fn reports_skipped_item_as_uncommitted() {
        let outcomes = commit_four_items(|_| Ok(vec![0, 2])).await;

        assert_eq!(outcomes, [true, true, false, true]);
    }

    #[tokio::test]
    async fn reports_items_of_failed_batch_as_uncommitted() {
        let outcomes = commit_four_items(|_| Err(sqlx::Error::PoolTimedOut)).await;

        assert_eq!(outcomes, [false; 4]);
    }
}
