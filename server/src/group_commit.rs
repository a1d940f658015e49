//! Lets concurrent tasks share one transaction. No task waits for a batch to fill: a batch is
//! whatever arrived while the previous ones were being written.

use std::sync::Mutex;

use tokio::sync::{Semaphore, oneshot};

/// An overlapping batch runs its statements while the first waits for the disk. For fewer items
/// than this, it would cost more than it saves.
const MIN_OVERLAPPING_BATCH_SIZE: usize = 8;
const MAX_OVERLAPPING_BATCH_COUNT: usize = 2;

pub struct GroupCommit<Item, Output = ()> {
    /// A sender is dropped without a value if the batch does not commit its item.
    pending_items: Mutex<Vec<(Item, oneshot::Sender<Output>)>>,
    first_batch_permit: Semaphore,
    overlapping_batch_permits: Semaphore,
}

impl<Item, Output> Default for GroupCommit<Item, Output> {
    fn default() -> Self {
        Self {
            pending_items: Mutex::default(),
            first_batch_permit: Semaphore::new(1),
            overlapping_batch_permits: Semaphore::new(MAX_OVERLAPPING_BATCH_COUNT),
        }
    }
}

impl<Item, Output> GroupCommit<Item, Output> {
    /// Returns the output of `item` once a batch has committed it, or `None` if its batch skipped it
    /// or failed. `write_batch` returns the index and the output of each item that it committed.
    pub async fn try_commit<Write>(
        &self,
        item: Item,
        write_batch: impl FnOnce(Vec<Item>) -> Write,
    ) -> Option<Output>
    where
        Write: Future<Output = sqlx::Result<Vec<(usize, Output)>>>,
    {
        let lock_pending_items =
            || self.pending_items.lock().expect("no holder of the mutex panics");
        let (output_sender, mut output_receiver) = oneshot::channel();
        lock_pending_items().push((item, output_sender));
        let may_overlap = lock_pending_items().len() >= MIN_OVERLAPPING_BATCH_SIZE;
        let permit = tokio::select! {
            biased;
            output = &mut output_receiver => return output.ok(),
            permit = self.first_batch_permit.acquire() => permit,
            permit = self.overlapping_batch_permits.acquire(), if may_overlap => permit,
        };
        let (items, output_senders): (Vec<_>, Vec<_>) = lock_pending_items().drain(..).unzip();
        if !items.is_empty() {
            let outputs = write_batch(items).await.unwrap_or_else(|error| {
                tracing::warn!("cannot commit a batch: {error}");
                Vec::new()
            });
            send_outputs(output_senders, outputs);
        }
        drop(permit);
        output_receiver.await.ok()
    }
}

fn send_outputs<Output>(senders: Vec<oneshot::Sender<Output>>, outputs: Vec<(usize, Output)>) {
    let mut senders: Vec<_> = senders.into_iter().map(Some).collect();
    for (index, output) in outputs {
        if let Some(sender) = senders[index].take() {
            // The only error is that the waiting task was cancelled.
            sender.send(output).ok();
        }
    }
}

#[cfg(test)]
mod tests {
    use futures_util::future::join_all;

    use super::*;

    /// Commits the items from 0 to `item_count` concurrently. The first batch has only item 0.
    async fn commit_items(
        item_count: usize,
        write_batch: impl Fn(Vec<usize>) -> sqlx::Result<Vec<(usize, char)>>,
    ) -> Vec<Option<char>> {
        let group_commit = GroupCommit::default();
        let write_after_yield = |items| async {
            tokio::task::yield_now().await;
            write_batch(items)
        };
        join_all((0..item_count).map(|item| group_commit.try_commit(item, write_after_yield))).await
    }

    async fn list_batch_sizes(item_count: usize) -> Vec<usize> {
        let batch_sizes = Mutex::new(Vec::new());
        commit_items(item_count, |items| {
            batch_sizes.lock().unwrap().push(items.len());
            Ok(Vec::new())
        })
        .await;
        batch_sizes.into_inner().unwrap()
    }

    #[tokio::test]
    async fn batches_items_that_arrive_during_write() {
        assert_eq!(list_batch_sizes(4).await, [1, 3]);
    }

    #[tokio::test]
    async fn starts_overlapping_batch_at_minimum_size() {
        let batch_sizes = list_batch_sizes(MIN_OVERLAPPING_BATCH_SIZE + 3).await;

        assert_eq!(batch_sizes, [1, MIN_OVERLAPPING_BATCH_SIZE, 2]);
    }

    #[tokio::test]
    async fn returns_no_output_for_skipped_item() {
        let outputs = commit_items(4, |items| match items[..] {
            [0] => Ok(vec![(0, 'a')]),
            _ => Ok(vec![(2, 'd'), (0, 'b')]),
        })
        .await;

        assert_eq!(outputs, [Some('a'), Some('b'), None, Some('d')]);
    }

    #[tokio::test]
    async fn returns_no_output_for_items_of_failed_batch() {
        let outputs = commit_items(4, |_| Err(sqlx::Error::PoolTimedOut)).await;

        assert_eq!(outputs, [None; 4]);
    }
}
