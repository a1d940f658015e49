use std::process::{Command, Output};

fn run_server_command(argument: &str) -> Output {
    Command::new(env!("CARGO_BIN_EXE_deskbell-server")).arg(argument).env_clear().output().unwrap()
}

#[test]
fn refuses_to_start_without_secret_key() {
    let output = run_server_command("serve");

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("SECRET_KEY is not set"));
}

#[test]
fn exports_committed_openapi_document() {
    let committed_document =
        std::fs::read(concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json")).unwrap();

    let output = run_server_command("export-openapi");

    assert!(
        output.stdout == committed_document,
        "openapi.json is stale; run `npm run generate:api`"
    );
}
