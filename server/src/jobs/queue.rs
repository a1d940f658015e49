//! What this instance's transactions and its job worker share.

use std::sync::atomic::{AtomicUsize, Ordering};
use std::sync::{Mutex, MutexGuard};

use tokio::sync::Notify;

use super::JobRegistry;
use super::queries::ClaimedJob;

#[derive(Default)]
pub struct JobQueue {
    pub(super) registry: JobRegistry,
    /// A job in the database may be due.
    pub(super) wake_signal: Notify,
    /// `claimed_jobs` has new entries.
    pub(super) start_signal: Notify,
    /// Jobs that were claimed when they were enqueued, which saves the worker's query.
    claimed_jobs: Mutex<Vec<ClaimedJob>>,
    /// An estimate, which is 0 while no worker runs.
    free_slot_count: AtomicUsize,
}

impl JobQueue {
    pub fn new(registry: JobRegistry) -> Self {
        Self { registry, ..Self::default() }
    }

    pub fn wake_worker(&self) {
        self.wake_signal.notify_one();
    }

    /// Returns how many of `job_count` more jobs the worker can start at once.
    pub fn reserve_slots(&self, job_count: usize) -> usize {
        let subtract_jobs = |slot_count: usize| slot_count.saturating_sub(job_count);
        self.free_slot_count
            .update(Ordering::Relaxed, Ordering::Relaxed, subtract_jobs)
            .min(job_count)
    }

    pub fn start_claimed_jobs(&self, jobs: Vec<ClaimedJob>) {
        if !jobs.is_empty() {
            self.lock_claimed_jobs().extend(jobs);
            self.start_signal.notify_one();
        }
    }

    pub(super) fn take_claimed_jobs(&self) -> Vec<ClaimedJob> {
        std::mem::take(&mut self.lock_claimed_jobs())
    }

    pub(super) fn set_free_slot_count(&self, slot_count: usize) {
        self.free_slot_count.store(slot_count, Ordering::Relaxed);
    }

    fn lock_claimed_jobs(&self) -> MutexGuard<'_, Vec<ClaimedJob>> {
        self.claimed_jobs.lock().expect("no holder of the mutex panics")
    }
}
