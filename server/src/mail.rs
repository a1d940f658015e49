//! Mail to the team, sent over SMTP by a job.

use std::time::Duration;

use anyhow::Context;
use fluent_templates::fluent_bundle::FluentValue;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use secrecy::{ExposeSecret, SecretString};
use serde::{Deserialize, Serialize};

use crate::config::Environment;
use crate::error::{ApiError, ApiResult};
use crate::jobs::{Job, JobContext, JobOutcome, JobRegistry};
use crate::localization::translate;
use crate::state::AppState;
use crate::transaction::Transaction;

const SMTP_TIMEOUT: Duration = Duration::from_secs(30);

pub struct MailConfig {
    smtp_url: SecretString,
    sender: Mailbox,
}

impl MailConfig {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(smtp_url) = environment.get_optional::<String>("SMTP_URL")? else {
            tracing::info!("SMTP_URL is not set; mail and password reset are disabled");
            return Ok(None);
        };
        let sender = environment.get_or("MAIL_FROM", "Deskbell <deskbell@localhost>")?;
        Ok(Some(Self { smtp_url: smtp_url.into(), sender }))
    }
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &MailConfig) -> anyhow::Result<Self> {
        let builder =
            AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.expose_secret())
                .context("SMTP_URL is invalid")?;
        Ok(Self { transport: builder.build(), sender: config.sender.clone() })
    }
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<SendMail>();
}

/// For operations that are useless without their mail.
pub fn require_mailer(state: &AppState) -> ApiResult<&Mailer> {
    state.mailer.as_ref().ok_or_else(|| ApiError::not_configured("mail_not_configured", "SMTP_URL"))
}

/// Queues the Fluent messages `mail-<template>-subject` and `mail-<template>-body` for
/// `recipient`, in their workspace's language. It does nothing without `SMTP_URL`.
pub async fn queue_mail(
    transaction: &mut Transaction<'_>,
    recipient: &str,
    template: &str,
    arguments: &[(&'static str, &str)],
) -> anyhow::Result<()> {
    if transaction.state.mailer.is_none() {
        return Ok(());
    }
    let language = sqlx::query_scalar!(
        "SELECT default_lang FROM users JOIN workspaces ON workspaces.id = workspace_id
         WHERE email = $1",
        recipient,
    )
    .fetch_optional(&mut **transaction)
    .await?
    .unwrap_or_else(|| "en".to_owned());
    let body = render_part(&language, template, "body", arguments);
    let job = SendMail {
        recipient: recipient.to_owned(),
        subject: render_part(&language, template, "subject", arguments),
        encrypted_body: transaction.state.config.secret_key.encrypt(&body, recipient.as_bytes())?,
    };
    Ok(transaction.enqueue_job(job).await?)
}

fn render_part(
    language: &str,
    template: &str,
    part: &str,
    arguments: &[(&'static str, &str)],
) -> String {
    let arguments: Vec<_> =
        arguments.iter().map(|(name, value)| (*name, FluentValue::from(*value))).collect();
    translate(language, &format!("mail-{template}-{part}"), &arguments)
}

#[derive(Serialize, Deserialize)]
struct SendMail {
    recipient: String,
    subject: String,
    /// A body can hold a code that grants access to an account.
    encrypted_body: Vec<u8>,
}

impl Job for SendMail {
    const KIND: &'static str = "send_mail";

    async fn run(self, JobContext { state, .. }: JobContext) -> anyhow::Result<JobOutcome> {
        let mailer = require_mailer(&state)?;
        let body =
            state.config.secret_key.decrypt(&self.encrypted_body, self.recipient.as_bytes())?;
        let message = Message::builder()
            .from(mailer.sender.clone())
            .to(self.recipient.parse()?)
            .subject(self.subject)
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(body)?;
        tokio::time::timeout(SMTP_TIMEOUT, mailer.transport.send(message)).await??;
        Ok(JobOutcome::Completed)
    }
}
