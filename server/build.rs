//! Rebuilds the crate when a directory that its macros embed changes.

fn main() {
    println!("cargo::rerun-if-changed=migrations");
    println!("cargo::rerun-if-changed=locales");
}
