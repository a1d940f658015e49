use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use argon2::{Argon2, Params};
use tokio::sync::Semaphore;
use tokio::task::spawn_blocking;

/// One of OWASP's Argon2id settings. glibc returns a freed block to the system only above 32 MiB,
/// so the 19 MiB setting would stay resident once per thread.
const MEMORY_COST_KIB: u32 = 46 * 1024;
const ITERATION_COUNT: u32 = 1;

/// Each Argon2 computation allocates `MEMORY_COST_KIB`, so a burst of sign-ins must queue.
static HASHING_PERMITS: Semaphore = Semaphore::const_new(4);

pub async fn hash_password(password: String) -> anyhow::Result<String> {
    let _permit = HASHING_PERMITS.acquire().await?;
    let hasher = Argon2::from(Params::new(MEMORY_COST_KIB, ITERATION_COUNT, 1, None)?);
    spawn_blocking(move || Ok(hasher.hash_password(password.as_bytes())?.to_string())).await?
}

/// Takes equally long without a `password_hash`, so that timing does not reveal an account.
pub async fn verify_password(
    password: String,
    password_hash: Option<String>,
) -> anyhow::Result<bool> {
    let Some(password_hash) = password_hash else {
        hash_password(password).await?;
        return Ok(false);
    };
    let _permit = HASHING_PERMITS.acquire().await?;
    spawn_blocking(move || {
        let password_hash = PasswordHash::new(&password_hash)?;
        Ok(Argon2::default().verify_password(password.as_bytes(), &password_hash).is_ok())
    })
    .await?
}
