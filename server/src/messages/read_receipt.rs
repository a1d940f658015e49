use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::channels::outbound::send_read_receipt;
use crate::channels::queries::find_destination;
use crate::jobs::{Job, JobContext, JobOutcome};

/// Shows the customer that the team has read their messages. A refusal is not retried.
#[derive(Serialize, Deserialize)]
pub struct SendReadReceipt {
    pub conversation_id: Uuid,
}

impl Job for SendReadReceipt {
    const KIND: &'static str = "send_read_receipt";

    async fn run(self, JobContext { state, .. }: JobContext) -> anyhow::Result<JobOutcome> {
        let destination =
            find_destination(&mut *state.pool.acquire().await?, self.conversation_id).await?;
        let external_id = sqlx::query_scalar!(
            "SELECT external_id FROM messages WHERE conversation_id = $1 AND origin = 'platform'
             ORDER BY created_at DESC, sequence DESC LIMIT 1",
            self.conversation_id,
        )
        .fetch_optional(&state.pool)
        .await?;
        if let Some((destination, external_id)) = destination.zip(external_id.flatten())
            && let Err(error) = send_read_receipt(&state, &destination, &external_id).await
        {
            tracing::debug!(%self.conversation_id, "the read receipt was refused: {error:?}");
        }
        Ok(JobOutcome::Completed)
    }
}
