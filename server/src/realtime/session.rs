use std::sync::Arc;
use std::time::{Duration, Instant};

use actix_web::http::StatusCode;
use actix_web::web::Data;
use actix_ws::{AggregatedMessage, AggregatedMessageStream, CloseCode, CloseReason, ProtocolError};
use tokio::sync::broadcast::Receiver;
use tokio::time::timeout;

use super::commands::execute_command;
use super::hub::{Audience, Broadcast};
use super::protocol::ServerEvent;
use crate::accounts::access::{Member, load_member};
use crate::state::AppState;

pub const MAX_FRAME_BYTES: usize = 64 * 1024;
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(20);
const CLIENT_TIMEOUT: Duration = Duration::from_secs(60);
/// Tells the app to return to Sign in, as HTTP 401 does.
const SESSION_REVOKED_CLOSE_CODE: u16 = 4401;

/// An error closes the socket with that reason.
type SessionResult = Result<(), CloseReason>;

pub struct RealtimeSession {
    pub state: Data<AppState>,
    pub member: Member,
    pub socket: actix_ws::Session,
}

impl RealtimeSession {
    pub async fn run(
        mut self,
        mut frames: AggregatedMessageStream,
        mut broadcasts: Receiver<Arc<Broadcast>>,
    ) {
        let first_heartbeat_at = tokio::time::Instant::now() + HEARTBEAT_INTERVAL;
        let mut heartbeat = tokio::time::interval_at(first_heartbeat_at, HEARTBEAT_INTERVAL);
        let mut last_frame_at = Instant::now();
        let shutdown = self.state.shutdown.child_token();
        self.state.metrics.socket_count.inc();
        let close_reason = loop {
            let result = tokio::select! {
                frame = frames.recv() => {
                    last_frame_at = Instant::now();
                    self.handle_frame(frame).await
                }
                broadcast = broadcasts.recv() => match broadcast.as_deref() {
                    Ok(Broadcast::Event { audience, json }) => {
                        self.forward_event(*audience, json).await
                    }
                    Ok(Broadcast::Resync) | Err(_) => self.resync_client().await,
                },
                _ = heartbeat.tick() => self.send_heartbeat(last_frame_at).await,
                () = shutdown.cancelled() => Err(CloseCode::Restart.into()),
            };
            if let Err(close_reason) = result {
                break close_reason;
            }
        };
        self.state.metrics.socket_count.dec();
        timeout(CLIENT_TIMEOUT, self.socket.close(Some(close_reason))).await.ok();
    }

    async fn handle_frame(
        &mut self,
        frame: Option<Result<AggregatedMessage, ProtocolError>>,
    ) -> SessionResult {
        match frame {
            Some(Ok(AggregatedMessage::Text(text))) => {
                let response = execute_command(&self.state, self.member.session_id, &text).await;
                complete_write(self.socket.text(response.to_json())).await
            }
            Some(Ok(AggregatedMessage::Ping(bytes))) => {
                complete_write(self.socket.pong(&bytes)).await
            }
            Some(Ok(AggregatedMessage::Pong(_))) => Ok(()),
            Some(Ok(AggregatedMessage::Binary(_))) => Err(CloseCode::Unsupported.into()),
            Some(Ok(AggregatedMessage::Close(_))) | None => Err(CloseCode::Normal.into()),
            Some(Err(ProtocolError::Overflow)) => {
                Err((CloseCode::Size, format!("the frame exceeds {MAX_FRAME_BYTES} bytes")).into())
            }
            Some(Err(_)) => Err(CloseCode::Protocol.into()),
        }
    }

    async fn forward_event(&mut self, audience: Audience, json: &str) -> SessionResult {
        let is_recipient = match audience {
            Audience::AllMembers => true,
            Audience::User(user_id) => self.member.user_id == user_id,
            Audience::Department(department_id) => self.member.can_view_department(department_id),
        };
        if is_recipient { complete_write(self.socket.text(json)).await } else { Ok(()) }
    }

    async fn resync_client(&mut self) -> SessionResult {
        self.member =
            load_member(&self.state, self.member.session_id).await.map_err(|error| match error
                .status
            {
                StatusCode::UNAUTHORIZED => CloseCode::Other(SESSION_REVOKED_CLOSE_CODE),
                _ => CloseCode::Again,
            })?;
        complete_write(self.socket.text(ServerEvent::SyncRequired.to_json())).await
    }

    async fn send_heartbeat(&mut self, last_frame_at: Instant) -> SessionResult {
        if last_frame_at.elapsed() > CLIENT_TIMEOUT {
            return Err(CloseCode::Away.into());
        }
        complete_write(self.socket.ping(b"")).await?;
        complete_write(self.socket.text(ServerEvent::Heartbeat.to_json())).await
    }
}

/// Fails when the client has closed the socket or stopped reading from it.
async fn complete_write(
    write: impl Future<Output = Result<(), actix_ws::Closed>>,
) -> SessionResult {
    match timeout(CLIENT_TIMEOUT, write).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(CloseCode::Away.into()),
    }
}
