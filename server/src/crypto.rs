//! Keys derived from `SECRET_KEY`, encryption at rest and HMAC signatures.

use std::str::FromStr;

use anyhow::{Context, anyhow, ensure};
use chacha20poly1305::XChaCha20Poly1305;
use chacha20poly1305::aead::{Aead, Payload};
use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;

/// The first byte of each ciphertext; identifies the key and the algorithm.
const ENCRYPTION_KEY_ID: u8 = 1;
const NONCE_LENGTH: usize = 24;

pub struct SecretKey([u8; 32]);

impl FromStr for SecretKey {
    type Err = &'static str;

    fn from_str(value: &str) -> Result<Self, Self::Err> {
        hex::FromHex::from_hex(value)
            .map(Self)
            .map_err(|_| "expected 64 hexadecimal digits, as printed by `openssl rand -hex 32`")
    }
}

impl SecretKey {
    /// Derives an independent key for each `purpose`.
    pub fn derive_key(&self, purpose: &str) -> [u8; 32] {
        compute_hmac(&self.0, purpose.as_bytes())
    }

    /// Encrypts `plaintext`. Only the same `associated_data`, such as a row id, decrypts it.
    pub fn encrypt(&self, plaintext: &str, associated_data: &[u8]) -> anyhow::Result<Vec<u8>> {
        let nonce: [u8; NONCE_LENGTH] = rand::random();
        let ciphertext = self
            .create_cipher()
            .encrypt(&nonce.into(), Payload { msg: plaintext.as_bytes(), aad: associated_data })
            .map_err(|_| anyhow!("plaintext is too long to encrypt"))?;
        Ok([&[ENCRYPTION_KEY_ID], nonce.as_slice(), &ciphertext].concat())
    }

    pub fn decrypt(&self, encrypted: &[u8], associated_data: &[u8]) -> anyhow::Result<String> {
        let (key_id, remainder) = encrypted.split_first().context("ciphertext is empty")?;
        ensure!(*key_id == ENCRYPTION_KEY_ID, "ciphertext has unknown key id {key_id}");
        let (nonce, ciphertext) =
            remainder.split_first_chunk::<NONCE_LENGTH>().context("ciphertext has no nonce")?;
        let plaintext = self
            .create_cipher()
            .decrypt(nonce.into(), Payload { msg: ciphertext, aad: associated_data })
            .map_err(|_| anyhow!("ciphertext was not encrypted with this SECRET_KEY"))?;
        Ok(String::from_utf8(plaintext)?)
    }

    fn create_cipher(&self) -> XChaCha20Poly1305 {
        XChaCha20Poly1305::new(&self.derive_key("encryption").into())
    }
}

/// Computes the HMAC-SHA256 of `message`.
pub fn compute_hmac(key: &[u8], message: &[u8]) -> [u8; 32] {
    create_hmac(key, message).finalize().into_bytes().into()
}

/// Compares `hex_signature` with the HMAC-SHA256 of `message` in constant time.
pub fn verify_hmac(key: &[u8], message: &[u8], hex_signature: &str) -> bool {
    hex::decode(hex_signature)
        .is_ok_and(|signature| create_hmac(key, message).verify_slice(&signature).is_ok())
}

fn create_hmac(key: &[u8], message: &[u8]) -> Hmac<Sha256> {
    Hmac::<Sha256>::new_from_slice(key).expect("HMAC accepts any key length").chain_update(message)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn decrypts_with_same_associated_data() {
        let key = SecretKey([7; 32]);
        let encrypted = key.encrypt("token", b"row-1").unwrap();

        assert_eq!(key.decrypt(&encrypted, b"row-1").unwrap(), "token");
    }

    #[test]
    fn rejects_ciphertext_copied_to_another_row() {
        let key = SecretKey([7; 32]);
        let encrypted = key.encrypt("token", b"row-1").unwrap();

        assert!(key.decrypt(&encrypted, b"row-2").is_err());
    }

    #[test]
    fn verifies_known_hmac() {
        let signature = "5da47c9c7409e70d7a1851f0cfd9bc27786bd99587a9bf1dd5b51e23a2de03cf";

        assert!(verify_hmac(b"test_app_secret", br#"{"object":"page","entry":[]}"#, signature));
    }
}
