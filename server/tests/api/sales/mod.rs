//! Customers, deals, quotes, payment links, import and export.
