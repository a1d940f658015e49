//! Names customers from the WhatsApp Business app's address book.

use jiff::SignedDuration;
use serde::{Deserialize, Serialize};

use super::inbound::Contact;
use super::model::{Channel, Platform};
use super::queries::find_receiving_channel;
use crate::customers::identity::apply_contact_name;
use crate::jobs::{Job, JobContext, JobOutcome};
use crate::transaction::Transaction;

/// How long after connecting a channel its chat history is expected.
const IMPORT_PERIOD: SignedDuration = SignedDuration::from_hours(24);
const MIN_RETRY_DELAY: SignedDuration = SignedDuration::from_secs(30);

#[derive(Serialize, Deserialize)]
pub struct RetryContactSync {
    account_id: String,
    contact: Contact,
}

impl Job for RetryContactSync {
    const KIND: &'static str = "retry_contact_sync";

    async fn run(self, JobContext { state, .. }: JobContext) -> anyhow::Result<JobOutcome> {
        let mut transaction = Transaction::begin(&state).await?;
        let channel =
            find_receiving_channel(&mut transaction, Platform::WhatsApp, &self.account_id).await?;
        if let Some(channel) = channel {
            apply_contact_sync(&mut transaction, &channel, self.contact).await?;
        }
        transaction.commit().await?;
        Ok(JobOutcome::Completed)
    }
}

/// The address book arrives before the chat history that creates the customers, so an unknown
/// contact is retried during `IMPORT_PERIOD`, at intervals that double.
pub async fn apply_contact_sync(
    transaction: &mut Transaction<'_>,
    channel: &Channel,
    contact: Contact,
) -> sqlx::Result<()> {
    let channel_age = transaction.now.to_jiff().duration_since(channel.connected_at.to_jiff());
    if apply_contact_name(transaction, channel, &contact).await? || channel_age >= IMPORT_PERIOD {
        return Ok(());
    }
    let job = RetryContactSync { account_id: channel.external_id.clone(), contact };
    transaction.enqueue_job_at(job, transaction.now + channel_age.max(MIN_RETRY_DELAY)).await
}
