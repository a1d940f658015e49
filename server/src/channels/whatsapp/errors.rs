use crate::channels::graph::GraphError;
use crate::channels::outbound::SendError;
use crate::messages::model::FailureCode;

pub fn classify_graph_error(error: GraphError) -> SendError {
    match error {
        GraphError::Rejected { code: 0 | 190, .. } => SendError::TokenRejected,
        // Meta also returns code 1 for a message that it sent.
        GraphError::Rejected { code: 1, .. } | GraphError::OutcomeUnknown => {
            SendError::OutcomeUnknown
        }
        GraphError::Unreachable => SendError::Retryable(FailureCode::PlatformUnavailable),
        GraphError::Rejected { code, .. } => match map_error_code(code) {
            code @ (FailureCode::RateLimited | FailureCode::PlatformUnavailable) => {
                SendError::Retryable(code)
            }
            code => SendError::Permanent(code),
        },
    }
}

/// Maps the error code of a send response or a `failed` status.
pub fn map_error_code(code: i64) -> FailureCode {
    match code {
        131047 => FailureCode::WindowClosed,
        4 | 80007 | 130429 | 131056 => FailureCode::RateLimited,
        2 | 131000 | 131016 | 131057 | 133004 => FailureCode::PlatformUnavailable,
        3 | 10 | 200..=299 | 131005 => FailureCode::ChannelPermissionMissing,
        368 | 130497 | 131031 | 131042 | 131045 | 131048 | 131064 | 133010 => {
            FailureCode::AccountRestricted
        }
        130472 | 131021 | 131026 | 131030 | 131049 | 131050 | 131062 => {
            FailureCode::RecipientUnreachable
        }
        _ => FailureCode::MessageRejected,
    }
}
