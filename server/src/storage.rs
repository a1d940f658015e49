use std::sync::Arc;

use anyhow::{Context, bail};
use object_store::ObjectStore;
use object_store::aws::AmazonS3Builder;
use object_store::local::LocalFileSystem;
use object_store::path::Path;
use object_store::prefix::PrefixStore;
use url::Url;

use crate::workspaces::model::WorkspaceId;

/// Opens `STORAGE_URL`. An `s3://` store reads its credentials from the `AWS_*` variables.
pub fn open_storage(storage_url: &Url) -> anyhow::Result<Arc<dyn ObjectStore>> {
    match storage_url.scheme() {
        "file" => {
            let directory =
                storage_url.to_file_path().ok().context("STORAGE_URL has no absolute path")?;
            std::fs::create_dir_all(&directory)
                .context("cannot create the STORAGE_URL directory")?;
            Ok(Arc::new(LocalFileSystem::new_with_prefix(directory)?.with_automatic_cleanup(true)))
        }
        "s3" => {
            let bucket = AmazonS3Builder::from_env().with_url(storage_url.as_str()).build()?;
            Ok(Arc::new(PrefixStore::new(bucket, Path::from_url_path(storage_url.path())?)))
        }
        scheme => bail!("STORAGE_URL has scheme {scheme}; expected file or s3"),
    }
}

/// Every object is stored below its workspace's prefix, so that deleting the prefix erases them.
pub fn build_object_path(workspace_id: WorkspaceId, relative_path: &str) -> Path {
    Path::from(format!("{}/{relative_path}", workspace_id.as_uuid()))
}
